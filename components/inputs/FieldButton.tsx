import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';

/** An icon button at the end of a text field. */
export function FieldButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 12, borderRadius: RADIUS.pill },
});
