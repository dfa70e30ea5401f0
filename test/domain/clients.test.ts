import { describe, expect, test } from 'vitest';
import { agendaOf } from '@domain/clients/agenda';
import { countByBand } from '@domain/clients/band-counts';
import { latestMeasures } from '@domain/clients/measures';
import { keepUntil } from '@domain/clients/retention';
import { bradenBody, clientBody, draftBody } from '../support/bodies';

describe('the agenda', () => {
  const today = '2027-01-07';
  const updatedAt = '2027-01-01T00:00:00.000Z';
  const older = { ...bradenBody('c'), id: 'older', updatedAt };
  const newest = { ...bradenBody('c', { completedAt: '2026-12-01T00:00:00.000Z' }), id: 'newest', updatedAt };
  const draft = { ...draftBody('c'), id: 'draft', updatedAt };

  function listed(fields, assessments = [newest, older]) {
    const agenda = agendaOf([{ ...clientBody(fields), id: 'c' }], assessments, today);
    return ['due', 'drafts', 'later'].flatMap((group) =>
      agenda[group].map((task) => `${group} ${task.assessment.id}`),
    );
  }

  test('reviews only the newest result of a tool', () =>
    expect(listed({ reviewDates: { newest: today, older: today } })).toEqual(['due newest']));

  test('tomorrow’s review is not yet due', () =>
    expect(listed({ reviewDates: { newest: '2027-01-08' } })).toEqual(['later newest']));

  test('a cleared review date lists nothing', () =>
    expect(listed({ reviewDates: { newest: null } })).toEqual([]));

  test('a review that has been begun is listed as its draft', () =>
    expect(listed({ reviewDates: { newest: today } }, [newest, draft])).toEqual(['drafts draft']));

  test('band counts use only each client’s newest result', () => {
    const { latestResults } = agendaOf(
      [{ ...clientBody(), id: 'c' }],
      [newest, { ...older, band: 'mild' }],
      today,
    );
    expect(countByBand(latestResults, 'braden')).toMatchObject([{ band: { key: 'high' }, count: 1 }]);
  });

  test('an archived client is left out', () =>
    expect(listed({ archived: true }, [newest, draft])).toEqual([]));
});

test('each measure keeps its own newest value and date', () => {
  const june = { takenAt: '2026-06-01T00:00:00Z', heightCm: 170, weightKg: 80 };
  const july = { takenAt: '2026-07-01T00:00:00Z', heightCm: null, weightKg: 78 };
  expect(latestMeasures([july, june])).toEqual({
    heightCm: { value: 170, takenAt: june.takenAt },
    weightKg: { value: 78, takenAt: july.takenAt },
  });
});

test.each([
  ['AU', '1948-03-01', '2034-01-07'],
  ['AU', '2020-05-02', '2045-05-02'],
  ['NZ', '2020-05-02', '2037-01-07'],
])(
  'in %s, the record of someone born %s and last seen on 7 January 2027 is kept until %s',
  (country, dob, until) => expect(keepUntil(country, dob, '2027-01-07')).toBe(until),
);
