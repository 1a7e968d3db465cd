import { createInstallation } from '../support/installation';
import { pressControls, renderApp } from '../support/renderApp';

it('check 11: today’s CSV has 2 rows and the total, and opens the share sheet', async () => {
  const { dependencies, attendant, insertCompletedSession, readSharedFiles } = await createInstallation();
  const motorcycle = await insertCompletedSession({ plate: 'B 1234 XY', minutesAgo: 130, user: attendant });
  dependencies.clock.advanceMinutes(3);
  const car = await insertCompletedSession({
    plate: 'D 56 A',
    vehicleType: 'car',
    minutesAgo: 30,
    paymentMethod: 'other',
  });
  await renderApp(dependencies, attendant);

  await pressControls('Reports', /^Dates/, 'Today', 'Export CSV');

  const expectedLines = [
    '\uFEFFsite,ticketCode,plate,vehicleType,entryAt,exitAt,durationMinutes,fee,paymentMethod,entryUsername,exitUsername',
    `North Gate,${motorcycle.ticketCode},B 1234 XY,motorcycle,2027-01-08 07:32,2027-01-08 09:42,130,4000,cash,owner,morning`,
    `North Gate,${car.ticketCode},D 56 A,car,2027-01-08 09:15,2027-01-08 09:45,30,5000,other,owner,owner`,
    'Total,,,,,,,9000,,,',
  ];
  expect(readSharedFiles()).toEqual([
    { name: 'report-north-gate-2027-01-08.csv', text: `${expectedLines.join('\r\n')}\r\n` },
  ]);
});
