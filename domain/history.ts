import { type DayTotals, toLocalDate } from './days';
import type { FinishedSession } from './session';

/** The sort key of a finished session; `id` breaks ties on exitAt. */
export type ExitCursor = Pick<FinishedSession, 'exitAt' | 'id'>;

export type HistoryDay = Omit<DayTotals, 'entryCount'>;

export interface HistoryPage {
  sessions: FinishedSession[];
  /** The filtered totals of each whole day that `sessions` touch. */
  days: HistoryDay[];
  nextCursor: ExitCursor | null;
}

export interface HistoryRow {
  session: FinishedSession;
  /** Set on the first row of a day. */
  header: HistoryDay | undefined;
  isLastOfDay: boolean;
}

export function buildHistoryRows(pages: HistoryPage[]): HistoryRow[] {
  const daysByDate = new Map(pages.flatMap((page) => page.days).map((day) => [day.date, day]));
  const sessions = pages
    .flatMap((page) => page.sessions)
    .map((session) => ({ session, date: toLocalDate(new Date(session.exitAt)) }));
  return sessions.map(({ session, date }, index) => ({
    session,
    header: date === sessions[index - 1]?.date ? undefined : daysByDate.get(date),
    isLastOfDay: date !== sessions[index + 1]?.date,
  }));
}

export function compareNewestFirst(first: ExitCursor, second: ExitCursor): number {
  const field = first.exitAt === second.exitAt ? 'id' : 'exitAt';
  return first[field] < second[field] ? 1 : -1;
}
