import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES } from '@/constants/typography';
import { findMatchRange } from '@/domain/search';
import { useColors } from '@/hooks/useColors';
import { AppText, type AppTextProps } from './AppText';

interface PlateTextProps extends Omit<AppTextProps, 'children'> {
  plate: string;
  searchText?: string;
}

/** A monospaced space is twice as wide as the gap on a real plate, so spaces use the proportional font. */
function renderNarrowSpaces(text: string): ReactNode[] {
  return text.split(/( )/).map((part, index) =>
    part === ' ' ? (
      <Text key={index} style={styles.space}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** A plate, with the part that `searchText` matches highlighted. */
export function PlateText({ plate, searchText = '', ...textProps }: PlateTextProps): ReactElement {
  const colors = useColors();
  const { start, end } = findMatchRange(plate, searchText) ?? { start: 0, end: 0 };
  return (
    <AppText font="mono" {...textProps}>
      {renderNarrowSpaces(plate.slice(0, start))}
      {end > 0 && (
        <Text style={{ backgroundColor: colors.warningContainer }}>{renderNarrowSpaces(plate.slice(start, end))}</Text>
      )}
      {renderNarrowSpaces(plate.slice(end))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  space: { fontFamily: FONT_FAMILIES.bold, letterSpacing: 1.5 },
});
