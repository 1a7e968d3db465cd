import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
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
  maxWidth?: number;
}

export function FilterPill({
  label,
  onPress,
  accessibleLabel = label,
  icon,
  isSelected,
  opensSheet,
  maxWidth,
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
        opensSheet && styles.pillWithChevron,
        {
          maxWidth,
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
    gap: 4,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  pillWithChevron: { paddingRight: SPACING.small },
  label: { flexShrink: 1 },
});
