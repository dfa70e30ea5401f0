import {
  applies,
  chosen,
  clash,
  fieldsOf,
  indexFields,
  isAnswered,
  isScored,
  numberProblem,
  rangeOf,
  ticksOf,
  totalOf,
} from './answers';
import { bandAt } from './bands';
import type { Answer, Answers, Band, Instrument, Item, Outcome } from './instrument';

export type Subtotal = { label: string; score: number; max: number };

export type Evaluation = {
  /** The items that the form asks, given the answers so far. */
  items: Item[];
  missing: Item[];
  /** What must be corrected before completion, by answer key. */
  problems: Record<string, string>;
  progress: { answered: number; of: number };
  /** The points so far, or null for an instrument that adds none up. */
  total: number | null;
  subtotals: Subtotal[];
  /** The bands at the lowest and highest totals still possible, or the one band if they agree. */
  possible: Band[];
  /** Null until the form can be completed. */
  outcome: Outcome | null;
};

function flaw(field: Item | undefined, answer: Answer, answers: Answers): string | undefined {
  if (!field) return 'This tool has no such item.';
  if (!applies(field, answers)) return 'This detail does not go with the answer given.';
  if (field.kind === 'text') return typeof answer === 'string' ? undefined : 'Enter text.';
  if (!('options' in field)) return undefined;
  const options = chosen(field, answer);
  if (options.length === 0 || (field.kind === 'several' && options.length !== ticksOf(answer).length))
    return field.kind === 'one' ? 'Choose one of the options.' : 'Tick only the listed options, each once.';
  return options.some((a) => options.some((b) => clash(a, b)))
    ? 'These ticks contradict each other.'
    : undefined;
}

/** Answers that no form could have produced, by key. Not even a draft may hold them. */
export function malformed({ items }: Instrument, answers: Answers): Record<string, string> {
  const fields = indexFields(items);
  return Object.fromEntries(
    Object.entries(answers).flatMap(([key, answer]) => {
      const message = flaw(fields.get(key), answer, answers);
      return message ? [[key, message]] : [];
    }),
  );
}

function numberProblems(items: Item[], answers: Answers): Record<string, string> {
  return Object.fromEntries(
    items.flatMap(fieldsOf).flatMap((field) => {
      const answer = answers[field.key];
      const message = field.kind === 'number' && answer !== undefined && numberProblem(field, answer);
      return message ? [[field.key, message]] : [];
    }),
  );
}

export const subtotalsOf = ({ items, subscales = [] }: Instrument, answers: Answers): Subtotal[] =>
  subscales.map(({ label, keys }) => {
    const within = items.filter(({ key }) => keys.includes(key));
    return { label, score: totalOf(within, answers), max: rangeOf(within).max };
  });

/** Where a form stands. The form, the result and the server all score through this. */
export function evaluate(instrument: Instrument, answers: Answers, age?: number): Evaluation {
  const need = (item: Item): string => instrument.need?.(item.key, answers) ?? 'required';
  const items = instrument.items.filter((item) => need(item) !== 'skipped');
  const counted = items.filter(({ kind }) => kind !== 'text');
  const open = counted.filter((item) => !isAnswered(item, answers));
  const missing = open.filter((item) => need(item) === 'required');
  const problems = { ...numberProblems(items, answers), ...instrument.conflicts?.(answers) };
  const finished = missing.length === 0 && Object.keys(problems).length === 0;

  const total = totalOf(items, answers);
  const adds = items.some(isScored);
  const rest = rangeOf(open);
  const ends = adds && instrument.bands.length > 0 ? [total + rest.min, total + rest.max] : [];
  return {
    items,
    missing,
    problems,
    progress: { answered: counted.length - open.length, of: counted.length },
    total: adds ? total : null,
    subtotals: subtotalsOf(instrument, answers),
    possible: instrument.provisional?.(answers) ?? [
      ...new Set(ends.map((score) => bandAt(instrument.bands, score))),
    ],
    outcome: finished ? instrument.score({ answers, total, age }) : null,
  };
}

/** Why the instrument cannot be scored at this age, if it cannot. */
export const ageBar = ({ name, youngest = 0 }: Instrument, age: number | undefined): string | undefined =>
  age !== undefined && age < youngest ? `${name} is not scored for anyone under ${youngest}.` : undefined;
