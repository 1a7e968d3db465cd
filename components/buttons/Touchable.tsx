import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button with press feedback clipped to its shape. */
export function Touchable({ children, style, onPress, ...rippleProps }: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      {...rippleProps}
      style={[styles.touchable, style]}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
});
