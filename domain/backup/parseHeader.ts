import { array, boolean, number, object, string } from 'yup';
import { THEME_PREFERENCES } from '../account';
import { AppError } from '../errors';
import { toNameKey } from '../names';
import { DEFAULT_SITE_DETAILS, MAX_CAPACITY, SITE_TYPES, siteNameSchema } from '../site';
import { isActiveAdmin, ROLES, usernameSchema } from '../user';
import { VEHICLE_TYPES } from '../vehicle';
import { idSchema, parseBackupValue, tariffSchema, timeSchema } from './fields';
import { BACKUP_FORMAT_VERSION, type BackupHeader } from './format';

/** The id of the one site that a file without `sites` restores as. */
export const IMPLICIT_SITE_ID = 'default-site';

const REQUIRED_KEYS = ['formatVersion', 'exportedAt', 'settings', 'users', 'tariffs', 'sessions'];
/** A hash in any other form would lock its user out after the restore. */
const PASSWORD_HASH_PATTERN = /^sha256\$[1-9]\d{0,5}\$[0-9a-f]{64}$/;

const capacitySchema = number().strict().integer().min(0).max(MAX_CAPACITY).nullable().defined();

const siteSchema = object({
  id: idSchema,
  name: siteNameSchema,
  siteType: string().oneOf(SITE_TYPES).required(),
  capacity: object({ motorcycle: capacitySchema, car: capacitySchema }),
  showsTicketAfterEntry: boolean().required(),
  isArchived: boolean().required(),
  createdAt: timeSchema,
});

const userSchema = object({
  id: idSchema,
  username: usernameSchema,
  passwordHash: string().required().matches(PASSWORD_HASH_PATTERN),
  salt: string().strict().required(),
  role: string().oneOf(ROLES).required(),
  active: boolean().required(),
  createdAt: timeSchema,
  siteIds: array(idSchema).default([IMPLICIT_SITE_ID]),
});

const headerSchema = object({
  formatVersion: number().required(),
  exportedAt: timeSchema,
  appVersion: string().default(''),
  settings: object({
    siteName: siteNameSchema,
    theme: string().oneOf(THEME_PREFERENCES).required(),
    currency: string()
      .default('IDR')
      .matches(/^[A-Z]{3}$/),
    lastBackupAt: string().nullable().default(null),
  }),
  sites: array(siteSchema),
  users: array(userSchema).required(),
  tariffs: array(tariffSchema.shape({ siteId: idSchema.default(IMPLICIT_SITE_ID) })).required(),
});

export const HEADER_KEYS = Object.keys(headerSchema.fields);

export function assertFormatVersion(formatVersion: unknown): void {
  if (formatVersion === BACKUP_FORMAT_VERSION) return;
  const version = JSON.stringify(formatVersion).slice(0, 20);
  throw new AppError('backupVersionUnsupported', `formatVersion is ${version}, expected ${BACKUP_FORMAT_VERSION}`, {
    version,
  });
}

export function assertKnownIds(
  name: 'site' | 'user',
  referencedIds: Iterable<string>,
  records: { id: string }[],
): void {
  const knownIds = new Set(records.map(({ id }) => id));
  const unknownId = [...referencedIds].find((id) => !knownIds.has(id));
  if (unknownId !== undefined) {
    throw new AppError('backupReferenceMissing', `Backup has no ${name} with id ${unknownId}`, { name });
  }
}

function assertUnique<Item>(name: string, items: Item[], getKey: (item: Item) => string): void {
  if (new Set(items.map(getKey)).size < items.length) {
    throw new AppError('backupDuplicate', `Backup repeats a ${name}`, { name });
  }
}

function assertPresent(section: string, isPresent: boolean): void {
  if (!isPresent) throw new AppError('backupSectionMissing', `Backup has no ${section}`, { section });
}

function assertConsistent({ sites, users, tariffs }: BackupHeader): void {
  assertUnique('site id', sites, (site) => site.id);
  assertUnique('site name', sites, (site) => toNameKey(site.name));
  assertUnique('user id', users, (user) => user.id);
  assertUnique('username', users, (user) => toNameKey(user.username));
  assertUnique('tariff', tariffs, (tariff) => `${tariff.siteId} ${tariff.vehicleType}`);
  for (const { siteIds } of users) assertUnique('site assignment', siteIds, (siteId) => siteId);

  const hasOpenSite = sites.some((site) => !site.isArchived);
  assertKnownIds('site', [...tariffs.map(({ siteId }) => siteId), ...users.flatMap(({ siteIds }) => siteIds)], sites);
  assertPresent('open site', hasOpenSite);
  assertPresent('tariff for one of its vehicle types', tariffs.length === sites.length * VEHICLE_TYPES.length);
  if (!users.some(isActiveAdmin)) {
    throw new AppError('backupWithoutAdmin', 'Backup has no active user with role "admin"');
  }
}

/** Checks the top-level `members` of a backup file, by themselves and against each other. */
export function parseBackupHeader(members: Record<string, unknown>): BackupHeader {
  if (Object.keys(members).length === 0) throw new AppError('notABackup', 'JSON object has none of the backup keys');
  for (const key of REQUIRED_KEYS) assertPresent(key, key in members);

  const parsed = parseBackupValue(headerSchema, members);
  const implicitSite = {
    ...DEFAULT_SITE_DETAILS,
    id: IMPLICIT_SITE_ID,
    name: parsed.settings.siteName,
    isArchived: false,
    createdAt: parsed.exportedAt,
  };
  const header = {
    ...parsed,
    sites: parsed.sites ?? [implicitSite],
    users: parsed.users.map((user) => (user.role === 'admin' ? { ...user, siteIds: [] } : user)),
  };
  assertConsistent(header);
  return header;
}
