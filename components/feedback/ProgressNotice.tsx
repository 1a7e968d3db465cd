import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { WakeLock } from '@/components/layout/KeepAwake';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** Renders nothing while `fraction` is null. */
export function ProgressNotice({ label, fraction }: { label: string; fraction: number | null }): ReactNode {
  const colors = useColors();
  if (fraction === null) return null;
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.notice, { backgroundColor: colors.primaryContainer }]}
    >
      {/* Long work yields through timers, which Android stops while the display is off. */}
      <WakeLock />
      <Row style={layoutStyles.spread}>
        <AppText size="label" font="medium" color="primary">
          {label}
        </AppText>
        <AppText size="label" font="medium" color="primary">{`${percentage}%`}</AppText>
      </Row>
      <View aria-hidden style={styles.bar}>
        <ProgressBar animatedValue={fraction} style={[styles.bar, { backgroundColor: colors.primaryMuted }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.small, padding: 14, borderRadius: RADIUS.card },
  bar: { height: 6, borderRadius: 3 },
});
