import type { Tone } from '../brand';

// An instrument is data plus one pure scoring function. Item, option and band keys are the stored format.

export const TOOLS = {
  bmi: 'BMI',
  fim: 'FIM',
  waterlow: 'Waterlow',
  braden: 'Braden',
  purpose_t: 'Purpose T',
  custom: 'Custom',
};
export type Tool = keyof typeof TOOLS;
export type StandardTool = Exclude<Tool, 'custom'>;

/** An option's key, several keys joined by commas, a number, or text. An absent key means unanswered. */
export type Answer = string | number;
export type Answers = Record<string, Answer>;

export type Choice = {
  /** What is stored when it is chosen. */
  key: Answer;
  label: string;
  detail?: string;
  points?: number;
  /** Means that nothing applies, so it excludes every other tick. */
  clear?: boolean;
  /** Ticks that share this name exclude each other. */
  rivals?: string;
};

type Question = {
  key: string;
  label: string;
  prompt?: string;
  group?: string;
  /** Further fields in the same section. They earn no points. */
  details?: Item[];
  /** For a detail: the answer without which it makes no sense. */
  onlyWith?: { key: string; answers: Answer[] };
};
export type ChoiceItem = Question & {
  kind: 'one' | 'several';
  options: Choice[];
  /** "Not testable" then stands for the first option. */
  mayBeUntestable?: boolean;
};
export type NumberItem = Question & {
  kind: 'number';
  min: number;
  max: number;
  unit?: string;
  whole?: boolean;
  /** The number itself is added to the total. */
  scored?: boolean;
};
/** A body diagram. It holds no answer of its own, and is answered once each of `needs` is. */
export type SitesItem = Question & { kind: 'sites'; needs: string[] };
export type Item = ChoiceItem | NumberItem | SitesItem | (Question & { kind: 'text' });

export type Band = {
  key: string;
  label: string;
  /** For where the label stands alone, and for where it would not fit. */
  long?: string;
  short?: string;
  tone: Tone;
  /** Both ends are included. An absent end is open. */
  min?: number;
  max?: number;
  reviewDays?: number;
  consider?: string[];
};

export type Outcome = { score: number | null; band: Band };
export type Finding = { label: string; text: string };

export type Instrument = {
  type: Tool;
  version: string;
  name: string;
  title: string;
  purpose: string;
  items: Item[];
  /** From the lowest score to the highest. */
  bands: Band[];
  /** Follows the score: "of 23". */
  unit: string;
  /** The stretch that scales and charts draw. An instrument without a score has none. */
  scale?: { min: number; max: number; step: number };
  better?: 'higher' | 'lower';
  /** How to read the score, in a sentence. */
  reading?: string;
  subscales?: { label: string; keys: string[] }[];
  /** It is not scored below this age. */
  youngest?: number;
  /** Shown for a client under 18. */
  childCaution?: string;
  /** One line for the form, the result and the PDF. */
  caveat?: string;
  source: string;
  limits: string[];
  /** Scores a finished form. `total` is the sum of the answers' points. */
  score(form: { answers: Answers; total: number; age?: number }): Outcome;
  /** The bands that an unfinished form points to, for an instrument that has no total to tell. */
  provisional?(answers: Answers): Band[];
  /** For a form that branches. Without it, every item but text is required. */
  need?(key: string, answers: Answers): 'required' | 'optional' | 'skipped';
  /** Answers that disagree across items, as messages by item. */
  conflicts?(answers: Answers): Record<string, string>;
  findings?(answers: Answers, items: Item[]): Finding[];
  /** Things to consider that depend on answers and not on the band. */
  consider?(answers: Answers, age?: number): string[];
};
