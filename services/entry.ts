import { subDays } from 'date-fns';
import { AppError } from '@/domain/errors';
import { normalizePlate, parsePlate, type PlateSuggestion } from '@/domain/plate';
import { toSearchKey } from '@/domain/search';
import { type ActiveSession, buildActiveSession, type ParkingSession } from '@/domain/session';
import type { SiteTariffs } from '@/domain/tariff';
import { generateTicketCode } from '@/domain/ticketCode';
import type { User } from '@/domain/user';
import type { VehicleType } from '@/domain/vehicle';
import { assertSiteAccess, getOpenSite, type SiteInput } from './access';
import type { Dependencies } from './dependencies';

const MIN_SUGGESTION_KEY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;
const SUGGESTION_WINDOW_DAYS = 30;

interface PlateInput extends SiteInput {
  plate: string;
}

interface EntryInput extends PlateInput {
  vehicleType: VehicleType;
}

export interface GateOverview {
  tariffs: SiteTariffs;
  activeCounts: Record<VehicleType, number>;
  lastEntry: ParkingSession | null;
}

interface PlateMatches {
  duplicate: ActiveSession | null;
  suggestions: PlateSuggestion[];
}

export async function getGateOverview(
  { repo }: Dependencies,
  currentUser: User,
  { siteId }: SiteInput,
): Promise<GateOverview> {
  assertSiteAccess(currentUser, siteId);
  return {
    tariffs: await repo.tariffs.getSiteTariffs(siteId),
    activeCounts: await repo.totals.countActiveSessions(siteId),
    lastEntry: await repo.gate.findLastEntry(siteId),
  };
}

export async function findPlateMatches(
  { repo, clock }: Dependencies,
  currentUser: User,
  { siteId, plate }: PlateInput,
): Promise<PlateMatches> {
  assertSiteAccess(currentUser, siteId);
  const duplicate = await repo.sessions.findActiveByPlate(siteId, normalizePlate(plate));
  const searchKey = toSearchKey(plate) ?? '';
  if (duplicate || searchKey.length < MIN_SUGGESTION_KEY_LENGTH) return { duplicate, suggestions: [] };

  const exitedSince = subDays(clock.getTime(), SUGGESTION_WINDOW_DAYS).toISOString();
  const suggestions = await repo.gate.listPlateSuggestions({
    siteId,
    searchKey,
    exitedSince,
    limit: MAX_SUGGESTION_COUNT,
  });
  return { duplicate, suggestions };
}

export async function recordEntry(
  { repo, clock, crypto }: Dependencies,
  currentUser: User,
  input: EntryInput,
): Promise<ActiveSession> {
  const plate = parsePlate(input.plate);
  return repo.runTransaction(async (tables) => {
    const site = await getOpenSite(tables, currentUser, input.siteId);
    const entryAt = clock.getTime().toISOString();
    // Repeats only after a ticketCode collision.
    while (true) {
      const session = buildActiveSession({
        id: crypto.createId(),
        siteId: site.id,
        ticketCode: generateTicketCode(crypto.getRandomBytes),
        plate,
        vehicleType: input.vehicleType,
        entryAt,
        entryUserId: currentUser.id,
      });
      if (await tables.sessions.insertIfUnique(session)) return session;

      const duplicate = await tables.sessions.findActiveByPlate(site.id, plate);
      if (duplicate) throw new AppError('duplicatePlate', `Plate "${plate}" has active session ${duplicate.id}`);
    }
  });
}
