import { lightFormat, parseISO, subMonths } from 'date-fns';
import { isSupportedTime } from './days';
import { AppError } from './errors';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** English and Indonesian names. A month matches by any prefix of three or more letters. */
const MONTH_NAMES = [
  ['january', 'januari'],
  ['february', 'februari', 'pebruari'],
  ['march', 'maret'],
  ['april'],
  ['may', 'mei'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august', 'agustus', 'agt', 'ags'],
  ['september'],
  ['october', 'oktober'],
  ['november', 'nopember'],
  ['december', 'desember'],
];
const ZONE_OFFSETS: Record<string, string> = { z: 'Z', utc: 'Z', gmt: 'Z', wib: '+07', wita: '+08', wit: '+09' };

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun|sen|sel|rab|kam|jum|sab|min)[a-z']*[.,]* /;
const BASIC_ISO_PREFIX = /^(\d{4})(\d\d)(\d\d)t(\d\d)(\d\d)(\d\d)/;
/** Captures the date, hour, minute, second, am or pm, and either a zone name or an offset of up to 14 hours. */
const DATE_TIME_PATTERN =
  /^(.+?\d)(?:t|,? (?:at |pukul )?)(\d\d?)[:.](\d\d)(?:[:.](\d\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)? ?(?:(z|utc|gmt|wib|wita|wit)|(?:utc|gmt)?([+-](?:0\d|1[0-4])(?::?\d\d)?))?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?|[a-z]{3,})[-/., ]+(\d\d?|[a-z]{3,})[-/., ]+(\d{4}|\d\d)$/;
const MAX_TEXT_LENGTH = 80;
/** An older date with a two-digit year may have its year first: 27-01-13 is not 27 January 2013. */
const MAX_SHORT_YEAR_AGE_MONTHS = 10;

/** Returns an empty string for text over MAX_TEXT_LENGTH, which bounds the backtracking of the patterns. */
function normalizeTimeText(text: string): string {
  const collapsedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (collapsedText.length > MAX_TEXT_LENGTH) return '';
  return collapsedText.replace(WEEKDAY_PREFIX, '').replace(BASIC_ISO_PREFIX, '$1-$2-$3t$4:$5:$6');
}

/** Returns the order that a numeric date proves by having exactly one number above 12. */
function findProvenOrder(first: string, second: string): DateOrder | undefined {
  if (Number(first) > 12 && Number(second) <= 12) return 'dayFirst';
  if (Number(second) > 12 && Number(first) <= 12) return 'monthFirst';
  return undefined;
}

/** Returns undefined when none of `texts` proves an order, or when they prove both. */
export function findDateOrder(texts: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of texts.map(normalizeTimeText)) {
    const [, first = '', second = ''] = YEAR_LAST_PATTERN.exec(DATE_TIME_PATTERN.exec(text)?.[1] ?? text) ?? [];
    const order = findProvenOrder(first, second);
    if (order && Math.max(Number(first), Number(second)) <= 31) orders.add(order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Returns 0 when `text` names no month. */
function findMonthNumber(text: string): number {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

function parseDateParts(
  dateText: string,
  dateOrder: DateOrder | undefined,
): [year: number, month: number, day: number] | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirstMatch) return [Number(yearFirstMatch[1]), Number(yearFirstMatch[2]), Number(yearFirstMatch[3])];

  const [, first, second, yearText] = YEAR_LAST_PATTERN.exec(dateText) ?? [];
  if (!first || !second || !yearText) return null;
  const year = Number(yearText.padStart(4, '20'));
  if (findMonthNumber(first)) return [year, findMonthNumber(first), Number(second)];
  if (findMonthNumber(second)) return [year, findMonthNumber(second), Number(first)];

  const order = findProvenOrder(first, second) ?? dateOrder;
  const areBothMonths = [first, second].every((part) => Number(part) >= 1 && Number(part) <= 12);
  if (!order && areBothMonths && Number(first) !== Number(second)) {
    throw new AppError('ambiguousDateOrder', `Date "${dateText}" needs a dateOrder`, { example: dateText });
  }
  return order === 'monthFirst' ? [year, Number(first), Number(second)] : [year, Number(second), Number(first)];
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Reads ISO 8601, or a date and time as English and Indonesian spreadsheets write them. Returns null otherwise. */
export function parseSpreadsheetTime(text: string, now: Date, dateOrder: DateOrder | undefined): Date | null {
  const match = DATE_TIME_PATTERN.exec(normalizeTimeText(text));
  if (!match) return null;
  const [, dateText = '', hourText, minute, second = '00', meridiem, zoneName = '', offset = ZONE_OFFSETS[zoneName]] =
    match;

  const dateParts = parseDateParts(dateText, dateOrder);
  if (!dateParts || (meridiem && Number(hourText) > 12)) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const clockTime = `${padNumber(hour)}:${minute}`;

  const time = parseISO(`${dateParts.map(padNumber).join('-')}T${clockTime}:${second}${offset ?? ''}`);
  if (!isSupportedTime(time)) return null;
  if (!/\d{4}/.test(dateText) && time < subMonths(now, MAX_SHORT_YEAR_AGE_MONTHS)) return null;
  // A local time that daylight saving skips comes back as another hour.
  return offset || lightFormat(time, 'HH:mm') === clockTime ? time : null;
}
