import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, hasHardwareAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { FAKE_PASSWORD } from '../support/fake';
import { newPhone, press, type, visit } from './support';

const LOCK_TITLE = 'Plumbline is locked';
const appStateListeners = new Set();
const emitAppState = (state) => appStateListeners.forEach((listener) => listener(state));

/** The system prompt makes the app inactive and then active again, as Face ID does. */
function setPromptResult(result) {
  authenticateAsync.mockReset().mockImplementation(async () => {
    emitAppState('inactive');
    emitAppState('active');
    return result;
  });
}

async function backgroundFor(seconds) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - seconds * 1000);
  await act(async () => emitAppState('background'));
  clock.mockReturnValue(Date.now() + seconds * 1000);
  await act(async () => emitAppState('active'));
  clock.mockRestore();
}

async function launchWithLock() {
  const phone = newPhone();
  setPromptResult({ success: true });
  await phone.launchSignedIn();
  await press('Turn on biometric unlock');
  await screen.findByRole('link', { name: 'Home' });
  authenticateAsync.mockClear();
  return phone;
}

beforeEach(() => {
  hasHardwareAsync.mockResolvedValue(true);
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('Acceptance check 11: six minutes in the background asks for biometric unlock', async () => {
  await launchWithLock();
  setPromptResult({ success: false, error: 'user_cancel' });
  await backgroundFor(360);

  expect(await screen.findByText(LOCK_TITLE)).toBeTruthy();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('link', { name: 'Home' })).toBeNull();
});

test('one successful prompt returns to the form that was open', async () => {
  await launchWithLock();
  await visit('NewClient');
  await type('Name', 'Half Typed');
  await backgroundFor(360);

  expect(await screen.findByDisplayValue('Half Typed')).toBeTruthy();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('4 minutes 59 seconds in the background does not prompt', async () => {
  await launchWithLock();
  await backgroundFor(299);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a cancelled prompt does not count as a failure', async () => {
  const phone = await launchWithLock();
  setPromptResult({ success: false, error: 'user_cancel' });
  await phone.launch();
  for (let attempt = 0; attempt < 3; attempt++) await press('Unlock');

  expect(authenticateAsync).toHaveBeenCalledTimes(4);
  expect(screen.getByText(LOCK_TITLE)).toBeTruthy();
});

test('three failures offline require a full sign-in and keep unsent work', async () => {
  const phone = await launchWithLock();
  await phone.setOnline(false);
  await visit('CpdEntry');
  await type('Title', 'Sling clinic');
  await type('Hours', '2');
  await press('Save');

  setPromptResult({ success: false, error: 'authentication_failed' });
  await backgroundFor(360);
  await press('Unlock');
  await press('Unlock');
  expect(await screen.findByText(/Signing in needs a connection/)).toBeTruthy();

  await phone.setOnline(true);
  await type('Password', FAKE_PASSWORD);
  await press('Sign in');
  await waitFor(async () =>
    expect((await phone.account.get('/cpd')).json().items).toMatchObject([{ title: 'Sling clinic' }]),
  );
});
