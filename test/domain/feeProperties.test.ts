import { assert, constantFrom, integer, option, property, record } from 'fast-check';
import { calculateFee } from '@/domain/fee';

const amounts = integer({ min: 0, max: 10_000_000 });
const periods = integer({ min: 1, max: 1440 });
const durations = integer({ min: 0, max: 5 * 1440 });
const tariffs = record({
  mode: constantFrom('flat', 'progressive'),
  flatAmount: amounts,
  firstMinutes: periods,
  firstAmount: amounts,
  nextMinutes: periods,
  nextAmount: amounts,
  dailyCap: option(amounts),
  graceMinutes: integer({ min: 0, max: 1440 }),
});

it('sums the lines to the total', () => {
  assert(
    property(tariffs, durations, (tariff, durationMinutes) => {
      const { total, lines } = calculateFee(tariff, durationMinutes);

      expect(lines.reduce((sum, line) => sum + line.amount, 0)).toBe(total);
    }),
  );
});

it('never charges less for a longer stay', () => {
  assert(
    property(tariffs, durations, durations, (tariff, durationMinutes, extraMinutes) => {
      expect(calculateFee(tariff, durationMinutes + extraMinutes).total).toBeGreaterThanOrEqual(
        calculateFee(tariff, durationMinutes).total,
      );
    }),
  );
});

it('charges no started day more than dailyCap', () => {
  assert(
    property(tariffs, amounts, integer({ min: 0, max: 40 }), periods, (rules, dailyCap, dayIndex, minutesIntoDay) => {
      const tariff = { ...rules, mode: 'progressive', dailyCap, graceMinutes: 0 };
      const feeBeforeDay = calculateFee(tariff, dayIndex * 1440).total;

      expect(calculateFee(tariff, dayIndex * 1440 + minutesIntoDay).total - feeBeforeDay).toBeLessThanOrEqual(dailyCap);
    }),
  );
});
