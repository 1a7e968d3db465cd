import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { calculateDurationMinutes, calculateFee } from '@/domain/fee';
import { formatFeeLine } from '@/domain/feeLabels';
import { buildTariff } from '../support/buildTariff';

describe.each([
  {
    name: 'default motorcycle',
    tariff: DEFAULT_TARIFFS.general.motorcycle,
    expectedFeeByMinutes: {
      0: 0,
      5: 0,
      6: 2000,
      60: 2000,
      61: 3000,
      65: 3000,
      120: 3000,
      130: 4000,
      540: 10000,
      541: 10000,
      1440: 10000,
      1441: 12000,
      2880: 20000,
    },
  },
  {
    name: 'default car',
    tariff: DEFAULT_TARIFFS.general.car,
    expectedFeeByMinutes: {
      3: 0,
      30: 5000,
      120: 8000,
      300: 17000,
      420: 23000,
      421: 25000,
      720: 25000,
      1440: 25000,
      1443: 30000,
      1800: 45000,
      2879: 50000,
      43200: 750000,
    },
  },
  {
    name: 'no cap: periods run on across days',
    tariff: buildTariff({ firstAmount: 5000, nextAmount: 3000, dailyCap: null }),
    expectedFeeByMinutes: { 1440: 74000, 1441: 77000, 1800: 92000 },
  },
  {
    name: 'periods that do not divide a day, cap never reached',
    tariff: buildTariff({ firstMinutes: 90, firstAmount: 3000, nextMinutes: 50, dailyCap: 100000, graceMinutes: 0 }),
    expectedFeeByMinutes: { 0: 0, 1: 3000, 90: 3000, 91: 4000, 1440: 30000, 1441: 33000 },
  },
  {
    name: 'cap below the first amount',
    tariff: buildTariff({ firstAmount: 5000, nextAmount: 3000, dailyCap: 4000, graceMinutes: 0 }),
    expectedFeeByMinutes: { 10: 4000, 1500: 8000 },
  },
  {
    name: 'cap of 0',
    tariff: buildTariff({ firstAmount: 5000, nextAmount: 3000, dailyCap: 0, graceMinutes: 0 }),
    expectedFeeByMinutes: { 10: 0, 3000: 0 },
  },
  {
    name: 'flat: charged once, cap ignored',
    tariff: buildTariff({ mode: 'flat', flatAmount: 5000, firstAmount: 5000, nextAmount: 3000, dailyCap: 1000 }),
    expectedFeeByMinutes: { 5: 0, 6: 5000, 240: 5000, 4320: 5000 },
  },
])('$name', ({ tariff, expectedFeeByMinutes }) => {
  it.each(Object.entries(expectedFeeByMinutes))('charges %s minutes at %d', (durationMinutes, expectedFee) => {
    expect(calculateFee(tariff, Number(durationMinutes)).total).toBe(expectedFee);
  });
});

it('puts full days on one line', () => {
  const { lines } = calculateFee(DEFAULT_TARIFFS.general.car, 12 * 1440 + 720);

  expect(lines.map(formatFeeLine)).toEqual(['12 days × 25,000', 'Day 13 · daily cap']);
});

it('rounds durationMinutes down', () => {
  expect(calculateDurationMinutes('2027-01-08T01:00:00.000Z', '2027-01-08T02:00:59.999Z')).toBe(60);
});

it('returns a durationMinutes of 0 when exitAt precedes entryAt', () => {
  expect(calculateDurationMinutes('2027-01-08T02:00:00.000Z', '2027-01-08T01:00:00.000Z')).toBe(0);
});
