import { readFileSync } from 'node:fs';
import { shareBackup } from '@/services/backup';
import { resetData } from '@/services/reset';
import { createPopulatedInstallation, restoreText, saveBackupText } from '../support/databaseFiles';

let installation;

const runReset = (scope, confirmation = 'RESET') =>
  resetData(installation.dependencies, installation.admin, { scope, confirmation });
const isOnDisk = (text) =>
  ['', '-wal'].some((suffix) => readFileSync(installation.databasePath + suffix).includes(text));

beforeEach(async () => {
  installation = await createPopulatedInstallation();
});

it('deletes the sessions of every site and nothing else', async () => {
  const expectedTables = { ...installation.dumpTables(), sessions: [] };

  await runReset('sessions');

  expect(installation.dumpTables()).toEqual(expectedTables);
});

it('returns to Setup after deleting everything', async () => {
  expect(await runReset('everything')).toMatchObject({ hasUsers: false, currentUser: null });
});

it('refuses a wrong confirmation word', async () => {
  await expect(runReset('sessions', 'RESE')).rejects.toMatchObject({ code: 'invalidInput' });
});

it('clears exported files', async () => {
  await shareBackup(installation.dependencies, installation.admin, {});

  await runReset('sessions');

  expect(installation.dependencies.fileSystem.listExportedPaths()).toEqual([]);
});

it('leaves no deleted plate in the database files after a reset', async () => {
  expect(isOnDisk('B 3 A')).toBe(true);

  await runReset('sessions');

  expect(isOnDisk('B 3 A')).toBe(false);
});

it('leaves no replaced plate in the database files after a restore', async () => {
  const backupText = await saveBackupText(installation);
  const sessions = await installation.insertFinishedSessions(300);

  await restoreText(installation, backupText);

  expect(sessions.filter(({ plate }) => isOnDisk(plate))).toHaveLength(0);
});
