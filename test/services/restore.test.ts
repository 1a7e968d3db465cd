import { TEST_PASSWORD } from '@/dev/testLogins';
import { startApp } from '@/services/account';
import { signIn } from '@/services/authentication';
import { pickBackup, restoreBackup } from '@/services/restore';
import {
  createPopulatedInstallation,
  importText,
  restoreText,
  saveBackupText,
  setPickedFile,
} from '../support/databaseFiles';

let installation, backupText, expectedTables;

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

beforeEach(async () => {
  installation = await createPopulatedInstallation();
  backupText = await saveBackupText(installation);
  expectedTables = installation.dumpTables();
});

it.each([
  ['as saved', (text) => text],
  ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with its keys in reverse order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['with a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
])('replaces newer data with a backup %s', async (_title, transformText) => {
  await installation.insertActiveSession({ siteId: (await installation.insertSite()).id });

  await restoreText(installation, transformText(backupText));

  expect(installation.dumpTables()).toEqual(expectedTables);
});

it('restores a file without sites as one site', async () => {
  const { sites, appVersion, ...backup } = JSON.parse(backupText);
  backup.tariffs = backup.tariffs.filter(({ siteId }) => siteId === sites[0].id);

  await restoreText(
    installation,
    JSON.stringify(backup, (key, value) => (/^siteIds?$/.test(key) ? undefined : value)),
  );

  expect(
    (await signIn(installation.dependencies, { username: 'morning', password: TEST_PASSWORD })).sites,
  ).toMatchObject([{ name: 'North Gate' }]);
  expect(installation.dumpTables().sessions).toHaveLength(3);
});

it('restores the theme and the currency', async () => {
  const backup = JSON.parse(backupText);
  Object.assign(backup.settings, { theme: 'dark', currency: 'MYR' });

  const { settings } = await restoreText(installation, JSON.stringify(backup));

  expect(settings).toMatchObject({ theme: 'dark', currency: 'MYR' });
});

it('stays signed out after a restart', async () => {
  await installation.dependencies.secureStore.setUserId(installation.admin.id);

  await restoreText(installation, backupText);

  expect((await startApp(installation.dependencies)).currentUser).toBeNull();
});

it('compares the file with the phone', async () => {
  const { dependencies, admin, insertSite, insertActiveSession } = installation;
  dependencies.clock.advanceMinutes(1);
  await insertActiveSession({ siteId: (await insertSite({ name: 'Newer' })).id });
  setPickedFile(dependencies, backupText);

  expect(await pickBackup(dependencies, admin, {})).toMatchObject({
    backupCounts: { siteCount: 2, sessionCount: 3 },
    phoneCounts: { siteCount: 3, sessionCount: 4 },
    removedSiteNames: ['Newer'],
    hasNewerRecords: true,
  });
});

describe('hasNewerRecords', () => {
  async function hasNewerRecords() {
    setPickedFile(installation.dependencies, backupText);
    return (await pickBackup(installation.dependencies, installation.admin, {})).hasNewerRecords;
  }

  it('is false when the phone is as it was backed up', async () => {
    expect(await hasNewerRecords()).toBe(false);
  });

  it('is true after a checkout', async () => {
    installation.dependencies.clock.advanceMinutes(1);
    await installation.checkOutSession(expectedTables.sessions.find(({ status }) => status === 'active'));

    expect(await hasNewerRecords()).toBe(true);
  });

  it('is true after an import whose entryAt precedes the backup', async () => {
    await importText(installation, 'plate,vehicleType,entryAt\nD 9 A,car,2027-01-08 07:00');

    expect(await hasNewerRecords()).toBe(true);
  });
});

it.each([pickBackup, restoreBackup])('refuses %p while signed out once users exist', async (service) => {
  await expect(service(installation.dependencies, null, {})).rejects.toMatchObject({ code: 'accessDenied' });
});

it('refuses a wrong confirmation word', async () => {
  await expect(
    restoreBackup(installation.dependencies, installation.admin, { confirmation: 'RESET' }),
  ).rejects.toMatchObject({ code: 'invalidInput' });
});

it('refuses a file over 4 GB without opening it', async () => {
  const { dependencies, admin } = installation;
  jest
    .spyOn(dependencies.fileSystem, 'pickFile')
    .mockResolvedValue({ uri: 'absent', name: 'large.json', sizeBytes: 4 * 1024 ** 3 + 1 });

  await expect(pickBackup(dependencies, admin, {})).rejects.toMatchObject({
    code: 'fileTooLarge',
    details: { limit: '4 GB' },
  });
});

it.each([
  ['an empty file', () => '', 'notABackup'],
  ['a CSV file', () => 'ticketCode,plate\n', 'notABackup'],
  ['a PNG file', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'notABackup'],
  ['other JSON', () => '{"name":"palang"}', 'notABackup'],
  ['invalid JSON', (text) => text.replace('"users":', '"users"'), 'backupMalformed'],
  ['two backups in one file', (text) => text + text, 'backupMalformed'],
  ['a file cut inside a session', (text) => text.slice(0, -50), 'backupTruncated'],
  ['a file cut after its last session', (text) => text.slice(0, -3), 'backupTruncated'],
])('refuses %s and changes nothing', async (_title, transformText, expectedCode) => {
  await expect(restoreText(installation, transformText(backupText))).rejects.toMatchObject({ code: expectedCode });

  expect(installation.dumpTables()).toEqual(expectedTables);
});

it.each([
  ['backupVersionUnsupported', { version: '2' }, (backup) => (backup.formatVersion = 2)],
  ['backupSectionMissing', { section: 'formatVersion' }, (backup) => delete backup.formatVersion],
  ['backupSectionMissing', { section: 'sessions' }, (backup) => delete backup.sessions],
  ['backupSectionMissing', { section: 'sessions' }, (backup) => (backup.sessions = null)],
  ['backupSectionMissing', { section: 'users' }, (backup) => delete backup.users],
  ['backupSectionMissing', { section: 'tariff for one of its vehicle types' }, ({ tariffs }) => tariffs.pop()],
  ['backupSectionMissing', { section: 'open site' }, ({ sites }) => sites.forEach((site) => (site.isArchived = true))],
  ['backupFieldInvalid', { path: 'sessions[0].fee' }, ({ sessions }) => (sessions[0].fee = '4.000')],
  ['backupFieldInvalid', { path: 'sessions[2].fee' }, ({ sessions }) => (sessions[2].fee = 1_000)],
  [
    'backupFieldInvalid',
    { path: 'sessions[1].entryAt' },
    ({ sessions }) => (sessions[1].entryAt = '2026-02-30T00:00:00Z'),
  ],
  [
    'backupFieldInvalid',
    { path: 'sessions[0].tariffSnapshot.nextMinutes' },
    ({ sessions }) => (sessions[0].tariffSnapshot.nextMinutes = 0),
  ],
  ['backupFieldInvalid', { path: 'tariffs[0].firstAmount' }, ({ tariffs }) => (tariffs[0].firstAmount = '2.000')],
  ['backupFieldInvalid', { path: 'users[0].passwordHash' }, ({ users }) => (users[0].passwordHash = 'plain')],
  ['backupFieldInvalid', { path: 'users[0].salt' }, ({ users }) => (users[0].salt = 0)],
  ['backupFieldInvalid', { path: 'users[0].username' }, ({ users }) => (users[0].username = false)],
  ['backupFieldInvalid', { path: 'exportedAt' }, (backup) => (backup.exportedAt = '2027-01-08T09:42+70:00')],
  ['backupDuplicate', { name: 'ticket id' }, ({ sessions }) => (sessions[1].id = sessions[0].id)],
  ['backupDuplicate', { name: 'ticket code' }, ({ sessions }) => (sessions[1].ticketCode = sessions[0].ticketCode)],
  [
    'backupDuplicate',
    { name: 'parked plate' },
    ({ sessions }) => sessions.push({ ...sessions[2], id: 'copy', ticketCode: 'AAAAAAAA' }),
  ],
  ['backupDuplicate', { name: 'tariff' }, ({ tariffs }) => (tariffs[1] = tariffs[0])],
  ['backupDuplicate', { name: 'username' }, ({ users }) => (users[1].username = 'OWNER')],
  ['backupReferenceMissing', { name: 'user' }, ({ users }) => users.pop()],
  ['backupReferenceMissing', { name: 'site' }, ({ sessions }) => (sessions[0].siteId = 'absent')],
  ['backupWithoutAdmin', {}, ({ users }) => (users[0].active = false)],
])('refuses an edited backup with %s %j and changes nothing', async (code, details, editBackup) => {
  const backup = JSON.parse(backupText);
  editBackup(backup);

  await expect(restoreText(installation, JSON.stringify(backup))).rejects.toMatchObject({ code, details });

  expect(installation.dumpTables()).toEqual(expectedTables);
});
