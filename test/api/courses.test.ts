import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accepted } from '../../dev/caller';
import { startApi } from '../support/api';
import { courseEdit, lessonNamed } from '../support/learning';

let clock = Date.now();
const api = await startApi({ now: () => new Date(clock) });
const admin = await api.account({ role: 'admin' });

const save = async (course) => ({
  ...(await accepted(admin.put(`/admin/courses/${course.id}`, course))),
  id: course.id,
});
const publish = (fields) => save({ id: randomUUID(), ...courseEdit(fields) });
const report = (learner, course, body) => accepted(learner.post(`/courses/${course.id}/progress`, body));
const finish = (learner, course, place) =>
  report(learner, course, { lessonId: course.lessons[place].id, done: true });
const list = async (learner, path) => (await accepted(learner.get(path))).items;
const enrolmentIn = async (learner, course) =>
  (await accepted(learner.get(`/courses/${course.id}`))).enrolment;

describe('finishing a course', () => {
  test('credits its hours, certificate and badges only when every lesson is done', async () => {
    const [learner, course] = await Promise.all([api.account(), publish()]);
    expect(await finish(learner, course, 1)).toMatchObject({
      credit: null,
      enrolment: { status: 'in_progress', lessonsDone: 1 },
    });
    expect(await list(learner, '/cpd')).toEqual([]);

    const { credit, enrolment } = await finish(learner, course, 0);
    expect(enrolment).toMatchObject({
      status: 'completed',
      lessonsDone: 2,
      certificateId: credit.certificateId,
    });
    expect(credit.badges.map(({ code }) => code)).toEqual(['first_course', 'seating']);
    expect(await list(learner, '/cpd')).toMatchObject([{ source: 'course', hours: 2, refId: course.id }]);
  });

  test('credits once when two devices race and then repeat themselves', async () => {
    const [phone, course] = await Promise.all([api.account(), publish()]);
    const tablet = await api.signIn(phone.user);
    await finish(phone, course, 0);
    const replies = await Promise.all(
      [phone, tablet, phone, tablet, phone, tablet].map((device) => finish(device, course, 1)),
    );
    replies.push(await finish(tablet, course, 1));

    expect(replies.filter(({ credit }) => credit)).toHaveLength(1);
    expect(new Set(replies.map(({ enrolment }) => enrolment.certificateId)).size).toBe(1);
    expect(await list(phone, '/cpd')).toMatchObject([{ hours: 2 }]);
    expect(await list(phone, '/certificates')).toMatchObject([{ title: course.title, hours: 2 }]);
  });

  test('loses neither lesson when two devices each finish a different one at once', async () => {
    const [learner, course] = await Promise.all([api.account(), publish()]);
    await Promise.all([finish(learner, course, 0), finish(learner, course, 1)]);
    expect(await list(learner, '/cpd')).toMatchObject([{ hours: 2 }]);
  });
});

describe('progress', () => {
  test('follows its learner to another device, and reaches nobody else', async () => {
    const [learner, stranger, course] = await Promise.all([api.account(), api.account(), publish()]);
    const place = { lessonId: course.lessons[1].id, block: 3 };
    await report(learner, course, place);
    expect(await enrolmentIn(await api.signIn(learner.user), course)).toMatchObject(place);
    expect(await enrolmentIn(stranger, course)).toBeNull();
  });

  test('counts no more time than has passed on the server', async () => {
    const [learner, course] = await Promise.all([api.account(), publish()]);
    const spend = async (seconds) =>
      (await report(learner, course, { lessonId: course.lessons[0].id, seconds })).enrolment.secondsSpent;
    expect(await spend(600)).toBe(0);
    clock += 30_000;
    expect(await spend(10)).toBe(10);
    expect(await spend(10)).toBe(10);
    clock += 20_000;
    expect(await spend(3600)).toBe(30);
  });

  test('refuses a lesson of another course', async () => {
    const [learner, course, other] = await Promise.all([api.account(), publish(), publish()]);
    const reply = await learner.post(`/courses/${course.id}/progress`, {
      lessonId: other.lessons[0].id,
      done: true,
    });
    expect(reply.statusCode).toBe(404);
    expect(await enrolmentIn(learner, course)).toBeNull();
  });
});

