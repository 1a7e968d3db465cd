import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import type { DetailField } from '@/domain/receipt';
import { Card } from './Card';

export function StatCard({ label, value }: DetailField): ReactElement {
  return (
    <Card style={layoutStyles.fill}>
      <View accessible aria-label={`${label}: ${value}`} style={styles.content}>
        <FittedText size="label" color="textMuted">
          {label}
        </FittedText>
        <FittedText size="heading" font="bold">
          {value}
        </FittedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingVertical: 11 },
});
