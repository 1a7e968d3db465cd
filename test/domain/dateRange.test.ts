import { formatDateRange, resolveDateSelection } from '@/domain/dateRange';

const NOW = new Date('2027-01-03T06:30+07:00');

it.each([
  ['today', '3 Jan 2027'],
  ['yesterday', '2 Jan 2027'],
  ['last7Days', '28 Dec 2026 – 3 Jan 2027'],
  ['thisMonth', '1 – 3 Jan 2027'],
  ['lastMonth', '1 – 31 Dec 2026'],
])('resolves %s to %s', (preset, expectedText) => {
  expect(formatDateRange(resolveDateSelection(preset, NOW))).toBe(expectedText);
});
