import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, createContext, type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { AppTheme } from '@/constants/themes';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '@/constants/typography';

export type BaseTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet avoids the keyboard only for its own kind of text input. */
export const IsInSheetContext = createContext(false);

export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  const { colors, dark } = useTheme<AppTheme>();
  const Input = (useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<BaseTextInputProps>;
  return (
    <Input
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      keyboardAppearance={dark ? 'dark' : 'light'}
      cursorColor={colors.primary}
      selectionColor={colors.primaryMuted}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_TEXT_STYLE, minWidth: 0, padding: 0 },
});
