import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { DetailField } from '@/domain/receipt';

/** Labelled values side by side on a GradientCard. */
export function CardFields({ fields }: { fields: DetailField[] }): ReactElement {
  const isPair = fields.length === 2;
  return (
    <Row gap={SPACING.small} style={layoutStyles.spread}>
      {fields.map(({ label, value }, index) => (
        <View key={label} accessible aria-label={`${label}: ${value}`}>
          <AppText size="caption" color="white" align={isPair && index === 1 ? 'right' : 'left'}>
            {label}
          </AppText>
          <AppText font="medium" color="white">
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}
