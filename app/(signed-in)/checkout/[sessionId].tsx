import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { CheckoutCard } from '@/components/cards/CheckoutCard';
import { FeeCard } from '@/components/cards/FeeCard';
import { ClockWarning } from '@/components/feedback/ClockWarning';
import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CheckoutMenu } from '@/components/sheets/CheckoutMenu';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { Option } from '@/constants/options';
import { formatAmount } from '@/domain/format';
import { PAYMENT_LABELS, type PaymentMethod } from '@/domain/session';
import { useCheckout } from '@/hooks/useCheckout';
import { useGoBack } from '@/hooks/useGoBack';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

const PAYMENT_OPTIONS: Option<PaymentMethod>[] = [
  { value: 'cash', label: PAYMENT_LABELS.cash, icon: 'cash' },
  { value: 'other', label: PAYMENT_LABELS.other, icon: 'credit-card-outline' },
];

function Checkout({ sessionId }: { sessionId: string }): ReactElement {
  const goBack = useGoBack();
  const currency = useAppSelector(selectCurrency);
  const { quoteQuery, previousTotal, isConfirming, confirmCheckout } = useCheckout(sessionId);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');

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
          <>
            <PillButton
              label={`Confirm · ${formatAmount(quoteQuery.data.fee.total, currency)}`}
              isLoading={isConfirming}
              onPress={() => confirmCheckout(paymentMethod)}
            />
            <PillButton variant="text" label="Cancel" isDisabled={isConfirming} onPress={goBack} />
          </>
        )
      }
    >
      <QueryContent query={quoteQuery} skeletonHeights={[180, 160, 48]}>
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
            <SectionLabel>Payment</SectionLabel>
            <SegmentedControl
              label="Payment method"
              options={PAYMENT_OPTIONS}
              value={paymentMethod}
              onChange={setPaymentMethod}
            />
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
