import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZES } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 40;
export const PILL_HIT_SLOP = (SIZES.touchTarget - PILL_HEIGHT) / 2;

interface FilterPillProps {
  label: string;
  onPress(): void;
  accessibleLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  opensSheet?: boolean;
}

export function FilterPill({
  label,
  onPress,
  accessibleLabel = label,
  icon,
  isSelected,
  opensSheet,
}: FilterPillProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      hitSlop={PILL_HIT_SLOP}
      onPress={onPress}
      style={[
        styles.pill,
        {
          backgroundColor: isSelected ? colors.text : colors.surface,
          borderColor: isSelected ? colors.text : colors.outline,
        },
      ]}
    >
      {icon && <AppIcon name={icon} size={18} color={contentColor} />}
      <AppText size="label" font="medium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {opensSheet && <AppIcon name="chevron-down" size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    height: PILL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
