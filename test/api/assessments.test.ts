import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { explain } from '@domain/assessments/explain';
import { accepted } from '../../dev/caller';
import {
  BRADEN_LOWEST,
  CLEAR_SCREENING,
  fimAt,
  THREE_ITEM_TEMPLATE,
  WATERLOW_LOWEST,
} from '../support/answers';
import { startApi } from '../support/api';
import { clientBody } from '../support/bodies';

const api = await startApi();
const me = await api.account();

function put(collection, body, id = randomUUID()) {
  api.advanceClock(5);
  return me.put(`/${collection}/${id}`, { ...body, updatedAt: api.services.now().toISOString() });
}

const { id: clientId } = await accepted(put('clients', clientBody()));
const assess = (type, answers, more = {}, id?) =>
  put('assessments', { clientId, type, answers, status: 'complete', ...more }, id);

test.each([
  ['bmi', { height_cm: 170, weight_kg: 70 }, 24.2, 'healthy'],
  ['fim', fimAt(4, 6), 82, 'not_banded'],
  ['waterlow', { ...WATERLOW_LOWEST, mobility: 'chairbound', skin: 'dry,discoloured' }, 10, 'at_risk'],
  ['braden', BRADEN_LOWEST, 6, 'very_high'],
  ['purpose_t', CLEAR_SCREENING, null, 'not_at_risk'],
])('the server scores %s itself, whatever score it is sent', async (type, answers, score, band) => {
  for (const claimed of [{}, { score: 23, band: 'no_risk' }, { score: 'high', band: null }]) {
    expect(await accepted(assess(type, answers, claimed))).toMatchObject({
      score,
      band,
      completedAt: expect.any(String),
    });
  }
});

test.each([
  ['an unknown item', 'braden', { colour: 'red' }, { status: 'draft' }, 'answers.colour'],
  ['contradictory ticks', 'waterlow', { ...WATERLOW_LOWEST, skin: 'healthy,broken' }, {}, 'answers.skin'],
  ['an unfinished form marked complete', 'bmi', { height_cm: 170 }, {}, 'answers.weight_kg'],
  ['a date in the future', 'braden', BRADEN_LOWEST, { assessedOn: '2999-01-01' }, 'assessedOn'],
  ['a date before the client’s birth', 'braden', BRADEN_LOWEST, { assessedOn: '1940-01-01' }, 'assessedOn'],
  ['another edition', 'waterlow', WATERLOW_LOWEST, { version: 'waterlow_1985' }, 'version'],
  ['a custom assessment with no template', 'custom', {}, {}, 'templateId'],
])('refuses %s and stores nothing', async (_what, type, answers, more, field) => {
  const id = randomUUID();
  const reply = await assess(type, answers, more, id);
  expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([422, [field]]);
  expect((await me.get(`/assessments/${id}`)).statusCode).toBe(404);
});

test('a draft keeps a mistyped number, and once completed it never changes', async () => {
  const draft = await accepted(assess('bmi', { height_cm: 170, weight_kg: '7,2,5' }, { status: 'draft' }));
  expect(draft).toMatchObject({ answers: { weight_kg: '7,2,5' }, score: null, completedAt: null });
  await accepted(assess('bmi', { height_cm: 170, weight_kg: 72.5 }, {}, draft.id));
  await assess('bmi', { height_cm: 170, weight_kg: 50 }, {}, draft.id);
  expect(await accepted(me.get(`/assessments/${draft.id}`))).toMatchObject({
    score: 25.1,
    band: 'overweight',
  });
});

test('a child’s BMI is not banded, by the age on their record', async () => {
  const child = await accepted(put('clients', clientBody({ dob: `${new Date().getFullYear() - 9}-01-01` })));
  expect(
    await accepted(assess('bmi', { height_cm: 130, weight_kg: 27 }, { clientId: child.id })),
  ).toMatchObject({ score: 16, band: 'not_classified' });
});

describe('custom assessments', () => {
  test('a starter template needs only its id', async () => {
    const draft = await accepted(
      assess(
        'custom',
        { sliding: 12 },
        { status: 'draft', templateId: '00000000-0000-4000-8000-000000000001' },
      ),
    );
    expect(draft.template.title).toBe('Seating screen (unvalidated)');
  });

  test('editing or deleting a template never changes an old result', async () => {
    const { id: templateId } = await accepted(put('templates', THREE_ITEM_TEMPLATE));
    const { id } = await accepted(assess('custom', { lean: 3, slide: 2, pain: 2 }, { templateId }));
    const edited = {
      ...THREE_ITEM_TEMPLATE,
      items: THREE_ITEM_TEMPLATE.items.slice(1),
      bands: [
        { min: 0, max: 1, label: 'low' },
        { min: 2, max: 6, label: 'high' },
      ],
    };
    await accepted(put('templates', edited, templateId));
    expect(await accepted(assess('custom', { slide: 2, pain: 2 }, { templateId }))).toMatchObject({
      score: 4,
      band: 'high',
    });
    await accepted(me.delete(`/templates/${templateId}`));

    const old = await accepted(me.get(`/assessments/${id}`));
    expect(old).toMatchObject({ score: 7, band: 'moderate' });
    expect(explain(old).lines.map(({ label, answer }) => `${label}: ${answer}`)).toEqual([
      'Leaning: Severe',
      'Sliding: Marked',
      'Pain: Marked',
    ]);
    // A device that was offline throughout still holds the questions that it asked.
    expect(
      await accepted(assess('custom', old.answers, { templateId, template: THREE_ITEM_TEMPLATE })),
    ).toMatchObject({ score: 7, band: 'moderate' });
  });
});

describe('instrument wording', async () => {
  const admin = await api.account({ role: 'admin' });
  const reworded = (option) => ({
    notice: 'Used under licence.',
    items: { activity: { label: 'Degree of activity', options: { bedfast: option } } },
  });

  test('an admin’s words reach a clinician, change no score and are logged', async () => {
    await accepted(admin.put('/admin/wording/braden', reworded({ label: 'Stays in bed' })));
    const wording = await accepted(me.get('/wording'));
    const result = await accepted(assess('braden', BRADEN_LOWEST));
    const { lines, instrument } = explain(result, { wording });
    expect(result.score).toBe(6);
    expect(lines.slice(1, 3)).toMatchObject([
      { label: 'Moisture' },
      { key: 'activity', label: 'Degree of activity', answer: 'Stays in bed', points: 1 },
    ]);
    expect(instrument.source).toMatch(/1988\. Used under licence\.$/);
    expect(await api.sql('SELECT subject FROM audit_log')).toEqual([{ subject: 'Braden' }]);
  });

  test.each([
    ['points', 'braden', reworded({ label: 'Stays in bed', points: 4 })],
    ['a new item', 'braden', { items: { mood: { label: 'Mood' } } }],
    ['a new option', 'braden', { items: { activity: { options: { runs: { label: 'Runs' } } } } }],
    ['a custom template', 'custom', { items: {} }],
  ])('cannot carry %s', async (_what, tool, body) => {
    expect((await admin.put(`/admin/wording/${tool}`, body)).statusCode).toBe(422);
  });

  test('only an admin changes it, and only the signed-in read it', async () => {
    expect((await me.put('/admin/wording/braden', { items: {} })).statusCode).toBe(403);
    expect((await api.anonymous.get('/wording')).statusCode).toBe(401);
  });
});
