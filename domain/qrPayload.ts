import { isTicketCode } from './ticketCode';

const FORMAT_PREFIX = 'PKR1';

export function formatQrPayload(session: { ticketCode: string; id: string }): string {
  return `${FORMAT_PREFIX}|${session.ticketCode}|${session.id}`;
}

/** Returns null for text in any other format. */
export function parseQrPayload(text: string): { ticketCode: string; sessionId: string } | null {
  const [prefix, ticketCode = '', sessionId, ...extraFields] = text.trim().split('|');
  if (prefix !== FORMAT_PREFIX || !isTicketCode(ticketCode) || !sessionId || extraFields.length > 0) return null;
  return { ticketCode, sessionId };
}
