import { calculateFee, type FeeLine } from './fee';
import { formatAmount, formatDuration, formatNumber, joinPhrases, preventWrapping } from './format';
import type { TariffRules } from './tariff';

export function formatFeeLine(line: FeeLine): string {
  const label = formatCharge(line);
  return line.dayNumber === undefined ? label : `Day ${line.dayNumber} · ${label.toLowerCase()}`;
}

function formatCharge(line: FeeLine): string {
  switch (line.kind) {
    case 'grace':
      return line.graceMinutes === 0
        ? 'Under 1 min'
        : joinPhrases('Grace period', preventWrapping(`up to ${formatDuration(line.graceMinutes)}`));
    case 'flat':
      return 'Flat rate';
    case 'fullDays':
      if (line.dayCount > 1) return `${formatNumber(line.dayCount)} days × ${formatNumber(line.dayAmount)}`;
      return line.isCapped ? 'Day 1 · daily cap' : 'Day 1 · full day';
    case 'dailyCap':
      return 'Daily cap';
    case 'firstPeriod':
      return `First ${formatDuration(line.periodMinutes)}`;
    case 'nextPeriods':
      return joinPhrases(
        `Next ${formatDuration(line.durationMinutes)}`,
        preventWrapping(`${formatNumber(line.periodCount)} × ${formatNumber(line.periodAmount)}`),
      );
  }
}

/** The price that an attendant quotes at entry, such as "Rp 2,000 first hour". */
export function formatEntryPrice(tariff: TariffRules, currency: string): string {
  const amount = formatAmount(calculateStartingAmount(tariff), currency);
  if (tariff.mode === 'flat') return `${amount} flat`;
  const period = tariff.firstMinutes === 60 ? 'hour' : formatDuration(tariff.firstMinutes);
  return `${amount} ${preventWrapping(`first ${period}`)}`;
}

export function formatStartingPrice(tariff: TariffRules, currency: string): string {
  return `${tariff.mode === 'flat' ? 'Flat' : 'From'} ${formatAmount(calculateStartingAmount(tariff), currency)}`;
}

/** The fee of the shortest paid stay, which dailyCap can make lower than firstAmount. */
function calculateStartingAmount(tariff: TariffRules): number {
  return calculateFee({ ...tariff, graceMinutes: 0 }, 1).total;
}
