import { differenceInCalendarDays, subDays } from 'date-fns';
import { formatNumber } from '../format';

const REMINDER_AGE_DAYS = 7;

export function isPastReminderAge(isoTime: string, now: Date): boolean {
  return isoTime <= subDays(now, REMINDER_AGE_DAYS).toISOString();
}

export function formatLastBackup(lastBackupAt: string | null, now: Date): string {
  if (lastBackupAt === null) return 'No backup yet';
  const dayCount = differenceInCalendarDays(now, lastBackupAt);
  if (dayCount <= 0) return 'Last backup today';
  return dayCount === 1 ? 'Last backup yesterday' : `Last backup ${formatNumber(dayCount)} days ago`;
}
