import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING } from '@/constants/layout';
import type { Option } from '@/constants/options';
import { formatAmount, joinPhrases } from '@/domain/format';
import { PAYMENT_LABELS, type PaymentMethod } from '@/domain/session';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompact } from '@/hooks/useIsCompact';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { PillButton } from './PillButton';

const PAYMENT_OPTIONS: Option<PaymentMethod>[] = [
  { value: 'cash', label: PAYMENT_LABELS.cash, icon: 'cash' },
  { value: 'other', label: PAYMENT_LABELS.other, icon: 'credit-card-outline' },
];

interface CheckoutFooterProps {
  total: number;
  isConfirming: boolean;
  onConfirm(paymentMethod: PaymentMethod): void;
}

export function CheckoutFooter({ total, isConfirming, onConfirm }: CheckoutFooterProps): ReactElement {
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  const currency = useAppSelector(selectCurrency);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');

  return (
    <>
      <SegmentedControl
        label="Payment method"
        options={PAYMENT_OPTIONS}
        value={paymentMethod}
        onChange={setPaymentMethod}
      />
      <View style={isCompact ? styles.buttonRow : styles.buttonColumn}>
        <PillButton
          label={joinPhrases('Confirm', formatAmount(total, currency))}
          isLoading={isConfirming}
          onPress={() => onConfirm(paymentMethod)}
          style={isCompact && layoutStyles.fill}
        />
        <PillButton variant="text" label="Cancel" isDisabled={isConfirming} onPress={goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttonColumn: { gap: 4, marginTop: 4 },
  buttonRow: { flexDirection: 'row-reverse', gap: SPACING.small },
});
