import Papa from 'papaparse';

/** Makes Excel read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvRow = (string | number)[];

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CsvRow[]): string {
  if (rows.length === 0) return '';
  // A spreadsheet set to Indonesian splits cells at an unquoted semicolon.
  const needsQuotes = (cell: unknown): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
  return `${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/, quotes: needsQuotes })}\r\n`;
}

export function formatCsvHeader(columnNames: readonly string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([[...columnNames]]);
}
