import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** A surface with a divider between its children. */
export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold horizontalInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
