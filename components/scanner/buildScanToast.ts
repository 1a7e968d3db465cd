import { getErrorCodeText } from '@/constants/errorMessages';
import { formatAmount, formatShortDateTime, joinPhrases, preventWrapping } from '@/domain/format';
import type { ParkingSession } from '@/domain/session';
import type { ScanResult } from '@/services/exit';
import type { ToastContent } from '@/store/toastSlice';

function buildSessionSummary(session: ParkingSession, outcome: string): Pick<ToastContent, 'message' | 'link'> {
  return { message: joinPhrases(session.plate, outcome), link: { label: 'View', href: `/receipt/${session.id}` } };
}

/** The on-screen result of a scan that does not open Checkout. */
export function buildScanToast(
  result: Exclude<ScanResult, { kind: 'active' }>,
  now: Date,
  currency: string,
): ToastContent {
  switch (result.kind) {
    case 'foreignFormat':
      return { tone: 'error', title: 'Not a parking ticket', message: 'Scan the QR code on a Palang ticket.' };
    case 'notFound':
      return { tone: 'error', ...getErrorCodeText('sessionNotFound') };
    case 'completed':
      return {
        tone: 'error',
        title: `Already exited at ${formatShortDateTime(result.exitAt, now)}`,
        ...(result.session &&
          buildSessionSummary(result.session, preventWrapping(`paid ${formatAmount(result.session.fee, currency)}`))),
      };
    case 'voided':
      return {
        tone: 'error',
        ...getErrorCodeText('sessionVoided'),
        ...(result.session && buildSessionSummary(result.session, result.session.voidReason)),
      };
    case 'otherSite':
      return {
        tone: 'warning',
        title: `Parked at ${result.siteName}`,
        message: 'This ticket must exit there.',
        ...(result.session && {
          message: joinPhrases(result.session.plate, `since ${formatShortDateTime(result.session.entryAt, now)}`),
          link: { label: 'Switch', href: `/checkout/${result.session.id}`, siteId: result.session.siteId },
        }),
      };
  }
}
