import { resetData } from '@/services/reset';
import { createPopulatedInstallation, importText, restoreText, saveBackupText } from '../support/databaseFiles';
import { DISK_FULL_ERROR } from '../support/installation';

const IMPORT_TEXT = [
  'plate,vehicleType,entryAt',
  ...Array.from({ length: 1_500 }, (_, index) => `Z ${index},car,2027-01-08 07:00`),
].join('\n');

let installation, backupText, expectedTables;

const operations = {
  restore: () => restoreText(installation, backupText),
  import: () => importText(installation, IMPORT_TEXT),
  reset: () => resetData(installation.dependencies, installation.admin, { scope: 'everything', confirmation: 'RESET' }),
};

beforeAll(async () => {
  installation = await createPopulatedInstallation();
  await installation.insertFinishedSessions(1_000);
  backupText = await saveBackupText(installation);
  await installation.insertActiveSession({ plate: 'D 9 NEW' });
  expectedTables = installation.dumpTables();
});

it.each([
  ['start', 'restore', { pattern: 'DELETE' }],
  ['middle', 'restore', { pattern: 'INSERT INTO sessions', skipCount: 1 }],
  ['end', 'restore', { pattern: 'COMMIT' }],
  ['start', 'import', { pattern: 'INSERT' }],
  ['middle', 'import', { pattern: 'INSERT', skipCount: 1 }],
  ['end', 'import', { pattern: 'COMMIT' }],
  ['start', 'reset', { pattern: 'DELETE' }],
  ['middle', 'reset', { pattern: 'DELETE FROM sites' }],
  ['end', 'reset', { pattern: 'COMMIT' }],
])('leaves the data unchanged after a write failure at the %s of %s', async (_position, operationName, fault) => {
  installation.dependencies.driver.setFault({ ...fault, message: DISK_FULL_ERROR });

  await expect(operations[operationName]()).rejects.toMatchObject({ code: 'diskFull' });

  expect(installation.dumpTables()).toEqual(expectedTables);
});
