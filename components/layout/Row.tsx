import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/layout';

export function Row({ gap = SPACING.gap, style, ...viewProps }: ViewProps & { gap?: number }): ReactElement {
  return <View {...viewProps} style={[styles.row, { columnGap: gap, rowGap: gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
