import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SIZES } from '@/constants/layout';
import type { Option } from '@/constants/options';
import { useColors } from '@/hooks/useColors';

export interface SelectionProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isSmall,
}: SelectionProps<Value> & { isSmall?: boolean }): ReactElement {
  const colors = useColors();
  const height = isSmall ? 30 : 42;
  const verticalSlop = (SIZES.touchTarget - height) / 2;
  const hitSlop = { top: verticalSlop, bottom: verticalSlop };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      hitSlop={hitSlop}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={hitSlop}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minHeight: height },
              !isSmall && options.length === 2 && styles.halfSegment,
              isSelected && { backgroundColor: colors.surfaceSelected },
            ]}
          >
            {option.icon && <AppIcon name={option.icon} size={20} color={color} />}
            <AppText size="label" font="medium" color={color} maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
  },
  halfSegment: { flexBasis: 0 },
});
