import { completeCheckout, createCheckoutQuote } from '@/services/checkout';
import { voidSessions } from '@/services/sessions';
import { createInstallation } from '../support/installation';

async function createQuotedSession(minutesAgo) {
  const installation = await createInstallation();
  const { dependencies, admin, attendant } = installation;
  const session = await installation.insertActiveSession({ minutesAgo });
  const quote = await createCheckoutQuote(dependencies, attendant, { sessionId: session.id });
  return {
    ...installation,
    session,
    confirmQuote: () => completeCheckout(dependencies, attendant, { quote, paymentMethod: 'cash' }),
    voidSession: (reason = 'Wrong plate') => voidSessions(dependencies, admin, { sessionIds: [session.id], reason }),
  };
}

describe('completeCheckout', () => {
  it('charges the quoted fee when a period ends within five minutes of the quote', async () => {
    const { dependencies, session, confirmQuote, readSession } = await createQuotedSession(60);
    dependencies.clock.advanceMinutes(5);

    await confirmQuote();

    expect(await readSession(session)).toMatchObject({ fee: 2_000, exitAt: '2027-01-08T02:42:00.000Z' });
  });

  it('returns a new quote and writes nothing when an expired quote gives another fee', async () => {
    const { dependencies, session, confirmQuote, readSession } = await createQuotedSession(60);
    dependencies.clock.advanceMinutes(5.1);

    expect(await confirmQuote()).toMatchObject({ kind: 'feeChanged', quote: { fee: { total: 3_000 } } });
    expect(await readSession(session)).toEqual(session);
  });

  it('stores the new exitAt when an expired quote gives the same fee', async () => {
    const { dependencies, session, confirmQuote, readSession } = await createQuotedSession(10);
    dependencies.clock.advanceMinutes(10);

    await confirmQuote();

    expect(await readSession(session)).toMatchObject({ fee: 2_000, exitAt: '2027-01-08T02:52:00.000Z' });
  });

  it('recalculates a quote from before the clock was set back', async () => {
    const { dependencies, confirmQuote } = await createQuotedSession(130);
    dependencies.clock.advanceMinutes(-60);

    expect(await confirmQuote()).toMatchObject({ kind: 'feeChanged', quote: { fee: { total: 3_000 } } });
  });

  it('rejects the second of two concurrent checkouts', async () => {
    const { confirmQuote } = await createQuotedSession(130);

    expect(await Promise.allSettled([confirmQuote(), confirmQuote()])).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'sessionCompleted' } },
    ]);
  });

  it('rejects a checkout that loses a race with a void', async () => {
    const { confirmQuote, voidSession } = await createQuotedSession(130);

    expect(await Promise.allSettled([voidSession(), confirmQuote()])).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'sessionVoided' } },
    ]);
  });
});

describe('voidSessions', () => {
  it('stores the reason, time and admin, and no fee', async () => {
    const { admin, session, voidSession, readSession } = await createQuotedSession(130);

    await voidSession(' Wrong plate ');

    expect(await readSession(session)).toMatchObject({
      status: 'voided',
      voidReason: 'Wrong plate',
      exitAt: '2027-01-08T02:42:00.000Z',
      exitUserId: admin.id,
      fee: null,
    });
  });

  it('rejects a blank reason', async () => {
    const { voidSession } = await createQuotedSession(130);

    await expect(voidSession('  ')).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('voids none when one of the sessions has exited', async () => {
    const { dependencies, admin, session, insertCompletedSession, readSession } = await createQuotedSession(130);
    const sessionIds = [session.id, (await insertCompletedSession({ plate: 'D 1 A' })).id];

    await expect(voidSessions(dependencies, admin, { sessionIds, reason: 'Missed exit' })).rejects.toMatchObject({
      code: 'sessionCompleted',
    });

    expect(await readSession(session)).toEqual(session);
  });
});
