import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { afterPress, isAnswered, withChanges } from '@domain/assessments/answers';
import { evaluate, type Evaluation } from '@domain/assessments/evaluate';
import type { Answers, Choice, ChoiceItem, Instrument } from '@domain/assessments/instrument';
import { notTestableNote } from '@domain/assessments/instruments/fim';
import { ageOn, dayOf, type Day } from '@domain/dates';

/** What the clinician has entered. Without a date, the assessment takes the day on which it is completed. */
export type Entries = { answers: Answers; notes?: string | null; assessedOn?: Day | null };

type State = {
  entries: Entries;
  evaluation: Evaluation;
  /** The key of the item in hand, or null past the last one. */
  current: string | null;
  /** The item just answered. It stays open for a moment, so that the tick is seen and a double tap lands on it. */
  lingering: string | null;
  /** Counts the times that the form should bring the item in hand into view. */
  turn: number;
  /** Whether the last change was a keystroke, which more are likely to follow. */
  typing: boolean;
};

type Actions = {
  enter(changes: Partial<Entries>, how?: { typing: boolean }): void;
  answer(changes: Partial<Answers>, how?: { typing: boolean }): void;
  /** Fills in those that have no answer yet, and goes to the first item that is left. */
  accept(offered: Answers): void;
  press(item: ChoiceItem, option: Choice): void;
  markNotTestable(item: ChoiceItem): void;
  /** Keeps an item open and in hand, without moving the page. */
  stayOn(key: string): void;
  open(key: string | null): void;
  moveOn(from: string | null): void;
};

export type Worksheet = StoreApi<State> & Actions;

const LINGER_MS = 280;

const withoutLine = (notes: string, line: string): string =>
  notes
    .split('\n')
    .filter((other) => other !== line)
    .join('\n');

/** The first open item after `from`, or failing that the first that still blocks completion. */
function nextOpen(
  { entries, evaluation }: Pick<State, 'entries' | 'evaluation'>,
  from: string | null,
): string | null {
  const { items, missing, problems } = evaluation;
  const later = items.slice(items.findIndex(({ key }) => key === from) + 1);
  const next =
    later.find((item) => !isAnswered(item, entries.answers)) ??
    missing[0] ??
    items.find(({ key }) => problems[key]);
  return next?.key ?? null;
}

/** One form's state. Each section subscribes to its own part, so that a tap redraws only what it changed. */
export function createWorksheet(instrument: Instrument, start: Entries, dob?: Day): Worksheet {
  const evaluated = (entries: Entries): Pick<State, 'entries' | 'evaluation'> => ({
    entries,
    evaluation: evaluate(
      instrument,
      entries.answers,
      dob ? ageOn(dob, entries.assessedOn ?? dayOf(new Date())) : undefined,
    ),
  });
  const first = evaluated(start);
  const store = createStore<State>(() => ({
    ...first,
    current: nextOpen(first, null),
    lingering: null,
    turn: 0,
    typing: false,
  }));
  const { getState, setState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const actions: Actions = {
    enter: (changes, how = { typing: false }) =>
      setState(({ entries }) => ({ ...evaluated({ ...entries, ...changes }), ...how })),
    answer: (changes, how) =>
      actions.enter({ answers: withChanges(instrument.items, getState().entries.answers, changes) }, how),
    accept(offered) {
      actions.answer({ ...offered, ...getState().entries.answers });
      actions.moveOn(null);
    },
    press(item, option) {
      const { answers, notes } = getState().entries;
      if (notes) actions.enter({ notes: withoutLine(notes, notTestableNote(item)) });
      actions.answer({ [item.key]: afterPress(item, answers[item.key], option) });
      const asksMore = item.details?.some(({ onlyWith }) => onlyWith?.answers.includes(option.key));
      const settles = item.kind === 'one' || (option.clear && isAnswered(item, getState().entries.answers));
      if (asksMore || !settles) return actions.stayOn(item.key);
      setState((state) => ({ current: nextOpen(state, item.key), lingering: item.key }));
      clearTimeout(timer);
      timer = setTimeout(() => actions.open(getState().current), LINGER_MS);
    },
    markNotTestable(item) {
      const [lowest] = item.options;
      if (lowest) actions.press(item, lowest);
      actions.enter({ notes: [getState().entries.notes, notTestableNote(item)].filter(Boolean).join('\n') });
    },
    stayOn: (key) => setState({ current: key }),
    open(key) {
      clearTimeout(timer);
      setState(({ turn }) => ({ current: key, lingering: null, turn: turn + 1 }));
    },
    moveOn: (from) => actions.open(nextOpen(getState(), from)),
  };
  return { ...store, ...actions };
}

export const WorksheetContext = createContext<Worksheet | null>(null);

export function useWorksheet(): Worksheet {
  const worksheet = use(WorksheetContext);
  if (!worksheet) throw new Error('This belongs inside a WorksheetContext');
  return worksheet;
}

export const useWorksheetState = <T>(select: (state: State) => T): T => useStore(useWorksheet(), select);
