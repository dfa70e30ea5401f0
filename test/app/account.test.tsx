import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { printPaper } from '@/lib/documents/print';
import { shareFile } from '@/lib/documents/share';
import { alerts } from '../../dev/push/alerts';
import { createLocalGateway } from '../../dev/push/local-gateway';
import { newPhone, press, type, visit } from './support';
import { keychain } from './support/native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('@/lib/documents/print', () => ({ printPaper: jest.fn(async () => new Uint8Array(1)) }));
jest.mock('@/lib/documents/share', () => ({ shareFile: jest.fn() }));

const notice = (title) => ({
  id: title,
  topic: 'update',
  title,
  body: 'News.',
  link: '/cpd',
  sentAt: '2026-06-01T00:00:00Z',
  readAt: null,
});
const webinar = (id, registered) => ({
  id,
  title: id,
  registered,
  status: 'scheduled',
  startsAt: '2099-03-10T01:30:00Z',
  durationMin: 60,
  active: true,
});

function phoneWithInbox(push, granted?) {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted });
  const phone = newPhone({}, { push });
  const [items, tokens] = [[notice('New cushions')], []];
  const unread = () => items.filter(({ readAt }) => !readAt);
  phone.api.route('GET', '/notifications', () => ({ items, next: null }));
  phone.api.route('GET', '/notifications/unread', () => ({
    count: unread().length,
    newest: unread()[0] ?? null,
  }));
  phone.api.route('POST', '/notifications/:id/read', () =>
    Object.assign(items[0], { readAt: items[0].sentAt }),
  );
  phone.api.route('PUT', '/me/push-token', ({ body }) => void tokens.push(body.token));
  phone.api.route('GET', '/webinars', () => ({
    items: [webinar('Mine', true), webinar('Other', false)],
    next: null,
  }));
  return { ...phone, items, tokens };
}

test.each([
  ['no gateway', undefined],
  ['permission denied', createLocalGateway(alerts)],
])('the inbox fills, and leads to the subject, with %s', async (_case, push) => {
  const phone = phoneWithInbox(push, false);
  await phone.launchSignedIn();
  await press('Notifications, 1 unread');
  await press(/New cushions/);
  expect(await screen.findByText('20 hours to go')).toBeTruthy();
  expect(phone.items[0].readAt).not.toBeNull();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(push ? 1 : 0);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(phone.tokens).toEqual([]);
});

test('the local gateway schedules reminders for registered webinars until the topic is switched off', async () => {
  const phone = phoneWithInbox(createLocalGateway(alerts), true);
  await phone.launchSignedIn();
  await waitFor(() => expect(phone.tokens).toHaveLength(1));
  expect(
    scheduleNotificationAsync.mock.calls
      .slice(-2)
      .map(([{ content, trigger }]) => [content.title, trigger.date.toISOString()]),
  ).toEqual([
    ['Mine', '2099-03-09T01:30:00.000Z'],
    ['Mine', '2099-03-10T01:15:00.000Z'],
  ]);

  await visit('Settings');
  await press(/Webinars/, 'switch');
  await waitFor(() => expect(phone.tokens).toHaveLength(2));
  const lastCall = ({ mock }) => mock.invocationCallOrder.at(-1);
  expect(lastCall(cancelAllScheduledNotificationsAsync)).toBeGreaterThan(lastCall(scheduleNotificationAsync));
});

test('a pushed message shows in the open app', async () => {
  const gateway = {
    register: async () => 'token',
    setTopics: jest.fn(async () => {}),
    onReceive: jest.fn(() => () => {}),
  };
  const phone = phoneWithInbox(gateway);
  await phone.launchSignedIn();
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  phone.items.unshift(notice('Live now'));
  await act(async () => gateway.onReceive.mock.lastCall[0](phone.items[0]));
  expect(await screen.findByText('New notification: Live now')).toBeTruthy();
  expect(gateway.setTopics).toHaveBeenLastCalledWith(['webinar', 'update', 'trial']);
});

test('a phone logs CPD and prints its summary offline, and a deletion request then wipes it', async () => {
  const phone = phoneWithInbox(undefined);
  phone.api.route('POST', '/me/deletion', ({ user }) => user);
  await phone.launchSignedIn();
  await phone.setOnline(false);
  await visit('CpdEntry');
  await type('Title', 'Sling clinic');
  await type('Hours', '2,5');
  await press('Save');
  expect(await screen.findByText('17.5 hours to go')).toBeTruthy();
  await press('Summary PDF');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ type: 'application/pdf' })),
  );
  expect(printPaper.mock.lastCall[0].body.source).toContain('Sling clinic');

  await phone.setOnline(true);
  await visit('DeleteAccount');
  await type('Password', 'a long test phrase');
  await press('Delete my account');
  await screen.findByText(/Your account will be deleted/);
  expect([...keychain.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
});
