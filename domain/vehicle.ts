export const VEHICLE_TYPES = ['motorcycle', 'car'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const VEHICLE_LABELS: Record<VehicleType, { singular: string; plural: string }> = {
  motorcycle: { singular: 'Motorcycle', plural: 'Motorcycles' },
  car: { singular: 'Car', plural: 'Cars' },
};
