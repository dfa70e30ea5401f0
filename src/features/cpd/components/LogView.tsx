import type { ReactNode } from 'react';
import { Grid } from '@/components/Grid';
import { Column } from '@/components/Stack';
import { useCpdLog, type Entry } from '../log.vm';
import { ActivityList } from './ActivityList';
import { BadgeShelf } from './BadgeShelf';
import { CertificateList } from './CertificateList';
import { MonthChart } from './MonthChart';
import { YearHero } from './YearHero';
import { YearList } from './YearList';

type Props = { entries: Entry[]; year?: string; onChooseYear: (startYear: number) => void };

export function LogView({ entries, year, onChooseYear }: Props): ReactNode {
  const log = useCpdLog(entries, year);
  return (
    <Grid min={320} most={2} gap="lg">
      <YearHero log={log} onChooseYear={onChooseYear} />
      <MonthChart months={log.shown.months} />
      <Column gap="lg">
        <ActivityList entries={log.shown.entries} />
        {log.years.length > 1 && <YearList years={log.years} onChooseYear={onChooseYear} />}
      </Column>
      <Column gap="lg">
        <CertificateList />
        <BadgeShelf entries={entries} shown={log.shown} />
      </Column>
    </Grid>
  );
}
