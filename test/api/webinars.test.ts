import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { watchTimetable } from '@server/features/webinars/webinars.jobs';
import { accepted } from '../../dev/caller';
import { startApi } from '../support/api';
import { webinarEdit } from '../support/learning';

const START = Date.parse('2099-03-10T12:30:00+11:00');
const DAY = 24 * 60;

/** Minutes from the webinar's start. */
let minute = 0;
beforeEach(() => void (minute = -7 * DAY));

const api = await startApi({ now: () => new Date(START + minute * 60_000) });

/** An account that signs in again whenever the clock has outrun its token. */
async function person(fields) {
  let caller = await api.account(fields);
  return async (verb, path, body) => {
    const reply = await caller[verb](path, body);
    if (reply.statusCode !== 401) return reply;
    caller = await api.signIn(caller.user);
    return caller[verb](path, body);
  };
}

const admin = await person({ role: 'admin' });
const save = (webinar) => accepted(admin('put', `/admin/webinars/${webinar.id}`, webinar));
const schedule = (fields) => save({ id: randomUUID(), ...webinarEdit(fields) });
const setStatus = ({ id }, status) => accepted(admin('put', `/admin/webinars/${id}/status`, { status }));
const register = (who, { id }) => accepted(who('put', `/webinars/${id}/registration`));
const list = async (who, path) => (await accepted(who('get', path))).items;
const news = async (who) =>
  (await list(who, '/notifications')).map(({ title }) => title.split(':')[0]).reverse();

async function liveWebinar(fields) {
  minute = 0;
  return setStatus(await schedule(fields), 'live');
}

/** Each visit is `[from, to]` in minutes. Visits that overlap send their beats at the same moment. */
async function attend(who, { id }, ...visits) {
  const ids = visits.map(() => randomUUID());
  for (minute = visits[0][0]; minute <= visits.at(-1)[1]; minute += 1) {
    const open = ids.filter((_, visit) => minute >= visits[visit][0] && minute <= visits[visit][1]);
    await Promise.all(open.map((visitId) => accepted(who('post', `/webinars/${id}/presence`, { visitId }))));
  }
  return accepted(who('get', `/webinars/${id}`));
}

async function watchAt(...minutes) {
  for (minute of minutes)
    await Promise.all([watchTimetable.run(api.services), watchTimetable.run(api.services)]);
}

describe('attendance at a 60-minute webinar', () => {
  test.each([
    ['45 minutes earns the hour', [[0, 45]], 45, 1],
    ['44 minutes does not', [[0, 44]], 44, 0],
    [
      'a rejoin adds up to 45',
      [
        [0, 20],
        [35, 60],
      ],
      45,
      1,
    ],
    [
      'the minute between leaving and rejoining does not count',
      [
        [0, 20],
        [21, 45],
      ],
      44,
      0,
    ],
    [
      'a second device adds only what the first missed',
      [
        [0, 30],
        [5, 44],
      ],
      44,
      0,
    ],
    [
      'two devices that pass the mark together earn it once',
      [
        [0, 47],
        [0, 47],
      ],
      47,
      1,
    ],
  ])('%s', async (_, visits, minutes, earned) => {
    const [viewer, webinar] = [await person(), await liveWebinar()];
    const { secondsAttended, certificateId } = await attend(viewer, webinar, ...visits);
    expect(secondsAttended).toBe(minutes * 60);
    expect(await list(viewer, '/certificates')).toHaveLength(earned);
    expect(await list(viewer, '/cpd')).toMatchObject(
      earned ? [{ source: 'webinar', hours: 1, interactive: true, certificateId }] : [],
    );
  });

  test('counts nothing before it goes live or after it ends', async () => {
    const [viewer, webinar] = [await person(), await schedule()];
    const beat = async () =>
      (await viewer('post', `/webinars/${webinar.id}/presence`, { visitId: randomUUID() })).json().code;
    expect(await beat()).toBe('not_live');
    await setStatus(webinar, 'ended');
    expect(await beat()).toBe('not_live');
  });

  test('credits those who stayed to an early finish once the length is corrected, and withdrawing keeps it', async () => {
    const [viewer, webinar] = [await person({ name: 'Stayed On' }), await liveWebinar()];
    await attend(viewer, webinar, [0, 15]);
    await setStatus(webinar, 'ended');
    await save({ ...webinar, durationMin: 20, cpdHours: 0.25, active: false });
    await api.runQueuedJobs();

    expect((await admin('delete', `/admin/webinars/${webinar.id}`)).json().code).toBe('in_use');
    expect(await list(viewer, '/certificates')).toMatchObject([{ title: webinar.title, hours: 0.25 }]);
    expect((await viewer('get', `/webinars/${webinar.id}`)).statusCode).toBe(200);
    expect((await admin('get', `/webinars/${webinar.id}`)).statusCode).toBe(404);
    expect(await list(admin, `/admin/webinars/${webinar.id}/attendance`)).toMatchObject([
      { name: 'Stayed On', secondsAttended: 900, credited: true },
    ]);
    expect(await list(admin, `/admin/webinars?show=ended&sort=-attended&q=${webinar.title}`)).toMatchObject([
      { registered: 0, attended: 1, credited: 1 },
    ]);
  });

  test('starts from nothing when an ended webinar is held again', async () => {
    const [viewer, webinar] = [await person(), await liveWebinar()];
    await attend(viewer, webinar, [0, 3]);
    expect(
      (await admin('put', `/admin/webinars/${webinar.id}`, { ...webinar, day: '2099-03-17' })).statusCode,
    ).toBe(422);
    await setStatus(webinar, 'ended');
    await save({ ...webinar, day: '2099-03-17' });
    expect(await accepted(viewer('get', `/webinars/${webinar.id}`))).toMatchObject({
      status: 'scheduled',
      secondsAttended: 0,
    });
  });

  test('a room that nobody closed ends an hour after its time', async () => {
    const webinar = await liveWebinar();
    const status = async () => (await accepted(admin('get', `/webinars/${webinar.id}`))).status;
    await watchAt(120);
    expect(await status()).toBe('live');
    await watchAt(121);
    expect(await status()).toBe('ended');
  });
});

