import { nameSchema } from './names';
import type { VehicleType } from './vehicle';

export const SITE_TYPES = ['general', 'school', 'campus', 'shop'] as const;
export type SiteType = (typeof SITE_TYPES)[number];

export const SITE_TYPE_LABELS: Record<SiteType, string> = {
  general: 'General',
  school: 'School',
  campus: 'Campus',
  shop: 'Shop',
};

export const MAX_CAPACITY = 99_999;

export interface SiteDetails {
  name: string;
  siteType: SiteType;
  capacity: Record<VehicleType, number | null>;
  showsTicketAfterEntry: boolean;
}

export interface Site extends SiteDetails {
  id: string;
  isArchived: boolean;
  createdAt: string;
}

export const DEFAULT_SITE_DETAILS: Omit<SiteDetails, 'name'> = {
  siteType: 'general',
  capacity: { motorcycle: null, car: null },
  showsTicketAfterEntry: true,
};

export const siteNameSchema = nameSchema.required('Enter a site name').max(40, 'Use 40 characters or fewer');

export function isAtCapacity(capacity: number | null, activeCount: number): boolean {
  return capacity !== null && activeCount >= capacity;
}
