import { saveBackup, shareBackup } from '@/services/backup';
import { getDashboard } from '@/services/dashboard';
import { saveBackupText } from '../support/databaseFiles';
import { failFileWrites } from '../support/failFileWrites';
import { createInstallation } from '../support/installation';

const WEEK_MINUTES = 7 * 1440;

let installation, dependencies, admin;

const readLastBackupAt = async () => (await dependencies.repo.settings.getSettings()).lastBackupAt;
const isBackupDue = async (user = admin) =>
  (await getDashboard(dependencies, user, { siteId: installation.site.id })).isBackupDue;

beforeEach(async () => {
  installation = await createInstallation();
  ({ dependencies, admin } = installation);
  await installation.insertActiveSession();
});

it('sets lastBackupAt to the exportedAt of a saved backup', async () => {
  const { exportedAt } = JSON.parse(await saveBackupText(installation));

  expect([exportedAt, await readLastBackupAt()]).toEqual(['2027-01-08T02:42:00.000Z', '2027-01-08T02:42:00.000Z']);
});

it('does not set lastBackupAt for a shared backup', async () => {
  await shareBackup(dependencies, admin, {});

  expect(installation.readSharedFiles()).toMatchObject([{ name: 'palang-backup-2027-01-08-094200.json' }]);
  expect(await readLastBackupAt()).toBeNull();
});

it('does not set lastBackupAt when the directory picker is cancelled', async () => {
  jest.spyOn(dependencies.fileSystem, 'pickDirectory').mockResolvedValue(null);

  await saveBackup(dependencies, admin, {});

  expect(await readLastBackupAt()).toBeNull();
});

describe('a saved copy of the wrong size', () => {
  beforeEach(async () => {
    const directory = await dependencies.fileSystem.pickDirectory();
    jest
      .spyOn(dependencies.fileSystem, 'pickDirectory')
      .mockResolvedValue({ copyFile: async (uri) => ({ ...(await directory.copyFile(uri)), sizeBytes: 1 }) });

    await expect(saveBackup(dependencies, admin, {})).rejects.toMatchObject({ code: 'fileWriteFailed' });
  });

  it('is deleted', () => {
    expect(dependencies.fileSystem.listSavedPaths()).toEqual([]);
  });

  it('does not set lastBackupAt', async () => {
    expect(await readLastBackupAt()).toBeNull();
  });
});

it('leaves no partial file after diskFull', async () => {
  failFileWrites(dependencies, 'write failed: ENOSPC (No space left on device)');

  await expect(saveBackup(dependencies, admin, {})).rejects.toMatchObject({ code: 'diskFull' });

  expect(dependencies.fileSystem.listExportedPaths()).toEqual([]);
});

it('keeps an entry that starts during the backup out of the file', async () => {
  await installation.insertFinishedSessions(1_500);
  let pendingEntry;

  await shareBackup(dependencies, admin, {
    onProgress: () => (pendingEntry ??= installation.insertActiveSession({ plate: 'Z 1 Z' })),
  });
  await pendingEntry;

  expect(JSON.parse(installation.readSharedFiles()[0].text).sessions).toHaveLength(1_501);
});

describe('the reminder', () => {
  it('starts when a record has gone a week without a backup', async () => {
    dependencies.clock.advanceMinutes(WEEK_MINUTES - 1);
    expect(await isBackupDue()).toBe(false);

    dependencies.clock.advanceMinutes(1);

    expect(await isBackupDue()).toBe(true);
  });

  it('stays off when nothing changed after the last backup', async () => {
    await saveBackup(dependencies, admin, {});
    dependencies.clock.advanceMinutes(2 * WEEK_MINUTES);

    expect(await isBackupDue()).toBe(false);
  });

  it('is not shown to an attendant', async () => {
    dependencies.clock.advanceMinutes(WEEK_MINUTES);

    expect(await isBackupDue(installation.attendant)).toBe(false);
  });
});
