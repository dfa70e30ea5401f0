import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { DIRECTORY } from '../../dev/samples/dealers/directory';
import { newPhone, press, visit } from './support';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  // Parramatta
  getCurrentPositionAsync: async () => ({ coords: { latitude: -33.815, longitude: 151.003 } }),
}));

const dealers = DIRECTORY.map((dealer) => ({ ...dealer, id: randomUUID(), takesRequests: false }));

async function openLocator({ granted = true, hasAndroidMapsKey = true } = {}) {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Constants.expoConfig.extra.hasAndroidMapsKey = hasAndroidMapsKey;
  const phone = newPhone();
  phone.api.route('GET', '/dealers', () => ({ items: dealers, next: null }));
  await phone.launchSignedIn();
  await visit('Dealers');
}

test('pressing a marker selects its row', async () => {
  await openLocator();
  fireEvent.press(await screen.findByLabelText('Little Wattle Equipment'));
  expect(await screen.findByRole('button', { name: /Little Wattle/, expanded: true })).toBeTruthy();
});

test('the call button opens a tel: URL', async () => {
  await openLocator();
  await press(/Riverbend Living Aids/);
  await press(/^Call/);
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:\+?\d+$/));
});

test('denied location permission offers the postcode search', async () => {
  await openLocator({ granted: false });
  expect(await screen.findByText(/Location is turned off.*Search by postcode/)).toBeTruthy();
});

test('without an Android maps key, only iOS mounts the native map', async () => {
  await openLocator({ hasAndroidMapsKey: false });
  await screen.findByLabelText('Map');
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
