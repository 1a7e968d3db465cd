import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { Row } from '@/components/layout/Row';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { BaseTextInput } from './BaseTextInput';
import { FieldButton } from './FieldButton';

const LABEL = 'Plate or ticket code';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap={10} style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <AppIcon name="magnify" color="textMuted" />
      <BaseTextInput
        aria-label={LABEL}
        placeholder={LABEL}
        autoCapitalize="characters"
        returnKeyType="search"
        maxLength={40}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, value !== '' && styles.filledInput]}
      />
      {value !== '' && <FieldButton icon="close" label="Clear search" onPress={() => onChangeText('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.page, paddingRight: 2, borderWidth: 1, borderRadius: RADIUS.pill },
  input: { flex: 1, minHeight: 50 },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
});
