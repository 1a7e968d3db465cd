import type { ParkingSession } from '@/domain/session';
import type { Site } from '@/domain/site';
import type { User } from '@/domain/user';
import type { Dependencies } from '@/services/dependencies';
import { addMinutes, isWeekend, startOfDay, subDays, subMinutes } from 'date-fns';
import { insertSampleSite, insertSampleUser } from './sampleAccounts';
import { SessionSampler } from './sessionSampler';

const DAY_COUNT = 31;
/** Vehicles that are parked at any hour: one in its grace period, two in a paid period and one overnight. */
const PARKED_MINUTES = [3, 37, 130, 30 * 60];

interface Traffic {
  site: Site;
  attendant: User;
  admin: User;
  dailyEntryCount: number;
  maxStayMinutes: number;
}

async function insertTraffic(
  { repo, clock }: Dependencies,
  { site, attendant, admin, dailyEntryCount, maxStayMinutes }: Traffic,
): Promise<void> {
  const sampler = new SessionSampler(site.name);
  const tariffs = await repo.tariffs.getSiteTariffs(site.id);
  const now = clock.getTime();
  const firstVehicleIndex = sampler.pickInteger(100, 8000);
  const sessions: ParkingSession[] = PARKED_MINUTES.map((minutes, index) =>
    sampler.buildEntry(site.id, attendant.id, firstVehicleIndex - 1 - index, subMinutes(now, minutes)),
  );

  for (let dayOffset = DAY_COUNT - 1; dayOffset >= 0; dayOffset -= 1) {
    const day = startOfDay(subDays(now, dayOffset));
    const entryCount = (dailyEntryCount * sampler.pickInteger(80, 110)) / (isWeekend(day) ? 250 : 100);
    for (let index = 0; index < entryCount; index += 1) {
      const entryTime = addMinutes(day, sampler.pickInteger(6 * 60, index % 2 === 0 ? 8 * 60 : 17 * 60));
      if (entryTime > now) continue;
      const exitTime = addMinutes(entryTime, sampler.pickInteger(2, maxStayMinutes));
      const entry = sampler.buildEntry(
        site.id,
        index % 8 === 0 ? admin.id : attendant.id,
        firstVehicleIndex + index,
        entryTime,
      );
      const session = exitTime > now ? entry : sampler.finishSession(entry, tariffs, exitTime);
      sessions.push(session.status === 'voided' ? { ...session, exitUserId: admin.id } : session);
    }
  }
  await repo.sessions.insertSessions(sessions);
}

/** Three sites, four users and a month of records that end now. The admin starts signed in. */
export async function insertDemoData(dependencies: Dependencies): Promise<void> {
  const campus = await insertSampleSite(dependencies, {
    name: 'North Gate',
    siteType: 'campus',
    capacity: { motorcycle: 80, car: 30 },
  });
  const school = await insertSampleSite(dependencies, { name: 'High School Yard', siteType: 'school' });
  const shop = await insertSampleSite(dependencies, { name: 'Corner Minimarket', siteType: 'shop' });

  const admin = await insertSampleUser(dependencies, { username: 'owner', role: 'admin' });
  const morning = await insertSampleUser(dependencies, { username: 'morning', siteIds: [campus.id, school.id] });
  const evening = await insertSampleUser(dependencies, { username: 'evening', siteIds: [shop.id] });
  await insertSampleUser(dependencies, { username: 'weekend', siteIds: [campus.id], active: false });

  await insertTraffic(dependencies, {
    site: campus,
    attendant: morning,
    admin,
    dailyEntryCount: 150,
    maxStayMinutes: 400,
  });
  await insertTraffic(dependencies, {
    site: school,
    attendant: morning,
    admin,
    dailyEntryCount: 60,
    maxStayMinutes: 420,
  });
  await insertTraffic(dependencies, { site: shop, attendant: evening, admin, dailyEntryCount: 40, maxStayMinutes: 40 });
  await dependencies.repo.settings.setValue('lastBackupAt', subDays(dependencies.clock.getTime(), 6).toISOString());
  await dependencies.secureStore.setUserId(admin.id);
}
