import type { VehicleType } from './vehicle';

export const TARIFF_MODES = ['flat', 'progressive'] as const;
export const MAX_AMOUNT = 10_000_000;
export const MAX_PERIOD_MINUTES = 1_440;

export interface TariffRules {
  mode: (typeof TARIFF_MODES)[number];
  flatAmount: number;
  firstMinutes: number;
  firstAmount: number;
  nextMinutes: number;
  nextAmount: number;
  dailyCap: number | null;
  graceMinutes: number;
}

export interface Tariff extends TariffRules {
  vehicleType: VehicleType;
  updatedAt: string;
}

export type SiteTariffs = Record<VehicleType, Tariff>;
