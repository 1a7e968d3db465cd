import { lightFormat } from 'date-fns';
import type { CsvRow } from './csv';
import { calculateDurationMinutes } from './fee';
import type { CompletedSession } from './session';

export const REPORT_CSV_COLUMNS = [
  'site',
  'ticketCode',
  'plate',
  'vehicleType',
  'entryAt',
  'exitAt',
  'durationMinutes',
  'fee',
  'paymentMethod',
  'entryUsername',
  'exitUsername',
] as const;

const LOCAL_TIME_FORMAT = 'yyyy-MM-dd HH:mm';

export function toReportCsvRow(
  session: CompletedSession,
  siteName: string,
  usernamesById: Map<string, string>,
): CsvRow {
  return [
    siteName,
    session.ticketCode,
    session.plate,
    session.vehicleType,
    lightFormat(session.entryAt, LOCAL_TIME_FORMAT),
    lightFormat(session.exitAt, LOCAL_TIME_FORMAT),
    calculateDurationMinutes(session.entryAt, session.exitAt),
    session.fee,
    session.paymentMethod,
    usernamesById.get(session.entryUserId) ?? '',
    usernamesById.get(session.exitUserId) ?? '',
  ];
}

export function toReportCsvTotalsRow(income: number): CsvRow {
  const cells: Record<string, string | number> = { site: 'Total', fee: income };
  return REPORT_CSV_COLUMNS.map((columnName) => cells[columnName] ?? '');
}
