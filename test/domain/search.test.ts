import { findMatchRange } from '@/domain/search';

it('finds the range of a match that spans a space', () => {
  expect(findMatchRange('B 1234 XY', '34-x')).toEqual({ start: 4, end: 8 });
});
