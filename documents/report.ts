import { format, parseISO } from 'date-fns';
import escapeHtml from 'escape-html';
import type { HtmlDocument } from '@/device/types';
import { buildChartBuckets, getChartScale } from '@/domain/chartBuckets';
import { splitIntoChunks } from '@/domain/collections';
import { formatDateRange } from '@/domain/dateRange';
import { formatAmount, formatDateTime, formatNumber, getCurrencySymbol } from '@/domain/format';
import { formatReportScope, type NamedTotals, type Report } from '@/domain/report';
import { renderHtmlPage } from './htmlPage';
import { renderIncomeChart } from './reportChart';

const A4_PAGE = { widthPoints: 595, heightPoints: 842, marginPoints: 36 };
/** WebKit does not repeat a thead in print, so a long table is split into tables that each fit on a page. */
const ROWS_PER_PAGE = 37;

/** Only iOS has -webkit-touch-callout. It applies marginPoints natively, and must not add the CSS margin to it. */
const STYLES = `
  @supports not (-webkit-touch-callout: none) { @page { margin: ${A4_PAGE.marginPoints}pt; } }
  * { box-sizing: border-box; margin: 0; }
  body { font: 9pt/12pt Roboto, Helvetica, Arial, sans-serif; color: #2e251f; font-variant-numeric: tabular-nums; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid #bf3f0b; }
  header p { display: flex; justify-content: space-between; color: #6b5d53; }
  header b { color: #bf3f0b; font-size: 10pt; }
  h1 { font-size: 20pt; line-height: 30pt; }
  h2, caption { padding: 16pt 0 4pt; font-size: 11pt; font-weight: 700; text-align: left; }
  .figures { display: flex; flex-wrap: wrap; gap: 6pt; margin-top: 12pt; }
  .figures p { flex: 1 0 30%; padding: 7pt 10pt; border: 1pt solid #e4dbd2; border-radius: 8pt; color: #6b5d53; }
  .figures b { display: block; font-size: 14pt; line-height: 19pt; color: #2e251f; }
  svg { display: block; width: 100%; }
  svg rect { fill: #bf3f0b; }
  svg path { stroke: #e4dbd2; }
  svg text { font-size: 8px; fill: #6b5d53; }
  section { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2pt 0; border-bottom: 0.5pt solid #e4dbd2; text-align: right; overflow-wrap: anywhere; }
  th { border-color: #6b5d53; color: #6b5d53; }
  th:first-child, td:first-child { width: 28%; text-align: left; }
  .total { font-weight: 700; }
  .note { margin-top: 6pt; font-size: 8pt; color: #6b5d53; }`;

type Cells = (string | number)[];

interface ReportContext {
  currency: string;
  now: Date;
  username: string;
}

function renderCells(tagName: 'th' | 'td', cells: Cells): string {
  const texts = cells.map((cell) => (typeof cell === 'number' ? formatNumber(cell) : escapeHtml(cell)));
  return texts.map((text) => `<${tagName}>${text}</${tagName}>`).join('');
}

function renderTable(title: string, header: Cells, rows: Cells[], totalRow: Cells): string {
  const pages = splitIntoChunks(rows, ROWS_PER_PAGE);
  const sections = pages.map(
    (pageRows, pageIndex) => `<section><table>
      <caption>${title}${pageIndex > 0 ? ' (continued)' : ''}</caption>
      <thead><tr>${renderCells('th', header)}</tr></thead>
      ${pageRows.map((row) => `<tr>${renderCells('td', row)}</tr>`).join('')}
      ${pageIndex === pages.length - 1 ? `<tr class="total">${renderCells('td', totalRow)}</tr>` : ''}
    </table></section>`,
  );
  return sections.join('');
}

function toGroupCells({ name, exitCount, freeExitCount, cashIncome, income }: NamedTotals): Cells {
  return [name, exitCount, freeExitCount, cashIncome, income - cashIncome, income];
}

function renderTables({ totals, byDay, byVehicleType, bySite, byAttendant }: Report, symbol: string): string {
  function renderGrouping(name: string, groups: NamedTotals[]): string {
    const header = [name, 'Exits', 'Free exits', `Cash (${symbol})`, `Other (${symbol})`, `Income (${symbol})`];
    return renderTable(
      `By ${name.toLowerCase()}`,
      header,
      groups.map(toGroupCells),
      toGroupCells({ ...totals, name: 'Total' }),
    );
  }

  const dayTable = renderTable(
    'By day',
    ['Day', 'Entries', 'Exits', `Income (${symbol})`],
    byDay.map((day) => [format(parseISO(day.date), 'EEE d MMM yyyy'), day.entryCount, day.exitCount, day.income]),
    ['Total', totals.entryCount, totals.exitCount, totals.income],
  );
  return [
    renderGrouping('Vehicle type', byVehicleType),
    bySite.length > 1 ? renderGrouping('Site', bySite) : '',
    renderGrouping('Attendant', byAttendant),
    byDay.length > 1 ? dayTable : '',
  ].join('');
}

export function buildReportDocument(report: Report, { currency, now, username }: ReportContext): HtmlDocument {
  const { totals, byDay } = report;
  const figures = Object.entries({
    Income: formatAmount(totals.income, currency),
    Cash: formatAmount(totals.cashIncome, currency),
    'Other payments': formatAmount(totals.income - totals.cashIncome, currency),
    Entries: formatNumber(totals.entryCount),
    Exits: formatNumber(totals.exitCount),
    Voided: formatNumber(totals.voidCount),
  });
  const bodyHtml = `
    <header>
      <p><b>Parking report</b><span>Palang</span></p>
      <h1>${escapeHtml(formatReportScope(report))}</h1>
      <p>
        <strong>${formatDateRange(report.range)}</strong>
        <span>Exported ${formatDateTime(now.toISOString())} by ${escapeHtml(username)}</span>
      </p>
    </header>
    <div class="figures">${figures.map(([label, value]) => `<p>${label}<b>${escapeHtml(value)}</b></p>`).join('')}</div>
    <p class="note">A fee counts on the day of its exit. A voided ticket counts as neither an entry nor an exit.</p>
    <h2>Income by ${getChartScale(byDay.length).unit}</h2>
    ${totals.income > 0 ? renderIncomeChart(buildChartBuckets(byDay, now)) : '<p>No income in this period.</p>'}
    ${renderTables(report, getCurrencySymbol(currency))}`;
  return { ...A4_PAGE, html: renderHtmlPage('Parking report', STYLES, bodyHtml) };
}
