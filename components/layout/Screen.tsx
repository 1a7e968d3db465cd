import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '@/components/feedback/Toast';
import { SIZES, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { layoutStyles } from './layoutStyles';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isTab?: boolean;
  /** Set when `children` holds a virtualized list, which scrolls by itself. */
  hasList?: boolean;
  /** Set when `children` renders the Toast. */
  hasInlineToast?: boolean;
}

/** The frame of every screen: safe areas, scrolling, keyboard avoidance and the toast. */
export function Screen({ children, header, footer, isTab, hasList, hasInlineToast }: ScreenProps): ReactElement {
  const { background: backgroundColor, outline: borderColor } = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [footerHeight, setFooterHeight] = useState(0);
  // The distance from the footer to the bottom of the window, which the keyboard covers first.
  const footerOffset = insets.bottom + (isTab ? SIZES.tabBar : 0);
  // A list, and most content on a short phone, scrolls under the footer.
  const hasFooterDivider = !isTab && (hasList || isCompact);

  return (
    <View
      style={[layoutStyles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {header && <View style={[styles.header, isCompact && styles.compactHeader]}>{header}</View>}
      {hasList ? (
        <View style={[layoutStyles.fill, styles.content]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * SPACING.page}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: footerOffset }}>
          <View
            style={[styles.footer, hasFooterDivider && styles.dividedFooter, { backgroundColor, borderColor }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {!hasInlineToast && (
        <KeyboardStickyView
          offset={{ opened: footerOffset }}
          style={[
            styles.toast,
            { bottom: (footer ? footerHeight + SPACING.small : SPACING.gap) + (isTab ? 0 : insets.bottom) },
          ]}
        >
          <Toast />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: 76, paddingHorizontal: SPACING.page, paddingBottom: 4 },
  compactHeader: { minHeight: 62 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.gap },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  dividedFooter: { borderTopWidth: 1 },
  toast: { position: 'absolute', left: SPACING.page, right: SPACING.page },
});
