import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { sumBy } from './collections';
import type { TariffRules } from './tariff';

/** `dayNumber` is set only on the last, partial day of a capped stay of over 24 hours. */
export type FeeLine = { amount: number; dayNumber?: number } & (
  | { kind: 'grace'; graceMinutes: number }
  | { kind: 'flat' }
  | { kind: 'fullDays'; dayCount: number; dayAmount: number; isCapped: boolean }
  | { kind: 'dailyCap' }
  | { kind: 'firstPeriod'; periodMinutes: number }
  | { kind: 'nextPeriods'; durationMinutes: number; periodCount: number; periodAmount: number }
);

export interface FeeBreakdown {
  total: number;
  lines: FeeLine[];
}

export function calculateDurationMinutes(entryAt: string, exitAt: string): number {
  // Clamp to 0: exitAt precedes entryAt after a clock change.
  return Math.max(0, Math.floor((Date.parse(exitAt) - Date.parse(entryAt)) / millisecondsInMinute));
}

export function calculateFee(tariff: TariffRules, durationMinutes: number): FeeBreakdown {
  const lines = buildFeeLines(tariff, durationMinutes);
  return { total: sumLines(lines), lines };
}

function buildFeeLines(tariff: TariffRules, durationMinutes: number): FeeLine[] {
  if (durationMinutes <= tariff.graceMinutes) return [{ kind: 'grace', graceMinutes: tariff.graceMinutes, amount: 0 }];
  if (tariff.mode === 'flat') return [{ kind: 'flat', amount: tariff.flatAmount }];
  if (tariff.dailyCap === null) return buildPeriodLines(tariff, durationMinutes);
  return buildCappedLines(tariff, tariff.dailyCap, durationMinutes);
}

/** Each started 24 hours restarts the first period and is capped. */
function buildCappedLines(tariff: TariffRules, dailyCap: number, durationMinutes: number): FeeLine[] {
  const dayCount = Math.floor(durationMinutes / minutesInDay);
  const partialDayLines = buildPartialDayLines(tariff, dailyCap, durationMinutes % minutesInDay);
  if (dayCount === 0) return partialDayLines;

  const dayAmount = Math.min(dailyCap, sumLines(buildPeriodLines(tariff, minutesInDay)));
  return [
    { kind: 'fullDays', dayCount, dayAmount, isCapped: dayAmount === dailyCap, amount: dayCount * dayAmount },
    ...partialDayLines.map((line) => ({ ...line, dayNumber: dayCount + 1 })),
  ];
}

function buildPartialDayLines(tariff: TariffRules, dailyCap: number, durationMinutes: number): FeeLine[] {
  if (durationMinutes === 0) return [];
  const lines = buildPeriodLines(tariff, durationMinutes);
  return sumLines(lines) > dailyCap ? [{ kind: 'dailyCap', amount: dailyCap }] : lines;
}

function buildPeriodLines(tariff: TariffRules, durationMinutes: number): FeeLine[] {
  const firstLine: FeeLine = { kind: 'firstPeriod', periodMinutes: tariff.firstMinutes, amount: tariff.firstAmount };
  const remainingMinutes = durationMinutes - tariff.firstMinutes;
  if (remainingMinutes <= 0) return [firstLine];

  const periodCount = Math.ceil(remainingMinutes / tariff.nextMinutes);
  return [
    firstLine,
    {
      kind: 'nextPeriods',
      durationMinutes: remainingMinutes,
      periodCount,
      periodAmount: tariff.nextAmount,
      amount: periodCount * tariff.nextAmount,
    },
  ];
}

function sumLines(lines: FeeLine[]): number {
  return sumBy(lines, (line) => line.amount);
}
