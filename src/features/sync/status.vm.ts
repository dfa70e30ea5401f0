import { useTranslation } from 'react-i18next';
import type { Tone } from '@domain/brand';
import type { IconName } from '@/components/Icon';
import { useOnline } from '@/lib/network';
import { useSyncStatus } from '@/lib/sync';
import type { SyncState } from '@/lib/sync/device';

const SKEW_WARNING_MS = 10 * 60_000;
const OUTBOX_WARNING = 1500;

const LOOKS = {
  storageFailed: { icon: 'database-alert-outline', tone: 'severe' },
  attention: { icon: 'alert-circle-outline', tone: 'high' },
  offline: { icon: 'cloud-off-outline', tone: 'caution' },
  unreachable: { icon: 'cloud-off-outline', tone: 'caution' },
  downloading: { icon: 'cloud-download-outline', tone: 'brand' },
  waiting: { icon: 'cloud-upload-outline', tone: 'brand' },
  checking: { icon: 'cloud-sync-outline', tone: 'brand' },
  synced: { icon: 'cloud-check-outline', tone: 'brand' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
type Condition = keyof typeof LOOKS;

export type Headline = { condition: Condition; icon: IconName; tone: Tone; label: string; short: string };

export type SyncSummary = SyncState & {
  /** What is true now, the most pressing first. */
  headlines: [Headline, ...Headline[]];
  clockIsOff: boolean;
  nearlyFull: boolean;
};

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const online = useOnline();
  const state = useSyncStatus();
  const stuck = state.attention.length + state.unreadable.length;
  const headline = (condition: Condition, count = 0): Headline => ({
    ...LOOKS[condition],
    condition,
    label: t(`status.${condition}`, { count }),
    short: t(`rail.${condition}`, { count }),
  });
  const [first = headline(state.syncedAt && !state.incomplete ? 'synced' : 'checking'), ...others] = [
    state.storageFailed && headline('storageFailed'),
    stuck > 0 && headline('attention', stuck),
    !online && headline('offline'),
    online && !state.reachable && headline('unreachable'),
    state.progress !== null && headline('downloading'),
    state.waiting > 0 && headline('waiting', state.waiting),
  ].filter((found) => found !== false);
  return {
    ...state,
    headlines: [first, ...others],
    clockIsOff: Math.abs(state.offsetMs) > SKEW_WARNING_MS,
    nearlyFull: state.waiting + stuck >= OUTBOX_WARNING,
  };
}
