import { array, assert, integer, property, tuple } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { minutesRequired, NO_PRESENCE, secondsPresent, withBeat } from '@domain/learning/attendance';
import { lessonToResume } from '@domain/learning/progress';
import { instantOf, parseTypedTime } from '@domain/learning/schedule';
import { formatStart, phaseOf } from '@domain/learning/timetable';

const presentFor = (beats) =>
  secondsPresent(
    beats.reduce(
      (presence, [visit, second]) => withBeat(presence, visit, new Date(second * 1000)),
      NO_PRESENCE,
    ),
  );

describe('presence', () => {
  test('bridges a gap of 90 seconds, and not one of 91', () => {
    expect(
      presentFor([
        ['a', 0],
        ['a', 90],
      ]),
    ).toBe(90);
    expect(
      presentFor([
        ['a', 0],
        ['a', 91],
      ]),
    ).toBe(0);
  });

  test('leaves out even a short time between leaving and rejoining', () => {
    expect(
      presentFor([
        ['a', 0],
        ['a', 15],
        ['b', 30],
        ['b', 45],
      ]),
    ).toBe(30);
  });

  test('counts each minute once, however visits overlap', () => {
    const visit = tuple(integer({ min: 0, max: 50 }), integer({ min: 0, max: 20 }));
    assert(
      property(array(visit, { maxLength: 8 }), (visits) => {
        const minutes = (from, length) => Array.from({ length }, (_, step) => from + step);
        const beats = visits.flatMap(([from, length], id) =>
          minutes(from, length + 1).map((minute) => [id, minute * 60]),
        );
        const covered = new Set(visits.flatMap(([from, length]) => minutes(from, length)));
        expect(presentFor(beats.sort((a, b) => a[1] - b[1]))).toBe(covered.size * 60);
      }),
    );
  });

  test('never states fewer minutes than are needed', () => {
    expect([60, 45, 30].map(minutesRequired)).toEqual([45, 34, 23]);
  });
});

describe('Continue', () => {
  const lessons = ['a', 'b', 'c'].map((id) => ({ id }));
  test.each([
    ['the first lesson of a new course', null, 'a'],
    ['the lesson that was left unfinished', { lessonId: 'c', doneLessonIds: ['a'] }, 'c'],
    ['the one after a finished lesson', { lessonId: 'a', doneLessonIds: ['a'] }, 'b'],
    ['a lesson that was skipped', { lessonId: 'c', doneLessonIds: ['b', 'c'] }, 'a'],
    [
      'the first unfinished one when the open lesson was removed',
      { lessonId: 'x', doneLessonIds: ['a'] },
      'b',
    ],
    ['the last when nothing is left', { lessonId: 'x', doneLessonIds: ['a', 'b', 'c'] }, 'c'],
  ])('opens %s', (_, enrolment, id) => {
    expect(lessonToResume({ lessons, enrolment }).id).toBe(id);
  });
});

describe('the timetable', () => {
  test.each([
    ['2027-01-12', 'Australia/Sydney', '2027-01-12T01:30:00.000Z', 'Tue 12 Jan, 12:30 pm AEDT'],
    ['2027-06-15', 'Australia/Sydney', '2027-06-15T02:30:00.000Z', 'Tue 15 Jun, 12:30 pm AEST'],
    ['2027-01-12', 'Australia/Perth', '2027-01-12T04:30:00.000Z', 'Tue 12 Jan, 12:30 pm AWST'],
    ['2027-01-12', 'Pacific/Auckland', '2027-01-11T23:30:00.000Z', 'Tue 12 Jan, 12:30 pm NZDT'],
  ])('12:30 on %s in %s', (day, timeZone, instant, words) => {
    expect(instantOf({ day, time: '12:30', timeZone }).toISOString()).toBe(instant);
    expect(formatStart(instant, timeZone)).toBe(words);
  });

  test('reads times as people type them, and refuses doubtful ones', () => {
    expect(['12:30 pm', '12am', '7.15 P.M.', '19:05', '9:00'].map(parseTypedTime)).toEqual([
      '12:30',
      '00:00',
      '19:15',
      '19:05',
      '09:00',
    ]);
    expect(['7', '2:30', '', '24:00', '13 pm', '9:60', 'noon'].filter(parseTypedTime)).toEqual([]);
  });

  test('a webinar that starts late stays upcoming until its slot has passed', () => {
    const webinar = { status: 'scheduled', startsAt: '2027-01-12T01:00:00Z', durationMin: 60 };
    expect(phaseOf(webinar, new Date('2027-01-12T01:59:00Z'))).toBe('upcoming');
    expect(phaseOf(webinar, new Date('2027-01-12T02:00:00Z'))).toBe('over');
  });
});
