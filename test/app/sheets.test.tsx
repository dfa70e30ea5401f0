import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { newPhone, press } from './support';

const backListeners = new Set();

/** Returns whether the app consumed the press. Android calls the newest listener first. */
const pressHardwareBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

async function openSheetOnHome() {
  await newPhone().launchSignedIn();
  await press('New assessment');
  await screen.findByRole('button', { name: 'Close' });
  // The library subscribes to BackHandler in its root view's onLayout, which Jest never fires.
  const [rootView] = screen.UNSAFE_getByType(ActionSheet).findAll(({ props }) => props.onLayout);
  rootView.props.onLayout();
}

beforeEach(() => {
  backListeners.clear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

test('hardware Back closes an open sheet', async () => {
  await openSheetOnHome();
  expect(await pressHardwareBack()).toBe(true);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a closed sheet no longer consumes hardware Back', async () => {
  await openSheetOnHome();
  await press('Close');
  expect(await pressHardwareBack()).toBe(false);
});
