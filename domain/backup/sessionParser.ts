import { getPlateError, normalizePlate } from '../plate';
import { buildActiveSession, type ParkingSession, type PaymentMethod } from '../session';
import type { Tariff } from '../tariff';
import { isTicketCode } from '../ticketCode';
import { isVehicleType } from '../vehicle';
import { createFieldError, ID_PATTERN, parseBackupValue, tariffSchema, toStoredTime } from './fields';
import { IMPLICIT_SITE_ID } from './parseHeader';

const STATUS_FIELDS = ['exitAt', 'exitUserId', 'fee', 'tariffSnapshot', 'paymentMethod', 'voidReason'] as const;
const MAX_CACHED_SNAPSHOT_COUNT = 1_000;

type Fields = Record<string, unknown>;
/** Returns undefined for an invalid value. */
type Converter<Value> = (value: unknown) => Value | undefined;

const toId: Converter<string> = (value) => (typeof value === 'string' && ID_PATTERN.test(value) ? value : undefined);
const toTicketCode: Converter<string> = (value) =>
  typeof value === 'string' && isTicketCode(value) ? value : undefined;
const toFee: Converter<number> = (value) =>
  Number.isSafeInteger(value) && Number(value) >= 0 ? Number(value) : undefined;
const toPaymentMethod: Converter<PaymentMethod> = (value) =>
  value === 'cash' || value === 'other' ? value : undefined;
const toText: Converter<string> = (value) => (typeof value === 'string' ? value : undefined);

function toPlate(value: unknown): string | undefined {
  const plate = normalizePlate(toText(value) ?? '');
  return getPlateError(plate) === null ? plate : undefined;
}

/** Checks the sessions of a backup in order. It is written without Yup, which would double the time of a restore. */
export class SessionParser {
  private index = -1;
  private readonly snapshotsByJson = new Map<string, Tariff>();

  parseNext(value: unknown): ParkingSession {
    this.index += 1;
    const fields: Fields = { siteId: IMPLICIT_SITE_ID, ...(typeof value === 'object' ? value : null) };
    const session = this.parseFields(fields);
    const unexpectedField = STATUS_FIELDS.find((field) => session[field] === null && (fields[field] ?? null) !== null);
    if (unexpectedField) {
      throw createFieldError(this.getPath(unexpectedField), `expected null for status "${session.status}"`);
    }
    return session;
  }

  private parseFields(fields: Fields): ParkingSession {
    const readField = <Value>(field: string, convert: Converter<Value>, defaultValue?: Value): Value => {
      const value = convert(fields[field] ?? defaultValue);
      if (value === undefined) throw createFieldError(this.getPath(field), 'missing, or of the wrong type or form');
      return value;
    };

    const entry = buildActiveSession({
      id: readField('id', toId),
      siteId: readField('siteId', toId),
      ticketCode: readField('ticketCode', toTicketCode),
      plate: readField('plate', toPlate),
      vehicleType: readField('vehicleType', (value) => (isVehicleType(value) ? value : undefined)),
      entryAt: readField('entryAt', toStoredTime),
      entryUserId: readField('entryUserId', toId),
    });
    switch (fields.status) {
      case 'active':
        return entry;
      case 'completed':
        return {
          ...entry,
          status: 'completed',
          exitAt: readField('exitAt', toStoredTime),
          exitUserId: readField('exitUserId', toId),
          fee: readField('fee', toFee),
          paymentMethod: readField('paymentMethod', toPaymentMethod),
          tariffSnapshot: this.parseSnapshot(fields.tariffSnapshot),
        };
      case 'voided':
        // Format 1 lets a void omit its time and user, and the schema requires both.
        return {
          ...entry,
          status: 'voided',
          exitAt: readField('exitAt', toStoredTime, entry.entryAt),
          exitUserId: readField('exitUserId', toId, entry.entryUserId),
          voidReason: readField('voidReason', toText),
        };
      default:
        throw createFieldError(this.getPath('status'), 'expected "active", "completed" or "voided"');
    }
  }

  /** Thousands of sessions share one tariffSnapshot, so each distinct one is checked once. */
  private parseSnapshot(value: unknown): Tariff {
    const json = JSON.stringify(value);
    const cachedSnapshot = this.snapshotsByJson.get(json);
    if (cachedSnapshot) return cachedSnapshot;

    const tariff = parseBackupValue(tariffSchema, value, this.getPath('tariffSnapshot'));
    // Put the keys in the order of a checkout's snapshot, so that the stored JSON text is the same.
    const snapshot = JSON.parse(JSON.stringify(tariff, Object.keys(tariffSchema.fields))) as Tariff;
    if (this.snapshotsByJson.size === MAX_CACHED_SNAPSHOT_COUNT) this.snapshotsByJson.clear();
    this.snapshotsByJson.set(json, snapshot);
    return snapshot;
  }

  private getPath(field: string): string {
    return `sessions[${this.index}].${field}`;
  }
}
