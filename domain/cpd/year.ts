import type { User } from '../accounts/user';
import { formatDay, plusDays, type Day } from '../dates';
import { countryOf, type Country } from '../regions';
import type { Profession } from '../terms';

type BoardFigures = { targetHours?: number; interactiveHours?: number; threeYearHours?: number };

/** How one person's CPD is counted. */
export type CpdRules = BoardFigures & { startMonth: number };

/** A registration year, named by the calendar year in which it starts. Both days are inside it. */
export type CpdYear = { startYear: number; from: Day; to: Day };

const REGISTRATION_MONTH: Record<Country, number> = { AU: 12, NZ: 4 };

// Only figures that a board publishes. Anyone else has no target until they set their own.
const BOARD_FIGURES: Record<Country, Partial<Record<Profession, BoardFigures>>> = {
  AU: { ot: { targetHours: 20, interactiveHours: 5 }, physio: { targetHours: 20 } },
  NZ: { physio: { threeYearHours: 100 } },
};

type Practitioner = Pick<User, 'region' | 'profession'> &
  Partial<Pick<User, 'cpdTargetHours' | 'cpdYearStartMonth'>>;

export function cpdRules({ region, profession, cpdTargetHours, cpdYearStartMonth }: Practitioner): CpdRules {
  const country = region ? countryOf(region) : 'AU';
  const board = profession ? BOARD_FIGURES[country][profession] : undefined;
  return {
    ...board,
    targetHours: cpdTargetHours ?? board?.targetHours,
    startMonth: cpdYearStartMonth ?? REGISTRATION_MONTH[country],
  };
}

/** The first day of a month, counted from January of `year`. Month 13 is the next January. */
export function firstOfMonth(year: number, month: number): Day {
  const monthOfYear = String(((month - 1) % 12) + 1).padStart(2, '0');
  return `${year + Math.floor((month - 1) / 12)}-${monthOfYear}-01`;
}

export const yearStarting = (startYear: number, startMonth: number): CpdYear => ({
  startYear,
  from: firstOfMonth(startYear, startMonth),
  to: plusDays(firstOfMonth(startYear + 1, startMonth), -1),
});

export const startYearOf = (day: Day, startMonth: number): number =>
  Number(day.slice(0, 4)) - (Number(day.slice(5, 7)) < startMonth ? 1 : 0);

export const yearOf = (day: Day, startMonth: number): CpdYear =>
  yearStarting(startYearOf(day, startMonth), startMonth);

export const within = <T extends { date: Day }>(
  entries: T[],
  { from, to }: Omit<CpdYear, 'startYear'>,
): T[] => entries.filter(({ date }) => date >= from && date <= to);

/** "2026–27", or "2027" for a calendar year. */
export const yearName = ({ startYear, to }: CpdYear): string =>
  to.startsWith(String(startYear)) ? String(startYear) : `${startYear}–${to.slice(2, 4)}`;

export const yearDates = ({ from, to }: CpdYear): string => `${formatDay(from)} to ${formatDay(to)}`;
