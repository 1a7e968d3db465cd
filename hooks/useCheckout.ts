import { useCallback, useEffect, useState } from 'react';
import type { CheckoutQuote } from '@/domain/checkoutQuote';
import { formatAmount, formatSessionDuration, joinPhrases } from '@/domain/format';
import { type CompletedSession, PAYMENT_PHRASES, type PaymentMethod } from '@/domain/session';
import { selectCurrency } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sessionThunks } from '@/store/sessionThunks';
import { showToast, type ToastContent } from '@/store/toastSlice';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';
import type { ScreenQuery } from './useScreenQuery';

/** Longer than a double tap, so that the second tap cannot confirm a fee that nobody has read. */
const RECONFIRM_DELAY_MS = 700;

interface Checkout {
  quoteQuery: ScreenQuery<CheckoutQuote>;
  /** The total that the screen showed before Confirm recalculated it. */
  previousTotal: number | undefined;
  isConfirming: boolean;
  confirmCheckout(paymentMethod: PaymentMethod): void;
}

function buildPaidToast(session: CompletedSession, currency: string): ToastContent {
  const { fee, paymentMethod, plate } = session;
  return {
    tone: 'success',
    title: fee === 0 ? 'Free exit' : `Paid ${formatAmount(fee, currency)} ${PAYMENT_PHRASES[paymentMethod]}`,
    message: joinPhrases(plate, formatSessionDuration(session)),
    link: { label: 'Receipt', href: `/receipt/${session.id}` },
  };
}

/** Freezes a quote on mount, and replaces it only when Confirm finds a different fee. */
export function useCheckout(sessionId: string): Checkout {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const currency = useAppSelector(selectCurrency);
  const [createQuote, initialQuote] = gateApi.useCreateCheckoutQuoteMutation();
  const [isCompleted, setIsCompleted] = useState(false);
  const [feeChange, setFeeChange] = useState<{ quote: CheckoutQuote; previousTotal: number }>();
  const quote = feeChange?.quote ?? initialQuote.data;

  const loadQuote = useCallback(() => void createQuote({ sessionId }), [createQuote, sessionId]);
  useEffect(loadQuote, [loadQuote]);

  const confirmation = useAction(async (paymentMethod: PaymentMethod) => {
    if (!quote) return;
    const result = await dispatch(sessionThunks.completeCheckout({ quote, paymentMethod }));
    if (result.kind === 'feeChanged') {
      setFeeChange({ quote: result.quote, previousTotal: quote.fee.total });
      await new Promise((resolve) => setTimeout(resolve, RECONFIRM_DELAY_MS));
    } else {
      setIsCompleted(true);
      goBack();
      dispatch(showToast(buildPaidToast(result.session, currency)));
    }
  });

  return {
    quoteQuery: { data: quote, isCurrent: true, error: initialQuote.error, refetch: loadQuote },
    previousTotal: feeChange?.previousTotal,
    // Stays true after success, because the screen still takes taps while it animates out.
    isConfirming: confirmation.isPending || isCompleted,
    confirmCheckout: confirmation.run,
  };
}
