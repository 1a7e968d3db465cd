import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';
import { DARK_COLORS, OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import type { ScannerProps } from '@/device/viewTypes';
import { useIsCompact } from '@/hooks/useIsCompact';

const CORNERS_PATH =
  'M3 46V23Q3 3 23 3H46M144 3H167Q187 3 187 23V46M187 144V167Q187 187 167 187H144M46 187H23Q3 187 3 167V144';

interface ScannerFrameProps extends Omit<ScannerProps, 'isTorchOn'> {
  hasPermission: boolean;
  /** Shown over the bottom of the camera view. */
  toast: ReactNode;
}

export function ScannerFrame({ hasPermission, toast, ...scannerProps }: ScannerFrameProps): ReactElement {
  const { Scanner } = useDependencies();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const targetSize = isCompact ? 140 : 190;

  return (
    <View style={[styles.frame, { height: isCompact ? 250 : 330 }]}>
      {/* A camera that stays mounted on a hidden screen returns a black image. */}
      {hasPermission && isFocused && <Scanner isTorchOn={isTorchOn} {...scannerProps} />}
      <View aria-hidden style={styles.target}>
        <Svg width={targetSize} height={targetSize} viewBox="0 0 190 190">
          <Path d={CORNERS_PATH} fill="none" stroke="white" strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText size="label" color="white" align="center">
          {hasPermission ? 'Point the camera at the ticket' : 'Starting the camera…'}
        </AppText>
      </View>
      <Touchable
        role="switch"
        aria-label="Torch"
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      >
        <AppIcon name="flashlight" color={isTorchOn ? 'black' : 'white'} />
      </Touchable>
      <View style={styles.toast}>{toast}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.gradientCard,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
  target: { flex: 1, justifyContent: 'center' },
  hint: {
    marginHorizontal: 20,
    marginBottom: 22,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  torch: {
    position: 'absolute',
    top: SPACING.gap,
    right: SPACING.gap,
    padding: 11,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: OVERLAY_COLORS.light,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  activeTorch: { backgroundColor: DARK_COLORS.white },
  toast: { position: 'absolute', left: SPACING.gap, right: SPACING.gap, bottom: SPACING.gap },
});
