import { addDays, eachDayOfInterval, lightFormat, startOfDay } from 'date-fns';

/** ISO times; `startAt` is inclusive and `endAt` exclusive. */
export interface TimeInterval {
  startAt: string;
  endAt: string;
}

/** One local day. `date` is its calendar date, as yyyy-MM-dd. */
export interface LocalDay extends TimeInterval {
  date: string;
}

export interface DayTotals {
  date: string;
  entryCount: number;
  exitCount: number;
  income: number;
}

export function toLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** The whole local days from the day of `first` to the day of `last`, both included. */
export function toDayInterval(first: Date, last: Date): TimeInterval {
  return { startAt: startOfDay(first).toISOString(), endAt: startOfDay(addDays(last, 1)).toISOString() };
}

export function toLocalDay(time: Date): LocalDay {
  return { date: toLocalDate(time), ...toDayInterval(time, time) };
}

export function listLocalDays(first: Date, last: Date): LocalDay[] {
  return eachDayOfInterval({ start: first, end: last }).map(toLocalDay);
}

/** Bounds the times that a file may bring in, because a report of all dates has a row for each day between them. */
export function isSupportedTime(time: Date): boolean {
  return time.getUTCFullYear() >= 1970 && time.getUTCFullYear() < 2200;
}
