import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { RefreshControl } from 'react-native';
import { courseEdit, lessonNamed, webinarEdit } from '../support/learning';
import { newPhone, press, visit } from './support';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const lesson = lessonNamed('Pelvis');
const course = {
  ...courseEdit({ title: 'Seated posture', lessons: [lesson] }),
  id: randomUUID(),
  lessonCount: 1,
  enrolment: null,
};

/** Returns the route's items, which the test can change. */
function addListRoute(phone, path, items = []) {
  phone.api.route('GET', path, () => ({ items, next: null }));
  return items;
}

test('Acceptance check 8: the CPD log lists the certificate after going back to it from a finished course', async () => {
  const phone = newPhone();
  const certificates = addListRoute(phone, '/certificates');
  let enrolment = { status: 'in_progress', doneLessonIds: [], lessonsDone: 0, lessonId: lesson.id, block: 0 };
  phone.api.route('GET', '/courses/:id', () => ({ ...course, enrolment }));
  phone.api.route('POST', '/courses/:id/progress', ({ body }) => {
    if (!body.done) return { enrolment, credit: null };
    const certificateId = randomUUID();
    certificates.push({
      id: certificateId,
      source: 'course',
      title: course.title,
      hours: 2,
      date: '2027-01-07',
    });
    enrolment = { ...enrolment, status: 'completed', certificateId };
    return { enrolment, credit: { certificateId, hours: 2, badges: [] } };
  });
  await phone.launchSignedIn();
  await visit('Cpd');
  await screen.findByText('Certificates');

  await visit('Lesson', { courseId: course.id, lessonId: lesson.id });
  await press('Finish course');
  await screen.findByText('Well done');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: 'Certificate of completion, Seated posture, PDF' }),
  ).toBeTruthy();
});

test('pulling down refetches the courses', async () => {
  const phone = newPhone();
  const courses = addListRoute(phone, '/courses');
  await phone.launchSignedIn();
  await visit('Learning');
  await screen.findByText('No courses yet');

  courses.push(course);
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(await screen.findByRole('heading', { name: 'Seated posture' })).toBeTruthy();
});

test('the screen is kept awake in a live room, and not before', async () => {
  const webinar = {
    ...webinarEdit(),
    id: randomUUID(),
    status: 'live',
    startsAt: '2027-01-07T01:00:00Z',
    secondsAttended: 0,
    certificateId: null,
  };
  const phone = newPhone({}, { liveRoom: { View: () => null } });
  phone.api.route('GET', '/webinars/:id', () => webinar);
  phone.api.route('POST', '/webinars/:id/presence', () => webinar);
  await phone.launchSignedIn();
  await visit('Webinar', { webinarId: webinar.id });
  await screen.findByRole('button', { name: 'Join now' });
  expect(useKeepAwake).not.toHaveBeenCalled();

  await press('Join now');
  expect(useKeepAwake).toHaveBeenCalled();
});
