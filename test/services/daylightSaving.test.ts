/** @time-zone America/New_York */
import { getDashboard } from '@/services/dashboard';
import { createInstallation } from '../support/installation';

it.each([
  ['23-hour', ['2027-03-13T23:59-05:00', '2027-03-14T00:00-05:00', '2027-03-14T23:59-04:00', '2027-03-15T00:00-04:00']],
  ['25-hour', ['2027-11-06T23:59-04:00', '2027-11-07T00:00-04:00', '2027-11-07T23:59-05:00', '2027-11-08T00:00-05:00']],
])('bounds a %s day by its local midnights', async (_title, exitTimes) => {
  const { dependencies, attendant, site, insertCompletedSession } = await createInstallation();
  for (const exitTime of exitTimes) {
    dependencies.clock.setTime(exitTime);
    await insertCompletedSession();
  }

  const { days } = await getDashboard(dependencies, attendant, { siteId: site.id });

  expect(days.map(({ exitCount }) => exitCount)).toEqual([0, 0, 0, 0, 1, 2, 1]);
});

it('charges elapsed time across a daylight saving change', async () => {
  const { dependencies, insertActiveSession, checkOutSession } = await createInstallation();
  dependencies.clock.setTime('2027-03-14T01:30-05:00');
  const session = await insertActiveSession();
  dependencies.clock.setTime('2027-03-14T03:30-04:00');

  expect(await checkOutSession(session)).toMatchObject({ fee: 2_000 });
});
