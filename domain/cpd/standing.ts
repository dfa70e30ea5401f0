import { format } from 'date-fns/format';
import type { CpdBody } from '../records/cpd';
import { inDateOrder, totalHours } from './entries';
import { firstOfMonth, within, yearStarting, type CpdRules, type CpdYear } from './year';

export type MonthHours = { name: string; hours: number; interactiveHours: number };

/** One registration year, as both the log and its summary show it. */
export type Standing<Entry = CpdBody> = {
  year: CpdYear;
  rules: CpdRules;
  /** Oldest first. */
  entries: Entry[];
  hours: number;
  interactiveHours: number;
  /** This year and the two before it. */
  threeYearHours: number;
  months: MonthHours[];
};

/** From 1 for January. */
export const monthName = (month: number): string => format(new Date(2001, month - 1, 15), 'MMMM');

export const hasReflection = ({ reflection }: CpdBody): boolean => Boolean(reflection?.trim());

const hoursOf = (entries: CpdBody[]): Omit<MonthHours, 'name'> => ({
  hours: totalHours(entries),
  interactiveHours: totalHours(entries.filter(({ interactive }) => interactive)),
});

export function standingIn<Entry extends CpdBody>(
  startYear: number,
  log: Entry[],
  rules: CpdRules,
): Standing<Entry> {
  const { startMonth } = rules;
  const year = yearStarting(startYear, startMonth);
  const entries = inDateOrder(within(log, year));
  const months = Array.from({ length: 12 }, (_, passed) => {
    const month = firstOfMonth(startYear, startMonth + passed).slice(0, 7);
    return {
      name: monthName(startMonth + passed),
      ...hoursOf(entries.filter(({ date }) => date.startsWith(month))),
    };
  });
  const threeYears = { from: firstOfMonth(startYear - 2, startMonth), to: year.to };
  return {
    year,
    rules,
    entries,
    months,
    ...hoursOf(entries),
    threeYearHours: totalHours(within(log, threeYears)),
  };
}
