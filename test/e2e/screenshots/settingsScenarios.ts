import { pressControls, signIn } from '../support/steps';
import { captureQueryStates, captureWriteStates } from './queryStates';

async function captureTariffs(app) {
  await app.pressControl(/^Current site/);
  await app.captureScreen('site-switcher');
  await pressControls(app, 'North Gate', 'Settings');
  await app.captureScreen('settings');
  await app.pressControl('Theme');
  await app.captureScreen('settings-theme');
  await pressControls(app, 'System', 'Change password');
  await app.captureScreen('password');
  await app.pressControl('Save password');
  await app.captureScreen('password-errors');
  await app.pressControl('Back');
  await captureQueryStates(app, 'tariffs', 'Tariffs');
  await app.captureScreen('tariffs');
  await app.pressControl('Car');
  await app.captureScreen('tariff-progressive');
  await app.fillField('First amount', '2.5');
  await app.pressControl('Save tariff');
  await app.captureScreen('tariff-invalid');
  await app.pressControl('Flat');
  await app.captureScreen('tariff-flat');
  await captureWriteStates(app, 'tariff', 'Save tariff');
  await app.pressControl('Back');
  await app.captureScreen('tariff-discard');
}

async function captureSites(app) {
  await app.waitForText('Last 7 days');
  await app.pressControl('Settings');
  await captureQueryStates(app, 'sites', 'Sites');
  await pressControls(app, 'Add site', 'School');
  await app.fillField('Site name', 'Sports Field');
  await app.fillField('Motorcycles', '0');
  await app.captureScreen('site-new');
  await pressControls(app, 'Show ticket after entry', 'Save site', 'Sports Field');
  await app.captureScreen('site-edit');
  await app.pressControl('Delete site');
  await app.captureScreen('site-delete');

  await pressControls(app, 'Cancel', 'Back', 'Back', 'Entry', /^Current site/, 'Sports Field');
  await app.getControl('Current site: Sports Field').waitFor();
  await app.fillField('Plate number', 'B 1 A');
  await app.pressControl('Save');
  await app.captureScreen('entry-full');
  await app.fillField('Plate number', 'B 1 A');
  await pressControls(app, 'View', /^Confirm/, 'Settings', 'Sites', 'Sports Field', 'Archive site');
  await app.captureScreen('site-archive');
  await app.pressControl('Archive site');
  await app.captureScreen('sites');
  await app.pressControl('Sports Field');
  await app.captureScreen('site-archived');

  await pressControls(app, 'Back', 'Back', 'Users', 'evening', 'Sports Field', 'Corner Minimarket', 'Save user');
  await app.waitForText('User saved');
  await pressControls(app, 'Back', 'Sign out');
  await signIn(app, 'evening');
  await app.waitForText('Your sites are archived');
  await app.captureScreen('sites-all-archived');
}

async function captureUsers(app) {
  await pressControls(app, 'Settings', 'Users');
  await app.captureScreen('users');
  await captureQueryStates(app, 'user', 'morning');
  await app.captureScreen('user-edit');
  await app.pressControl('Reset password');
  await app.captureScreen('user-reset-password');
  await app.page.keyboard.press('Escape');
  await pressControls(app, 'Back', 'owner');
  await app.captureScreen('user-last-admin');
  await pressControls(app, 'Back', 'weekend', 'Delete user');
  await app.captureScreen('user-delete');
  await pressControls(app, 'Cancel', 'Back', 'Add user');
  await app.captureScreen('user-new');
  await pressControls(app, 'North Gate', 'Save user');
  await app.captureScreen('user-invalid');

  await pressControls(app, 'Back', 'Discard', 'Back', 'Sign out');
  await signIn(app, 'morning');
  await app.pressControl('Settings');
  await app.captureScreen('settings-attendant');
  await app.pressControl('Export parked vehicles');
  await app.captureScreen('transfer-attendant');
}

export const settingsScenarios = [
  { name: 'tariffs', run: captureTariffs },
  { name: 'sites', run: captureSites },
  { name: 'users', run: captureUsers },
];
