import { randomUUID } from 'node:crypto';

export const lessonNamed = (title, fields = {}) => ({
  id: randomUUID(),
  title,
  minutes: 10,
  blocks: [{ kind: 'text', text: `All about ${title}.` }],
  ...fields,
});

/** What the admin's editor would save: a published 2-hour course of two lessons. */
export const courseEdit = (fields = {}) => ({
  title: `Test course ${randomUUID().slice(0, 8)}`,
  kind: 'course',
  subject: 'seating',
  summary: 'A course made for one test.',
  cpdHours: 2,
  coverUrl: null,
  badgeId: 'seating',
  active: true,
  lessons: [lessonNamed('Pelvis'), lessonNamed('Trunk')],
  ...fields,
});

/** A published hour-long webinar, far enough ahead that it is nobody's next one. */
export const webinarEdit = (fields = {}) => ({
  title: `Test webinar ${randomUUID().slice(0, 8)}`,
  presenter: 'Test Presenter',
  summary: 'A webinar made for one test.',
  day: '2099-03-10',
  time: '12:30',
  timeZone: 'Australia/Sydney',
  durationMin: 60,
  cpdHours: 1,
  roomName: 'test-room',
  recordingUrl: null,
  coverUrl: null,
  active: true,
  ...fields,
});
