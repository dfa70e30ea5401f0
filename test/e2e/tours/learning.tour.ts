import { newAccount, openAs, sampleAccount } from '../support/accounts';
import { button, card, expect } from '../support/test';
import { tour } from '../support/tour';

const expectHeading = (page, name) => expect(page.getByRole('heading', { name }).first()).toBeVisible();

tour('courses', async ({ page, look }) => {
  const learner = await newAccount();
  const course = (await learner.get('/courses')).items.find(
    ({ title }) => title === 'Foundations of seated posture',
  );
  for (const { id } of course.lessons.filter(({ title }) => title !== 'Read the pelvis')) {
    await learner.post(`/courses/${course.id}/progress`, { lessonId: id, done: true });
  }
  await openAs(page, learner, '/learning');
  await expectHeading(page, course.title);
  await look('learning');
  await card(page, course.title).click();
  await expectHeading(page, 'Lessons');
  await look('course');
  await button(page, 'Continue').click();
  await expectHeading(page, 'Three directions');
  await look('lesson');
  await page.getByRole('radio', { name: 'Under the left sitting bone' }).click();
  await page.getByRole('heading', { name: 'Try it' }).scrollIntoViewIfNeeded();
  await look('lesson-question');
  await button(page, 'Finish course').click();
  await expectHeading(page, 'What next');
  await look('course-finished');
});

tour('webinars', async ({ page, look }) => {
  await openAs(page, await newAccount(), '/learning?tab=webinars');
  await expectHeading(page, 'Upcoming');
  await look('webinars');
  await card(page, 'Hoisting in small homes').click();
  await button(page, 'Register').click();
  await expect(button(page, 'Cancel registration')).toBeVisible();
  await look('webinar');
  await button(page, 'Back').click();
  await card(page, 'What a pressure map').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await look('webinar-recording');
  await button(page, 'Back').click();
  await button(page, 'Join now').first().click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await look('webinar-room');
});

tour('admin of learning', async ({ page, look }) => {
  await openAs(page, await sampleAccount('admin'), '/admin/courses');
  await expect(card(page, 'Foundations of seated posture')).toBeVisible();
  await look('admin-courses');
  await card(page, 'Foundations of seated posture').click();
  await expectHeading(page, 'Details');
  await look('admin-course');
  await card(page, 'Read the pelvis').click();
  await page.getByRole('group', { name: 'Part 1' }).scrollIntoViewIfNeeded();
  await look('admin-lesson');
  await button(page, 'Back').click();
  await page.getByRole('link', { name: 'Webinars' }).click();
  await expect(card(page, 'What a pressure map')).toBeVisible();
  await look('admin-webinars');
  await card(page, 'What a pressure map').click();
  await expectHeading(page, 'Attendance');
  await look('admin-webinar');
  await button(page, 'Edit').click();
  await expectHeading(page, 'Schedule');
  await look('admin-webinar-editor');
});
