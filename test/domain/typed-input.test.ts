import { describe, expect, test } from 'vitest';
import { clientSearchText } from '@domain/clients/search';
import { ageOn, formatDay, parseTypedDay } from '@domain/dates';
import { parseTypedNumber } from '@domain/numbers';
import { initials, matcher } from '@domain/text';

describe('a typed date', () => {
  test.each([
    '03/04/1938',
    '3/4/1938',
    '3.4.1938',
    '03-04-1938',
    '03041938',
    ' 3 Apr 1938 ',
    '3rd April, 1938',
    'April 3, 1938',
    'Apr. 3rd 1938',
    '1938-04-03',
  ])('"%s" is 3 April 1938', (typed) => expect(parseTypedDay(typed)).toBe('1938-04-03'));

  test.each(['31/02/1938', '29/02/1939', '04/13/1938', '3/4/38', '3 Ju 1938', '1938', ''])(
    '"%s" is not read',
    (typed) => expect(parseTypedDay(typed)).toBeNull(),
  );

  test('is shown as the same day', () => expect(formatDay('1948-03-01')).toBe('1 Mar 1948'));
});

test.each([
  ['1948-03-04', '2027-03-03', 78],
  ['1948-03-04', '2027-03-04', 79],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('someone born on %s is, on %s, %i', (dob, day, age) => expect(ageOn(dob, day)).toBe(age));

describe('a typed number', () => {
  test.each(['72.5', '72,5', ' 72.50 ', '72,5 kg', '72.5KG'])('"%s" is 72.5', (typed) =>
    expect(parseTypedNumber(typed, 'kg')).toBe(72.5),
  );

  test.each(['', ' ', '7,2,5', '1,250', '160 lb', '1e2', 'kg'])('"%s" is not read', (typed) =>
    expect(parseTypedNumber(typed, 'kg')).toBeNull(),
  );
});

test.each([
  ['otaki', ['Ōtaki Sample']],
  ['sample otaki', ['Ōtaki Sample']],
  ['O’Sample', ["O'Sample Two"]],
  ['osample', ["O'Sample Two"]],
  ['430111222', ['Ōtaki Sample']],
  ['nobody', []],
])('searching for "%s" finds %j', (query, names) => {
  const clients = [
    { displayName: 'Ōtaki Sample', identifier: '430 111 222' },
    { displayName: "O'Sample Two" },
  ];
  const found = clients.filter((client) => matcher(query)(clientSearchText(client)));
  expect(found.map(({ displayName }) => displayName)).toEqual(names);
});

test('initials come from the first and last names', () =>
  expect(initials('ōriwa te (Kuia) Rangi')).toBe('ŌR'));
