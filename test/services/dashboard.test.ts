import { getDashboard } from '@/services/dashboard';
import { createInstallation } from '../support/installation';

function readDashboard({ dependencies, attendant, site }) {
  return getDashboard(dependencies, attendant, { siteId: site.id });
}

it('starts today at local midnight at 06:30 in Asia/Jakarta, when the UTC date is still yesterday', async () => {
  const installation = await createInstallation();
  for (const exitTime of ['2027-01-07T23:59:59.999+07:00', '2027-01-08T00:00+07:00', '2027-01-08T06:30+07:00']) {
    installation.dependencies.clock.setTime(exitTime);
    await installation.insertCompletedSession({ minutesAgo: 30 });
  }

  expect((await readDashboard(installation)).days.slice(-2)).toEqual([
    { date: '2027-01-07', entryCount: 2, exitCount: 1, income: 2_000 },
    { date: '2027-01-08', entryCount: 1, exitCount: 2, income: 4_000 },
  ]);
});

it('starts the month at local midnight on its first day', async () => {
  const installation = await createInstallation();
  for (const exitTime of ['2026-12-31T23:59+07:00', '2027-01-01T00:00+07:00']) {
    installation.dependencies.clock.setTime(exitTime);
    await installation.insertCompletedSession({ minutesAgo: 30 });
  }

  expect((await readDashboard(installation)).monthIncome).toBe(2_000);
});

it('ends the month today, as a report of This month does, after the clock is set back', async () => {
  const installation = await createInstallation();
  for (const exitTime of ['2027-01-20T09:00+07:00', '2027-01-08T09:00+07:00']) {
    installation.dependencies.clock.setTime(exitTime);
    await installation.insertCompletedSession({ minutesAgo: 30 });
  }

  expect((await readDashboard(installation)).monthIncome).toBe(2_000);
});

it('counts a voided session as neither an entry nor an exit', async () => {
  const installation = await createInstallation();
  await installation.insertVoidedSession();

  expect((await readDashboard(installation)).days.at(-1)).toMatchObject({ entryCount: 0, exitCount: 0 });
});

it('splits the active count by vehicleType', async () => {
  const installation = await createInstallation();
  await installation.insertActiveSession({ plate: 'B 1 A' });
  await installation.insertActiveSession({ plate: 'B 2 A' });
  await installation.insertActiveSession({ plate: 'B 3 A', vehicleType: 'car' });

  expect((await readDashboard(installation)).activeCounts).toEqual({ motorcycle: 2, car: 1 });
});
