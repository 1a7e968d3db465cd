import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { calculateFee } from '@/domain/fee';
import { formatEntryPrice, formatFeeLine } from '@/domain/feeLabels';

function splitAtBreakableSpaces(text) {
  return text.split(' ').map((phrase) => phrase.replaceAll('\u00A0', ' '));
}

it('allows no line break inside the duration or the product of a fee line', () => {
  const [, nextPeriodsLine] = calculateFee(DEFAULT_TARIFFS.general.motorcycle, 130).lines;

  expect(splitAtBreakableSpaces(formatFeeLine(nextPeriodsLine))).toEqual(['Next', '1 h 10 min ·', '2 × 1,000']);
});

it('allows a line break in an entry price only between the amount and the period', () => {
  const entryPrice = formatEntryPrice(DEFAULT_TARIFFS.campus.car, 'IDR');

  expect(splitAtBreakableSpaces(entryPrice)).toEqual(['Rp 3,000', 'first 4 h']);
});
