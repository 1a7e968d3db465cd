import type { Account } from '@/domain/account';
import { hasSiteAccess } from '@/domain/user';
import type { Dependencies } from './dependencies';

/** Signed out when `userId` names no active user. Moves currentSiteId to one of the user's open sites if need be. */
export function loadAccount({ repo }: Dependencies, userId: string | null): Promise<Account> {
  return repo.runTransaction(async (tables) => {
    const users = await tables.users.listUsers();
    const currentUser = users.find((user) => user.id === userId && user.active) ?? null;
    const sites = (await tables.sites.listSites()).filter((site) => currentUser && hasSiteAccess(currentUser, site.id));
    const openSites = sites.filter((site) => !site.isArchived);

    const settings = await tables.settings.getSettings();
    const currentSite = openSites.find((site) => site.id === settings.currentSiteId) ?? openSites[0] ?? null;
    if (currentSite && currentSite.id !== settings.currentSiteId) {
      settings.currentSiteId = currentSite.id;
      await tables.settings.setValue('currentSiteId', currentSite.id);
    }
    return { hasUsers: users.length > 0, currentUser, sites, currentSite, settings };
  });
}

/** Runs at launch. Only a database failure stops the app from opening. */
export async function startApp(dependencies: Dependencies): Promise<Account> {
  // A receiving app reads a shared file late, so exports are deleted at the next launch.
  await dependencies.fileSystem.clearCachedFiles().catch((error: unknown) => {
    console.warn('Cannot clear cached files', error);
  });
  const userId = await dependencies.secureStore.getUserId().catch((error: unknown) => {
    console.warn('Cannot read the user id from the secure store; starting signed out', error);
    return null;
  });
  return loadAccount(dependencies, userId);
}
