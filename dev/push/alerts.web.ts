import type { Alerts } from './local-gateway';

// A timer overflows after 24 days. Later reminders are set by a later check.
const LONGEST_WAIT_MS = 86_400_000;

let timers: ReturnType<typeof setTimeout>[] = [];

/** expo-notifications cannot schedule in a browser, so reminders wait on timers while the tab is open. */
export const alerts: Alerts = {
  async allowed() {
    if (!('Notification' in window)) return false;
    // Browsers hold it against a site that asks without a click.
    const asking = Notification.permission === 'default' && navigator.userActivation?.isActive;
    return (asking ? await Notification.requestPermission() : Notification.permission) === 'granted';
  },

  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.flatMap(({ id, title, body, at }) => {
      const wait = at.getTime() - Date.now();
      return wait < LONGEST_WAIT_MS ? setTimeout(() => new Notification(title, { body, tag: id }), wait) : [];
    });
  },
};
