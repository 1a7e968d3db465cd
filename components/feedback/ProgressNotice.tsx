import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** Renders nothing while `fraction` is null. */
export function ProgressNotice({ label, fraction }: { label: string; fraction: number | null }): ReactNode {
  const colors = useColors();
  if (fraction === null) return null;
  return (
    <View style={[styles.notice, { backgroundColor: colors.primaryContainer }]}>
      <Row style={layoutStyles.spread}>
        <AppText size="label" font="medium" color="primary">
          {label}
        </AppText>
        <AppText size="label" font="medium" color="primary">{`${Math.round(fraction * 100)}%`}</AppText>
      </Row>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          animatedValue={fraction}
          style={[styles.bar, { backgroundColor: colors.primaryMuted }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.small, padding: 14, borderRadius: RADIUS.card },
  bar: { height: 6, borderRadius: 3 },
});
