import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Row } from '@/components/layout/Row';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

export const AFFIX_GAP = 4;

/** A unit beside an input. It has the input's text style, so that the two share a baseline. */
export function FieldAffix({ text }: { text: string }): ReactElement {
  const { text: color } = useColors();
  return (
    <Text aria-hidden numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[INPUT_TEXT_STYLE, { color }]}>
      {text}
    </Text>
  );
}

/** Overlays a full-width input. A transparent copy of `value` offsets `text` to the end of what was typed. */
export function FieldSuffix({ value, text }: { value: string; text: string }): ReactElement {
  return (
    <Row gap={AFFIX_GAP} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.spacer}>
        <FieldAffix text={value} />
      </View>
      <FieldAffix text={text} />
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  spacer: { opacity: 0 },
});
