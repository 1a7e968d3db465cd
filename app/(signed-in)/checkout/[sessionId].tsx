import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckoutFooter } from '@/components/buttons/CheckoutFooter';
import { CheckoutCard } from '@/components/cards/CheckoutCard';
import { FeeCard } from '@/components/cards/FeeCard';
import { ClockWarning } from '@/components/feedback/ClockWarning';
import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CheckoutMenu } from '@/components/sheets/CheckoutMenu';
import { formatAmount } from '@/domain/format';
import { useCheckout } from '@/hooks/useCheckout';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

function Checkout({ sessionId }: { sessionId: string }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { quoteQuery, previousTotal, isConfirming, confirmCheckout } = useCheckout(sessionId);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Checkout"
          trailing={quoteQuery.data && <CheckoutMenu session={quoteQuery.data.session} />}
        />
      }
      footer={
        quoteQuery.data && (
          <CheckoutFooter total={quoteQuery.data.fee.total} isConfirming={isConfirming} onConfirm={confirmCheckout} />
        )
      }
    >
      <QueryContent query={quoteQuery} skeletonHeights={[180, 160]}>
        {(quote) => (
          <>
            {previousTotal !== undefined && (
              <Notice
                tone="warning"
                title={`The fee is now ${formatAmount(quote.fee.total, currency)}`}
                message={`It was ${formatAmount(previousTotal, currency)}. Confirm again to collect the new fee.`}
              />
            )}
            <ClockWarning entryAt={quote.session.entryAt} exitAt={quote.exitAt} />
            <CheckoutCard quote={quote} />
            <FeeCard lines={quote.fee.lines} total={quote.fee.total} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export default function CheckoutScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  // The key discards the quote when navigation reuses this route for another session.
  return <Checkout key={sessionId} sessionId={sessionId} />;
}
