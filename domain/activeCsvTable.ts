import Papa from 'papaparse';
import { AppError } from './errors';
import { formatNumber } from './format';

export const ACTIVE_CSV_COLUMNS = ['ticketCode', 'plate', 'vehicleType', 'entryAt'] as const;
type ColumnName = (typeof ACTIVE_CSV_COLUMNS)[number];

const REQUIRED_COLUMNS: ColumnName[] = ['plate', 'vehicleType', 'entryAt'];
const DELIMITERS = [',', ';', '\t'];
const MAX_TITLE_ROW_COUNT = 100;
const MAX_ROW_COUNT = 20_000;

/** The trimmed cells of one non-empty row. */
export type ActiveCsvRecord = Record<ColumnName, string> & { rowNumber: number };

interface Header {
  delimiter: string;
  rowNumber: number;
  keys: string[];
}

function toHeaderKey(cell: string): string {
  return cell.toLowerCase().replace(/[\s_-]/g, '');
}

function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT + 1, fastMode: false }).data;
    for (const [index, cells] of rows.entries()) {
      const keys = cells.map(toHeaderKey);
      const isHeader = REQUIRED_COLUMNS.every((name) => keys.includes(toHeaderKey(name)));
      if (isHeader) return { delimiter, rowNumber: index + 1, keys };
    }
  }
  throw new AppError('missingCsvHeader', `No row has the columns ${REQUIRED_COLUMNS.join(', ')}`);
}

/** Returns -1 for an absent column. */
function findColumnIndex({ keys }: Header, name: ColumnName): number {
  const index = keys.indexOf(toHeaderKey(name));
  if (index !== keys.lastIndexOf(toHeaderKey(name))) {
    throw new AppError('duplicateCsvColumn', `Header repeats the column ${name}`, { name });
  }
  return index;
}

/** Finds the table in a file as a spreadsheet saves it, and numbers its rows as the spreadsheet does. */
export function readActiveCsvTable(fileText: string): ActiveCsvRecord[] {
  // A spreadsheet hides the sep= line, so it takes no row number.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/^\uFEFF?("?sep=.*\n)?/i, '');
  const header = findHeader(text);
  const columnIndexes = ACTIVE_CSV_COLUMNS.map((name) => findColumnIndex(header, name));
  const records: ActiveCsvRecord[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      // A stray quote would silently join the rows after it into one cell.
      if (errors[0]) throw new AppError('malformedCsv', `Row ${rowNumber}: ${errors[0].message}`, { rowNumber });
      const values = columnIndexes.map((index) => cells[index]?.trim());
      if (rowNumber <= header.rowNumber || !values.some(Boolean)) return;
      if (records.length === MAX_ROW_COUNT) {
        throw new AppError('fileTooLarge', `rowCount exceeds ${MAX_ROW_COUNT}`, {
          limit: `${formatNumber(MAX_ROW_COUNT)} rows`,
        });
      }
      const [ticketCode = '', plate = '', vehicleType = '', entryAt = ''] = values;
      records.push({ rowNumber, ticketCode, plate, vehicleType, entryAt });
    },
  });
  return records;
}
