import Papa from 'papaparse';
import { shareReportCsv, shareReportPdf } from '@/services/reportExports';
import { failFileWrites } from '../support/failFileWrites';
import { createInstallation } from '../support/installation';

async function exportReport({ dependencies, admin, site, readSharedFiles }, service, input = {}) {
  await service(dependencies, admin, {
    siteIds: [site.id],
    range: { firstDate: '2027-01-02', lastDate: '2027-01-08' },
    ...input,
  });
  return readSharedFiles().at(-1);
}

const parseRows = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function createNamedInstallation(name) {
  const installation = await createInstallation({ siteDetails: { name } });
  await installation.insertCompletedSession({ user: await installation.insertUser({ username: name, role: 'admin' }) });
  return installation;
}

it('writes a header and a total of 0 for an empty range', async () => {
  expect(parseRows(await exportReport(await createInstallation(), shareReportCsv))).toMatchObject([
    { site: 'Total', fee: '0' },
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['<b>A</b>', '<b>A</b>'],
  ['A, "B"', 'A, "B"'],
])('keeps the name %s as text in the CSV', async (name, expectedCell) => {
  const [row] = parseRows(await exportReport(await createNamedInstallation(name), shareReportCsv));

  expect(row).toMatchObject({ site: expectedCell, exitUsername: expectedCell });
});

it.each([
  ['=1+1', '=1+1'],
  ['<b>A</b>', '&lt;b&gt;A&lt;/b&gt;'],
  ['A, "B"', 'A, &quot;B&quot;'],
])('keeps the name %s as text in the PDF', async (name, expectedHtml) => {
  const { text } = await exportReport(await createNamedInstallation(name), shareReportPdf);

  expect(text).toContain(`<h1>${expectedHtml}</h1>`);
  expect(text).toContain(`<td>${expectedHtml}</td>`);
});

it('names a file by its site and range, without path characters', async () => {
  const { name } = await exportReport(await createNamedInstallation('../Lot A/1'), shareReportPdf);

  expect(name).toBe('report-lot-a-1-2027-01-02-to-2027-01-08.pdf');
});

it('repeats the header of the day table on each page of a year’s PDF', async () => {
  const { text } = await exportReport(await createInstallation(), shareReportPdf, {
    range: { firstDate: '2026-01-01', lastDate: '2026-12-31' },
  });

  expect(text.match(/<th>Day<\/th>/g)).toHaveLength(10);
});

it('writes every completed session once across pages', async () => {
  const installation = await createInstallation();
  const sessions = (await installation.insertFinishedSessions(2_100)).filter(({ status }) => status === 'completed');

  const rows = parseRows(await exportReport(installation, shareReportCsv)).slice(0, -1);

  expect(rows.map(({ ticketCode }) => ticketCode).sort()).toEqual(sessions.map(({ ticketCode }) => ticketCode).sort());
});

it('leaves no partial file after a failed write', async () => {
  const installation = await createNamedInstallation('North Gate');
  failFileWrites(installation.dependencies, 'Permission denied');

  await expect(exportReport(installation, shareReportCsv)).rejects.toMatchObject({ code: 'fileWriteFailed' });

  expect(installation.dependencies.fileSystem.listExportedPaths()).toEqual([]);
});
