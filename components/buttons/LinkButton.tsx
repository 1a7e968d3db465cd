import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/text/AppText';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { Touchable } from './Touchable';

export interface LinkButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function LinkButton({ label, onPress, color = 'primary' }: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText size="label" font="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    marginRight: -SPACING.small,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.card,
  },
  label: { textDecorationLine: 'underline' },
});
