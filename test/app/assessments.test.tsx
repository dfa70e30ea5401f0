import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { putClient } from '../support/report-cases';
import { FAKE_PASSWORD } from '../support/fake';
import { newPhone, press, type, visit } from './support';

const LOWEST_BRADEN_OPTIONS = [
  /^Completely limited/,
  /^Constantly moist/,
  /^Bedfast/,
  /^Completely immobile/,
  /^Very poor/,
  /^Problem/,
];

const listRecords = async ({ account }, collection) => (await account.get(`/${collection}`)).json().items;

async function completeLowestBraden() {
  await press('New assessment');
  await press(/^Braden/);
  for (const option of LOWEST_BRADEN_OPTIONS) await press(option, 'radio');
  await press('Complete');
  await screen.findByText('Braden result');
}

test('a clinician signs in, adds a client and completes a Braden that reaches the server', async () => {
  const phone = newPhone();
  await phone.launch();
  await press('Sign in');
  await type('Email', phone.account.user.email);
  await type('Password', FAKE_PASSWORD);
  await press('Sign in');

  await press('Clients', 'link');
  await press('Add client');
  await type('Name', 'Hemi Sample');
  await type('Date of birth', '03/04/1938');
  await press(/given consent/, 'checkbox');
  await press('Save');
  await completeLowestBraden();

  await waitFor(async () =>
    expect(await listRecords(phone, 'assessments')).toMatchObject([
      { status: 'complete', score: 6, band: 'very_high' },
    ]),
  );
  expect(await listRecords(phone, 'clients')).toMatchObject([
    { displayName: 'Hemi Sample', dob: '1938-04-03' },
  ]);
});

test('an assessment completed offline survives a restart and is sent once on reconnect', async () => {
  const phone = newPhone();
  const { clientId } = await putClient(phone.account);
  await phone.launchSignedIn();
  await visit('Clients', { clientId });
  await screen.findByText('Timeline');
  await phone.setOnline(false);
  await completeLowestBraden();

  await phone.launch();
  await visit('Clients', { clientId });
  expect(await screen.findByText('Braden 6')).toBeTruthy();
  expect(await listRecords(phone, 'assessments')).toEqual([]);

  await phone.setOnline(true);
  await waitFor(async () => expect(await listRecords(phone, 'assessments')).toMatchObject([{ score: 6 }]));
});
