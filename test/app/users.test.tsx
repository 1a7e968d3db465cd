import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createInstallation } from '../support/installation';
import { fillFields, getControl, pressControls, renderApp, signInAs } from '../support/renderApp';

const NEW_PASSWORD = 'another password';

let installation;

beforeEach(async () => {
  installation = await createInstallation();
  await installation.insertSite();
  await renderApp(installation.dependencies, installation.admin, { url: '/settings' });
});

it('adds an attendant who signs in at the assigned site', async () => {
  await pressControls('Users', 'Add user', 'North Gate', 'Corner Shop');
  await fillFields({ Username: 'evening', Password: NEW_PASSWORD, 'Repeat password': NEW_PASSWORD });

  await pressControls('Save user', 'Back', 'Sign out');
  await signInAs('evening', NEW_PASSWORD);

  expect(screen.getByText('Corner Shop')).toBeOnTheScreen();
});

it('requires a site for an attendant', async () => {
  await pressControls('Users', 'morning', 'North Gate', 'Save user');

  expect(screen.getByText('Choose at least one site')).toBeOnTheScreen();
});

it('resets a password', async () => {
  await pressControls('Users', 'morning', 'Reset password');
  await fillFields({ 'New password': NEW_PASSWORD, 'Repeat password': NEW_PASSWORD });

  await pressControls('Save password', 'Back', 'Back', 'Sign out');
  await signInAs('morning', NEW_PASSWORD);

  expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
});

it('deactivates a user', async () => {
  await pressControls('Users', 'morning', 'Active', 'Save user');

  expect(screen.getByText('Deactivated')).toBeOnTheScreen();
});

it('deletes a user after confirmation', async () => {
  await pressControls('Users', 'morning', 'Delete user', 'Delete user');

  expect(await installation.dependencies.repo.users.listUsers()).toEqual([installation.admin]);
});

it('suggests a second admin while there is one', async () => {
  await pressControls('Users');

  expect(screen.getByText('Add a second admin')).toBeOnTheScreen();
});

it('signs out an admin who deactivates their own account', async () => {
  await installation.insertUser({ username: 'deputy', role: 'admin' });

  await pressControls('Users', 'owner', 'Active', 'Save user');

  expect(getControl('Sign in')).toBeOnTheScreen();
});

it('closes the admin screens for an admin who demotes their own account', async () => {
  await installation.insertUser({ username: 'deputy', role: 'admin' });

  await pressControls('Users', 'owner', 'Attendant', 'Corner Shop', 'Save user');

  expect(screen.getByText('Change password')).toBeOnTheScreen();
  expect(screen.queryByText('Users')).toBeNull();
});

it('explains a wrong current password at its field', async () => {
  await pressControls('Change password');
  await fillFields({ 'Current password': 'incorrect', 'New password': NEW_PASSWORD, 'Repeat password': NEW_PASSWORD });

  await pressControls('Save password');

  expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
});

it('signs in with a changed password', async () => {
  await pressControls('Change password');
  await fillFields({
    'Current password': TEST_PASSWORD,
    'New password': NEW_PASSWORD,
    'Repeat password': NEW_PASSWORD,
  });

  await pressControls('Save password', 'Sign out');
  await signInAs('owner', NEW_PASSWORD);

  expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await pressControls('Theme', 'Dark');

  expect(screen.getByText('Change password')).toHaveStyle({ color: '#F7F1EC' });
});
