import { getPlateError, normalizePlate } from '@/domain/plate';

it('uppercases a plate and collapses its white space', () => {
  expect(normalizePlate(' b\t1234 \u00A0xy ')).toBe('B 1234 XY');
});

it.each(['B1', 'AB 1234 WXYZ'])('accepts %s', (plate) => {
  expect(getPlateError(plate)).toBeNull();
});

it.each([
  ['B', 'Plates have at least 2 characters'],
  ['AB 12345 WXYZ', 'Plates have at most 12 characters'],
  ['B-1', 'Plates use only letters, digits and spaces'],
  ['Ö 12', 'Plates use only letters, digits and spaces'],
])('rejects %s', (plate, expectedError) => {
  expect(getPlateError(plate)).toBe(expectedError);
});
