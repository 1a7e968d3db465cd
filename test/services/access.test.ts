import { shareActiveCsv } from '@/services/activeExport';
import { importSessions, pickImportFile, planImport } from '@/services/activeImport';
import { saveBackup, shareBackup } from '@/services/backup';
import { completeCheckout, createCheckoutQuote } from '@/services/checkout';
import { getDashboard } from '@/services/dashboard';
import { findPlateMatches, getGateOverview, recordEntry } from '@/services/entry';
import { listLatestExits, resolveScan } from '@/services/exit';
import { listHistoryPage } from '@/services/history';
import { shareReportCsv, shareReportPdf } from '@/services/reportExports';
import { getReport } from '@/services/reports';
import { countRecords, resetData } from '@/services/reset';
import { pickBackup, restoreBackup } from '@/services/restore';
import { printSessionPdf, shareSessionPdf, shareTicketImage } from '@/services/sessionDocuments';
import { getSessionDetail, listActiveSessions, voidSessions } from '@/services/sessions';
import {
  archiveSite,
  createSite,
  deleteSite,
  getSiteUsage,
  reopenSite,
  switchSite,
  updateSite,
} from '@/services/sites';
import { updateTariff } from '@/services/tariffs';
import { createUser, deleteUser, getUserUsage, listUsers, resetPassword, updateUser } from '@/services/users';
import { createInstallation } from '../support/installation';

const ADMIN_SERVICES = [
  [voidSessions, updateTariff],
  [getSiteUsage, createSite, updateSite, archiveSite, reopenSite, deleteSite],
  [listUsers, getUserUsage, createUser, updateUser, deleteUser, resetPassword],
  [
    saveBackup,
    shareBackup,
    pickBackup,
    restoreBackup,
    countRecords,
    resetData,
    pickImportFile,
    planImport,
    importSessions,
  ],
].flat();

const SITE_SERVICES = [
  [getDashboard, getGateOverview, findPlateMatches, recordEntry],
  [resolveScan, listLatestExits, listActiveSessions, switchSite],
  [listHistoryPage, getReport, shareReportCsv, shareReportPdf, shareActiveCsv],
].flat();

const SESSION_SERVICES = [
  getSessionDetail,
  createCheckoutQuote,
  completeCheckout,
  shareTicketImage,
  shareSessionPdf,
  printSessionPdf,
];

it.each(ADMIN_SERVICES)('refuses an attendant in %p', async (service) => {
  const { dependencies, attendant, site } = await createInstallation();

  await expect(service(dependencies, attendant, { siteId: site.id })).rejects.toMatchObject({ code: 'accessDenied' });
});

it.each(SITE_SERVICES)('refuses an unassigned site in %p', async (service) => {
  const { dependencies, attendant, site, insertSite } = await createInstallation();
  const { id: siteId } = await insertSite();

  await expect(
    service(dependencies, attendant, { siteId, siteIds: [site.id, siteId], plate: 'B 1 A' }),
  ).rejects.toMatchObject({ code: 'accessDenied' });
});

it.each(SESSION_SERVICES)('reports a session of an unassigned site as missing in %p', async (service) => {
  const { dependencies, attendant, insertSite, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ siteId: (await insertSite()).id });

  await expect(service(dependencies, attendant, { sessionId: session.id, quote: { session } })).rejects.toMatchObject({
    code: 'sessionNotFound',
  });
});
