import { sumBy } from './collections';
import type { DateRange } from './dateRange';
import type { DayTotals } from './days';
import type { VehicleType } from './vehicle';

export interface ExitTotals {
  exitCount: number;
  freeExitCount: number;
  voidCount: number;
  income: number;
  cashIncome: number;
}

export interface ExitGroup extends ExitTotals {
  siteId: string;
  vehicleType: VehicleType;
  exitUserId: string;
}

export interface NamedTotals extends ExitTotals {
  name: string;
}

export interface Report {
  range: DateRange;
  totals: ExitTotals & { entryCount: number };
  byDay: DayTotals[];
  byVehicleType: NamedTotals[];
  bySite: NamedTotals[];
  /** Grouped by the user who took the fee. */
  byAttendant: NamedTotals[];
}

export function sumExitTotals(groups: ExitTotals[]): ExitTotals {
  return {
    exitCount: sumBy(groups, (group) => group.exitCount),
    freeExitCount: sumBy(groups, (group) => group.freeExitCount),
    voidCount: sumBy(groups, (group) => group.voidCount),
    income: sumBy(groups, (group) => group.income),
    cashIncome: sumBy(groups, (group) => group.cashIncome),
  };
}

/** Adds up the elements that share a date, and keeps the order in which dates first appear. */
export function mergeDayTotals(days: DayTotals[]): DayTotals[] {
  const totalsByDate = new Map<string, DayTotals>();
  for (const day of days) {
    const { entryCount = 0, exitCount = 0, income = 0 } = totalsByDate.get(day.date) ?? {};
    totalsByDate.set(day.date, {
      date: day.date,
      entryCount: entryCount + day.entryCount,
      exitCount: exitCount + day.exitCount,
      income: income + day.income,
    });
  }
  return [...totalsByDate.values()];
}

export function formatReportScope({ bySite: [firstSite, ...otherSites] }: Report): string {
  return firstSite && otherSites.length === 0 ? firstSite.name : 'All sites';
}
