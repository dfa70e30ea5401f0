import { focusManager, onlineManager } from '@tanstack/react-query';
import type { SyncEngine } from './engine';

const EVERY_MS = 60_000;
const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Jitter keeps a whole clinic from coming back at the same instant after an outage. */
function waitAfter(failures: number): number {
  if (failures === 0) return EVERY_MS;
  return Math.min(SHORTEST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

/** Syncs now, on reconnecting, on coming to the front and each minute. Returns the way to stop. */
export function keepSyncing(engine: SyncEngine): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const syncIf = (should: boolean): void => void (should && engine.sync());

  const stops = [
    engine.device.status.subscribe((now, before) => {
      if (now.syncing || !before.syncing) return;
      failures = now.reachable && !now.storageFailed ? 0 : failures + 1;
      clearTimeout(timer);
      timer = setTimeout(() => syncIf(true), waitAfter(failures));
    }),
    onlineManager.subscribe((online) => {
      // A new connection often needs a moment, which should not cost the wait built up without one.
      failures = 0;
      syncIf(online);
    }),
    focusManager.subscribe(syncIf),
    () => clearTimeout(timer),
  ];
  syncIf(true);
  return () => stops.forEach((stop) => stop());
}
