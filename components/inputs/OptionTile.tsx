import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  tone?: Tone;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A large radio button. */
export function OptionTile({
  label,
  isSelected,
  tone = 'primary',
  style,
  ...touchableProps
}: OptionTileProps): ReactElement {
  const colors = useColors();
  const colorStyle = isSelected
    ? {
        backgroundColor: colors[`${tone}Container`],
        borderColor: colors[tone],
        boxShadow: `inset 0 0 0 1px ${colors[tone]}`,
      }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.tile, colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', borderWidth: 1, borderRadius: RADIUS.card },
});
