import { DEFAULT_SITE_DETAILS, type Site, type SiteDetails } from '@/domain/site';
import type { PasswordCredential, User } from '@/domain/user';
import type { Dependencies } from '@/services/dependencies';
import { createCredential } from '@/services/passwords';
import { insertSiteWithTariffs } from '@/services/sites';
import { TEST_PASSWORD } from './testLogins';

// Hashing is slow by design, so every sample user shares one credential.
let sharedCredential: PasswordCredential | undefined;

export function insertSampleSite(
  dependencies: Dependencies,
  details: Partial<SiteDetails> & { name: string },
): Promise<Site> {
  return dependencies.repo.runTransaction((tables) =>
    insertSiteWithTariffs(dependencies, tables, { ...DEFAULT_SITE_DETAILS, ...details }),
  );
}

export async function insertSampleUser(
  dependencies: Dependencies,
  fields: Partial<User> & { username: string },
): Promise<User> {
  const { repo, crypto, clock } = dependencies;
  sharedCredential ??= await createCredential(dependencies, TEST_PASSWORD);
  const user: User = {
    id: crypto.createId(),
    role: 'attendant',
    active: true,
    createdAt: clock.getTime().toISOString(),
    siteIds: [],
    ...fields,
  };
  await repo.users.insertUser(user, sharedCredential);
  return user;
}
