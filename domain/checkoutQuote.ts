import { calculateDurationMinutes, calculateFee, type FeeBreakdown } from './fee';
import type { ActiveSession } from './session';
import type { Tariff } from './tariff';

const QUOTE_TTL_MS = 5 * 60_000;

export interface CheckoutQuote {
  session: ActiveSession;
  exitAt: string;
  tariff: Tariff;
  durationMinutes: number;
  fee: FeeBreakdown;
}

export function buildCheckoutQuote(session: ActiveSession, tariff: Tariff, exitAt: string): CheckoutQuote {
  const durationMinutes = calculateDurationMinutes(session.entryAt, exitAt);
  return { session, exitAt, tariff, durationMinutes, fee: calculateFee(tariff, durationMinutes) };
}

export function isQuoteValid(quote: CheckoutQuote, currentTariff: Tariff, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(quote.exitAt);
  const fields = Object.keys(currentTariff) as (keyof Tariff)[];
  return ageMs >= 0 && ageMs <= QUOTE_TTL_MS && fields.every((field) => quote.tariff[field] === currentTariff[field]);
}
