import { formatQrPayload } from '@/domain/qrPayload';
import { fillSetup, IO_ERROR, pressControls, signIn } from '../support/steps';
import { captureQueryStates, captureWriteStates } from './queryStates';

async function captureFirstLaunch(app) {
  await app.waitForText('Could not open your records');
  await app.captureScreen('launch-error');
  await app.callControl('setSqlFault', null);
  await pressControls(app, 'Retry', 'Get started');
  await app.captureScreen('setup-errors');
  await fillSetup(app);
  await app.captureScreen('setup');
  await app.pressControl('Get started');
  await app.waitForText('Record first entry');
  await app.captureScreen('dashboard-empty');
  await app.pressControl(/^Parked now/);
  await app.captureScreen('parked-empty');
  await pressControls(app, 'Back', 'Record first entry');
  await app.captureScreen('entry-empty');
  await app.pressControl('Exit');
  await app.captureScreen('exit-empty');
  await app.pressControl('History');
  await app.captureScreen('history-empty');

  await pressControls(app, 'Settings', 'Reports');
  await app.captureScreen('report-empty');

  await pressControls(app, 'Back', 'Sign out');
  await app.captureScreen('sign-in');
  await app.pressControl('Sign in');
  await app.captureScreen('sign-in-errors');
  await signIn(app, 'owner', 'incorrect');
  await app.waitForText('Wrong username or password');
  await app.captureScreen('sign-in-failed');
  await pressControls(app, 'Sign in', 'Sign in', 'Sign in', 'Sign in');
  await app.waitForText('Too many attempts');
  await app.captureScreen('sign-in-locked');
}

async function captureEntryAndCheckout(app) {
  await app.waitForText('Last 7 days');
  await app.captureScreen('dashboard');
  const sessions = await app.callControl('listRecentSessions');
  await app.pressControl('Entry');
  await app.getControl('Ticket').waitFor();
  await captureQueryStates(app, 'ticket', 'Ticket');
  await app.pressControl('Done');
  await app.fillField('Plate number', sessions.find(({ status }) => status === 'completed').plate.slice(2, 5));
  await app.captureScreen('entry-suggestions');
  await app.fillField('Plate number', sessions[1].plate);
  await app.captureScreen('entry-duplicate');
  await app.fillField('Plate number', 'B 77-AB');
  await app.captureScreen('entry-invalid');
  await app.fillField('Plate number', 'B 1234 XY');
  await captureWriteStates(app, 'entry', 'Save');
  await app.pressControl('Save');
  await app.captureScreen('ticket');
  await app.pressControl('Print');
  await app.capturePdf('ticket');

  const [session] = await app.callControl('listRecentSessions');
  await app.callControl('advanceClock', 235);
  await pressControls(app, 'Done', 'Go to Exit');
  await app.presentCode(formatQrPayload(session));
  await app.captureScreen('checkout');
  await app.callControl('advanceClock', 130);
  await app.pressControl(/^Confirm/);
  await app.captureScreen('checkout-fee-changed');
  await app.pressControl(/^Confirm/);
  await app.captureScreen('exit-paid');
  await captureQueryStates(app, 'receipt', /^B 1234 XY/);
  await app.captureScreen('receipt');
  await app.pressControl('Print');
  await app.capturePdf('receipt');
}

async function captureExitStates(app) {
  const sessions = await app.callControl('listRecentSessions');
  await captureQueryStates(app, 'exit', 'Exit');
  await app.captureScreen('exit');
  await app.fillField('Plate or ticket code', sessions[1].plate.slice(2, 4));
  await app.captureScreen('exit-search');
  await app.pressControl('Clear search');
  await app.presentCode(formatQrPayload(sessions.find(({ status }) => status === 'completed')));
  await app.captureScreen('exit-used-ticket');
  await app.presentCode(formatQrPayload(sessions.find(({ siteId }) => siteId !== sessions[0].siteId)));
  await app.captureScreen('exit-other-site');
  await app.presentCode('PKR1|ZZZZZZZZ|unknown');
  await app.captureScreen('exit-not-found');
  await app.pressControl('Torch');
  await app.presentCode('WIFI:S:Office;;');
  await app.captureScreen('exit-foreign-code');

  await app.callControl('advanceClock', -60);
  await app.presentCode(formatQrPayload(sessions[0]));
  await app.captureScreen('checkout-clock-warning');
  await app.callControl('advanceClock', 60);
  await app.pressControl('More');
  await app.captureScreen('checkout-menu');
  await pressControls(app, 'Void entry', 'Wrong plate');
  await app.captureScreen('checkout-void');
  await app.pressControl('Void');
  await app.page.waitForTimeout(3000);
  await app.presentCode(formatQrPayload(sessions[0]));
  await app.captureScreen('exit-voided-ticket');
  await app.pressControl('View');
  await app.captureScreen('receipt-voided');

  await app.pressControl('Back');
  await app.page.getByTestId('fake-scanner').waitFor();
  await app.callControl('failCamera');
  await app.captureScreen('exit-camera-failed');
  await app.callControl('setCameraStatus', 'denied');
  await app.captureScreen('exit-camera-off');
  await app.fillField('Plate or ticket code', 'QQQQ');
  await app.captureScreen('exit-no-match');
  await app.callControl('setCameraStatus', 'blocked');
  await app.fillField('Plate or ticket code', sessions[1].plate.slice(2, 6));
  await app.captureScreen('exit-camera-denied');
}

async function captureActiveList(app) {
  await app.waitForText('Last 7 days');
  await captureQueryStates(app, 'parked', /^Parked now/);
  await app.captureScreen('parked');
  await app.fillField('Plate or ticket code', 'QQQQ');
  await app.captureScreen('parked-no-match');
  await pressControls(app, 'Clear filters', /^Overnight/);
  await app.captureScreen('parked-overnight');
  await captureQueryStates(app, 'checkout', / Overnight$/);
  await app.captureScreen('checkout-overnight');
  await captureWriteStates(app, 'checkout', /^Confirm/);
  await pressControls(app, 'Cancel', /^Cars/, 'Select to void', 'Select all');
  await app.captureScreen('parked-selection');
  await pressControls(app, /^Void \d/, 'Void');
  await app.captureScreen('parked-void');
  await pressControls(app, 'Missed exit', 'Void');
  await app.captureScreen('parked-voided');

  await pressControls(app, 'Back', /^Current site/);
  await app.getControl('High School Yard').waitFor();
  await captureQueryStates(app, 'dashboard', 'High School Yard');
}

export const gateScenarios = [
  { name: 'exit', run: captureExitStates },
  { name: 'entry', run: captureEntryAndCheckout },
  {
    name: 'first-launch',
    options: { datasetName: 'empty', launchSqlFault: { pattern: 'user_version', message: IO_ERROR } },
    run: captureFirstLaunch,
  },
  { name: 'parked', run: captureActiveList },
];
