import { useEffect, useState } from 'react';
import { dayOf, daysBetween, formatShortDay, type Day } from '@domain/dates';
import { i18n } from '@/i18n';

/** The time, for a screen that stays open while it passes. */
export function useNow(everyMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

export const useToday = (): Day => dayOf(useNow());

/** "today", "yesterday" or "4 Jan" */
export function relativeDay(when: string, today: Day): string {
  const ago = daysBetween(dayOf(when), today);
  if (ago === 0) return i18n.t('today');
  return ago === 1 ? i18n.t('yesterday') : formatShortDay(when, today);
}
