import { ScanDebouncer } from '@/domain/scanDebouncer';

let debouncer;

beforeEach(() => {
  debouncer = new ScanDebouncer();
  debouncer.acceptDetection('A', 0);
});

it('ignores a code for as long as it stays in view', () => {
  expect([1_500, 3_000, 4_500].map((timeMs) => debouncer.acceptDetection('A', timeMs))).toEqual([false, false, false]);
});

it('accepts a code after two seconds out of view', () => {
  expect(debouncer.acceptDetection('A', 2_000)).toBe(true);
});

it('accepts a different code at once', () => {
  expect(debouncer.acceptDetection('B', 1)).toBe(true);
});

it('ignores a code that alternates with another in view', () => {
  debouncer.acceptDetection('B', 500);

  expect(debouncer.acceptDetection('A', 1_000)).toBe(false);
});

it('does not count time without scanning', () => {
  debouncer.restartTimers(60_000);

  expect(debouncer.acceptDetection('A', 60_500)).toBe(false);
});

it('accepts a code that had been out of view for two seconds when scanning stopped', () => {
  debouncer.removeExpiredCodes(2_000);
  debouncer.restartTimers(60_000);

  expect(debouncer.acceptDetection('A', 60_500)).toBe(true);
});
