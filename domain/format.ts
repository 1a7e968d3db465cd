import { format, isSameDay, isSameYear } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { calculateDurationMinutes } from './fee';

// Intl is avoided because its output differs between Android, iOS and Node.
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Separates `phrases` with a middle dot, which never starts a line. */
export function joinPhrases(...phrases: string[]): string {
  return phrases.join('\u00A0· ');
}

export function getCurrencySymbol(currency: string): string {
  return currency === 'IDR' ? 'Rp' : currency;
}

export function formatAmount(amount: number, currency: string): string {
  return preventWrapping(`${getCurrencySymbol(currency)} ${formatNumber(amount)}`);
}

export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return preventWrapping(`${formatNumber(count)} ${count === 1 ? singular : plural}`);
}

export function formatDuration(durationMinutes: number): string {
  const parts = [
    { value: Math.floor(durationMinutes / minutesInDay), unit: 'd' },
    { value: Math.floor((durationMinutes % minutesInDay) / minutesInHour), unit: 'h' },
    { value: durationMinutes % minutesInHour, unit: 'min' },
  ].filter(({ value }) => value > 0);
  return preventWrapping(parts.map(({ value, unit }) => `${value} ${unit}`).join(' ') || '0 min');
}

export function formatSessionDuration({ entryAt, exitAt }: { entryAt: string; exitAt: string }): string {
  return formatDuration(calculateDurationMinutes(entryAt, exitAt));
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
  const date = format(isoTime, isSameYear(isoTime, now) ? 'd MMM' : 'd MMM yyyy');
  return `${preventWrapping(date)}, ${formatTime(isoTime)}`;
}

/** Reduces a user's text to characters that are safe in a file name on every system. */
export function toFileNamePart(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu);
  return words?.join('-') ?? 'site';
}
