import { format, isSameDay, parseISO } from 'date-fns';
import type { DayTotals } from './days';

/** The totals behind one bar of a chart. */
export interface ChartBucket {
  title: string;
  axisLabel: string;
  income: number;
  entryCount: number;
}

export function buildChartBuckets(days: DayTotals[], now: Date): ChartBucket[] {
  return days.map(({ date, income, entryCount }) => {
    const day = parseISO(date);
    return {
      title: isSameDay(day, now) ? 'Today' : format(day, 'EEE d MMM'),
      axisLabel: format(day, 'EEE'),
      income,
      entryCount,
    };
  });
}
