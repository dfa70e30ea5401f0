import type { Day } from '@domain/dates';

export type CalendarProps = {
  label: string;
  value: Day | null;
  min: Day;
  max?: Day;
  onPick: (day: Day) => void;
};
