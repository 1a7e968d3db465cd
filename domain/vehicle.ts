export const VEHICLE_TYPES = ['motorcycle', 'car'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const VEHICLE_LABELS: Record<VehicleType, { singular: string; plural: string }> = {
  motorcycle: { singular: 'Motorcycle', plural: 'Motorcycles' },
  car: { singular: 'Car', plural: 'Cars' },
};

export function sumVehicleCounts(counts: Record<VehicleType, number>): number {
  return counts.motorcycle + counts.car;
}

export function isVehicleType(value: unknown): value is VehicleType {
  return VEHICLE_TYPES.some((vehicleType) => vehicleType === value);
}
