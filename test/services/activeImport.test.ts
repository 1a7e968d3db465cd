import { parseActiveCsv } from '@/domain/activeCsv';
import { formatQrPayload } from '@/domain/qrPayload';
import { shareActiveCsv } from '@/services/activeExport';
import { importSessions } from '@/services/activeImport';
import { resolveScan } from '@/services/exit';
import { archiveSite } from '@/services/sites';
import { importText } from '../support/databaseFiles';
import { createInstallation } from '../support/installation';
import { mockTicketCodes } from '../support/mockTicketCodes';

const HEADER = 'ticketCode,plate,vehicleType,entryAt\n';
const ROW_WITHOUT_CODE = ',B 1 A,car,2027-01-08 07:00\n';

it('checks an exported vehicle out on another install by its original QR ticket, for the same fee', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  const session = await source.insertActiveSession({ vehicleType: 'car', minutesAgo: 30 * 60 });
  await shareActiveCsv(source.dependencies, source.attendant, { siteId: source.site.id });

  await importText(target, source.readSharedFiles()[0].text);
  const scanResult = await resolveScan(target.dependencies, target.attendant, {
    siteId: target.site.id,
    text: formatQrPayload(session),
  });

  expect(await target.checkOutSession(scanResult.session)).toMatchObject({ plate: 'B 1234 XY', fee: 45_000 });
  expect(await source.checkOutSession(session)).toMatchObject({ fee: 45_000 });
});

it('skips a plate that is parked at the site', async () => {
  const installation = await createInstallation();
  await installation.insertActiveSession({ plate: 'B 1 A' });

  expect(await importText(installation, `${HEADER},B1A,car,2027-01-08 07:00`)).toMatchObject({
    rows: [],
    skippedRows: [{ rowNumber: 2, reason: 'parkedPlate' }],
  });
});

it('skips the ticketCode of a finished session at another site', async () => {
  const installation = await createInstallation();
  const { ticketCode } = await installation.insertCompletedSession({ siteId: (await installation.insertSite()).id });

  expect(await importText(installation, `${HEADER}${ticketCode},B 2 A,car,2027-01-08 07:00`)).toMatchObject({
    rows: [],
    skippedRows: [{ rowNumber: 2, reason: 'usedTicketCode' }],
  });
});

it('skips a plate that was parked between the plan and its confirmation', async () => {
  const { dependencies, admin, site, insertActiveSession } = await createInstallation();
  const plan = parseActiveCsv(HEADER + ROW_WITHOUT_CODE, { now: dependencies.clock.getTime() });
  await insertActiveSession({ plate: 'B 1 A' });

  const { skippedRows } = await importSessions(dependencies, admin, { siteId: site.id, plan });

  expect(skippedRows).toMatchObject([{ reason: 'parkedPlate' }]);
});

it.each([
  ['a later row', [0, 1], `${ROW_WITHOUT_CODE}BBBBBBBB,B 2 A,car,2027-01-08 07:00`],
  ['another generated code', [0, 0, 1], `,B 2 A,car,2027-01-08 07:00\n${ROW_WITHOUT_CODE}`],
  ['a stored session', [2, 1], ROW_WITHOUT_CODE],
])('retries a generated ticketCode that collides with %s', async (_title, bytes, rowsText) => {
  const installation = await createInstallation();
  mockTicketCodes(installation.dependencies, [2, ...bytes]);
  await installation.insertActiveSession();

  await importText(installation, HEADER + rowsText);

  expect(await installation.dependencies.repo.sessions.findByTicketCode('CCCCCCCC')).toMatchObject({ plate: 'B 1 A' });
});

it('refuses an import into an archived site', async () => {
  const installation = await createInstallation();
  const { id: siteId } = await installation.insertSite();
  await archiveSite(installation.dependencies, installation.admin, { siteId });

  await expect(importText(installation, HEADER + ROW_WITHOUT_CODE, siteId)).rejects.toMatchObject({
    code: 'siteArchived',
  });
});

it('refuses a file over 5 MB', async () => {
  await expect(importText(await createInstallation(), HEADER.padEnd(5 * 1024 ** 2 + 1))).rejects.toMatchObject({
    code: 'fileTooLarge',
    details: { limit: '5 MB' },
  });
});
