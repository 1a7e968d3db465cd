import { string, type StringSchema } from 'yup';
import { formatNumber } from './format';

/** Plain digits, or groups of three with one kind of separator: 5000, 5,000, 5.000 or 5 000. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;

/** Returns null for blank text and for anything else, such as 2.5. */
export function parseWholeNumber(text: string): number | null {
  return WHOLE_NUMBER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}

export function formatOptionalNumber(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}

/** The schema of a text field that holds a whole number from `min` to `max`. */
export function createWholeNumberSchema(min: number, max: number, { isOptional = false } = {}): StringSchema {
  return string().test('wholeNumber', `Enter a whole number from ${min} to ${formatNumber(max)}`, (text = '') => {
    if (text.trim() === '') return isOptional;
    const value = parseWholeNumber(text);
    return value !== null && value >= min && value <= max;
  });
}
