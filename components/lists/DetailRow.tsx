import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PlateText } from '@/components/text/PlateText';
import { SPACING } from '@/constants/layout';
import type { DetailField } from '@/domain/receipt';
import { useIsCompact } from '@/hooks/useIsCompact';

export function DetailRow({ label, value, isCode }: DetailField): ReactElement {
  const size = useIsCompact() ? 'label' : 'body';
  return (
    <Row accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText size={size} color="textMuted" style={layoutStyles.fill}>
        {label}
      </AppText>
      {isCode ? (
        <PlateText plate={value} size={size} />
      ) : (
        <AppText size={size} font="medium" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.page, paddingVertical: 10 },
  value: { maxWidth: '62%' },
});
