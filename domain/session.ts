import { startOfDay } from 'date-fns';
import { object, string } from 'yup';
import { AppError, type ErrorCode } from './errors';
import type { Site } from './site';
import type { Tariff } from './tariff';
import type { VehicleType } from './vehicle';

export type PaymentMethod = 'cash' | 'other';

export const PAYMENT_LABELS: Record<PaymentMethod, string> = { cash: 'Cash', other: 'Other' };

/** Completes the sentence "Paid …". */
export const PAYMENT_PHRASES: Record<PaymentMethod, string> = { cash: 'in cash', other: 'by another method' };

interface SessionEntry {
  id: string;
  siteId: string;
  ticketCode: string;
  plate: string;
  vehicleType: VehicleType;
  entryAt: string;
  entryUserId: string;
}

export interface CheckoutFields {
  exitAt: string;
  exitUserId: string;
  fee: number;
  tariffSnapshot: Tariff;
  paymentMethod: PaymentMethod;
}

export interface VoidFields {
  exitAt: string;
  exitUserId: string;
  voidReason: string;
}

interface UnpaidFields {
  fee: null;
  tariffSnapshot: null;
  paymentMethod: null;
}

export interface ActiveSession extends SessionEntry, UnpaidFields {
  status: 'active';
  exitAt: null;
  exitUserId: null;
  voidReason: null;
}

export interface CompletedSession extends SessionEntry, CheckoutFields {
  status: 'completed';
  voidReason: null;
}

export interface VoidedSession extends SessionEntry, VoidFields, UnpaidFields {
  status: 'voided';
}

export type FinishedSession = CompletedSession | VoidedSession;
export type ParkingSession = ActiveSession | FinishedSession;

/** A session with the names that its ticket and receipt show. */
export interface SessionDetail<Session extends ParkingSession = ParkingSession> {
  session: Session;
  site: Site;
  exitUsername: string | null;
}

const STATUS_ERROR_CODES: Record<ParkingSession['status'], ErrorCode> = {
  active: 'sessionActive',
  completed: 'sessionCompleted',
  voided: 'sessionVoided',
};

export const voidSchema = object({
  reason: string().trim().required('Enter a reason').max(120, 'Use 120 characters or fewer'),
});

export function buildActiveSession(entry: SessionEntry): ActiveSession {
  return {
    status: 'active',
    exitAt: null,
    exitUserId: null,
    fee: null,
    tariffSnapshot: null,
    paymentMethod: null,
    voidReason: null,
    ...entry,
  };
}

export function assertStatus<Status extends ParkingSession['status']>(
  session: ParkingSession,
  expectedStatus: Status,
): asserts session is Extract<ParkingSession, { status: Status }> {
  if (session.status !== expectedStatus) {
    throw new AppError(
      STATUS_ERROR_CODES[session.status],
      `Session ${session.id} has status "${session.status}", expected "${expectedStatus}"`,
    );
  }
}

export function isOvernight(entryAt: string, now: Date): boolean {
  return Date.parse(entryAt) < startOfDay(now).getTime();
}

/** True when exitAt precedes entryAt, which only a change of the device clock can cause. */
export function hasClockWarning(entryAt: string, exitAt: string): boolean {
  return Date.parse(exitAt) < Date.parse(entryAt);
}
