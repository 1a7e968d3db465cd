import { format, isSameDay, isSameYear } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

// Intl is avoided because its output differs between Android, iOS and Node.
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function getCurrencySymbol(currency: string): string {
  return currency === 'IDR' ? 'Rp' : currency;
}

/** The no-break space keeps the symbol and the number on one line. */
export function formatAmount(amount: number, currency: string): string {
  return `${getCurrencySymbol(currency)}\u00A0${formatNumber(amount)}`;
}

export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDuration(durationMinutes: number): string {
  const parts = [
    { value: Math.floor(durationMinutes / minutesInDay), unit: 'd' },
    { value: Math.floor((durationMinutes % minutesInDay) / minutesInHour), unit: 'h' },
    { value: durationMinutes % minutesInHour, unit: 'min' },
  ].filter(({ value }) => value > 0);
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ') || '0 min';
}

export function formatTime(isoTime: string): string {
  return format(isoTime, 'HH:mm');
}

export function formatDateTime(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm');
}

/** Omits the date when it is the day of `now`, and the year when it is the year of `now`. */
export function formatShortDateTime(isoTime: string, now: Date): string {
  if (isSameDay(isoTime, now)) return formatTime(isoTime);
  return isSameYear(isoTime, now) ? format(isoTime, 'd MMM, HH:mm') : formatDateTime(isoTime);
}

/** Reduces a user's text to characters that are safe in a file name on every system. */
export function toFileNamePart(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu);
  return words?.join('-') ?? 'site';
}
