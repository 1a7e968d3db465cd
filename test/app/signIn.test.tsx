import { screen } from '@testing-library/react-native';
import { createInstallation, IO_ERROR } from '../support/installation';
import { advanceTimers, fillFields, getControl, pressControls, renderApp, signInAs } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

it('opens Dashboard after sign-in', async () => {
  const { dependencies } = await createInstallation();
  await renderApp(dependencies);

  await signInAs('morning');

  expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
});

it('returns to Sign-in after Sign out', async () => {
  const { dependencies, attendant } = await createInstallation();
  await renderApp(dependencies, attendant);

  await pressControls('Settings', 'Sign out');

  expect(getControl('Sign in')).toBeOnTheScreen();
});

it('disables Sign in for 60 seconds after 5 failed attempts', async () => {
  const { dependencies } = await createInstallation();
  await renderApp(dependencies);
  for (let attempt = 0; attempt < 5; attempt += 1) await signInAs('morning', 'incorrect');
  expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
  expect(getControl('Sign in')).toBeDisabled();

  dependencies.clock.advanceMinutes(1);
  await advanceTimers(1_000);

  expect(getControl('Sign in')).toBeEnabled();
});

it.each(['/parked', '/no-such-route'])('shows Sign-in for a signed-out deep link to %s', async (url) => {
  const { dependencies } = await createInstallation();

  await renderApp(dependencies, null, { url });

  expect(getControl('Sign in')).toBeOnTheScreen();
});

it('explains each Setup limit at its field', async () => {
  await renderApp(createTestDependencies());
  await fillFields({ Username: 'ab', Password: 'short', 'Repeat password': 'other' });

  await pressControls('Get started');

  for (const text of [
    'Enter a site name',
    'Use 3 to 20 characters',
    'Use at least 8 characters',
    'The passwords do not match',
    'Check the marked fields.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('offers Retry when the database fails to open', async () => {
  const dependencies = createTestDependencies();
  dependencies.driver.setFault({ pattern: 'user_version', message: IO_ERROR });
  await renderApp(dependencies);
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
  dependencies.driver.setFault(null);

  await pressControls('Retry');

  expect(screen.getByText('Welcome to Palang')).toBeOnTheScreen();
});
