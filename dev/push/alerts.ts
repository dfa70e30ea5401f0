import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { TOPICS } from '@domain/terms';
import type { Alerts } from './local-gateway';

const CHANNEL = 'webinar';

export const alerts: Alerts = {
  async allowed() {
    // Android asks for permission only once a channel exists.
    await setNotificationChannelAsync(CHANNEL, { name: TOPICS.webinar, importance: AndroidImportance.HIGH });
    return (await requestPermissionsAsync()).granted;
  },

  async schedule(reminders) {
    await cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, at } of reminders) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  },
};
