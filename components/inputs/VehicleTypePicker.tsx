import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/feedback/Badge';
import { AppIcon } from '@/components/icons/AppIcon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { VEHICLE_TONES } from '@/constants/colors';
import { VEHICLE_ICONS } from '@/constants/icons';
import { formatEntryPrice } from '@/domain/feeLabels';
import { isAtCapacity } from '@/domain/site';
import { VEHICLE_LABELS, VEHICLE_TYPES, type VehicleType } from '@/domain/vehicle';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { GateOverview } from '@/services/entry';
import { selectCurrency, selectCurrentSite } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { OptionTile } from './OptionTile';

interface VehicleTypePickerProps {
  value: VehicleType;
  overview: GateOverview | undefined;
  onChange(vehicleType: VehicleType): void;
}

export function VehicleTypePicker({ value, overview, onChange }: VehicleTypePickerProps): ReactElement {
  const { capacity } = useAppSelector(selectCurrentSite);
  const currency = useAppSelector(selectCurrency);
  const isCompact = useIsCompact();
  return (
    <Row role="radiogroup" aria-label="Vehicle type">
      {VEHICLE_TYPES.map((vehicleType) => {
        const isSelected = vehicleType === value;
        const tone = VEHICLE_TONES[vehicleType];
        const color = isSelected ? tone : 'text';
        const label = VEHICLE_LABELS[vehicleType].singular;
        return (
          <OptionTile
            key={vehicleType}
            label={label}
            tone={tone}
            isSelected={isSelected}
            onPress={() => onChange(vehicleType)}
            style={[styles.tile, isCompact && styles.compactTile]}
          >
            <Row style={layoutStyles.spread}>
              <Row gap={6}>
                <AppIcon name={VEHICLE_ICONS[vehicleType]} size={isCompact ? 24 : 32} color={color} />
                {overview && isAtCapacity(capacity[vehicleType], overview.activeCounts[vehicleType]) && (
                  <Badge tone="warning" label="Full" />
                )}
              </Row>
              {isSelected && <AppIcon name="check-circle" size={22} color={tone} />}
            </Row>
            <FittedText font="medium" color={color}>
              {label}
            </FittedText>
            <AppText size="caption" color={isSelected ? tone : 'textMuted'}>
              {overview ? formatEntryPrice(overview.tariffs[vehicleType], currency) : ' '}
            </AppText>
          </OptionTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 13, paddingVertical: 11 },
  compactTile: { paddingHorizontal: 10, paddingVertical: 6 },
});
