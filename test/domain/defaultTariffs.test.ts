import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { calculateFee } from '@/domain/fee';

describe.each([
  ['school', 'motorcycle', { 10: 0, 11: 1_000, 1_800: 1_000 }],
  ['school', 'car', { 10: 0, 11: 2_000, 1_800: 2_000 }],
  ['campus', 'motorcycle', { 10: 0, 11: 1_000, 240: 1_000, 241: 2_000, 361: 3_000, 1_440: 5_000 }],
  ['campus', 'car', { 10: 0, 11: 3_000, 240: 3_000, 241: 5_000, 361: 7_000, 1_440: 12_000 }],
  ['shop', 'motorcycle', { 1: 2_000, 1_800: 2_000 }],
  ['shop', 'car', { 1: 5_000, 1_800: 5_000 }],
])('the %s tariff for a %s', (siteType, vehicleType, expectedFeeByMinutes) => {
  it.each(Object.entries(expectedFeeByMinutes))('charges %s minutes at %d', (durationMinutes, expectedFee) => {
    expect(calculateFee(DEFAULT_TARIFFS[siteType][vehicleType], Number(durationMinutes)).total).toBe(expectedFee);
  });
});
