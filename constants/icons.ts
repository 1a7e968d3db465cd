import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SiteType } from '@/domain/site';
import type { VehicleType } from '@/domain/vehicle';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const VEHICLE_ICONS: Record<VehicleType, IconName> = { motorcycle: 'moped', car: 'car-side' };

export const SITE_ICONS: Record<SiteType, IconName> = {
  general: 'parking',
  school: 'bag-personal-outline',
  campus: 'school-outline',
  shop: 'storefront-outline',
};
