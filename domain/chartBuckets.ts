import { format, parseISO, startOfISOWeek } from 'date-fns';
import { formatDayTitle } from './dateRange';
import type { DayTotals } from './days';

/** The totals behind one bar of a chart. */
export interface ChartBucket {
  title: string;
  axisLabel: string;
  income: number;
  entryCount: number;
}

interface ChartScale {
  unit: 'day' | 'week' | 'month' | 'year';
  axisFormat: string;
  maxLabelCount: number;
}

/** Chooses the unit that keeps a chart at about 31 bars or fewer. */
export function getChartScale(dayCount: number): ChartScale {
  if (dayCount <= 7) return { unit: 'day', axisFormat: 'EEE', maxLabelCount: 7 };
  if (dayCount <= 35) return { unit: 'day', axisFormat: 'd', maxLabelCount: 7 };
  if (dayCount <= 182) return { unit: 'week', axisFormat: 'd MMM', maxLabelCount: 4 };
  if (dayCount <= 366) return { unit: 'month', axisFormat: 'MMM', maxLabelCount: 7 };
  if (dayCount <= 950) return { unit: 'month', axisFormat: 'MMM ’yy', maxLabelCount: 4 };
  return { unit: 'year', axisFormat: 'yyyy', maxLabelCount: 5 };
}

function formatBucketTitle(unit: ChartScale['unit'], date: string, now: Date): string {
  if (unit === 'day') return formatDayTitle(date, now);
  if (unit === 'week') return `Week of ${format(startOfISOWeek(parseISO(date)), 'd MMM')}`;
  return format(parseISO(date), unit === 'month' ? 'MMM yyyy' : 'yyyy');
}

export function buildChartBuckets(days: DayTotals[], now: Date): ChartBucket[] {
  const { unit, axisFormat, maxLabelCount } = getChartScale(days.length);
  const buckets: ChartBucket[] = [];
  for (const { date, income, entryCount } of days) {
    const title = formatBucketTitle(unit, date, now);
    const lastBucket = buckets.at(-1);
    if (lastBucket?.title === title) {
      lastBucket.income += income;
      lastBucket.entryCount += entryCount;
    } else {
      buckets.push({ title, axisLabel: format(parseISO(date), axisFormat), income, entryCount });
    }
  }

  const labelStep = Math.ceil(buckets.length / maxLabelCount);
  // Start half a step in, so that the first label does not overhang the chart.
  const firstLabelIndex = Math.floor(labelStep / 2);
  return buckets.map((bucket, index) =>
    index % labelStep === firstLabelIndex ? bucket : { ...bucket, axisLabel: '' },
  );
}
