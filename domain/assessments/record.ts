import type { Day } from '../dates';
import type { Answers, Tool } from './instrument';
import type { Template } from './template';

export const LONGEST_ANSWER = 2000;
export const LONGEST_NOTES = 10_000;

/** What an assessment holds. Its schema is in `records/assessment`, so that scoring loads without zod. */
export type AssessmentFields = {
  clientId?: string | null;
  type: Tool;
  templateId?: string | null;
  answers: Answers;
  status: 'draft' | 'complete';
  score: number | null;
  /** A band's key, or for a custom assessment its label. */
  band: string;
  /** It moves back with `assessedOn`, so it orders a history. */
  completedAt?: string | null;
  /** The clinician's own calendar day. */
  assessedOn?: Day | null;
  notes?: string | null;
  /** The edition of the instrument that the answers were given under. */
  version?: string | null;
  /** A copy, so that editing or deleting the template never changes this result. */
  template?: Template | null;
};

/** An assessment as it is stored. */
export type Assessment = AssessmentFields & { id: string; updatedAt: string };
