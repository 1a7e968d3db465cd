import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createInstallation } from '../support/installation';
import { fillFields, getControl, pressControls, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

it('check 1: Setup on a fresh install opens a Dashboard of zeros with an empty chart', async () => {
  await renderApp(createTestDependencies());

  await fillFields({
    'Site name': 'North Gate',
    Username: 'owner',
    Password: TEST_PASSWORD,
    'Repeat password': TEST_PASSWORD,
  });
  await pressControls('Get started');

  for (const label of [
    'Parked now: 0',
    'Entries today: 0',
    'Exits today: 0',
    'Income today: Rp 0',
    'This month: Rp 0',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getAllByLabelText(/· Rp 0 · 0 entries$/)).toHaveLength(7);
  expect(getControl('Record first entry')).toBeOnTheScreen();
});

it('check 2: saving "b 1234  xy" shows a ticket with "B 1234 XY" and a QR code, and the active count is 1', async () => {
  const { dependencies, attendant } = await createInstallation();
  await renderApp(dependencies, attendant);

  await pressControls('Entry');
  await fillFields({ 'Plate number': 'b 1234  xy' });
  await pressControls('Motorcycle', 'Save');

  expect(screen.getByText('B 1234 XY')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
  await pressControls('Done', 'Dashboard');
  expect(screen.getByLabelText('Parked now: 1')).toBeOnTheScreen();
});

it('check 3: an active plate blocks Save and links to its session', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ plate: 'B 1234 XY' });
  const app = await renderApp(dependencies, attendant, { url: '/entry' });

  await fillFields({ 'Plate number': 'B 1234 XY' });

  expect(getControl('Save')).toBeDisabled();
  await pressControls('View');
  expect(app.getPathname()).toBe(`/checkout/${session.id}`);
});

it('check 4: a motorcycle scanned after 2 h 10 min costs 2,000 + 2 × 1,000 = 4,000', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ minutesAgo: 130 });
  const app = await renderApp(dependencies, attendant, { url: '/exit' });

  await app.scanTicket(session);

  expect(screen.getByLabelText('First 1 h: Rp 2,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next 1 h 10 min · 2 × 1,000: Rp 2,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: Rp 4,000')).toBeOnTheScreen();
});

it('check 5: a stay of 3 minutes costs 0 because of the grace period', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ minutesAgo: 3 });
  const app = await renderApp(dependencies, attendant, { url: '/exit' });

  await app.scanTicket(session);

  expect(screen.getByText('Grace period · up to 5 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: Rp 0')).toBeOnTheScreen();
});

it('check 6: a car parked for 30 hours costs 25,000 + 5,000 + 5 × 3,000 = 45,000', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ vehicleType: 'car', minutesAgo: 30 * 60 });
  const app = await renderApp(dependencies, attendant, { url: '/exit' });

  await app.scanTicket(session);

  expect(screen.getByLabelText('Day 1 · daily cap: Rp 25,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 2 · first 1 h: Rp 5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 2 · next 5 h · 5 × 3,000: Rp 15,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: Rp 45,000')).toBeOnTheScreen();
});

it('check 7: scanning a completed ticket says "Already exited at …" and changes nothing', async () => {
  const { dependencies, attendant, insertCompletedSession, readSession } = await createInstallation();
  const session = await insertCompletedSession();
  dependencies.clock.advanceMinutes(90);
  const app = await renderApp(dependencies, attendant, { url: '/exit' });

  await app.scanTicket(session);

  expect(screen.getByText('Already exited at 09:42')).toBeOnTheScreen();
  expect(await readSession(session)).toEqual(session);
});

it('check 8: with the camera denied, Exit shows a notice, and searching "1234" lists the active plate', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  await insertActiveSession({ plate: 'B 1234 XY' });
  await insertActiveSession({ plate: 'D 5678 AB' });
  await renderApp(dependencies, attendant, { url: '/exit', cameraStatus: 'blocked' });

  await fillFields({ 'Plate or ticket code': '1234' });

  expect(screen.getByText('Camera is off')).toBeOnTheScreen();
  expect(getControl('Open settings')).toBeOnTheScreen();
  expect(screen.getByText('B 1234 XY')).toBeOnTheScreen();
  expect(screen.queryByText('D 5678 AB')).toBeNull();
});
