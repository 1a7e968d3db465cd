import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import type { DetailField } from '@/domain/receipt';
import { Card } from './Card';

export function StatCardRow({ fields }: { fields: DetailField[] }): ReactElement {
  const labels = fields.map(({ label }) => label);
  const values = fields.map(({ value }) => value);
  return (
    <Row>
      {fields.map(({ label, value }) => (
        <Card key={label} style={layoutStyles.fill}>
          <View accessible aria-label={`${label}: ${value}`} style={styles.content}>
            <FittedText size="label" color="textMuted" groupTexts={labels}>
              {label}
            </FittedText>
            <FittedText size="heading" font="bold" groupTexts={values}>
              {value}
            </FittedText>
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingVertical: 11 },
});
