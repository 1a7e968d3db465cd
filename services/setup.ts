import { type Account, type SetupInput, setupSchema } from '@/domain/account';
import { AppError } from '@/domain/errors';
import { DEFAULT_SITE_DETAILS } from '@/domain/site';
import type { User } from '@/domain/user';
import { parseInput } from '@/domain/validation';
import { loadAccount } from './account';
import { storeUserId } from './authentication';
import type { Dependencies } from './dependencies';
import { createCredential } from './passwords';
import { insertSiteWithTariffs } from './sites';

/** Creates the first site and its admin, and signs the admin in. */
export async function completeSetup(dependencies: Dependencies, input: SetupInput): Promise<Account> {
  const { repo, clock, crypto } = dependencies;
  const { siteName, siteType, username, password } = parseInput(setupSchema, input);
  const credential = await createCredential(dependencies, password);
  const admin: User = {
    id: crypto.createId(),
    username,
    role: 'admin',
    active: true,
    createdAt: clock.getTime().toISOString(),
    siteIds: [],
  };

  await repo.runTransaction(async (tables) => {
    const userCount = (await tables.users.listUsers()).length;
    if (userCount > 0) throw new AppError('setupCompleted', `Cannot run setup: userCount is ${userCount}, expected 0`);
    await insertSiteWithTariffs(dependencies, tables, { ...DEFAULT_SITE_DETAILS, name: siteName, siteType });
    await tables.users.insertUser(admin, credential);
    // Inside the transaction, so that a secure store failure leaves Setup repeatable.
    await storeUserId(dependencies, admin.id);
  });
  return loadAccount(dependencies, admin.id);
}
