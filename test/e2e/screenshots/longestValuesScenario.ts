import { pressControls } from '../support/steps';

async function captureLongestValues(app) {
  async function openAndCapture(name, ...controlNames) {
    await pressControls(app, ...controlNames);
    await app.captureScreen(`longest-${name}`);
  }

  await app.waitForText('Last 7 days');
  await openAndCapture('dashboard');
  await openAndCapture('switcher', /^Current site/);
  await openAndCapture('sites', 'Manage sites');
  await openAndCapture('site-edit', /^Universitas/);
  await openAndCapture('report', 'Back', 'Back', 'Reports', 'Attendant');
  await app.pressControl('Export PDF');
  await app.capturePdf('longest-report');
  await openAndCapture('parked', 'Back', /^Parked now/);
  await openAndCapture('checkout', /^WM 8888 WMW1/);
  await openAndCapture('ticket', 'More', 'Show ticket');
  await app.pressControl('Print');
  await app.capturePdf('longest-ticket');
  await openAndCapture('paid', 'Done', /^Confirm/);

  await pressControls(app, 'Back', 'Entry');
  await app.fillField('Plate number', '888');
  await openAndCapture('suggestions');
  await openAndCapture('entry', 'MW88888MWMW0');
  await openAndCapture('exit', 'Exit');
  await openAndCapture('history', 'History');
  await openAndCapture('receipt', /^WM 8888 WMW1/);
  await app.pressControl('Print');
  await app.capturePdf('longest-receipt');
  await openAndCapture('settings', 'Back', 'Settings');
  await openAndCapture('users', 'Users');
  await openAndCapture('user-edit', 'weekend-evening-gate');
  await openAndCapture('tariffs', 'Back', 'Back', 'Tariffs');
  await openAndCapture('tariff-edit', 'Motorcycle');
}

export const longestValuesScenario = {
  name: 'longest',
  options: { datasetName: 'longest' },
  run: captureLongestValues,
};
