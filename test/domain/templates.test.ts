import { describe, expect, test } from 'vitest';
import { STARTER_TEMPLATES } from '@domain/assessments/starters';
import { summarise } from '@domain/assessments/summary';
import { evenBands, totalsOf } from '@domain/assessments/template-rules';
import { templateSchema } from '@domain/records/template';
import { settled, THREE_ITEM_TEMPLATE } from '../support/answers';

const { items } = THREE_ITEM_TEMPLATE;
const problemsWith = (changes) =>
  templateSchema
    .safeParse({ ...THREE_ITEM_TEMPLATE, ...changes })
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
const banded = (...edges) => ({
  bands: edges.map(([min, max], place) => ({ min, max, label: `Level ${place}` })),
});
const custom = (answers, changes = {}) =>
  settled('custom', answers, { template: { ...THREE_ITEM_TEMPLATE, ...changes } });

test.each([
  [banded([0, 4], [4, 9]), 'bands.1.min: This overlaps the band before. Start at 5.'],
  [banded([0, 3], [5, 9]), 'bands.1.min: This leaves a gap. Start at 4.'],
  [banded([1, 9]), 'bands.0.min: The lowest total is 0. Start there.'],
  [banded([0, 8]), 'bands.0.max: The highest total is 9. End there.'],
  [banded([0, 9], [10, 8]), 'bands.1.max: Enter 10 or more.'],
  [{ items: [items[0], items[0]] }, 'items.1.key: Give each item its own key.'],
  [{ items: [{ ...items[0], key: 'constructor' }] }, 'items.0.key: Choose another key.'],
  [{ items: [{ ...items[0], options: [] }] }, 'items.0.options: Add at least 2 options.'],
  [
    { items: [{ ...items[0], options: ['Yes', 'No'].map((label) => ({ label, points: 1 })) }] },
    'items.0.options.1.points: Give each option different points.',
  ],
])('a faulty template is refused beside the field at fault (%#)', (changes, problem) => {
  expect(problemsWith(changes)).toEqual([problem]);
});

test('bands may come in any order, and may reach past the possible totals', () => {
  expect(problemsWith(banded([5, 20], [0, 4]))).toBeUndefined();
});

test.each([
  [0, 0, 'low'],
  [1, 0, 'moderate'],
  [3, 1, 'moderate'],
  [3, 2, 'high'],
])('both ends of a band are included: 3 + %d + %d is %s', (slide, pain, band) => {
  expect(custom({ lean: 3, slide, pain })).toMatchObject({ score: 3 + slide + pain, band });
});

test('a number counts only when marked, a missing one blocks completion, and text never does', () => {
  const mixed = {
    items: [
      { key: 'rating', label: 'Pain', kind: 'number', max: 9, scored: true },
      { key: 'width', label: 'Width', kind: 'number' },
      { key: 'goal', label: 'Goal', kind: 'text' },
    ],
  };
  expect(custom({ rating: 8, width: 45.5 }, mixed)).toMatchObject({ score: 8, band: 'high' });
  expect(custom({ rating: 0, width: 0 }, mixed)).toMatchObject({ score: 0, band: 'low' });
  expect(Object.keys(custom({ rating: 3.5 }, mixed).fields).sort()).toEqual([
    'answers.rating',
    'answers.width',
  ]);
});

test('colours follow the direction that the template gives', () => {
  const top = { lean: 3, slide: 3, pain: 3 };
  expect([false, true].map((higherIsBetter) => summarise(custom(top, { higherIsBetter })).tone)).toEqual([
    'severe',
    'good',
  ]);
});

test('evenly spread bands always pass', () => {
  for (let count = 1; count <= 8; count += 1) {
    expect(
      problemsWith(banded(...evenBands({ min: 0, max: 9 }, count).map(({ min, max }) => [min, max]))),
    ).toBeUndefined();
  }
});

describe.each([
  ['seating', 65],
  ['mobility', 66],
  ['pressure', 57],
])('the %s starter', (area, max) => {
  const [templateId, template] = [...STARTER_TEMPLATES].find(([, starter]) => starter.area === area);
  const choices = template.items.filter(({ kind }) => kind === 'choice');
  const clear = Object.fromEntries(choices.map(({ key }) => [key, 0]));

  test(`is a valid template that totals 0 to ${max}`, () => {
    expect(templateSchema.safeParse(template).error).toBeUndefined();
    expect(totalsOf(template.items)).toEqual({ min: 0, max });
  });

  test('one red flag reaches the top band alone, and one 3 leaves the lowest', () => {
    for (const { key, options } of choices) {
      for (const { label, points } of options) {
        const place = label.includes('red flag') ? 2 : Number(points === 3);
        expect(settled('custom', { ...clear, [key]: points }, { templateId })).toMatchObject({
          score: points,
          band: template.bands[place].label,
        });
      }
    }
  });
});
