import { listReceiptLines } from '@/domain/receipt';
import { completeCheckout, createCheckoutQuote } from '@/services/checkout';
import { createInstallation } from '../support/installation';

const FLAT_9000 = { mode: 'flat', flatAmount: '9.000' };

it('applies an edit to a checkout that is already open', async () => {
  const { dependencies, attendant, insertActiveSession, editTariff } = await createInstallation();
  const session = await insertActiveSession({ minutesAgo: 130 });
  const quote = await createCheckoutQuote(dependencies, attendant, { sessionId: session.id });

  await editTariff(FLAT_9000);

  expect(await completeCheckout(dependencies, attendant, { quote, paymentMethod: 'cash' })).toMatchObject({
    kind: 'feeChanged',
    quote: { fee: { total: 9_000 } },
  });
});

it('recalculates an open quote at the current time after an edit', async () => {
  const { dependencies, attendant, insertActiveSession, editTariff } = await createInstallation();
  const session = await insertActiveSession({ minutesAgo: 130 });
  const quote = await createCheckoutQuote(dependencies, attendant, { sessionId: session.id });
  dependencies.clock.advanceMinutes(1);

  await editTariff({ graceMinutes: '15' });

  expect(await completeCheckout(dependencies, attendant, { quote, paymentMethod: 'cash' })).toMatchObject({
    session: { exitAt: '2027-01-08T02:43:00.000Z', tariffSnapshot: { graceMinutes: 15 } },
  });
});

it('changes no earlier receipt', async () => {
  const { insertCompletedSession, editTariff, readSession } = await createInstallation();
  const session = await insertCompletedSession({ minutesAgo: 130 });

  await editTariff(FLAT_9000);

  expect(listReceiptLines(await readSession(session)).map(({ amount }) => amount)).toEqual([2_000, 2_000]);
});

it('changes no other site', async () => {
  const { insertSite, insertCompletedSession, editTariff } = await createInstallation();
  const otherSite = await insertSite({ siteType: 'general' });

  await editTariff(FLAT_9000);

  expect(await insertCompletedSession({ siteId: otherSite.id, minutesAgo: 130 })).toMatchObject({ fee: 4_000 });
});

it('ignores the fields of the other mode', async () => {
  const { dependencies, site, editTariff } = await createInstallation();

  await editTariff({ ...FLAT_9000, firstAmount: '2.5' });

  expect((await dependencies.repo.tariffs.getSiteTariffs(site.id)).motorcycle).toMatchObject({
    flatAmount: 9_000,
    firstAmount: 2_000,
  });
});

it.each([
  { firstAmount: '10,000,001' },
  { nextAmount: '' },
  { firstMinutes: '0' },
  { nextMinutes: '1441' },
  { dailyCap: 'none' },
])('rejects %j', async (values) => {
  const { editTariff } = await createInstallation();

  await expect(editTariff(values)).rejects.toMatchObject({ code: 'invalidInput' });
});
