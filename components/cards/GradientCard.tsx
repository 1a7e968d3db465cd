import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { VEHICLE_GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { VehicleType } from '@/domain/vehicle';
import { useIsCompact } from '@/hooks/useIsCompact';

export const GRADIENT_CARD_PADDING = 20;

interface GradientCardProps {
  vehicleType: VehicleType;
  hasDecoration?: boolean;
  children: ReactNode;
}

export function GradientCard({ vehicleType, hasDecoration = true, children }: GradientCardProps): ReactElement {
  const isCompact = useIsCompact();
  const gradientId = useId();
  const [startColor, endColor] = VEHICLE_GRADIENTS[vehicleType];
  return (
    <View style={[styles.card, { backgroundColor: endColor }]}>
      <Svg
        aria-hidden
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
      {hasDecoration && (
        <Svg aria-hidden style={styles.decoration} width={100} height={76}>
          <G transform="rotate(-36 16 60)" fill="white" fillOpacity={0.1}>
            <Rect x={4} y={49} width={110} height={22} rx={11} />
            <Path d="M15 49h13l-9 22h-4a11 11 0 0 1 0-22zM46 49h16l-9 22H37zM80 49h16l-9 22H71z" />
          </G>
        </Svg>
      )}
      <View style={[styles.content, isCompact && styles.compactContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.gradientCard, overflow: 'hidden' },
  decoration: { position: 'absolute', top: 0, right: 0 },
  content: { paddingHorizontal: GRADIENT_CARD_PADDING, paddingVertical: 17 },
  compactContent: { paddingVertical: SPACING.gap },
});
