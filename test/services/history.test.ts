import { listHistoryPage } from '@/services/history';
import { createInstallation } from '../support/installation';

function readPage({ dependencies, admin, site }, filter = {}) {
  return listHistoryPage(dependencies, admin, {
    siteIds: [site.id],
    range: null,
    vehicleType: null,
    searchText: '',
    cursor: null,
    ...filter,
  });
}

async function readAllIds(installation, siteIds, runBetweenPages = async () => undefined) {
  const ids = [];
  let cursor = null;
  do {
    const page = await readPage(installation, { siteIds, cursor });
    ids.push(...page.sessions.map(({ id }) => id));
    cursor = page.nextCursor;
    await runBetweenPages();
  } while (cursor);
  return ids;
}

const listIdsDescending = (sessions) =>
  sessions
    .map(({ id }) => id)
    .sort()
    .reverse();

it('loses and repeats no row when the rows of two sites share an exitAt', async () => {
  const installation = await createInstallation();
  const siteIds = [installation.site.id, (await installation.insertSite()).id];
  const sessions = [
    ...(await installation.insertFinishedSessions(80, siteIds[0])),
    ...(await installation.insertFinishedSessions(70, siteIds[1])),
  ];

  expect(await readAllIds(installation, siteIds)).toEqual(listIdsDescending(sessions));
});

it('loses and repeats no row when a checkout happens between pages', async () => {
  const installation = await createInstallation();
  const sessions = await installation.insertFinishedSessions(120);
  installation.dependencies.clock.advanceMinutes(1);

  expect(await readAllIds(installation, [installation.site.id], installation.insertCompletedSession)).toEqual(
    listIdsDescending(sessions),
  );
});

it('applies the filter to the totals of a day', async () => {
  const installation = await createInstallation();
  await installation.insertCompletedSession({ vehicleType: 'motorcycle' });
  await installation.insertCompletedSession({ vehicleType: 'car', minutesAgo: 30 });

  expect((await readPage(installation, { vehicleType: 'car' })).days).toMatchObject([{ exitCount: 1, income: 5_000 }]);
});

describe('filters', () => {
  let installation, car;

  beforeAll(async () => {
    installation = await createInstallation();
    car = await installation.insertCompletedSession({ plate: 'D 10 A', vehicleType: 'car' });
    installation.dependencies.clock.advanceMinutes(1440);
    await installation.insertVoidedSession({ plate: 'B 1234 XY' });
    await installation.insertActiveSession({ plate: 'F 1234 Z' });
  });

  it.each([
    [{}, ['B 1234 XY', 'D 10 A']],
    [{ vehicleType: 'car' }, ['D 10 A']],
    [{ range: { firstDate: '2027-01-08', lastDate: '2027-01-08' } }, ['D 10 A']],
    [{ range: { firstDate: '2027-01-09', lastDate: '2027-01-09' } }, ['B 1234 XY']],
    [{ searchText: 'b-12' }, ['B 1234 XY']],
    [{ searchText: '%' }, []],
    [{ searchText: 'B%XY' }, []],
    [{ searchText: '1_3' }, []],
  ])('applies %j', async (filter, expectedPlates) => {
    expect((await readPage(installation, filter)).sessions.map(({ plate }) => plate)).toEqual(expectedPlates);
  });

  it('matches the start of a ticketCode', async () => {
    expect((await readPage(installation, { searchText: car.ticketCode.slice(0, 7) })).sessions).toEqual([car]);
  });

  it('does not match the end of a ticketCode', async () => {
    expect((await readPage(installation, { searchText: car.ticketCode.slice(1) })).sessions).toEqual([]);
  });
});
