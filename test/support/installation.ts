import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { subMinutes } from 'date-fns';
import { insertSampleSite, insertSampleUser } from '@/dev/sampleAccounts';
import { SessionSampler } from '@/dev/sessionSampler';
import { toTariffFormValues } from '@/domain/tariffForm';
import { completeCheckout, createCheckoutQuote } from '@/services/checkout';
import { recordEntry } from '@/services/entry';
import { voidSessions } from '@/services/sessions';
import { updateTariff } from '@/services/tariffs';
import { buildTariff } from './buildTariff';
import { createTestDependencies } from './testDependencies';

export const IO_ERROR = 'disk I/O error';
export const DISK_FULL_ERROR = 'database or disk is full';

/** One general site, "North Gate", with the admin "owner" and the attendant "morning". */
export async function createInstallation({ databasePath = undefined, siteDetails = {} } = {}) {
  const dependencies = createTestDependencies(databasePath);
  const site = await insertSampleSite(dependencies, { name: 'North Gate', ...siteDetails });
  const admin = await insertSampleUser(dependencies, { username: 'owner', role: 'admin' });
  const attendant = await insertSampleUser(dependencies, { username: 'morning', siteIds: [site.id] });
  const sampler = new SessionSampler('installation');

  async function insertActiveSession({
    plate = 'B 1234 XY',
    vehicleType = 'motorcycle',
    minutesAgo = 0,
    siteId = site.id,
  } = {}) {
    dependencies.clock.advanceMinutes(-minutesAgo);
    try {
      return await recordEntry(dependencies, admin, { siteId, plate, vehicleType });
    } finally {
      dependencies.clock.advanceMinutes(minutesAgo);
    }
  }

  async function checkOutSession(session, { paymentMethod = 'cash', user = admin } = {}) {
    const quote = await createCheckoutQuote(dependencies, user, { sessionId: session.id });
    return (await completeCheckout(dependencies, user, { quote, paymentMethod })).session;
  }

  async function insertVoidedSession(options = {}) {
    const session = await insertActiveSession(options);
    await voidSessions(dependencies, admin, { sessionIds: [session.id], reason: 'Wrong plate' });
    return dependencies.repo.sessions.findById(session.id);
  }

  /** Inserts sessions in bulk, all with the current time as exitAt. */
  async function insertFinishedSessions(sessionCount, siteId = site.id) {
    const now = dependencies.clock.getTime();
    const tariffs = await dependencies.repo.tariffs.getSiteTariffs(siteId);
    const sessions = Array.from({ length: sessionCount }, (_, index) =>
      sampler.finishSession(sampler.buildEntry(siteId, admin.id, index, subMinutes(now, 130)), tariffs, now),
    );
    await dependencies.repo.sessions.insertSessions(sessions);
    return sessions;
  }

  return {
    dependencies,
    insertFinishedSessions,
    site,
    admin,
    attendant,
    insertActiveSession,
    insertVoidedSession,
    checkOutSession,
    insertCompletedSession: async (options = {}) =>
      checkOutSession(await insertActiveSession({ minutesAgo: 130, ...options }), options),
    editTariff: (values, { siteId = site.id, vehicleType = 'motorcycle' } = {}) =>
      updateTariff(dependencies, admin, {
        siteId,
        vehicleType,
        values: { ...toTariffFormValues(buildTariff()), ...values },
      }),
    insertSite: (details = {}) => insertSampleSite(dependencies, { name: 'Corner Shop', siteType: 'shop', ...details }),
    insertUser: (fields) => insertSampleUser(dependencies, fields),
    readSession: (session) => dependencies.repo.sessions.findById(session.id),
    listActivePlates: async (siteId = site.id) =>
      (await dependencies.repo.gate.listActiveSessions(siteId, null)).map(({ plate }) => plate),
    readSharedFiles: () =>
      dependencies.sharedPaths.map((path) => ({ name: basename(path), text: readFileSync(path, 'utf8') })),
  };
}
