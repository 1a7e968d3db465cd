import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';

export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={layoutStyles.fill}>{firstField}</View>
      <View style={layoutStyles.fill}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
});
