import { buildChartBuckets } from '@/domain/chartBuckets';
import { listLocalDays } from '@/domain/days';

const NOW = new Date('2027-01-03T06:30+07:00');

it.each([
  [1, 1],
  [7, 7],
  [31, 31],
  [90, 14],
  [365, 12],
  [1500, 5],
])('charts %d days as %d bars with the same sum', (dayCount, expectedBarCount) => {
  const days = listLocalDays(new Date(2022, 0, 1), new Date(2022, 0, dayCount)).map(({ date }) => ({
    date,
    income: 1,
    entryCount: 0,
    exitCount: 0,
  }));

  const buckets = buildChartBuckets(days, NOW);

  expect(buckets).toHaveLength(expectedBarCount);
  expect(buckets.reduce((sum, { income }) => sum + income, 0)).toBe(dayCount);
});
