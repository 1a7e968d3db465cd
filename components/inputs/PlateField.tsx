import { type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { BaseTextInput } from './BaseTextInput';

interface PlateFieldProps {
  ref: Ref<TextInput>;
  value: string;
  borderColor: ColorName;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** Keeps the text as typed: rewriting it in onChangeText duplicates letters on some Android keyboards. */
export function PlateField({ borderColor, onSubmit, ...inputProps }: PlateFieldProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <BaseTextInput
      {...inputProps}
      aria-label="Plate number"
      placeholder={isCompact ? 'Plate number' : undefined}
      autoCapitalize="characters"
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
      maxFontSizeMultiplier={1}
      style={[
        styles.input,
        isCompact && styles.compactInput,
        { backgroundColor: colors.surface, borderColor: colors[borderColor] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: 88,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 38,
    textAlign: 'center',
  },
  compactInput: { height: 56, fontSize: 28 },
});
