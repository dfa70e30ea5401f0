import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { newPhone, visit } from './support';

test('opens', async () => {
  const phone = newPhone();
  await phone.launchSignedIn();
  await visit('Sync');
  expect(await screen.findByRole('heading', { name: 'All changes synced' })).toBeTruthy();
});
