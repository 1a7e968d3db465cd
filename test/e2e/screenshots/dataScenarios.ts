import { DISK_FULL_ERROR, downloadFile, pickFile, pressControls, recordEntry } from '../support/steps';

const IMPORT_TEXT = `plate;vehicleType;entryAt
Z 4410 QA;Motor;07/01/2027 07.32
Z 9087 KJA;Mobil;07/01/2027 23.05
Z4410QA;Motor;07/01/2027 08.00
B 77-AB;Motor;07/01/2027 08.00
D 4410 QA;Mobil;09/01/2027 08.00
D 15 A;Mobil;07/01/2027`;

async function captureBlockedState(app, name, controlName, fault) {
  await app.callControl('setSqlFault', fault);
  await app.pressControl(controlName);
  await app.waitForText(/^[1-9]\d%$/);
  await app.captureScreen(`${name}-progress`);
  await app.callControl('setSqlFault', { pattern: fault.pattern, message: DISK_FULL_ERROR });
  await app.waitForText('Storage is full');
  await app.captureScreen(`${name}-failed`);
  await app.callControl('setSqlFault', null);
}

async function captureBackup(app) {
  await app.callControl('advanceClock', 26 * 60);
  await app.getControl('Back up').waitFor();
  await app.captureScreen('dashboard-backup-reminder');
  await app.pressControl('Back up');
  await app.captureScreen('backup-overdue');
  await captureBlockedState(app, 'backup', 'Save a backup', { pattern: 'ORDER BY rowid', skipCount: 3 });
  const backupBytes = await downloadFile(app, 'Save a backup');
  await app.captureScreen('backup-saved');

  await pressControls(app, 'Back', 'Settings', 'Sites', 'Add site');
  await app.fillField('Site name', 'Sports Field');
  await app.pressControl('Save site');
  await app.waitForText('Site added');
  await app.pressControl('Back');
  await recordEntry(app, 'Z 1 Z');
  await pressControls(app, 'Done', 'Settings', 'Backup and restore');
  await pickFile(app, 'Restore a backup', backupBytes.subarray(0, 5_000));
  await app.captureScreen('restore-refused');
  await pickFile(app, 'Restore a backup', backupBytes);
  await app.fillField('Type RESTORE to confirm', 'REST');
  await app.captureScreen('restore-confirmation');
  await app.fillField('Type RESTORE to confirm', 'RESTORE');
  await captureBlockedState(app, 'restore', 'Restore', { pattern: 'INSERT INTO sessions', skipCount: 5 });

  await app.page.keyboard.press('Escape');
  await pressControls(app, 'Back', 'Reset data');
  await app.captureScreen('reset');
  await pressControls(app, 'Everything', 'Delete everything');
  await app.fillField('Type RESET to confirm', 'RESET');
  await app.captureScreen('reset-confirmation');
  await app.pressControl('Reset');
  await pickFile(app, 'Restore a backup', backupBytes);
  await app.fillField('Type RESTORE to confirm', 'RESTORE');
  await app.captureScreen('restore-from-setup');
  await app.pressControl('Restore');
  await app.waitForText('Backup restored');
  await app.captureScreen('restore-done');
}

async function captureImport(app) {
  await pressControls(app, 'Settings', 'Import and export');
  await app.captureScreen('transfer');
  await pickFile(app, 'Import parked vehicles', 'date,income');
  await app.captureScreen('import-refused');
  await pickFile(app, 'Import parked vehicles', 'plate,vehicleType,entryAt\nD 12 A,truck,2027-01-08 08:00');
  await app.captureScreen('import-no-valid-rows');
  await pickFile(app, 'Choose another file', IMPORT_TEXT, 'parked-2027-01-08.csv');
  await app.captureScreen('import-date-order');
  await app.pressControl('Day first');
  await app.captureScreen('import-confirmation');
  await app.pressControl('Add');
  await app.captureScreen('import-summary');
}

export const dataScenarios = [
  { name: 'backup', run: captureBackup },
  { name: 'import', run: captureImport },
];
