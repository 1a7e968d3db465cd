import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { FieldError } from '@/components/text/FieldError';
import { SPACING } from '@/constants/layout';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { AFFIX_GAP, FieldAffix, FieldSuffix } from './FieldAffix';
import { FieldButton } from './FieldButton';

export interface TextFieldProps extends Omit<BaseTextInputProps, 'ref' | 'onBlur'> {
  label: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  isPassword?: boolean;
  onBlur?(): void;
  /** Set on a form's last field. The return key of any other field moves to the next one. */
  onSubmit?(): void;
}

/** A field with its label inside and its error under it, for use in a Card. */
export function TextField({
  label,
  error,
  prefix,
  suffix,
  placeholder,
  isPassword,
  onBlur,
  onSubmit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const labelColor = isFocused ? 'text' : 'textMuted';
  const { value } = inputProps;
  const showsPlaceholder = placeholder !== undefined && !value && !error;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()} style={styles.field}>
      <View style={styles.content}>
        <AppText
          aria-hidden
          size="caption"
          font={isFocused ? 'medium' : 'regular'}
          color={error ? 'error' : labelColor}
        >
          {label}
        </AppText>
        <Row gap={AFFIX_GAP}>
          {prefix !== undefined && !showsPlaceholder && <FieldAffix text={prefix} />}
          <BaseTextInput
            ref={inputRef}
            aria-label={suffix === undefined ? label : `${label} (${suffix})`}
            placeholder={showsPlaceholder ? placeholder : undefined}
            autoCapitalize="none"
            secureTextEntry={isPassword && !isRevealed}
            returnKeyType={onSubmit ? 'done' : 'next'}
            submitBehavior={onSubmit ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next'))}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
            style={styles.input}
          />
          {suffix !== undefined && value ? <FieldSuffix value={value} text={suffix} /> : null}
        </Row>
        <FieldError error={error} />
      </View>
      {isPassword && (
        <FieldButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.page, paddingRight: 4 },
  content: { flex: 1, paddingVertical: SPACING.small, paddingRight: 4 },
  input: { flex: 1, minHeight: 24 },
});
