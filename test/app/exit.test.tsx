import { fireEvent, screen } from '@testing-library/react-native';
import { createInstallation, IO_ERROR } from '../support/installation';
import { fillFields, pressControls, renderApp, returnToForeground, runAndSettle } from '../support/renderApp';

async function openExit(cameraStatus = 'granted') {
  const installation = await createInstallation();
  return {
    ...installation,
    app: await renderApp(installation.dependencies, installation.attendant, { url: '/exit', cameraStatus }),
  };
}

it('completes an exit with one scan and one tap', async () => {
  const { app, attendant, insertActiveSession, readSession } = await openExit();
  const session = await insertActiveSession({ minutesAgo: 130 });

  await app.scanTicket(session);
  await pressControls('Confirm · Rp 4,000');

  expect(app.getPathname()).toBe('/exit');
  expect(await readSession(session)).toMatchObject({
    status: 'completed',
    fee: 4_000,
    paymentMethod: 'cash',
    exitUserId: attendant.id,
  });
});

it('links the paid notice to the receipt', async () => {
  const { app, insertActiveSession } = await openExit();
  await app.scanTicket(await insertActiveSession({ minutesAgo: 130 }));

  await pressControls(/^Confirm/, 'Receipt');

  expect(screen.getByText('Paid in cash')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attendant: morning')).toBeOnTheScreen();
});

it('ignores a ticket that is still in view after its checkout', async () => {
  const { app, dependencies, insertActiveSession } = await openExit();
  const session = await insertActiveSession({ minutesAgo: 130 });
  await app.scanTicket(session);
  dependencies.clock.advanceMinutes(1);
  await pressControls(/^Confirm/);

  await app.scanTicket(session);

  expect(screen.getByText('Paid Rp 4,000 in cash')).toBeOnTheScreen();
});

it.each([
  ['https://example.com', 'Not a parking ticket'],
  ['PKR1|K7M4TX92|unknown', 'Ticket not found'],
])('answers a scan of %s with "%s"', async (text, expectedMessage) => {
  const { app } = await openExit();

  await app.scanText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('answers a voided ticket with "Ticket voided"', async () => {
  const { app, insertVoidedSession } = await openExit();

  await app.scanTicket(await insertVoidedSession());

  expect(screen.getByText('Ticket voided')).toBeOnTheScreen();
});

it('adds the date to "Already exited at" for an earlier day', async () => {
  const { app, dependencies, insertCompletedSession } = await openExit();
  const session = await insertCompletedSession();
  dependencies.clock.advanceMinutes(24 * 60);

  await app.scanTicket(session);

  expect(screen.getByText('Already exited at 8 Jan, 09:42')).toBeOnTheScreen();
});

it('opens Checkout when a search with one match is submitted', async () => {
  const { app, insertActiveSession } = await openExit();
  const session = await insertActiveSession();
  await fillFields({ 'Plate or ticket code': session.ticketCode.toLowerCase() });

  await runAndSettle(() => fireEvent(screen.getByLabelText('Plate or ticket code'), 'submitEditing'));

  expect(app.getPathname()).toBe(`/checkout/${session.id}`);
});

it('unmounts the camera when Exit loses focus', async () => {
  await openExit();

  await pressControls('Dashboard');

  expect(screen.queryByTestId('fake-scanner', { includeHiddenElements: true })).toBeNull();
});

it('asks for the camera on first use', async () => {
  await openExit('undetermined');

  expect(screen.getByTestId('fake-scanner')).toBeOnTheScreen();
});

it('starts the camera after access is granted in the system settings', async () => {
  await openExit('blocked');
  await pressControls('Open settings');

  await returnToForeground();

  expect(screen.getByTestId('fake-scanner')).toBeOnTheScreen();
});

it('offers Retry when the camera fails to start', async () => {
  const { app } = await openExit();
  await runAndSettle(app.camera.failMount);
  expect(screen.getByText('Camera did not start')).toBeOnTheScreen();

  await pressControls('Retry');

  expect(screen.getByTestId('fake-scanner')).toBeOnTheScreen();
});

it('reloads the latest exits from the Retry of their error notice', async () => {
  const { dependencies, attendant, insertCompletedSession } = await createInstallation();
  await insertCompletedSession();
  await renderApp(dependencies, attendant);
  dependencies.driver.setFault({ pattern: 'FROM sessions', message: IO_ERROR });
  await pressControls('Exit');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not access records/);
  dependencies.driver.setFault(null);

  await pressControls('Retry');

  expect(screen.getByText('B 1234 XY')).toBeOnTheScreen();
});

it('accepts a ticket that had left the view before Exit lost focus', async () => {
  const { app, dependencies, insertCompletedSession } = await openExit();
  const session = await insertCompletedSession();
  await app.scanTicket(session);
  dependencies.clock.advanceMinutes(1);
  await pressControls('History', 'Exit');

  await app.scanTicket(session);

  expect(screen.getByText('Already exited at 09:42')).toBeOnTheScreen();
});

it('closes the site switcher when a scan behind it opens Checkout', async () => {
  const { dependencies, admin, insertSite, insertActiveSession } = await createInstallation();
  await insertSite();
  const app = await renderApp(dependencies, admin, { url: '/exit' });
  await pressControls(/North Gate/);
  expect(screen.getByText('Corner Shop')).toBeOnTheScreen();

  await app.scanTicket(await insertActiveSession());

  expect(screen.queryByText('Corner Shop')).toBeNull();
});
