import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/typography';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { AppText, type AppTextProps } from './AppText';

/** An upper bound on the mean glyph width of a Roboto figure or title, in ems. */
const GLYPH_WIDTH_EM = 0.55;

interface FittedTextProps extends Omit<AppTextProps, 'style'> {
  children: string;
  /** The texts of containers of the same width, which all take the font size of the longest. */
  groupTexts?: string[];
  style?: StyleProp<ViewStyle>;
}

/** One line that shrinks to its container's width and keeps its height, so that a long figure is never cut. */
export function FittedText({
  children,
  groupTexts = [children],
  size = 'body',
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(...groupTexts.map((text) => text.length));
  const fittingFontSize = width / (characterCount * GLYPH_WIDTH_EM * fontScale);
  const fontSize = Math.min(TEXT_SIZES[size].fontSize, fittingFontSize || Infinity);
  return (
    <View style={[styles.container, style]} onLayout={onLayout}>
      <AppText {...textProps} size={size} numberOfLines={1} style={{ fontSize }}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
});
