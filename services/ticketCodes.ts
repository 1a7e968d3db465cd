import type { Tables } from '@/database/repo';
import type { Crypto } from '@/device/types';
import { generateTicketCode } from '@/domain/ticketCode';

async function generateUnusedTicketCode(
  tables: Tables,
  crypto: Crypto,
  reservedCodes: Set<string | null>,
): Promise<string> {
  let ticketCode: string;
  do {
    ticketCode = generateTicketCode(crypto.getRandomBytes);
  } while (reservedCodes.has(ticketCode) || (await tables.sessions.findByTicketCode(ticketCode)));
  return ticketCode;
}

/** Gives an unused code to each row without one. One query checks all candidates, and only a collision is retried. */
export async function fillTicketCodes<Row extends { ticketCode: string | null }>(
  tables: Tables,
  crypto: Crypto,
  rows: Row[],
): Promise<(Row & { ticketCode: string })[]> {
  const reservedCodes = new Set(rows.map(({ ticketCode }) => ticketCode));
  const filledRows = rows.map((row) => ({
    ...row,
    ticketCode: row.ticketCode ?? generateTicketCode(crypto.getRandomBytes),
  }));
  const generatedRows = filledRows.filter((_row, index) => rows[index]?.ticketCode === null);
  const usedCodes = await tables.sessions.findUsedTicketCodes(generatedRows.map(({ ticketCode }) => ticketCode));

  for (const row of generatedRows) {
    if (usedCodes.has(row.ticketCode) || reservedCodes.has(row.ticketCode)) {
      row.ticketCode = await generateUnusedTicketCode(tables, crypto, reservedCodes);
    }
    reservedCodes.add(row.ticketCode);
  }
  return filledRows;
}
