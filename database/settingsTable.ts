import type { SqlExecutor } from '@/device/types';
import type { Settings } from '@/domain/account';
import { getSingleRow } from './getSingleRow';

const COLUMN_NAMES: Record<keyof Settings, string> = {
  currentSiteId: 'current_site_id',
  theme: 'theme',
  currency: 'currency',
  lastBackupAt: 'last_backup_at',
};

export class SettingsTable {
  constructor(private readonly sql: SqlExecutor) {}

  getSettings(): Promise<Settings> {
    const columns = Object.entries(COLUMN_NAMES).map(([field, columnName]) => `${columnName} AS ${field}`);
    return getSingleRow(this.sql, `SELECT ${columns.join(', ')} FROM settings`);
  }

  async setValue<Field extends keyof Settings>(field: Field, value: Settings[Field]): Promise<void> {
    await this.sql.runStatement(`UPDATE settings SET ${COLUMN_NAMES[field]} = $value`, { value });
  }
}
