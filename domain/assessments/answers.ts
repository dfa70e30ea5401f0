import type { Answer, Answers, Choice, ChoiceItem, Item, NumberItem } from './instrument';

const sum = (numbers: number[]): number => numbers.reduce((total, next) => total + next, 0);

const pointsOfAll = (options: Choice[]): number[] => options.map(({ points = 0 }) => points);

/** Every key that an item can hold an answer under, with its rules. */
export const fieldsOf = (item: Item): Item[] => [
  ...(item.kind === 'sites' ? [] : [item]),
  ...(item.details ?? []),
];

const fieldsByItems = new WeakMap<Item[], Map<string, Item>>();

/** `fieldsOf` every item, by key. It is built once for each instrument, since every answer and save needs it. */
export function indexFields(items: Item[]): Map<string, Item> {
  const fields =
    fieldsByItems.get(items) ?? new Map(items.flatMap(fieldsOf).map((field) => [field.key, field]));
  fieldsByItems.set(items, fields);
  return fields;
}

export const ticksOf = (answer: Answer | undefined): string[] =>
  typeof answer === 'string' ? answer.split(',') : [];

export function chosen(item: Item, answer: Answer | undefined): Choice[] {
  if (!('options' in item)) return [];
  const keys: unknown[] = item.kind === 'several' ? ticksOf(answer) : [answer];
  return item.options.filter(({ key }) => keys.includes(key));
}

export const clash = (a: Choice, b: Choice): boolean =>
  a !== b && Boolean(a.clear || b.clear || (a.rivals && a.rivals === b.rivals));

/** The answer after a press on an option. A new tick drops any that it contradicts. */
export function afterPress(
  item: ChoiceItem,
  answer: Answer | undefined,
  pressed: Choice,
): Answer | undefined {
  if (item.kind === 'one') return pressed.key;
  const before = chosen(item, answer);
  const after = item.options.filter((option) =>
    option === pressed ? !before.includes(option) : before.includes(option) && !clash(option, pressed),
  );
  return after.map(({ key }) => key).join(',') || undefined;
}

export const applies = ({ onlyWith }: Item, answers: Answers): boolean =>
  !onlyWith || onlyWith.answers.some((answer) => answer === answers[onlyWith.key]);

/** Applies changes, where undefined clears an answer, and drops details that no longer apply. */
export function withChanges(items: Item[], answers: Answers, changes: Partial<Answers>): Answers {
  const merged = { ...answers, ...changes } as Answers;
  const kept = [...indexFields(items).values()].filter((field) => applies(field, merged));
  return Object.fromEntries(
    kept.flatMap(({ key }) => (merged[key] === undefined ? [] : [[key, merged[key]]])),
  );
}

export function numberProblem({ min, max, unit, whole }: NumberItem, answer: Answer): string | undefined {
  const fits = typeof answer === 'number' && answer >= min && answer <= max;
  if (fits && (!whole || Number.isInteger(answer))) return undefined;
  return `Enter a ${whole ? 'whole ' : ''}number from ${min} to ${max}${unit ? ` ${unit}` : ''}.`;
}

export function isAnswered(item: Item, answers: Answers): boolean {
  if (item.kind === 'sites') return item.needs.every((key) => answers[key] !== undefined);
  const answer = answers[item.key];
  if (answer === undefined) return false;
  return item.kind === 'number' ? !numberProblem(item, answer) : answer !== '';
}

export const isScored = (item: Item): boolean =>
  'options' in item ? item.options[0]?.points !== undefined : item.kind === 'number' && Boolean(item.scored);

/** Null for an item that earns no points or has no answer. */
export function pointsOf(item: Item, answers: Answers): number | null {
  if (!isScored(item) || !isAnswered(item, answers)) return null;
  const answer = answers[item.key];
  return item.kind === 'number' ? Number(answer) : sum(pointsOfAll(chosen(item, answer)));
}

export const totalOf = (items: Item[], answers: Answers): number =>
  sum(items.map((item) => pointsOf(item, answers) ?? 0));

export type Range = { min: number; max: number };

function itemRange(item: Item): Range {
  if (item.kind === 'number' && item.scored) return item;
  if (!('options' in item)) return { min: 0, max: 0 };
  const points = pointsOfAll(item.options);
  if (item.kind === 'one') return { min: Math.min(...points), max: Math.max(...points) };
  const together: Choice[] = [];
  for (const option of [...item.options].sort((a, b) => (b.points ?? 0) - (a.points ?? 0))) {
    if (!together.some((other) => clash(option, other))) together.push(option);
  }
  return { min: Math.min(...points), max: sum(pointsOfAll(together)) };
}

/** The fewest and the most points that these items can earn together. */
export function rangeOf(items: Item[]): Range {
  const ranges = items.map(itemRange);
  return { min: sum(ranges.map(({ min }) => min)), max: sum(ranges.map(({ max }) => max)) };
}

/** One field's answer in words. */
export function answerText(item: Item, answer: Answer | undefined): string {
  if (answer === undefined) return '';
  if (!('options' in item))
    return item.kind === 'number' && item.unit ? `${answer} ${item.unit}` : String(answer);
  return chosen(item, answer)
    .map(({ label }) => label)
    .join('; ');
}
