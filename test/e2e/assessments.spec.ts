import { bradenBody } from '../support/bodies';
import { newAccount, openAs } from './support/accounts';
import {
  addClient,
  answer,
  chooseInDialog,
  complete,
  finalScore,
  option,
  runningScore,
  section,
  startAssessment,
  store,
} from './support/assessing';
import { atPhoneAndDesktop, button, expect, field, SIZES, test } from './support/test';

const LOWEST_BRADEN = {
  'Sensory perception': 'Completely limited',
  Moisture: 'Constantly moist',
  Activity: 'Bedfast',
  Mobility: 'Completely immobile',
  Nutrition: 'Very poor',
  'Friction and shear': 'Problem',
};

atPhoneAndDesktop(() => {
  test('Acceptance check 3: a quick BMI of 170 cm and 70 kg is 24.2, healthy, and is saved only on request', async ({
    page,
  }) => {
    const account = await newAccount();
    await addClient(account);
    await openAs(page, account, '/tools');
    await button(page, 'Quick BMI').click();

    for (const [height, weight, error] of [
      ['1.70', '70', '50 to 250 cm'],
      ['170', '7,2,5', '2 to 350 kg'],
    ]) {
      await field(page, 'Height').fill(height);
      await field(page, 'Weight').fill(weight);
      await expect(page.getByRole('alert')).toContainText(error);
      await expect(runningScore(page)).not.toContainText('kg/m²');
    }
    await field(page, 'Weight').fill('');
    await expect(button(page, 'Complete')).toBeDisabled();
    await field(page, 'Weight').pressSequentially('72,5');
    await expect(runningScore(page)).toContainText(/25\.1.*Overweight/);

    await complete(page);
    await expect(finalScore(page)).toContainText('25.1');
    await page.goBack();
    await expect(field(page, 'Height')).toHaveValue('170');
    await field(page, 'Weight').fill('70');
    await complete(page);
    await expect(finalScore(page)).toContainText(/24\.2.*Healthy/);
    await expect(page.getByText('53.5 to 71.9 kg')).toBeVisible();
    expect((await account.get('/assessments')).items).toEqual([]);

    await button(page, 'Save to a client').click();
    await chooseInDialog(page, 'Hemi Sample');
    await expect(button(page, 'Generate report')).toBeVisible();
    await expect
      .poll(async () => (await account.get('/measurements')).items)
      .toMatchObject([{ heightCm: 170, weightKg: 70 }]);
    await button(page, 'Back').click();
    await button(page, 'Quick BMI').click();
    await expect(field(page, 'Height')).toHaveValue('');
  });

  test('Acceptance check 4: the lowest Braden takes nine taps, scores 6, very high, and joins the timeline', async ({
    page,
  }) => {
    const account = await newAccount();
    const client = await addClient(account);
    await store(account, 'assessments', bradenBody(client.id));
    await openAs(page, account, `/clients/${client.id}`);
    await page.evaluate(() =>
      addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
    );

    await startAssessment(page, 'Braden');
    await expect(option(page, 'Activity', 'Chairfast')).toContainText('Last time');
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    for (const [item, name] of Object.entries(LOWEST_BRADEN)) {
      // The form brings each item into view by itself.
      await expect(section(page, item)).toBeInViewport({ ratio: 0.99 });
      await expect(page.getByText(/^Hemi Sample · born/)).toBeInViewport();
      await option(page, item, name).click();
    }
    await complete(page);
    await expect(finalScore(page)).toContainText(/^6of 23.*Very high risk/);
    expect(await page.evaluate(() => window.taps)).toBe(9);
    await expect(page.getByText(/^6 lower than 1 Jun/)).toBeVisible();

    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: /^Braden 6 Today.*Very high/ })).toBeVisible();
  });

  test('Acceptance check 5: FIM completes only with all 18 items, and a draft outlives a restart for its own client alone', async ({
    page,
  }) => {
    const account = await newAccount();
    const [first, second] = await Promise.all([
      addClient(account),
      addClient(account, { displayName: 'Other Person' }),
    ]);
    await openAs(page, account, `/assess/fim?clientId=${first.id}`);
    await answer(page, { Eating: 'Complete independence' });
    await page.keyboard.type('4444444444');
    await expect(runningScore(page)).toContainText('11 of 18 answered');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();

    await page.goto('/tools');
    for (const [client, progress] of [
      [second, /^0so far0 of 18/],
      [first, /^47so far11 of 18/],
    ]) {
      await button(page, 'FIM for client').click();
      await chooseInDialog(page, client.displayName);
      await expect(runningScore(page)).toContainText(progress);
      if (client === second) await button(page, 'Back').click();
    }

    await page.keyboard.type('5');
    await button(section(page, 'Stairs'), 'Not testable').click();
    await page.keyboard.type('6666');
    await expect(runningScore(page)).toContainText('17 of 18 answered');
    await expect(button(page, 'Complete')).toBeDisabled();
    await button(page, 'Go to Memory').click();
    await answer(page, { Memory: 'Supervision or set-up' });
    await button(page, 'Complete').dblclick();
    await expect(finalScore(page)).toHaveText('82of 126');
    await expect(page.getByText('53 of 91')).toBeVisible();
    await expect(page.getByText('Stairs: not testable, scored 1.')).toBeVisible();
    await expect
      .poll(async () => (await account.get('/assessments')).items)
      .toMatchObject([{ clientId: first.id, score: 82, status: 'complete' }]);
  });
});

