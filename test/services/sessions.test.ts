import { listActiveSessions } from '@/services/sessions';
import { createInstallation } from '../support/installation';
import { mockTicketCodes } from '../support/mockTicketCodes';

async function searchPlates({ dependencies, attendant, site }, searchText) {
  const { sessions } = await listActiveSessions(dependencies, attendant, { siteId: site.id, searchText });
  return sessions.map(({ plate }) => plate);
}

describe('listActiveSessions', () => {
  it.each([
    ['b-1234.xy', ['B 1234 XY']],
    ['4 x', ['B 1234 XY']],
    ['%', []],
    ['1_3', []],
  ])('searches for "%s"', async (searchText, expectedPlates) => {
    const installation = await createInstallation();
    await installation.insertActiveSession({ plate: 'B 1234 XY' });

    expect(await searchPlates(installation, searchText)).toEqual(expectedPlates);
  });

  it('lists plate matches before ticketCode matches', async () => {
    const installation = await createInstallation();
    await installation.insertActiveSession({ plate: 'D 1 BBB', minutesAgo: 10 });
    mockTicketCodes(installation.dependencies, [0]);
    await installation.insertActiveSession({ plate: 'D 2 A' });

    expect(await searchPlates(installation, 'bbb')).toEqual(['D 1 BBB', 'D 2 A']);
  });
});
