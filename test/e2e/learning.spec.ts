import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { randomUUID } from 'node:crypto';
import { VIDEO_FILE } from '../../dev/samples/learning/video/shots';
import { courseEdit, webinarEdit } from '../support/learning';
import { pdfText } from '../support/pdf';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { downloadBytes, giveFile } from './support/files';
import { button, card, choose, expect, field, heading, SIZES, test } from './support/test';

const POSTURE = 'Foundations of seated posture';

const group = (scope, name) => scope.getByRole('group', { name, exact: true });
const agree = (page, action) => button(page.getByRole('dialog'), action).click();
const courseNamed = async (account, name) =>
  (await account.get('/courses')).items.find(({ title }) => title === name);

async function upload(page, label, path) {
  await giveFile(page, label, basename(path), await readFile(path));
  await expect(page.getByRole('button', { name: /^Remove .*\.(mp4|webp)$/ }).last()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toHaveCount(0);
}

test('Acceptance check 8: finishing the last lesson of a 2-hour course adds 2 hours and a certificate', async ({
  page,
}) => {
  const learner = await newAccount();
  await openAs(page, learner, '/learning');
  await card(page, POSTURE).click();
  await button(page, 'Start').click();
  for (const number of [1, 2, 3, 4]) {
    await expect(page.getByText(`Lesson ${number} of 5`)).toBeVisible();
    await button(page, 'Complete lesson').click();
  }
  await expect(button(page, 'Finish course')).toBeVisible();
  expect((await learner.get('/cpd')).items).toEqual([]);
  await button(page, 'Finish course').click();

  await expect(heading(page, 'Well done')).toBeVisible();
  await expect(page.getByText('First course', { exact: true })).toBeVisible();
  expect(await pdfText(await downloadBytes(page, button(page, 'Download certificate')))).toContain(POSTURE);

  await button(page, 'Open CPD log').click();
  await expect(page.getByRole('progressbar', { name: /^2 of 20/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /PDF/ }).and(card(page, POSTURE))).toHaveCount(1);
});

test('a lesson resumes at the same passage on another device, and counts only time in the foreground', async ({
  page,
  anotherDevice,
}) => {
  const learner = await newAccount();
  const { id, lessons } = await courseNamed(learner, POSTURE);
  const reports = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'POST' &&
      request.url().endsWith('/progress') &&
      reports.push(request.postDataJSON()),
  );
  const reported = () => reports.reduce((sum, { seconds }) => sum + seconds, 0);
  const show = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

  await page.clock.install();
  await openAs(page, learner, `/learning/courses/${id}/lessons/${lessons[1].id}`);
  await heading(page, 'Three directions').evaluate((passage) => passage.scrollIntoView());
  await expect.poll(async () => (await courseNamed(learner, POSTURE)).enrolment?.block).toBe(2);

  await show('hidden');
  await page.clock.runFor('10:00');
  await show('visible');
  await page.clock.runFor('00:30');
  await expect.poll(reported).toBeGreaterThanOrEqual(30);

  const phone = await anotherDevice({ viewport: SIZES.phone });
  await openAs(phone, learner, '/learning');
  await button(phone, 'Continue').click();
  await expect(heading(phone, 'Three directions')).toBeInViewport();
  await expect(phone.getByText('The pelvis is the base')).not.toBeInViewport();
  expect(reported()).toBeLessThan(300);

  await button(phone, 'Lessons').click();
  await card(phone, 'From findings to supports').click();
  await expect(phone.locator('video')).toHaveJSProperty('duration', 36);
});

