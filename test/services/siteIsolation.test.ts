import { formatQrPayload } from '@/domain/qrPayload';
import { loadAccount } from '@/services/account';
import { getDashboard } from '@/services/dashboard';
import { findPlateMatches, getGateOverview } from '@/services/entry';
import { listLatestExits, resolveScan } from '@/services/exit';
import { listHistoryPage } from '@/services/history';
import { getReport } from '@/services/reports';
import { listActiveSessions } from '@/services/sessions';
import { importText } from '../support/databaseFiles';
import { createInstallation } from '../support/installation';

let installation, otherSiteSessions;

function callAsAttendant(service, input = {}) {
  const { dependencies, attendant, site } = installation;
  return service(dependencies, attendant, { siteId: site.id, siteIds: [site.id], ...input });
}

// The attendant's site is empty. Another site has a session of each status, all with the plate B 1234 XY.
beforeEach(async () => {
  installation = await createInstallation();
  const { id: siteId } = await installation.insertSite();
  otherSiteSessions = {
    completed: await installation.insertCompletedSession({ siteId }),
    voided: await installation.insertVoidedSession({ siteId }),
    active: await installation.insertActiveSession({ siteId }),
  };
});

it('omits an unassigned site from the account', async () => {
  const { dependencies, attendant, site } = installation;

  expect((await loadAccount(dependencies, attendant.id)).sites).toEqual([site]);
});

it('counts no session of another site on Dashboard', async () => {
  expect(await callAsAttendant(getDashboard)).toMatchObject({
    hasSessions: false,
    activeCounts: { motorcycle: 0, car: 0 },
    monthIncome: 0,
  });
});

it('returns no lastEntry of another site', async () => {
  expect((await callAsAttendant(getGateOverview)).lastEntry).toBeNull();
});

it('matches no plate of another site on Entry', async () => {
  expect(await callAsAttendant(findPlateMatches, { plate: 'B 1234 XY' })).toEqual({ duplicate: null, suggestions: [] });
});

it('lists no active session of another site', async () => {
  expect((await callAsAttendant(listActiveSessions, { searchText: '' })).sessions).toEqual([]);
});

it('lists no exit of another site', async () => {
  expect(await callAsAttendant(listLatestExits)).toEqual([]);
});

it.each(['active', 'completed', 'voided'])('withholds a scanned %s session of an unassigned site', async (status) => {
  const text = formatQrPayload(otherSiteSessions[status]);

  expect((await callAsAttendant(resolveScan, { text })).session).toBeNull();
});

it('adds no fee of another site to a day header of History', async () => {
  await installation.insertCompletedSession({ minutesAgo: 130 });

  const { days } = await callAsAttendant(listHistoryPage, { vehicleType: null, searchText: '' });

  expect(days).toEqual([{ date: '2027-01-08', exitCount: 1, income: 4_000 }]);
});

it('names no other site in a report', async () => {
  expect((await callAsAttendant(getReport, { range: null })).bySite).toMatchObject([{ name: 'North Gate' }]);
});

it('imports a plate that is parked at another site', async () => {
  await importText(installation, 'plate,vehicleType,entryAt\nB 1234 XY,car,2027-01-08 07:00');

  expect(await installation.listActivePlates()).toEqual(['B 1234 XY']);
});
