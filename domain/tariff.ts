import type { VehicleType } from './vehicle';

export interface TariffRules {
  mode: 'flat' | 'progressive';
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
