import type { Settings } from '../account';
import type { ParkingSession } from '../session';
import type { Site } from '../site';
import type { Tariff } from '../tariff';
import type { PasswordCredential, User } from '../user';

export const BACKUP_FORMAT_VERSION = 1;

/** Every key of a backup file except `sessions`, which is streamed. */
export interface BackupHeader {
  formatVersion: number;
  exportedAt: string;
  appVersion: string;
  settings: Omit<Settings, 'currentSiteId'> & { siteName: string };
  sites: Site[];
  users: (User & PasswordCredential)[];
  tariffs: (Tariff & { siteId: string })[];
}

/** The file's text up to its first session. */
export function formatBackupStart(header: BackupHeader): string {
  const members = Object.entries(header).map(([key, value]) => `"${key}":${JSON.stringify(value)}`);
  return `{${members.join(',\n')},\n"sessions":[`;
}

export function formatBackupSession(session: ParkingSession, index: number): string {
  return `${index === 0 ? '' : ','}\n${JSON.stringify(session)}`;
}

export const BACKUP_END = '\n]}\n';
