import { findPlateMatches, getGateOverview } from '@/services/entry';
import { createInstallation } from '../support/installation';
import { mockTicketCodes } from '../support/mockTicketCodes';

async function listSuggestions({ dependencies, attendant, site }, plate) {
  const { suggestions } = await findPlateMatches(dependencies, attendant, { siteId: site.id, plate });
  return suggestions.map((suggestion) => `${suggestion.plate} ${suggestion.status}`);
}

describe('recordEntry', () => {
  it('rejects a plate with the plateKey of an active session', async () => {
    const { insertActiveSession } = await createInstallation();
    await insertActiveSession({ plate: 'B 1234 XY' });

    await expect(insertActiveSession({ plate: 'b1234xy' })).rejects.toMatchObject({ code: 'duplicatePlate' });
  });

  it('accepts a plate that is active at another site', async () => {
    const { insertActiveSession, insertSite } = await createInstallation();
    await insertActiveSession({ siteId: (await insertSite()).id });

    expect(await insertActiveSession()).toMatchObject({ status: 'active' });
  });

  it('rejects an invalid plate', async () => {
    const { insertActiveSession } = await createInstallation();

    await expect(insertActiveSession({ plate: "B'; --" })).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('retries a ticketCode collision', async () => {
    const { dependencies, insertActiveSession } = await createInstallation();
    mockTicketCodes(dependencies, [0, 0, 1]);
    await insertActiveSession({ plate: 'B 1 A' });

    expect(await insertActiveSession({ plate: 'B 2 A' })).toMatchObject({ ticketCode: 'CCCCCCCC' });
  });
});

it('skips a voided session for lastEntry', async () => {
  const { dependencies, attendant, site, insertActiveSession, insertVoidedSession } = await createInstallation();
  const session = await insertActiveSession({ plate: 'B 1 A', minutesAgo: 1 });
  await insertVoidedSession({ plate: 'B 2 A' });

  expect((await getGateOverview(dependencies, attendant, { siteId: site.id })).lastEntry).toEqual(session);
});

describe('findPlateMatches', () => {
  it('suggests up to three plates: the latest exits first, then parked ones', async () => {
    const installation = await createInstallation();
    await installation.insertCompletedSession({ plate: 'A 1234 A' });
    installation.dependencies.clock.advanceMinutes(1);
    await installation.insertCompletedSession({ plate: 'B 1234 B' });
    await installation.insertActiveSession({ plate: 'C 1234 C' });
    await installation.insertActiveSession({ plate: 'D 1234 D', minutesAgo: 5 });

    expect(await listSuggestions(installation, '123')).toEqual([
      'B 1234 B completed',
      'A 1234 A completed',
      'C 1234 C active',
    ]);
  });

  it('suggests a plate that exited and returned once, as parked', async () => {
    const installation = await createInstallation();
    await installation.insertCompletedSession();
    await installation.insertActiveSession();

    expect(await listSuggestions(installation, '1234')).toEqual(['B 1234 XY active']);
  });

  it('suggests nothing for two characters', async () => {
    const installation = await createInstallation();
    await installation.insertCompletedSession();

    expect(await listSuggestions(installation, '12')).toEqual([]);
  });

  it('omits exits over 30 days old, voids and other sites', async () => {
    const installation = await createInstallation();
    await installation.insertCompletedSession();
    installation.dependencies.clock.advanceMinutes(30 * 1440 + 1);
    await installation.insertVoidedSession();
    await installation.insertCompletedSession({ siteId: (await installation.insertSite()).id });

    expect(await listSuggestions(installation, '1234')).toEqual([]);
  });
});
