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
import { useIsCompact } from '@/hooks/useIsCompact';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { Card } from './Card';

export function FeeCard({ lines, total }: { lines: FeeLine[]; total?: number }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  // On a short phone the lines can overflow, and the total must stay in view.
  const isTotalFirst = useIsCompact();
  const totalRow = total !== undefined && (
    <Row accessible aria-label={`Total: ${formatAmount(total, currency)}`} style={styles.total}>
      <AppText font="medium">Total</AppText>
      <FittedText size="figure" font="bold" align="right" style={layoutStyles.fill}>
        {formatAmount(total, currency)}
      </FittedText>
    </Row>
  );

  return (
    <Card>
      {isTotalFirst && totalRow}
      {lines.map((line) => (
        <DetailRow key={line.kind} label={formatFeeLine(line)} value={formatAmount(line.amount, currency)} />
      ))}
      {!isTotalFirst && totalRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.small },
});
