import type { Member } from '@domain/accounts/user';
import { summaryFileName } from '@domain/cpd/file-names';
import { standingIn, type Standing } from '@domain/cpd/standing';
import { cpdRules, startYearOf } from '@domain/cpd/year';
import type { Day } from '@domain/dates';
import { useToday } from '@/lib/clock';
import { serverMakesPdfs, sharePdf } from '@/lib/documents';
import { useMe } from '@/lib/me';
import { useRecordWriter, type Local } from '@/lib/sync';

export type Entry = Local<'cpd'>;

export type CpdLog = {
  shown: Standing<Entry>;
  isCurrent: boolean;
  /** This year and each year with an entry, newest first. */
  years: Standing<Entry>[];
  shareSummary: () => Promise<void>;
};

const shareSummary = (me: Member, standing: Standing, today: Day, unsent: boolean): Promise<void> =>
  sharePdf({
    unsent,
    name: summaryFileName(standing.year, me.name),
    path: `/cpd/summary/pdf?year=${standing.year.startYear}`,
    paper: async () => (await import('./papers')).summaryPaper(me, standing, today),
  });

export function useCpdLog(entries: Entry[], chosenYear?: string): CpdLog {
  const me = useMe();
  const today = useToday();
  const { syncNow } = useRecordWriter();
  const rules = cpdRules(me);
  const thisYear = startYearOf(today, rules.startMonth);
  const startYears = new Set([thisYear, ...entries.map(({ date }) => startYearOf(date, rules.startMonth))]);
  const shown = standingIn(
    startYears.has(Number(chosenYear)) ? Number(chosenYear) : thisYear,
    entries,
    rules,
  );
  return {
    shown,
    isCurrent: shown.year.startYear === thisYear,
    years: [...startYears].sort((a, b) => b - a).map((year) => standingIn(year, entries, rules)),
    async shareSummary() {
      // The server prints it for a browser, so it must first hear of any waiting change.
      const isSynced = serverMakesPdfs() && (await syncNow());
      await shareSummary(me, shown, today, !isSynced || shown.entries.some(({ held }) => held));
    },
  };
}
