import { buildReportDocument } from '@/documents/report';
import { sumBy } from '@/domain/collections';
import { formatCsvHeader, formatCsvRows } from '@/domain/csv';
import { toRangeInterval } from '@/domain/dateRange';
import { toFileNamePart } from '@/domain/format';
import type { ExitCursor } from '@/domain/history';
import { formatReportScope, type Report } from '@/domain/report';
import { REPORT_CSV_COLUMNS, toReportCsvRow, toReportCsvTotalsRow } from '@/domain/reportCsv';
import type { CompletedSession } from '@/domain/session';
import type { User } from '@/domain/user';
import type { Dependencies } from './dependencies';
import { openShareSheet, type ProgressInput, shareRenderedFile, writeExportFile } from './exportFiles';
import { getReport, type ReportInput } from './reports';

const PAGE_SIZE = 1_000;

function formatBaseName(report: Report): string {
  const { firstDate, lastDate } = report.range;
  const dates = firstDate === lastDate ? firstDate : `${firstDate}-to-${lastDate}`;
  return `report-${toFileNamePart(formatReportScope(report))}-${dates}`;
}

export async function shareReportPdf(
  dependencies: Dependencies,
  currentUser: User,
  input: ReportInput & ProgressInput,
): Promise<void> {
  const { repo, clock, printer } = dependencies;
  const report = await getReport(dependencies, currentUser, input);
  const { currency } = await repo.settings.getSettings();
  // Summing is the first of two steps, and rendering is the second.
  input.onProgress?.(0.5);
  const document = buildReportDocument(report, { currency, now: clock.getTime(), username: currentUser.username });
  await shareRenderedFile(dependencies, {
    baseName: formatBaseName(report),
    fileType: 'pdf',
    renderFile: () => printer.renderPdf(document).finally(() => input.onProgress?.(1)),
  });
}

export async function shareReportCsv(
  dependencies: Dependencies,
  currentUser: User,
  input: ReportInput & ProgressInput,
): Promise<void> {
  const report = await getReport(dependencies, currentUser, input);
  const { startAt, endAt } = toRangeInterval(report.range);

  const file = await writeExportFile(dependencies, `${formatBaseName(report)}.csv`, (writeText) =>
    dependencies.repo.runTransaction(async ({ history, sites, users }) => {
      const usernamesById = new Map((await users.listUsers()).map(({ id, username }) => [id, username]));
      let rowCount = 0;
      let income = 0;

      writeText(formatCsvHeader(REPORT_CSV_COLUMNS));
      for (const siteId of input.siteIds) {
        const site = await sites.getById(siteId);
        let cursor: ExitCursor | undefined = { exitAt: startAt, id: '' };
        while (cursor) {
          const sessions: CompletedSession[] = await history.listCompletedAfter(siteId, cursor, {
            endAt,
            limit: PAGE_SIZE,
          });
          writeText(formatCsvRows(sessions.map((session) => toReportCsvRow(session, site.name, usernamesById))));
          income += sumBy(sessions, (session) => session.fee);
          rowCount += sessions.length;
          input.onProgress?.(rowCount / Math.max(rowCount, report.totals.exitCount, 1));
          cursor = sessions[PAGE_SIZE - 1];
        }
      }
      writeText(formatCsvRows([toReportCsvTotalsRow(income)]));
    }),
  );
  await openShareSheet(dependencies, file.uri, 'csv');
}
