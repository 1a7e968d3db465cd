import type { Tables } from '@/database/repo';
import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import type { Site, SiteDetails } from '@/domain/site';
import { VEHICLE_TYPES } from '@/domain/vehicle';
import type { Dependencies } from './dependencies';

/** Inserts a site with the default tariffs of its siteType, inside the caller's transaction. */
export async function insertSiteWithTariffs(
  { clock, crypto }: Dependencies,
  tables: Tables,
  details: SiteDetails,
): Promise<Site> {
  const createdAt = clock.getTime().toISOString();
  const site: Site = { ...details, id: crypto.createId(), isArchived: false, createdAt };
  await tables.sites.insertSite(site);
  for (const vehicleType of VEHICLE_TYPES) {
    const rules = DEFAULT_TARIFFS[site.siteType][vehicleType];
    await tables.tariffs.saveTariff(site.id, { ...rules, vehicleType, updatedAt: createdAt });
  }
  return site;
}
