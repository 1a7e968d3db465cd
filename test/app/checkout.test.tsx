import { screen } from '@testing-library/react-native';
import { createInstallation, IO_ERROR } from '../support/installation';
import { advanceTimers, pressControls, pressHardwareBack, pressTwice, renderApp } from '../support/renderApp';

async function openCheckout({ minutesAgo = 130, role = 'attendant' } = {}) {
  const installation = await createInstallation();
  const session = await installation.insertActiveSession({ minutesAgo });
  const app = await renderApp(installation.dependencies, installation[role], { url: '/exit' });
  await app.scanTicket(session);
  return { ...installation, app, readStoredSession: () => installation.readSession(session) };
}

it('leaves the session active after Cancel', async () => {
  const { readStoredSession } = await openCheckout();

  await pressControls('Cancel');

  expect(await readStoredSession()).toMatchObject({ status: 'active' });
});

it('stores the chosen payment method', async () => {
  const { readStoredSession } = await openCheckout();

  await pressControls('Other', /^Confirm/);

  expect(await readStoredSession()).toMatchObject({ paymentMethod: 'other' });
});

it('shows no error after a double tap on Confirm', async () => {
  await openCheckout();

  await pressTwice(/^Confirm/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Paid Rp 4,000 in cash/);
});

it('needs a second Confirm when an expired quote gives another fee', async () => {
  const { dependencies, readStoredSession } = await openCheckout({ minutesAgo: 58 });
  dependencies.clock.advanceMinutes(6);

  await pressControls('Confirm · Rp 2,000');
  expect(screen.getByText('The fee is now Rp 3,000')).toBeOnTheScreen();
  await advanceTimers(1_000);
  await pressControls('Confirm · Rp 3,000');

  expect(await readStoredSession()).toMatchObject({ fee: 3_000 });
});

it('does not take the second half of a double tap as confirming a changed fee', async () => {
  const { dependencies, readStoredSession } = await openCheckout({ minutesAgo: 58 });
  dependencies.clock.advanceMinutes(6);

  await pressControls('Confirm · Rp 2,000', 'Confirm · Rp 3,000');

  expect(await readStoredSession()).toMatchObject({ status: 'active' });
});

it('shows a failed write and leaves the session active', async () => {
  const { dependencies, readStoredSession } = await openCheckout();
  dependencies.driver.setFault({ pattern: 'COMMIT', message: IO_ERROR });

  await pressControls(/^Confirm/);

  expect(screen.getByText('Could not access records')).toBeOnTheScreen();
  expect(await readStoredSession()).toMatchObject({ status: 'active' });
});

it('dismisses the error of a failed write on Cancel', async () => {
  const { dependencies } = await openCheckout();
  dependencies.driver.setFault({ pattern: 'COMMIT', message: IO_ERROR });

  await pressControls(/^Confirm/, 'Cancel');

  expect(screen.queryByText('Could not access records')).toBeNull();
});

it('warns of a changed clock at checkout and on the receipt', async () => {
  await openCheckout({ minutesAgo: -60 });
  expect(screen.getByText('The phone’s clock changed')).toBeOnTheScreen();

  await pressControls('Confirm · Rp 0', 'Receipt');

  expect(screen.getByText('The phone’s clock changed')).toBeOnTheScreen();
});

it('marks an entry before today as "Overnight"', async () => {
  await openCheckout({ minutesAgo: 10 * 60 });

  expect(screen.getByText('Overnight')).toBeOnTheScreen();
});

it('lets an admin void the entry with a reason', async () => {
  const { app, readStoredSession } = await openCheckout({ role: 'admin' });

  await pressControls('More', 'Void entry', 'Wrong type', 'Void');

  expect(await readStoredSession()).toMatchObject({ status: 'voided', voidReason: 'Wrong type' });
  expect(app.getPathname()).toBe('/exit');
});

it('offers an attendant the ticket but no void', async () => {
  await openCheckout();

  await pressControls('More');

  expect(screen.getByText('Show ticket')).toBeOnTheScreen();
  expect(screen.queryByText('Void entry')).toBeNull();
});

it('closes only the open sheet on the Android back button', async () => {
  await openCheckout();
  await pressControls('More');

  await pressHardwareBack();

  expect(screen.queryByText('Show ticket')).toBeNull();
  expect(screen.getByLabelText('Total: Rp 4,000')).toBeOnTheScreen();
});
