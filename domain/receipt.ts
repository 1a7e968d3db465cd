import { calculateDurationMinutes, calculateFee, type FeeLine } from './fee';
import { formatDateTime, formatSessionDuration } from './format';
import { type CompletedSession, PAYMENT_PHRASES, type SessionDetail } from './session';
import { VEHICLE_LABELS } from './vehicle';

export interface DetailField {
  label: string;
  value: string;
  isCode?: boolean;
}

/** The rows of a session's detail, on screen and on paper. */
export function listDetailFields({ session, site, exitUsername }: SessionDetail): DetailField[] {
  const entryFields = [
    { label: 'Plate', value: session.plate, isCode: true },
    { label: 'Ticket', value: session.ticketCode, isCode: true },
    { label: 'Vehicle', value: VEHICLE_LABELS[session.vehicleType].singular },
    { label: 'Site', value: site.name },
    { label: 'Entry', value: formatDateTime(session.entryAt) },
  ];
  switch (session.status) {
    case 'active':
      return entryFields;
    case 'completed':
      return [
        ...entryFields,
        { label: 'Exit', value: formatDateTime(session.exitAt) },
        { label: 'Duration', value: formatSessionDuration(session) },
        { label: 'Attendant', value: exitUsername ?? '' },
      ];
    case 'voided':
      return [
        ...entryFields,
        { label: 'Voided at', value: formatDateTime(session.exitAt) },
        { label: 'Voided by', value: exitUsername ?? '' },
        { label: 'Reason', value: session.voidReason },
      ];
  }
}

/** Rebuilds the lines from tariffSnapshot. Returns none for a restored `fee` that they would not sum to. */
export function listReceiptLines(session: CompletedSession): FeeLine[] {
  const breakdown = calculateFee(session.tariffSnapshot, calculateDurationMinutes(session.entryAt, session.exitAt));
  return breakdown.total === session.fee ? breakdown.lines : [];
}

export function formatPaymentStatus(session: CompletedSession): string {
  return session.fee === 0 ? 'Free exit' : `Paid ${PAYMENT_PHRASES[session.paymentMethod]}`;
}