test('all six tools, completed on a phone, are on the timeline in a second browser', async ({
  page,
  anotherDevice,
}) => {
  const account = await newAccount();
  const client = await addClient(account, { sex: 'female', dob: '1930-03-01' });
  await page.setViewportSize(SIZES.phone);
  await openAs(page, account, `/clients/${client.id}`);
  const { keyboard } = page;
  async function finish(result) {
    await complete(page);
    await expect(finalScore(page)).toContainText(result);
    await button(page, 'Back').click();
  }

  await startAssessment(page, 'BMI');
  await field(page, 'Height').fill('160');
  await field(page, 'Weight').fill('48.6');
  await finish(/19\.0.*Healthy/);

  await startAssessment(page, 'Waterlow');
  await expect(page.getByText(/^BMI 19\.0, weighed/)).toBeVisible();
  await button(page, 'Use these').click();
  await expect(runningScore(page)).toContainText(/^10so far3 of 12.*Provisional: at risk to very high/);
  await keyboard.type('11');
  await answer(page, { Skin: ['Dry', 'Discoloured (stage 1)'] });
  await button(page, 'Next').click();
  await keyboard.type('111111');
  await finish(/^13points.*At risk/);

  await startAssessment(page, 'FIM');
  await keyboard.type('5'.repeat(18));
  await finish('90of 126');

  await startAssessment(page, 'Braden');
  await button(page, 'Change date').click();
  await field(page, 'Date').fill('3/4/2025');
  await button(page, 'Save').click();
  await expect(page.getByText('Assessed 3 Apr 2025')).toBeVisible();
  await keyboard.type('333333');
  await finish(/^18of 23.*Mild risk/);

  await startAssessment(page, 'Purpose T');
  await keyboard.type('452');
  await expect(runningScore(page)).toContainText(/3 of 3 answered.*Not at risk/);
  await section(page, 'Skin').getByRole('button').click();
  await answer(page, { Skin: 'Pressure injury now' });
  await button(page, 'Next').click();
  await keyboard.type('2111111');
  await button(page, 'Mark all normal').click();
  await expect(page.getByRole('alert')).toContainText('Mark its site');
  await button(page, 'Left heel: Normal skin').click();
  for (const name of ['Pressure injury', 'Stage 2'])
    await page.getByRole('dialog').getByRole('radio', { name }).click();
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(button(page, 'Left heel Pressure injury, stage 2')).toBeVisible();
  await section(page, 'Past pressure injuries').getByRole('radio').first().click();
  await finish('At risk – secondary prevention/treatment');

  await startAssessment(page, 'Custom', 'Seating screen');
  await expect(page.getByText('Screening checklist, not a validated instrument')).toBeVisible();
  await keyboard.type('1114111111');
  await finish(/^12of 65.*Priority seating review/);

  await expect
    .poll(async () => (await account.get('/assessments')).items.map(({ status }) => status))
    .toEqual(Array(6).fill('complete'));
  const other = await anotherDevice();
  await openAs(other, account, `/clients/${client.id}?tab=assessments`);
  for (const name of [
    /^BMI 19\.0 Today/,
    /^Waterlow 13 Today/,
    /^FIM 90 Today/,
    /^Braden 18 3 Apr 2025/,
    /^Purpose T Today/,
    /^Seating screen 12 Today/,
  ])
    await expect(other.getByRole('button', { name })).toBeVisible();
});

test('a Braden is done by keyboard alone, then given a review date, revised as a copy and deleted', async ({
  page,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await openAs(page, account, `/clients/${client.id}`);
  const { keyboard } = page;
  for (const target of [
    button(page, 'New assessment').first(),
    page.getByRole('button', { name: /^Braden/ }),
  ]) {
    await expect
      .poll(
        async () => {
          await keyboard.press('Tab');
          return target.evaluate((element) => element === document.activeElement);
        },
        { intervals: [0] },
      )
      .toBe(true);
    await keyboard.press('Enter');
  }
  await expect(runningScore(page)).toBeVisible();
  await keyboard.type('2224');
  await keyboard.press('ArrowLeft');
  await keyboard.type('2');
  await expect(runningScore(page)).toContainText(/^8so far4 of 6 answeredProvisional: high to mild/);
  await keyboard.type('31\n');
  await expect(finalScore(page)).toContainText(/^12of 23.*High risk/);

  await button(page, 'Change the review date').click();
  await field(page, 'Date').fill('1/2/2099');
  await keyboard.press('Enter');
  await expect
    .poll(async () => Object.values((await account.get(`/clients/${client.id}`)).reviewDates ?? {}))
    .toEqual(['2099-02-01']);

  await button(page, 'More actions').click();
  await chooseInDialog(page, 'Duplicate to revise');
  await section(page, 'Nutrition').getByRole('button').click();
  await answer(page, { Nutrition: 'Excellent' });
  await button(page, 'Save draft').click();
  await button(page, 'Edit').click();
  await complete(page);
  await expect(finalScore(page)).toContainText(/^13of 23.*Moderate risk/);

  await button(page, 'More actions').click();
  await chooseInDialog(page, 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete this Braden assessment?' }), 'Delete').click();
  await expect(finalScore(page)).toContainText(/^12of 23/);
  await expect.poll(async () => (await account.get('/assessments')).items).toMatchObject([{ score: 12 }]);
});
