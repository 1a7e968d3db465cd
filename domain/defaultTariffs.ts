import type { SiteType } from './site';
import type { TariffRules } from './tariff';
import type { VehicleType } from './vehicle';

const MOTORCYCLE_RULES: TariffRules = {
  mode: 'progressive',
  flatAmount: 2_000,
  firstMinutes: 60,
  firstAmount: 2_000,
  nextMinutes: 60,
  nextAmount: 1_000,
  dailyCap: 10_000,
  graceMinutes: 5,
};

const CAR_RULES: TariffRules = {
  ...MOTORCYCLE_RULES,
  flatAmount: 5_000,
  firstAmount: 5_000,
  nextAmount: 3_000,
  dailyCap: 25_000,
};

const CAMPUS_PERIODS = { firstMinutes: 240, nextMinutes: 120, graceMinutes: 10 };

/** The tariffs that a new site starts with. */
export const DEFAULT_TARIFFS: Record<SiteType, Record<VehicleType, TariffRules>> = {
  general: { motorcycle: MOTORCYCLE_RULES, car: CAR_RULES },
  school: {
    motorcycle: { ...MOTORCYCLE_RULES, mode: 'flat', flatAmount: 1_000, graceMinutes: 10 },
    car: { ...CAR_RULES, mode: 'flat', flatAmount: 2_000, graceMinutes: 10 },
  },
  campus: {
    motorcycle: { ...MOTORCYCLE_RULES, ...CAMPUS_PERIODS, firstAmount: 1_000, nextAmount: 1_000, dailyCap: 5_000 },
    car: { ...CAR_RULES, ...CAMPUS_PERIODS, firstAmount: 3_000, nextAmount: 2_000, dailyCap: 12_000 },
  },
  shop: {
    motorcycle: { ...MOTORCYCLE_RULES, mode: 'flat', flatAmount: 2_000, graceMinutes: 0 },
    car: { ...CAR_RULES, mode: 'flat', flatAmount: 5_000, graceMinutes: 0 },
  },
};
