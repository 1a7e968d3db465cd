import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { LIGHT_COLORS, OVERLAY_COLORS } from '@/constants/colors';
import { VEHICLE_ICONS } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { formatNumber } from '@/domain/format';
import { isAtCapacity, type Site } from '@/domain/site';
import { sumVehicleCounts, VEHICLE_LABELS, VEHICLE_TYPES, type VehicleType } from '@/domain/vehicle';
import { GradientCard } from './GradientCard';

const TYPE_LABELS = VEHICLE_TYPES.map((vehicleType) => VEHICLE_LABELS[vehicleType].plural);

interface OccupancyProps {
  vehicleType: VehicleType;
  activeCount: number;
  capacity: number | null;
}

function Occupancy({ vehicleType, activeCount, capacity }: OccupancyProps): ReactElement {
  const isFull = isAtCapacity(capacity, activeCount);
  return (
    <View style={layoutStyles.fill}>
      <Row gap={6}>
        <AppIcon name={VEHICLE_ICONS[vehicleType]} size={20} color="white" />
        <FittedText groupTexts={TYPE_LABELS} size="label" color="white" style={layoutStyles.fill}>
          {VEHICLE_LABELS[vehicleType].plural}
        </FittedText>
      </Row>
      <AppText size="heading" font="medium" color="white" style={styles.count}>
        {formatNumber(activeCount)}
        {capacity !== null && (
          <AppText size="label" color="white">{` of ${formatNumber(capacity)}${isFull ? ' · Full' : ''}`}</AppText>
        )}
      </AppText>
      {capacity !== null && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${isFull ? 100 : (activeCount / capacity) * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

interface ParkedCardProps {
  activeCounts: Record<VehicleType, number>;
  capacity: Site['capacity'];
  onPress(): void;
}

export function ParkedCard({ activeCounts, capacity, onPress }: ParkedCardProps): ReactElement {
  const total = formatNumber(sumVehicleCounts(activeCounts));
  const countsByType = VEHICLE_TYPES.map(
    (vehicleType) => `${VEHICLE_LABELS[vehicleType].plural}: ${activeCounts[vehicleType]}`,
  );
  return (
    <Touchable
      aria-label={`Parked now: ${total}`}
      accessibilityHint={countsByType.join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <GradientCard vehicleType="motorcycle">
        <Row style={layoutStyles.spread}>
          <AppText font="medium" color="white">
            Parked now
          </AppText>
          <AppIcon name="chevron-right" size={22} color="white" />
        </Row>
        <AppText size="figure" font="bold" color="white">
          {total}
        </AppText>
        <Row gap={20} style={styles.occupancies}>
          {VEHICLE_TYPES.map((vehicleType) => (
            <Occupancy
              key={vehicleType}
              vehicleType={vehicleType}
              activeCount={activeCounts[vehicleType]}
              capacity={capacity[vehicleType]}
            />
          ))}
        </Row>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.gradientCard },
  occupancies: { alignItems: 'stretch', marginTop: 4 },
  count: { flexGrow: 1 },
  track: { marginTop: 6, borderRadius: 3, backgroundColor: OVERLAY_COLORS.dark },
  bar: { height: 6, borderRadius: 3, backgroundColor: LIGHT_COLORS.white },
});
