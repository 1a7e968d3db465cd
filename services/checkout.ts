import type { Tables } from '@/database/repo';
import { buildCheckoutQuote, type CheckoutQuote, isQuoteValid } from '@/domain/checkoutQuote';
import {
  type ActiveSession,
  assertStatus,
  type CheckoutFields,
  type CompletedSession,
  type PaymentMethod,
} from '@/domain/session';
import type { Tariff } from '@/domain/tariff';
import type { User } from '@/domain/user';
import { getAccessibleSession, type SessionInput } from './access';
import type { Dependencies } from './dependencies';

interface CheckoutInput {
  quote: CheckoutQuote;
  paymentMethod: PaymentMethod;
}

type CheckoutResult = { kind: 'completed'; session: CompletedSession } | { kind: 'feeChanged'; quote: CheckoutQuote };

async function getSessionWithTariff(
  tables: Tables,
  currentUser: User,
  sessionId: string,
): Promise<{ session: ActiveSession; tariff: Tariff }> {
  const session = await getAccessibleSession(tables, currentUser, sessionId);
  assertStatus(session, 'active');
  const tariffs = await tables.tariffs.getSiteTariffs(session.siteId);
  return { session, tariff: tariffs[session.vehicleType] };
}

export async function createCheckoutQuote(
  { repo, clock }: Dependencies,
  currentUser: User,
  { sessionId }: SessionInput,
): Promise<CheckoutQuote> {
  const { session, tariff } = await getSessionWithTariff(repo, currentUser, sessionId);
  return buildCheckoutQuote(session, tariff, clock.getTime().toISOString());
}

/** Stores only a fee that the screen has shown: any other fee is returned as a new quote, and nothing is written. */
export function completeCheckout(
  { repo, clock }: Dependencies,
  currentUser: User,
  { quote, paymentMethod }: CheckoutInput,
): Promise<CheckoutResult> {
  return repo.runTransaction(async (tables): Promise<CheckoutResult> => {
    const { session, tariff } = await getSessionWithTariff(tables, currentUser, quote.session.id);
    const now = clock.getTime();
    const exitAt = isQuoteValid(quote, tariff, now) ? quote.exitAt : now.toISOString();
    const latestQuote = buildCheckoutQuote(session, tariff, exitAt);
    if (latestQuote.fee.total !== quote.fee.total) return { kind: 'feeChanged', quote: latestQuote };

    const fields: CheckoutFields = {
      exitAt,
      exitUserId: currentUser.id,
      fee: latestQuote.fee.total,
      tariffSnapshot: tariff,
      paymentMethod,
    };
    await tables.sessions.markCompleted(session.id, fields);
    return { kind: 'completed', session: { ...session, ...fields, status: 'completed' } };
  });
}
