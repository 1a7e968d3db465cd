import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { IconCircle } from '@/components/icons/IconCircle';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { ANIMATION_MS, SPACING } from '@/constants/layout';
import { formatAmount } from '@/domain/format';
import { formatPaymentStatus } from '@/domain/receipt';
import type { FinishedSession } from '@/domain/session';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export function ReceiptSummary({ session }: { session: FinishedSession }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const isCompleted = session.status === 'completed';
  return (
    <View style={styles.summary}>
      <Animated.View entering={ZoomIn.duration(ANIMATION_MS)} style={styles.icon}>
        <IconCircle icon={isCompleted ? 'check' : 'cancel'} tone={isCompleted ? 'success' : 'error'} size={56} />
      </Animated.View>
      <AppText color="textMuted">{isCompleted ? formatPaymentStatus(session) : 'No fee was charged'}</AppText>
      <FittedText size="figure" font="bold" align="center">
        {isCompleted ? formatAmount(session.fee, currency) : 'Voided'}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  icon: { marginBottom: SPACING.small },
});
