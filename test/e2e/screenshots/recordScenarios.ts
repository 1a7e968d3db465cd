import { getCalendarDay, IO_ERROR, pressControls } from '../support/steps';
import { captureQueryStates } from './queryStates';

async function captureHistory(app) {
  await app.waitForText('Last 7 days');
  await captureQueryStates(app, 'history', 'History');
  await app.captureScreen('history');
  await app.pressControl(/^Site:/);
  await app.captureScreen('history-site-filter');
  await pressControls(app, 'All sites', /^Vehicle type/);
  await app.captureScreen('history-type-filter');
  await app.pressControl('Cars');
  await app.fillField('Plate or ticket code', '42');
  await app.getControl(/^F 42 ?05 YV/).waitFor();
  await app.captureScreen('history-filtered');
  await app.fillField('Plate or ticket code', 'IO 00');
  await app.captureScreen('history-no-match');
  await pressControls(app, 'Clear filters', /^Dates/);
  await app.captureScreen('history-date-filter');
  await app.pressControl('Pick on a calendar');
  await app.captureScreen('calendar', async () => {
    await pressControls(app, 'Close', /^Dates/, 'Pick on a calendar');
    await getCalendarDay(app, 2027, 1, 4).click();
    await getCalendarDay(app, 2027, 1, 7).click();
  });
}

async function captureReport(app, name) {
  await app.captureScreen(name);
  await app.pressControl('Export PDF');
  await app.capturePdf(name);
}

async function captureReports(app) {
  await app.waitForText('Last 7 days');
  await captureQueryStates(app, 'report', 'Reports');
  await pressControls(app, /^Site:/, 'All sites', 'Site');
  await app.captureScreen('report-7-days');
  await pressControls(app, /^Dates/, 'Yesterday', 'Attendant');
  await captureReport(app, 'report-1-day');
  await pressControls(app, /^Dates/, 'Last month', 'Type');
  await captureReport(app, 'report-31-days');
  // The demo data covers 31 days, so all dates then span 365.
  await app.callControl('advanceClock', 334 * 1440);
  await pressControls(app, /^Dates/, 'All dates', 'Day');
  await captureReport(app, 'report-365-days');

  await app.callControl('setSqlFault', { pattern: 'ORDER BY exit_at, id', skipCount: 3 });
  await app.pressControl('Export CSV');
  await app.waitForText(/^[3-9]\d%$/);
  await app.captureScreen('report-exporting');
  await app.callControl('setSqlFault', { pattern: 'ORDER BY exit_at, id', message: IO_ERROR });
  await app.captureScreen('report-export-failed');
}

export const recordScenarios = [
  { name: 'history', run: captureHistory },
  { name: 'reports', run: captureReports },
];
