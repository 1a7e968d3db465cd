import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZES } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
}

export function RoundButton({ icon, label, onPress, size = SIZES.touchTarget }: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <AppIcon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.pill },
});
