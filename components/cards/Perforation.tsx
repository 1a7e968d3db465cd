import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { GRADIENT_CARD_PADDING } from './GradientCard';

const NOTCH_SIZE = 24;

/** The tear line across a GradientCard. */
export function Perforation(): ReactElement {
  const notchStyle = [styles.notch, { backgroundColor: useColors().background }];
  return (
    <Row aria-hidden gap={6} style={[styles.row, { marginVertical: useIsCompact() ? -2 : 6 }]}>
      <View style={notchStyle} />
      <View style={layoutStyles.fill}>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke="white" strokeOpacity={0.4} strokeWidth={2} strokeDasharray="6 4" />
        </Svg>
      </View>
      <View style={notchStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GRADIENT_CARD_PADDING - NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: NOTCH_SIZE / 2 },
});
