import type { Assessment } from '@domain/assessments/record';
import { keptTyping } from '@/lib/kept-typing';
import type { Entries } from './worksheet.store';

type Quick = {
  entries: Entries;
  /** Set once it is completed, with the visit to the form that Back returns to. */
  finished?: { result: Assessment; visit: string };
};

/** Quick assessments by series. They are held in memory only, and go with the account. */
export const quickAssessments = {
  get: (series: string): Quick | undefined => keptTyping.get(`quick ${series}`) as Quick | undefined,
  set: (series: string, quick: Quick): void => void keptTyping.set(`quick ${series}`, quick),
  forget: (series: string): void => void keptTyping.delete(`quick ${series}`),
};
