import { formatQrPayload } from '@/domain/qrPayload';
import { shareActiveCsv } from '@/services/activeExport';
import { resolveScan } from '@/services/exit';
import { importText } from '../support/databaseFiles';
import { createInstallation } from '../support/installation';

const HEADER = 'ticketCode,plate,vehicleType,entryAt\n';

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

it('retries a generated ticketCode that collides with one in the file', async () => {
  const installation = await createInstallation();
  jest
    .spyOn(installation.dependencies.crypto, 'getRandomBytes')
    .mockReturnValueOnce(new Uint8Array(8))
    .mockReturnValueOnce(new Uint8Array(8).fill(1));

  await importText(installation, `${HEADER},B 1 A,car,2027-01-08 07:00\nBBBBBBBB,B 2 A,car,2027-01-08 07:00`);

  expect(await installation.dependencies.repo.sessions.findByTicketCode('CCCCCCCC')).toMatchObject({ plate: 'B 1 A' });
});

it('refuses a file over 5 MB', async () => {
  await expect(importText(await createInstallation(), HEADER.padEnd(5 * 1024 ** 2 + 1))).rejects.toMatchObject({
    code: 'fileTooLarge',
    details: { limit: '5 MB' },
  });
});
