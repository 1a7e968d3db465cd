import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { DetailRow } from '@/components/lists/DetailRow';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import type { FeeLine } from '@/domain/fee';
import { formatFeeLine } from '@/domain/feeLabels';
import { formatAmount } from '@/domain/format';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { Card } from './Card';

export function FeeCard({ lines, total }: { lines: FeeLine[]; total?: number }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return (
    <Card>
      {lines.map((line) => (
        <DetailRow key={line.kind} label={formatFeeLine(line)} value={formatAmount(line.amount, currency)} />
      ))}
      {total !== undefined && (
        <Row accessible aria-label={`Total: ${formatAmount(total, currency)}`} style={styles.total}>
          <AppText font="medium">Total</AppText>
          <FittedText size="figure" font="bold" align="right" style={layoutStyles.fill}>
            {formatAmount(total, currency)}
          </FittedText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.small },
});
