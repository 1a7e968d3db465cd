import { parseWholeNumber } from '@/domain/wholeNumber';

it.each(['5000', '5,000', '5.000', ' 5 000 '])('reads "%s" as 5000', (text) => {
  expect(parseWholeNumber(text)).toBe(5_000);
});

it.each(['', '2.5', '2,50', '0.500', '1,000.000', '5.000,00', '-1', '1e3', '5k'])('refuses "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
