import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { loadAccount } from '@/services/account';
import { importSessions, pickImportFile, planImport } from '@/services/activeImport';
import { saveBackup } from '@/services/backup';
import { pickBackup, restoreBackup } from '@/services/restore';
import { createInstallation } from './installation';
import { createTemporaryDirectory } from './temporaryDirectories';

/** Reads every row of every table through a connection of its own. */
export function dumpDatabase(databasePath) {
  const database = new Database(databasePath);
  const tableNames = database.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  const tables = tableNames.map((name) => [name, database.prepare(`SELECT * FROM ${name} ORDER BY 1, 2`).all()]);
  database.close();
  return Object.fromEntries(tables);
}

/** An installation in a database file, with two sites and a session of each status. */
export async function createPopulatedInstallation() {
  const databasePath = join(createTemporaryDirectory(), 'palang.db');
  const installation = await createInstallation({ databasePath });
  const { id: siteId } = await installation.insertSite({
    name: 'Kafé "Corner"',
    capacity: { motorcycle: 40, car: null },
  });
  await installation.insertCompletedSession({ plate: 'B 1 A', user: installation.attendant });
  await installation.insertVoidedSession({ plate: 'B 2 A' });
  await installation.insertActiveSession({ plate: 'B 3 A', siteId, vehicleType: 'car', minutesAgo: 20 });
  await loadAccount(installation.dependencies, installation.admin.id);
  return { ...installation, databasePath, dumpTables: () => dumpDatabase(databasePath) };
}

export function setPickedFile({ fileSystem }, content, name = 'picked-file') {
  fileSystem.pickedPath = fileSystem.writeTemporaryFile(name, content);
}

export async function saveBackupText({ dependencies, admin }) {
  const fileName = await saveBackup(dependencies, admin, {});
  return readFileSync(
    dependencies.fileSystem.listSavedPaths().find((path) => path.endsWith(fileName)),
    'utf8',
  );
}

export async function restoreText({ dependencies, admin = null }, text) {
  setPickedFile(dependencies, text);
  const { file } = await pickBackup(dependencies, admin, {});
  return restoreBackup(dependencies, admin, { file, confirmation: 'RESTORE' });
}

export async function importText({ dependencies, admin, site }, text, siteId = site.id) {
  setPickedFile(dependencies, text);
  const plan = await planImport(dependencies, admin, { siteId, file: await pickImportFile(dependencies, admin) });
  return importSessions(dependencies, admin, { siteId, plan });
}
