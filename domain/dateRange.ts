import { endOfMonth, format, isSameMonth, isSameYear, parseISO, startOfMonth, subDays, subMonths } from 'date-fns';
import { type TimeInterval, toDayInterval, toLocalDate } from './days';

/** Whole local days as yyyy-MM-dd, both ends included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export const DATE_PRESET_LABELS = {
  today: 'Today',
  yesterday: 'Yesterday',
  last7Days: 'Last 7 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  all: 'All dates',
};

export type DatePreset = keyof typeof DATE_PRESET_LABELS;
export type DateSelection = DatePreset | DateRange;

export function toDateRange(first: Date, last: Date): DateRange {
  return { firstDate: toLocalDate(first), lastDate: toLocalDate(last) };
}

/** Returns null for all dates. */
export function resolveDateSelection(selection: DateSelection, now: Date): DateRange | null {
  switch (selection) {
    case 'all':
      return null;
    case 'today':
      return toDateRange(now, now);
    case 'yesterday':
      return toDateRange(subDays(now, 1), subDays(now, 1));
    case 'last7Days':
      return toDateRange(subDays(now, 6), now);
    case 'thisMonth':
      return toDateRange(startOfMonth(now), now);
    case 'lastMonth':
      return toDateRange(startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1)));
    default:
      return selection;
  }
}

export function toRangeInterval({ firstDate, lastDate }: DateRange): TimeInterval {
  return toDayInterval(parseISO(firstDate), parseISO(lastDate));
}

/** Writes a shared month or year once: "2 – 8 Jan 2027". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  const [first, last] = [parseISO(firstDate), parseISO(lastDate)];
  const lastText = format(last, 'd MMM yyyy');
  if (firstDate === lastDate) return lastText;
  if (isSameMonth(first, last)) return `${format(first, 'd')} – ${lastText}`;
  return `${format(first, isSameYear(first, last) ? 'd MMM' : 'd MMM yyyy')} – ${lastText}`;
}

export function formatDayTitle(date: string, now: Date): string {
  if (date === toLocalDate(now)) return 'Today';
  if (date === toLocalDate(subDays(now, 1))) return 'Yesterday';
  return format(parseISO(date), isSameYear(parseISO(date), now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