test('an admin writes, edits and retires a course, and a clinician keeps their progress', async ({
  page,
  anotherDevice,
}) => {
  const { title } = courseEdit();
  await openAs(page, await sampleAccount('admin'), `/admin/courses?q=${title}`);
  await button(page, 'Add course').click();
  await field(page, 'Title').fill(title);
  await field(page, 'CPD hours').fill('1,5');
  await upload(page, 'Upload a picture', 'assets/icon.png');
  await page.getByRole('switch', { name: 'Published' }).click();
  await field(page, 'Lesson title').fill('Heels');
  await field(page, 'Text').fill('Keep them **clear** of the <bed>.');
  await button(page, 'Add part').click();
  await button(page, 'Question').click();
  await field(page, 'Question').fill('Is a pillow under the heel enough?');
  await field(group(page, 'Answer 1'), 'Answer').fill('No');
  await field(group(page, 'Answer 2'), 'Feedback').fill('The heel still takes load.');
  await button(page, 'Save').click();
  await expect(group(page, 'Answer 2').getByText('Write the answer.')).toBeVisible();
  await field(group(page, 'Answer 2'), 'Answer').fill('Yes');
  await card(page, /^Heels/).click();
  await button(page, 'Add lesson').click();
  await field(page, 'Lesson title').fill('Sacrum');
  await field(page, 'Text').fill('Raise the knees first.');
  await button(page, 'Save').click();
  await expect(card(page, title)).toBeVisible();

  const phone = await anotherDevice({ viewport: SIZES.phone });
  await openAs(phone, await newAccount(), '/learning');
  await expect(card(phone, title)).toContainText('1.5 CPD hours');
  await card(phone, title).click();
  await button(phone, 'Start').click();
  await expect(phone.getByText('Keep them clear of the <bed>.')).toBeVisible();
  await phone.getByRole('radio', { name: 'Yes' }).click();
  await expect(phone.getByText('The heel still takes load.')).toBeVisible();
  await button(phone, 'Complete lesson').click();
  await expect(heading(phone, 'Sacrum')).toBeVisible();

  await card(page, title).click();
  await button(page, 'Delete').click();
  await agree(page, 'Delete');
  await expect(page.getByText('People have begun this course.')).toBeVisible();
  await card(page, /^Heels/).click();
  await button(page, 'Move Lesson 2 up').click();
  await expect(field(page, 'Question')).toHaveValue('Is a pillow under the heel enough?');
  await page.getByRole('switch', { name: 'Published' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('row', { name: title })).toContainText('Not published');
  expect(await courseNamed(await sampleAccount('empty'), title)).toBeUndefined();

  await phone.reload();
  await expect(phone.getByText('Lesson 1 of 2')).toBeVisible();
  await expect(phone.getByText('Raise the knees first.')).toBeVisible();
  await button(phone, 'Finish course').click();
  await expect(heading(phone, 'Well done')).toBeVisible();
});

test('an admin schedules, moves, runs and publishes a webinar, and a clinician in Perth follows it', async ({
  page,
  anotherDevice,
}) => {
  test.slow();
  const { title } = webinarEdit();
  await openAs(page, await sampleAccount('admin'), `/admin/webinars?q=${title}`);
  await button(page, 'Add webinar').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Presenter').fill('Test Presenter');
  await field(page, 'Date').fill('10/03/2099');
  await field(page, 'Start time').fill('2.30pm');
  await choose(page, 'Time zone', 'Auckland');
  await button(page, 'Save').click();
  await expect(page.getByText('Tue 10 Mar, 2:30 pm NZDT')).toBeVisible();
  await card(page, title).click();

  const viewer = await newAccount({ name: 'Perth Viewer', region: 'AU-WA' });
  const phone = await anotherDevice({ viewport: SIZES.phone, timezoneId: 'Australia/Perth' });
  await phone.clock.install();
  await openAs(phone, viewer, '/learning?tab=webinars');
  await card(phone, title).click();
  await expect(phone.getByText('Tue 10 Mar, 9:30 am AWST')).toBeVisible();
  await button(phone, 'Register').click();
  await expect(button(phone, 'Cancel registration')).toBeVisible();
  expect(String(await downloadBytes(phone, button(phone, 'Add to calendar')))).toContain(
    'DTSTART:20990310T013000Z',
  );

  await button(page, 'Edit').click();
  await field(page, 'Start time').fill('4 pm');
  await upload(page, 'Upload a video', VIDEO_FILE);
  await button(page, 'Save').click();
  await button(page, 'Go live').click();
  await agree(page, 'Go live');
  const inbox = async () => (await viewer.get('/notifications')).items.map((notice) => notice.title);
  await expect.poll(inbox).toEqual([`Live now: ${title}`, `New time: ${title}`]);

  await button(phone, 'Join now').click();
  await expect(phone.locator('video')).toHaveJSProperty('paused', false);
  await expect(phone.getByText('45 more minutes earn 1 CPD hour')).toBeVisible();
  await expect.poll(() => phone.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(1.5);
  await Promise.all([phone.waitForResponse('**/presence'), phone.clock.fastForward('00:15')]);

  await button(page, 'End webinar').click();
  await agree(page, 'End webinar');
  await expect(page.getByRole('row', { name: 'Perth Viewer' })).toContainText('Under 75%');
  await expect(button(page, 'Reopen room')).toBeVisible();
  await phone.clock.fastForward('00:15');
  await expect(heading(phone, 'This webinar has ended')).toBeVisible();
  await button(phone, 'Details').click();
  await expect(group(phone, 'Recording').locator('video')).toHaveJSProperty('duration', 36);

  await phone.context().setOffline(true);
  await expect(heading(phone, "You're offline")).toBeVisible();
});

test('an admin deletes a webinar, and those registered are told', async ({ page }) => {
  const [admin, viewer] = await Promise.all([sampleAccount('admin'), newAccount()]);
  const { id, title } = await admin.put(`/admin/webinars/${randomUUID()}`, webinarEdit());
  await viewer.put(`/webinars/${id}/registration`);
  await openAs(page, admin, `/admin/webinars/${id}`);
  await button(page, 'Delete').click();
  await agree(page, 'Delete');
  await expect(heading(page, 'Webinars')).toBeVisible();
  expect((await viewer.get('/notifications')).items).toMatchObject([{ title: `Cancelled: ${title}` }]);
  expect((await viewer.get('/webinars')).items.map((webinar) => webinar.id)).not.toContain(id);
});

test('a recording resumes at its last position after a reload', async ({ page }) => {
  const video = page.locator('video');
  await page.clock.install();
  await openAs(page, await newAccount(), '/learning?tab=webinars');
  await card(page, 'What a pressure map').click();
  await expect(async () => {
    await expect(video).toHaveJSProperty('readyState', 4);
    await video.evaluate((element) => (element.currentTime = 7));
    await page.clock.runFor(2000);
    // The position is written asynchronously, so a reload can come too early. `toPass` then tries again.
    await page.reload();
    await expect(video).toHaveJSProperty('currentTime', 7, { timeout: 5000 });
  }).toPass({ timeout: 45_000 });
});
