import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { ANIMATION_MS } from '@/constants/layout';
import { useHardwareBack } from '@/hooks/useHardwareBack';

interface ModalLayerProps {
  /** Called for Android's back button, for a screen reader's escape gesture, and when the screen loses focus. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the window while it is mounted. `children` render in a portal, outside the screen's navigation context. */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  const isFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(onRequestClose);
  // A portal draws above the navigator, so it would cover the Checkout that a scan opens behind it.
  useEffect(() => {
    if (!isFocused) onRequestClose();
  }, [isFocused, onRequestClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        exiting={FadeOut.duration(ANIMATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