describe('editing a course', () => {
  test('keeps progress through reordering, rewording and adding lessons', async () => {
    const [learner, course] = await Promise.all([api.account(), publish()]);
    const [pelvis, trunk] = course.lessons;
    await finish(learner, course, 0);
    await save({ ...course, lessons: [lessonNamed('Goals'), trunk, { ...pelvis, title: 'The pelvis' }] });
    expect(await enrolmentIn(learner, course)).toMatchObject({
      doneLessonIds: [pelvis.id],
      status: 'in_progress',
    });
  });

  test('lets a learner finish after their only unfinished lesson is removed', async () => {
    const [learner, course] = await Promise.all([api.account(), publish()]);
    await finish(learner, course, 0);
    await save({ ...course, lessons: [course.lessons[0]] });
    expect((await finish(learner, course, 0)).credit.hours).toBe(2);
  });

  test('neither undoes a completion nor credits it again', async () => {
    const [learner, course] = await Promise.all([api.account(), publish({ lessons: [lessonNamed('Only')] })]);
    await finish(learner, course, 0);
    const rewritten = await save({
      ...course,
      title: 'Second edition',
      cpdHours: 5,
      lessons: [lessonNamed('New')],
    });
    expect(await enrolmentIn(learner, course)).toMatchObject({ status: 'completed', hoursEarned: 2 });
    expect((await finish(learner, rewritten, 0)).credit).toBeNull();
    expect(await list(learner, '/certificates')).toMatchObject([{ title: course.title, hours: 2 }]);
  });

  test('retiring hides it from newcomers, while those who began it finish and keep their certificate', async () => {
    const [learner, newcomer, course] = await Promise.all([api.account(), api.account(), publish()]);
    await finish(learner, course, 0);
    await save({ ...course, active: false });

    expect((await list(newcomer, '/courses')).map(({ id }) => id)).not.toContain(course.id);
    expect(
      (await newcomer.post(`/courses/${course.id}/progress`, { lessonId: course.lessons[0].id })).statusCode,
    ).toBe(404);
    await finish(learner, course, 1);
    expect((await admin.delete(`/admin/courses/${course.id}`)).json().code).toBe('in_use');
    expect(await list(learner, '/certificates')).toMatchObject([{ title: course.title }]);
    expect(await list(admin, `/admin/courses?show=hidden&sort=-completed&q=${course.title}`)).toMatchObject([
      { lessonCount: 2, started: 1, completed: 1 },
    ]);
  });

  test('deletes a course that nobody has begun, and logs each change', async () => {
    const course = await publish();
    await save({ ...course, active: false });
    await accepted(admin.delete(`/admin/courses/${course.id}`));
    const log = await api.sql('SELECT action FROM audit_log WHERE subject = $1 ORDER BY id', [course.title]);
    expect(log.map(({ action }) => action)).toEqual([
      'Added a course',
      'Retired a course',
      'Deleted a course',
    ]);
    expect((await admin.get(`/admin/courses/${course.id}`)).statusCode).toBe(404);
  });

  const withBlock = (block) => ({ lessons: [lessonNamed('One', { blocks: [block] })] });
  const answer = { text: 'Yes', correct: false, feedback: '' };
  const twin = lessonNamed('Twin');
  test.each([
    ['no lessons', { lessons: [] }, 'lessons'],
    ['two lessons with one id', { lessons: [twin, twin] }, 'lessons'],
    ['no hours', { cpdHours: 0 }, 'cpdHours'],
    ['a cover on another host', { coverUrl: 'https://pictures.example/a.png' }, 'coverUrl'],
    [
      'a script as a video',
      withBlock({ kind: 'video', url: 'javascript:alert(1)', caption: 'A' }),
      'lessons.0.blocks.0.url',
    ],
    [
      'no right answer',
      withBlock({ kind: 'question', prompt: 'Is it?', answers: [answer, answer] }),
      'lessons.0.blocks.0.answers',
    ],
  ])('refuses %s, naming the field', async (_, fields, field) => {
    const reply = await admin.put(`/admin/courses/${randomUUID()}`, courseEdit(fields));
    expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([422, [field]]);
  });
});
