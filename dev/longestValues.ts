import { MAX_AMOUNT } from '@/domain/tariff';
import { VEHICLE_TYPES } from '@/domain/vehicle';
import type { Dependencies } from '@/services/dependencies';
import { subDays, subMinutes } from 'date-fns';
import { insertSampleSite, insertSampleUser } from './sampleAccounts';
import { SessionSampler } from './sessionSampler';

/** The longest values that screens must fit: 12-character plates, 40-character site names and nine-digit amounts. */
export async function insertLongestValues(dependencies: Dependencies): Promise<void> {
  const { repo, clock, secureStore } = dependencies;
  const site = await insertSampleSite(dependencies, {
    name: 'Universitas Muhammadiyah Western Parkway',
    capacity: { motorcycle: 1, car: 99_999 },
  });
  const otherSite = await insertSampleSite(dependencies, {
    name: 'Sekolah Menengah Kejuruan Negeri Yard 12',
    siteType: 'school',
  });
  const admin = await insertSampleUser(dependencies, { username: 'weekday-morning-head', role: 'admin' });
  await insertSampleUser(dependencies, { username: 'weekend-evening-gate', siteIds: [site.id, otherSite.id] });

  const tariffs = await repo.tariffs.getSiteTariffs(site.id);
  const sampler = new SessionSampler('longest');
  const now = clock.getTime();
  for (const [index, vehicleType] of VEHICLE_TYPES.entries()) {
    tariffs[vehicleType] = {
      ...tariffs[vehicleType],
      firstMinutes: 1439,
      nextMinutes: 1439,
      flatAmount: MAX_AMOUNT,
      firstAmount: MAX_AMOUNT,
      nextAmount: MAX_AMOUNT,
      dailyCap: null,
    };
    await repo.tariffs.saveTariff(site.id, tariffs[vehicleType]);
    const parked = sampler.buildEntry(site.id, admin.id, index, subMinutes(subDays(now, 98), 779));
    const exited = sampler.buildEntry(site.id, admin.id, index, subMinutes(subDays(now, 48), 779));
    await repo.sessions.insertSessions([
      { ...parked, vehicleType, plate: `WM 8888 WMW${index}` },
      sampler.finishSession({ ...exited, vehicleType, plate: `MW88888MWMW${index}` }, tariffs, now),
    ]);
  }
  await repo.sessions.insertSessions([sampler.buildEntry(otherSite.id, admin.id, 0, subDays(now, 40))]);
  await secureStore.setUserId(admin.id);
}
