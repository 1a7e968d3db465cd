import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import { calculateFee } from '@/domain/fee';
import { formatAmount, formatDuration } from '@/domain/format';
import type { TariffRules } from '@/domain/tariff';
import type { VehicleType } from '@/domain/vehicle';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { GradientCard } from './GradientCard';

const PREVIEW_MINUTES = [30, 120, 300];
/** A longer amount is unreadable in a third of the card, so the fees become rows. */
const MAX_COLUMN_CHARACTER_COUNT = 10;

interface TariffPreviewCardProps {
  vehicleType: VehicleType;
  /** Null while the form is invalid. */
  rules: TariffRules | null;
}

export function TariffPreviewCard({ vehicleType, rules }: TariffPreviewCardProps): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const fields = PREVIEW_MINUTES.map((minutes) => ({
    label: formatDuration(minutes),
    value: rules ? formatAmount(calculateFee(rules, minutes).total, currency) : '–',
  }));
  const values = fields.map(({ value }) => value);
  const isStacked = values.some((value) => value.length > MAX_COLUMN_CHARACTER_COUNT);

  return (
    <GradientCard vehicleType={vehicleType} hasDecoration={false}>
      <View style={!isStacked && styles.row}>
        {fields.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={isStacked ? styles.row : layoutStyles.fill}
          >
            <AppText size="label" color="white">
              {label}
            </AppText>
            <FittedText
              size="heading"
              font="medium"
              color="white"
              groupTexts={values}
              align={isStacked ? 'right' : 'left'}
              style={isStacked && layoutStyles.fill}
            >
              {value}
            </FittedText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
