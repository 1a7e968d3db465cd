import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '@/dev/testLogins';

export const IO_ERROR = 'disk I/O error';
export const DISK_FULL_ERROR = 'database or disk is full';

export async function fillSetup(app) {
  await app.fillField('Site name', 'North Gate');
  await app.fillField('Username', 'owner');
  await app.fillField('Password', TEST_PASSWORD);
  await app.fillField('Repeat password', TEST_PASSWORD);
}

export async function completeSetup(app) {
  await fillSetup(app);
  await app.pressControl('Get started');
  await app.waitForText('Record first entry');
}

export async function signIn(app, username, password = TEST_PASSWORD) {
  await app.fillField('Username', username);
  await app.fillField('Password', password);
  await app.pressControl('Sign in');
}

export async function pressControls(app, ...names) {
  for (const name of names) await app.pressControl(name);
}

export async function recordEntry(app, plate) {
  await app.pressControl('Entry');
  await app.fillField('Plate number', plate);
  await app.pressControl('Save');
  await app.getLabel('Ticket QR code').waitFor();
}

export function getCalendarDay(app, year, month, day) {
  return app.page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
}

export async function downloadFile(app, controlName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControl(controlName)]);
  return readFile(await download.path());
}

export async function pickFile(app, controlName, content, name = 'picked-file') {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControl(controlName)]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