describe('reminders', () => {
  test('come the day before, just before and on going live, once each and only to those who asked', async () => {
    const [keen, withdrawn, muted] = [
      await person(),
      await person(),
      await person({ notifyTopics: ['update'] }),
    ];
    const webinar = await schedule();
    for (const who of [keen, keen, withdrawn, muted]) await register(who, webinar);
    await accepted(withdrawn('delete', `/webinars/${webinar.id}/registration`));

    await watchAt(-DAY - 1);
    expect(await news(keen)).toEqual([]);
    await watchAt(-DAY, -600, -16);
    expect(await list(keen, '/notifications')).toMatchObject([
      {
        topic: 'webinar',
        body: 'It starts Tue 10 Mar, 12:30 pm AEDT.',
        link: `/learning/webinars/${webinar.id}`,
      },
    ]);
    await watchAt(-15, -1);
    for (const status of ['live', 'live', 'ended', 'live']) await setStatus(webinar, status);
    await api.runQueuedJobs();

    expect(await news(keen)).toEqual(['Coming up', 'Starting soon', 'Live now']);
    expect([await news(withdrawn), await news(muted)]).toEqual([[], []]);
  });

  test('give the time in the zone where each person practises', async () => {
    const [perth, auckland, webinar] = [
      await person({ region: 'AU-WA' }),
      await person({ region: 'NZ-AUK' }),
      await schedule(),
    ];
    for (const who of [perth, auckland]) await register(who, webinar);
    await watchAt(-DAY);
    expect(await list(perth, '/notifications')).toMatchObject([
      { body: 'It starts Tue 10 Mar, 9:30 am AWST.' },
    ]);
    expect(await list(auckland, '/notifications')).toMatchObject([
      { body: 'It starts Tue 10 Mar, 2:30 pm NZDT.' },
    ]);
  });

  test('follow a webinar that is moved, and ignore one that is only reworded', async () => {
    const [viewer, webinar] = [await person(), await schedule()];
    await register(viewer, webinar);
    await watchAt(-DAY);
    await save({ ...webinar, summary: 'Reworded.' });
    await watchAt(-600);
    await save({ ...webinar, day: '2099-03-13' });
    await watchAt(-15, -1);
    expect(await news(viewer)).toEqual(['Coming up', 'New time']);
    await watchAt(2 * DAY, 3 * DAY - 15);
    expect(await news(viewer)).toEqual(['Coming up', 'New time', 'Coming up', 'Starting soon']);
  });

  test.each([
    ['withdrawn', (webinar) => save({ ...webinar, active: false })],
    ['deleted', ({ id }) => accepted(admin('delete', `/admin/webinars/${id}`))],
  ])('give way to one notice when it is %s', async (_, cancel) => {
    const [viewer, webinar] = [await person(), await schedule()];
    await register(viewer, webinar);
    await cancel(webinar);
    await watchAt(-DAY, -15);
    expect(await news(viewer)).toEqual(['Cancelled']);
  });
});

describe('scheduling', () => {
  test('the calendar file holds the instant, keeps its id when moved, and keeps a title as text', async () => {
    const webinar = await schedule({ title: 'Whānau; tilt, recline\nEND:VEVENT' });
    const lines = async () => (await admin('get', `/webinars/${webinar.id}/calendar`)).body.split('\r\n');
    const uid = `UID:${webinar.id}@plumbline.test`;
    expect(await lines()).toEqual(
      expect.arrayContaining([
        uid,
        'DTSTART:20990310T013000Z',
        'DURATION:PT60M',
        'SUMMARY:Whānau\\; tilt\\, recline\\nEND:VEVENT',
      ]),
    );
    await save({ ...webinar, timeZone: 'Australia/Perth' });
    expect(await lines()).toEqual(expect.arrayContaining([uid, 'DTSTART:20990310T043000Z', 'SEQUENCE:1']));
  });

  test.each([
    ['a time that daylight saving skips', { day: '2027-10-03', time: '02:30' }, 'time'],
    ['a time that is not one', { time: 'lunch' }, 'time'],
    ['a day that does not exist', { day: '2027-02-30' }, 'day'],
    ['an unknown zone', { timeZone: 'Mars/Olympus' }, 'timeZone'],
    ['a recording that is not on https', { recordingUrl: 'http://videos.example/a.mp4' }, 'recordingUrl'],
  ])('refuses %s', async (_, fields, field) => {
    const reply = await admin('put', `/admin/webinars/${randomUUID()}`, webinarEdit(fields));
    expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([422, [field]]);
  });
});
