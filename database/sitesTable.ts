import type { SqlExecutor, SqlParameters } from '@/device/types';
import { AppError } from '@/domain/errors';
import type { Site } from '@/domain/site';

interface SiteRow extends Pick<Site, 'id' | 'name' | 'siteType' | 'createdAt'> {
  motorcycleCapacity: number | null;
  carCapacity: number | null;
  showsTicketAfterEntry: number;
  isArchived: number;
}

const SELECT_SITES = `
  SELECT id, name, site_type AS siteType, motorcycle_capacity AS motorcycleCapacity, car_capacity AS carCapacity,
    shows_ticket_after_entry AS showsTicketAfterEntry, is_archived AS isArchived, created_at AS createdAt
  FROM sites`;

function toSite({ motorcycleCapacity, carCapacity, ...row }: SiteRow): Site {
  return {
    ...row,
    capacity: { motorcycle: motorcycleCapacity, car: carCapacity },
    showsTicketAfterEntry: row.showsTicketAfterEntry === 1,
    isArchived: row.isArchived === 1,
  };
}

function toSiteParameters({ capacity, ...site }: Site): SqlParameters {
  return {
    ...site,
    motorcycleCapacity: capacity.motorcycle,
    carCapacity: capacity.car,
    showsTicketAfterEntry: Number(site.showsTicketAfterEntry),
    isArchived: Number(site.isArchived),
  };
}

export class SitesTable {
  constructor(private readonly sql: SqlExecutor) {}

  async listSites(): Promise<Site[]> {
    const rows = await this.sql.getRows<SiteRow>(`${SELECT_SITES} ORDER BY created_at, rowid`);
    return rows.map(toSite);
  }

  async getById(id: string): Promise<Site> {
    const [row] = await this.sql.getRows<SiteRow>(`${SELECT_SITES} WHERE id = $id`, { id });
    if (!row) throw new AppError('siteNotFound', `No site has id ${id}`);
    return toSite(row);
  }

  async insertSite(site: Site): Promise<void> {
    await this.sql.runStatement(
      `INSERT INTO sites
         (id, name, site_type, motorcycle_capacity, car_capacity, shows_ticket_after_entry, is_archived, created_at)
       VALUES ($id, $name, $siteType, $motorcycleCapacity, $carCapacity, $showsTicketAfterEntry, $isArchived, $createdAt)`,
      toSiteParameters(site),
    );
  }

  async updateSite(site: Site): Promise<void> {
    await this.sql.runStatement(
      `UPDATE sites SET name = $name, site_type = $siteType, motorcycle_capacity = $motorcycleCapacity,
         car_capacity = $carCapacity, shows_ticket_after_entry = $showsTicketAfterEntry, is_archived = $isArchived
       WHERE id = $id`,
      toSiteParameters(site),
    );
  }

  async deleteSite(id: string): Promise<void> {
    await this.sql.runStatement('DELETE FROM sites WHERE id = $id', { id });
  }
}
