import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** One block for each card that is loading. It fades in after a delay, so a fast query never shows it. */
export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(ANIMATION_MS)}
      style={styles.container}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant }} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.gap, overflow: 'hidden' },
});
