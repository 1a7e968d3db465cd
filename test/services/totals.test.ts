import Papa from 'papaparse';
import { buildSamplePlate, SessionSampler } from '@/dev/sessionSampler';
import { getDashboard } from '@/services/dashboard';
import { listHistoryPage } from '@/services/history';
import { shareReportCsv, shareReportPdf } from '@/services/reportExports';
import { getReport } from '@/services/reports';
import { createItemPicker } from '../support/createItemPicker';
import { createInstallation } from '../support/installation';

// The traffic runs from late November into early February, so sessions lie on both sides of each boundary.
const RANGE = { firstDate: '2026-12-01', lastDate: '2027-01-31' };

let installation, sites, input;
const sessions = [];

const toJakartaDate = (time) => new Date(Date.parse(time) + 7 * 3_600_000).toISOString().slice(0, 10);
const isInRange = (time) => toJakartaDate(time) >= RANGE.firstDate && toJakartaDate(time) <= RANGE.lastDate;
const listExits = (isIncluded) => sessions.filter((session) => session.status === 'completed' && isIncluded(session));
const listRangeExits = (isIncluded = Boolean) =>
  listExits((session) => isInRange(session.exitAt) && isIncluded(session));
const sumFees = (exits) => exits.reduce((sum, { fee }) => sum + Number(fee), 0);
const summarizeExits = (exits) => ({ exitCount: exits.length, income: sumFees(exits) });

function summarizeDay(date, siteIds) {
  const entries = sessions.filter(
    ({ status, entryAt, siteId }) => status !== 'voided' && toJakartaDate(entryAt) === date && siteIds.includes(siteId),
  );
  const exits = listExits(({ exitAt, siteId }) => toJakartaDate(exitAt) === date && siteIds.includes(siteId));
  return { date, entryCount: entries.length, ...summarizeExits(exits) };
}

const callService = (service, serviceInput = input) =>
  service(installation.dependencies, installation.admin, serviceInput);

beforeAll(async () => {
  installation = await createInstallation();
  const {
    dependencies,
    admin,
    insertSite,
    insertUser,
    insertActiveSession,
    insertCompletedSession,
    insertVoidedSession,
  } = installation;
  sites = [installation.site, await insertSite(), await insertSite({ name: 'Campus', siteType: 'campus' })];
  input = { siteIds: sites.map(({ id }) => id), range: RANGE };
  const users = [admin, await insertUser({ username: 'roaming', siteIds: input.siteIds })];
  const sampler = new SessionSampler('totals');
  const pickItem = createItemPicker(sampler);

  dependencies.clock.setTime('2026-11-28T00:00+07:00');
  while (dependencies.clock.getTime() < new Date('2027-02-03T06:30+07:00')) {
    dependencies.clock.advanceMinutes(30 * sampler.pickInteger(0, 5));
    const options = { siteId: pickItem(input.siteIds), vehicleType: pickItem(['motorcycle', 'car']) };
    if (sampler.pickInteger(0, 50) === 0)
      await installation.editTariff({ firstAmount: `${sampler.pickInteger(1, 9)}500` }, options);
    const insertSession = pickItem([
      insertActiveSession,
      insertVoidedSession,
      ...Array(8).fill(insertCompletedSession),
    ]);
    sessions.push(
      await insertSession({
        ...options,
        plate: buildSamplePlate(sessions.length),
        minutesAgo: pickItem([3, 90, 600, 1800, 4000]),
        paymentMethod: pickItem(['cash', 'other']),
        user: pickItem(users),
      }),
    );
  }
});

it('agrees with a plain sum on each Dashboard', async () => {
  const dates = ['01-28', '01-29', '01-30', '01-31', '02-01', '02-02', '02-03'].map((day) => `2027-${day}`);
  for (const siteId of input.siteIds) {
    expect(await callService(getDashboard, { siteId })).toMatchObject({
      days: dates.map((date) => summarizeDay(date, [siteId])),
      monthIncome: sumFees(
        listExits((session) => session.siteId === siteId && toJakartaDate(session.exitAt) >= '2027-02-01'),
      ),
    });
  }
});

it('agrees with a plain sum in the report totals', async () => {
  expect((await callService(getReport)).totals).toMatchObject({
    ...summarizeExits(listRangeExits()),
    voidCount: sessions.filter(({ status, exitAt }) => status === 'voided' && isInRange(exitAt)).length,
  });
});

it('agrees with a plain sum by day', async () => {
  const { byDay } = await callService(getReport);

  expect(byDay).toHaveLength(62);
  expect(byDay).toEqual(byDay.map(({ date }) => summarizeDay(date, input.siteIds)));
});

it('agrees with a plain sum by vehicle type', async () => {
  expect((await callService(getReport)).byVehicleType).toMatchObject(
    ['motorcycle', 'car'].map((type) => summarizeExits(listRangeExits(({ vehicleType }) => vehicleType === type))),
  );
});

it('agrees with a plain sum by site', async () => {
  expect((await callService(getReport)).bySite).toMatchObject(
    sites.map(({ id, name }) => ({ name, ...summarizeExits(listRangeExits(({ siteId }) => siteId === id)) })),
  );
});

it('agrees with a plain sum by attendant', async () => {
  const expectedRows = ['owner', 'roaming'].map((name) => {
    const exits = listRangeExits(({ exitUserId }) => (exitUserId === installation.admin.id) === (name === 'owner'));
    return {
      name,
      ...summarizeExits(exits),
      cashIncome: sumFees(exits.filter(({ paymentMethod }) => paymentMethod === 'cash')),
      freeExitCount: exits.filter(({ fee }) => fee === 0).length,
    };
  });

  expect((await callService(getReport)).byAttendant).toMatchObject(expectedRows);
});

it('covers every session in a report of all dates', async () => {
  expect((await callService(getReport, { ...input, range: null })).totals).toMatchObject({
    ...summarizeExits(listExits(Boolean)),
    entryCount: sessions.filter(({ status }) => status !== 'voided').length,
  });
});

it('agrees with a plain sum in the day headers of History', async () => {
  const { days } = await callService(listHistoryPage, { ...input, vehicleType: null, searchText: '', cursor: null });

  expect(days.length).toBeGreaterThan(1);
  expect(days.map(({ date }) => summarizeDay(date, input.siteIds))).toMatchObject(days);
});

it('agrees with a plain sum in the parsed CSV', async () => {
  await callService(shareReportCsv);

  const rows = Papa.parse(installation.readSharedFiles().at(-1).text, { header: true, skipEmptyLines: true }).data;

  expect(summarizeExits(rows.slice(0, -1))).toEqual(summarizeExits(listRangeExits()));
  expect(rows.at(-1)).toMatchObject({ site: 'Total', fee: String(sumFees(listRangeExits())) });
});

it('agrees with a plain sum in the PDF', async () => {
  await callService(shareReportPdf);

  expect(installation.readSharedFiles().at(-1).text).toContain(
    `Income<b>Rp\u00A0${sumFees(listRangeExits()).toLocaleString('en-US')}</b>`,
  );
});
