import { isScored, rangeOf, type Range } from './answers';
import { customItem } from './instruments/custom';
import type { Template, TemplateItem } from './template';

type Problem = { path: (string | number)[]; message: string };

/** A problem for each value that an earlier one already has. */
const repeats = (values: unknown[], problem: (place: number) => Problem): Problem[] =>
  values.flatMap((value, place) => (values.indexOf(value) < place ? [problem(place)] : []));

function itemProblems({ kind, options, min, max, scored }: TemplateItem, place: number): Problem[] {
  const at = (message: string, ...path: Problem['path']): Problem => ({
    path: ['items', place, ...path],
    message,
  });
  if (kind === 'choice') {
    if (!options || options.length < 2) return [at('Add at least 2 options.', 'options')];
    // An answer is stored as its points, so equal points could not be told apart.
    return repeats(
      options.map(({ points }) => points),
      (option) => at('Give each option different points.', 'options', option, 'points'),
    );
  }
  if (kind === 'text') return [];
  if (max == null) return scored ? [at('A number that counts needs a highest value.', 'max')] : [];
  return max > (min ?? 0) ? [] : [at(`Enter more than ${min ?? 0}.`, 'max')];
}

function bandProblems({ items, bands }: Template): Problem[] {
  const scored = items.map(customItem).filter(isScored);
  const totals = rangeOf(scored);
  const rising = bands.map((band, place) => ({ ...band, place })).sort((a, b) => a.min - b.min);
  return rising.flatMap(({ min, max, place }, order) => {
    const at = (end: string, message: string): Problem[] => [{ path: ['bands', place, end], message }];
    const below = rising[order - 1];
    if (max < min) return at('max', `Enter ${min} or more.`);
    if (below && min <= below.max)
      return at('min', `This overlaps the band before. Start at ${below.max + 1}.`);
    if (below && min > below.max + 1) return at('min', `This leaves a gap. Start at ${below.max + 1}.`);
    if (scored.length === 0) return [];
    if (!below && min > totals.min) return at('min', `The lowest total is ${totals.min}. Start there.`);
    const isTop = order === rising.length - 1;
    return isTop && max < totals.max ? at('max', `The highest total is ${totals.max}. End there.`) : [];
  });
}

/** The rules that span a template's fields. With bands, every possible total falls in exactly one. */
export const templateProblems = (template: Template): Problem[] => [
  ...repeats(
    template.items.map(({ key }) => key),
    (place) => ({ path: ['items', place, 'key'], message: 'Give each item its own key.' }),
  ),
  ...template.items.flatMap(itemProblems),
  ...repeats(
    template.bands.map(({ label }) => label),
    (place) => ({ path: ['bands', place, 'label'], message: 'Give each band its own name.' }),
  ),
  ...bandProblems(template),
];

export const totalsOf = (items: TemplateItem[]): Range => rangeOf(items.map(customItem).filter(isScored));

/** As much of a half-built template as can be drawn and scored. */
export function usablePart(template: Template): Template {
  const whole = (value: unknown): number | null => (Number.isInteger(value) ? Number(value) : null);
  return {
    ...template,
    items: template.items.map(({ options, ...item }) => ({
      ...item,
      min: whole(item.min),
      max: whole(item.max),
      scored: item.scored && whole(item.max) !== null,
      options: options?.filter(
        ({ points }, place) =>
          Number.isInteger(points) && options.findIndex((other) => other.points === points) === place,
      ),
    })),
    bands: template.bands.filter(({ min, max }) => Number.isInteger(min) && Number.isInteger(max)),
  };
}

/** Cuts a range into bands of nearly equal width. */
export function evenBands({ min, max }: Range, count: number): Range[] {
  const width = Math.max(1, (max - min + 1) / count);
  const start = (band: number): number => min + Math.round(band * width);
  return Array.from({ length: count }, (_, band) => ({ min: start(band), max: start(band + 1) - 1 }));
}
