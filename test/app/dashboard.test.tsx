import { screen } from '@testing-library/react-native';
import { createInstallation, IO_ERROR } from '../support/installation';
import { advanceTimers, pressControls, renderApp, returnToForeground } from '../support/renderApp';

it('rolls the figures over at local midnight', async () => {
  const { dependencies, attendant, insertCompletedSession } = await createInstallation();
  dependencies.clock.setTime('2027-01-08T23:59:30+07:00');
  await insertCompletedSession();
  await renderApp(dependencies, attendant);
  expect(screen.getByLabelText('Income today: Rp 4,000')).toBeOnTheScreen();

  dependencies.clock.advanceMinutes(0.5);
  await advanceTimers(30_000);

  expect(screen.getByLabelText('Income today: Rp 0')).toBeOnTheScreen();
});

it('refreshes when the app returns to the foreground', async () => {
  const { dependencies, attendant, insertCompletedSession } = await createInstallation();
  await renderApp(dependencies, attendant);
  await insertCompletedSession();

  await returnToForeground();

  expect(screen.getByLabelText('Exits today: 1')).toBeOnTheScreen();
});

it('shows the figures of a tapped day', async () => {
  const { dependencies, attendant, insertCompletedSession } = await createInstallation();
  await insertCompletedSession();
  dependencies.clock.advanceMinutes(48 * 60);
  await renderApp(dependencies, attendant);

  await pressControls(/^Fri 8 Jan/);

  expect(screen.getByText('Fri 8 Jan · Rp 4,000 · 1 entry')).toBeOnTheScreen();
});

it('recovers from a failed read with Retry', async () => {
  const { dependencies, attendant } = await createInstallation();
  dependencies.driver.setFault({ pattern: 'FROM sessions', message: IO_ERROR });
  await renderApp(dependencies, attendant);
  dependencies.driver.setFault(null);

  await pressControls('Retry');

  expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
});
