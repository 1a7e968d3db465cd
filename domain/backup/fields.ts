import { parseISO } from 'date-fns';
import { number, object, type ObjectSchema, type Schema, string, ValidationError } from 'yup';
import { isSupportedTime } from '../days';
import { AppError } from '../errors';
import { MAX_AMOUNT, MAX_PERIOD_MINUTES, type Tariff, TARIFF_MODES } from '../tariff';
import { VEHICLE_TYPES } from '../vehicle';

const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-](0\d|1[0-4]):?\d\d)$/;

/** An id is used in routes and in the QR payload, so it holds none of their separators. */
export const ID_PATTERN = /^[\w-]{1,64}$/;

/** Returns the time in the stored UTC form, or undefined when `value` is not an ISO time with an offset. */
export function toStoredTime(value: unknown): string | undefined {
  if (typeof value !== 'string' || !ISO_TIME_PATTERN.test(value)) return undefined;
  // Date reads the stored form several times faster than parseISO, and the round trip proves that it is that form.
  const storedTime = new Date(value);
  if (isSupportedTime(storedTime) && storedTime.toISOString() === value) return value;
  const time = parseISO(value);
  return isSupportedTime(time) ? time.toISOString() : undefined;
}

export const idSchema = string().required().matches(ID_PATTERN);
export const timeSchema = string().transform(toStoredTime).required();

const amountSchema = number().strict().required().integer().min(0).max(MAX_AMOUNT);
const periodSchema = number().strict().required().integer().min(1).max(MAX_PERIOD_MINUTES);

export const tariffSchema: ObjectSchema<Tariff> = object({
  vehicleType: string().oneOf(VEHICLE_TYPES).required(),
  mode: string().oneOf(TARIFF_MODES).required(),
  flatAmount: amountSchema,
  firstMinutes: periodSchema,
  firstAmount: amountSchema,
  nextMinutes: periodSchema,
  nextAmount: amountSchema,
  dailyCap: amountSchema.nullable(),
  graceMinutes: periodSchema.min(0),
  updatedAt: timeSchema,
});

export function createFieldError(path: string, cause: string): AppError {
  return new AppError('backupFieldInvalid', `Invalid backup field ${path}: ${cause}`, { path });
}

export function parseBackupValue<Value>(schema: Schema<Value>, value: unknown, pathPrefix: string = ''): Value {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw createFieldError([pathPrefix, error.path].filter(Boolean).join('.'), error.type ?? error.name);
  }
}
