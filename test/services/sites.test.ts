import { toSiteFormValues } from '@/domain/siteForm';
import { loadAccount } from '@/services/account';
import { archiveSite, deleteSite, listSiteSummaries, switchSite, updateSite } from '@/services/sites';
import { createInstallation } from '../support/installation';

async function createTwoSites() {
  const installation = await createInstallation();
  return { ...installation, siteId: (await installation.insertSite()).id };
}

it('keeps the current site when the account is loaded again', async () => {
  const { dependencies, admin, siteId } = await createTwoSites();

  await switchSite(dependencies, admin, { siteId });

  expect((await loadAccount(dependencies, admin.id)).currentSite.id).toBe(siteId);
});

it('leaves the current site when it is archived', async () => {
  const { dependencies, admin, site, siteId } = await createTwoSites();
  await switchSite(dependencies, admin, { siteId });

  await archiveSite(dependencies, admin, { siteId });

  expect((await loadAccount(dependencies, admin.id)).currentSite).toEqual(site);
});

it('summarizes only the sites of an attendant', async () => {
  const { dependencies, attendant, site } = await createTwoSites();

  expect(await listSiteSummaries(dependencies, attendant)).toMatchObject([{ site }]);
});

it('keeps the tariffs when siteType changes', async () => {
  const { dependencies, admin, site, insertCompletedSession } = await createInstallation();

  await updateSite(dependencies, admin, { ...toSiteFormValues(site), siteId: site.id, siteType: 'school' });

  expect(await insertCompletedSession({ minutesAgo: 130 })).toMatchObject({ fee: 4_000 });
});

it('stores a capacity for each vehicleType', async () => {
  const { dependencies, admin, site } = await createInstallation();

  await updateSite(dependencies, admin, { ...toSiteFormValues(site), siteId: site.id, motorcycleCapacity: '1.200' });

  expect((await dependencies.repo.sites.getById(site.id)).capacity).toEqual({ motorcycle: 1_200, car: null });
});

it.each([archiveSite, deleteSite])('refuses %p for the last open site', async (service) => {
  const { dependencies, admin, site, siteId } = await createTwoSites();
  await archiveSite(dependencies, admin, { siteId });

  await expect(service(dependencies, admin, { siteId: site.id })).rejects.toMatchObject({ code: 'lastOpenSite' });
});

it('refuses to delete a site with sessions', async () => {
  const { dependencies, admin, siteId, insertVoidedSession } = await createTwoSites();
  await insertVoidedSession({ siteId });

  await expect(deleteSite(dependencies, admin, { siteId })).rejects.toMatchObject({ code: 'siteHasSessions' });
});

it('refuses to archive a site with an active session', async () => {
  const { dependencies, admin, siteId, insertActiveSession } = await createTwoSites();
  await insertActiveSession({ siteId });

  await expect(archiveSite(dependencies, admin, { siteId })).rejects.toMatchObject({ code: 'siteHasActiveSessions' });
});

it('refuses an entry at an archived site', async () => {
  const { dependencies, admin, siteId, insertActiveSession } = await createTwoSites();
  await archiveSite(dependencies, admin, { siteId });

  await expect(insertActiveSession({ siteId })).rejects.toMatchObject({ code: 'siteArchived' });
});
