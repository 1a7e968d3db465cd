import { type Schema, ValidationError } from 'yup';
import { AppError } from './errors';

/** Applies a form's schema in a service, so that each input rule is declared once. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new AppError('invalidInput', `Invalid ${error.path || 'input'}: ${error.message}`, { text: error.message });
  }
}
