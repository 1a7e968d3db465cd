import { VEHICLE_LABELS, VEHICLE_TYPES, type VehicleType } from '@/domain/vehicle';
import { type IconName, VEHICLE_ICONS } from './icons';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` on an OptionPill. */
  pillLabel?: string;
  icon?: IconName;
}

export const VEHICLE_OPTIONS: Option<VehicleType>[] = VEHICLE_TYPES.map((vehicleType) => ({
  value: vehicleType,
  label: VEHICLE_LABELS[vehicleType].plural,
  icon: VEHICLE_ICONS[vehicleType],
}));
