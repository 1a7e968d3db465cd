import { formatAmount, formatCount, formatDuration, formatShortDateTime, joinPhrases } from '@/domain/format';

it.each([
  [0, 'IDR', 'Rp\u00A00'],
  [999_999_999, 'IDR', 'Rp\u00A0999,999,999'],
  [1_000, 'MYR', 'MYR\u00A01,000'],
])('formats %d %s', (amount, currency, expectedText) => {
  expect(formatAmount(amount, currency)).toBe(expectedText);
});

it.each([
  [0, '0 min'],
  [60, '1 h'],
  [130, '2 h 10 min'],
  [1443, '1 d 3 min'],
  [1800, '1 d 6 h'],
])('formats %d minutes as %s with no-break spaces', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});

it.each([
  ['2027-01-08T00:05+07:00', '00:05'],
  ['2027-01-07T23:59+07:00', '7\u00A0Jan, 23:59'],
  ['2026-12-31T13:00+07:00', '31\u00A0Dec\u00A02026, 13:00'],
])('formats %s as %s on 8 January 2027', (time, expectedText) => {
  expect(formatShortDateTime(time, new Date('2027-01-08T06:30+07:00'))).toBe(expectedText);
});

it('joins a count and its noun with a no-break space', () => {
  expect(formatCount(4, 'user')).toBe('4\u00A0users');
});

it('allows a line break only after the dot between phrases', () => {
  expect(joinPhrases('09:42', 'Cash')).toBe('09:42\u00A0· Cash');
});
