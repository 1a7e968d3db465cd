import { ACTIVE_CSV_COLUMNS, type ActiveCsvRecord, readActiveCsvTable } from './activeCsvTable';
import { formatCsvHeader, formatCsvRows } from './csv';
import { getPlateError, normalizePlate, toPlateKey } from './plate';
import type { ActiveSession } from './session';
import { type DateOrder, findDateOrder, parseSpreadsheetTime } from './spreadsheetTime';
import { isTicketCode } from './ticketCode';
import type { VehicleType } from './vehicle';

const VEHICLE_TYPES_BY_NAME = new Map<string, VehicleType>([
  ['motorcycle', 'motorcycle'],
  ['motorbike', 'motorcycle'],
  ['motor', 'motorcycle'],
  ['sepeda motor', 'motorcycle'],
  ['car', 'car'],
  ['mobil', 'car'],
]);

export interface ActiveCsvRow {
  rowNumber: number;
  ticketCode: string | null;
  plate: string;
  vehicleType: VehicleType;
  entryAt: string;
}

export type SkipReason =
  | 'invalidPlate'
  | 'invalidVehicleType'
  | 'invalidTicketCode'
  | 'missingTime'
  | 'invalidTime'
  | 'futureTime'
  | 'repeatedPlate'
  | 'repeatedTicketCode'
  | 'parkedPlate'
  | 'usedTicketCode';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  plate: string;
}

export interface ActiveCsv {
  rows: ActiveCsvRow[];
  skippedRows: SkippedRow[];
}

export function formatActiveCsv(sessions: ActiveSession[]): string {
  const rows = sessions.map((session) => ACTIVE_CSV_COLUMNS.map((columnName) => session[columnName]));
  return formatCsvHeader(ACTIVE_CSV_COLUMNS) + formatCsvRows(rows);
}

/** `dateOrder` applies only when the file's own dates do not settle it. */
export function parseActiveCsv(text: string, options: { now: Date; dateOrder?: DateOrder }): ActiveCsv {
  const records = readActiveCsvTable(text);
  const dateOrder = findDateOrder(records.map(({ entryAt }) => entryAt)) ?? options.dateOrder;
  const csv: ActiveCsv = { rows: [], skippedRows: [] };
  const plateKeys = new Set<string>();
  const ticketCodes = new Set<string | null>();

  function skipRecord({ rowNumber, plate }: ActiveCsvRecord, reason: SkipReason): void {
    csv.skippedRows.push({ rowNumber, reason, plate: normalizePlate(plate) });
  }

  for (const record of records) {
    const row = parseRecord(record, options.now, dateOrder);
    if (typeof row === 'string') skipRecord(record, row);
    else if (plateKeys.has(toPlateKey(row.plate))) skipRecord(record, 'repeatedPlate');
    else if (row.ticketCode && ticketCodes.has(row.ticketCode)) skipRecord(record, 'repeatedTicketCode');
    else {
      plateKeys.add(toPlateKey(row.plate));
      ticketCodes.add(row.ticketCode);
      csv.rows.push(row);
    }
  }
  return csv;
}

function parseRecord(record: ActiveCsvRecord, now: Date, dateOrder: DateOrder | undefined): ActiveCsvRow | SkipReason {
  const plate = normalizePlate(record.plate);
  if (getPlateError(plate)) return 'invalidPlate';

  const vehicleType = VEHICLE_TYPES_BY_NAME.get(record.vehicleType.toLowerCase().replace(/\s+/g, ' '));
  if (!vehicleType) return 'invalidVehicleType';

  const ticketCode = record.ticketCode.toUpperCase() || null;
  if (ticketCode && !isTicketCode(ticketCode)) return 'invalidTicketCode';

  if (record.entryAt === '') return 'missingTime';
  const entryTime = parseSpreadsheetTime(record.entryAt, now, dateOrder);
  if (!entryTime) return 'invalidTime';
  if (entryTime > now) return 'futureTime';

  return { rowNumber: record.rowNumber, ticketCode, plate, vehicleType, entryAt: entryTime.toISOString() };
}
