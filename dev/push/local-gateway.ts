import { subMinutes } from 'date-fns/subMinutes';
import { formatMoment } from '@domain/dates';
import { REMINDER_MINUTES } from '@domain/learning/timetable';
import type { Notification } from '@domain/notifications/notification';
import type { Paged } from '@domain/schema';
import type { Topic } from '@domain/terms';
import { fetchWebinars } from '@/features/webinars/webinars.api';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';
import type { PushGateway, PushMessage } from '@/lib/push-gateway';

const CHECK_EVERY_MS = 15_000;

export type Reminder = { id: string; title: string; body: string; at: Date };

/** The operating system's or the browser's own notifications. */
export type Alerts = {
  allowed(): Promise<boolean>;
  /** Replaces whatever was scheduled before. */
  schedule(reminders: Reminder[]): Promise<void>;
};

async function comingReminders(): Promise<Reminder[]> {
  return (await fetchWebinars())
    .filter(({ registered, status }) => registered && status === 'scheduled')
    .flatMap(({ id, title, startsAt }) =>
      Object.values(REMINDER_MINUTES).map((minutes) => ({
        id: `${id} ${minutes}`,
        title,
        body: `Your webinar starts ${formatMoment(startsAt)}.`,
        at: subMinutes(startsAt, minutes),
      })),
    )
    .filter(({ at }) => at > new Date());
}

/** Stands in for a push service: it reads the inbox for new messages, and schedules reminders on the device. */
export function createLocalGateway(alerts: Alerts): PushGateway {
  let token: string | null = null;
  let topics: Topic[] = [];

  async function scheduleReminders(): Promise<void> {
    if (!token) return;
    const reminders = topics.includes('webinar') ? await comingReminders() : [];
    // The user may have signed out while the webinars were being fetched.
    await alerts.schedule(topics.includes('webinar') ? reminders : []);
  }

  return {
    async register() {
      token = (await alerts.allowed()) ? (token ?? `local-${newId()}`) : null;
      return token;
    },

    async setTopics(chosen) {
      topics = chosen;
      await scheduleReminders();
    },

    onReceive(deliver: (message: PushMessage) => void) {
      const delivered = new Set<string>();
      async function check(): Promise<void> {
        const { items } = await http.get<Paged<Notification>>('/notifications', { unread: true });
        for (const { id, topic, title, body } of items) {
          if (!delivered.has(id) && topics.includes(topic)) deliver({ topic, title, body });
          delivered.add(id);
        }
        await scheduleReminders();
      }
      // A check that fails, as it does offline, is simply made again.
      const timer = setInterval(() => check().catch(() => undefined), CHECK_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
