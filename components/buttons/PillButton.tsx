import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZES } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'danger' | 'outlined' | 'text';

const VARIANTS: Record<Variant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  danger: { content: 'onPrimary', fill: 'error' },
  outlined: { content: 'text' },
  text: { content: 'primary' },
};

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textMuted' : content;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        fill && { minHeight: SIZES.mainButton, backgroundColor: colors[isDisabled ? 'surfaceVariant' : fill] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size={20} color={colors[contentColor]} />
      ) : (
        icon && <AppIcon name={icon} size={20} color={contentColor} />
      )}
      <AppText size={fill ? 'body' : 'label'} font="medium" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
