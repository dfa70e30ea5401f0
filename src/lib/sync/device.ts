import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isLive, type Change } from '@domain/records/collections';
import { RecordCache, touchOf } from './cache';
import { needsAttention, Outbox, type Entry } from './outbox';
import type { Ports } from './ports';
import { remembered } from './remembered';

const MOST_LISTED = 12;

export type SyncState = {
  /** False once a cycle has ended without an answer from the server. */
  reachable: boolean;
  syncing: boolean;
  /** Writes that will be sent without the user's help. */
  waiting: number;
  /** The last few of them, newest first. */
  latestWaiting: Entry[];
  attention: Entry[];
  /** Keys of writes that cannot be opened. */
  unreadable: string[];
  /** The device's own storage or key could not be used in the last cycle. */
  storageFailed: boolean;
  /** Some of the server's records are not on this device: the first download, or a repair, has not finished. */
  incomplete: boolean;
  /** From 0 to 1 while a download of several pages runs. */
  progress: number | null;
  /** When a cycle last finished in this run of the app. */
  syncedAt: number | null;
  /** How far the server's clock is ahead of this device's. */
  offsetMs: number;
};

/** How far the cache has got. `filled` is set once it has reached the end. */
export type Position = { cursor: number; epoch: string; filled: boolean };

/** One account's storage on this device, and what screens are told about it. */
export class Device {
  readonly status = createStore<SyncState>(() => ({
    reachable: true,
    syncing: false,
    waiting: 0,
    latestWaiting: [],
    attention: [],
    unreadable: [],
    storageFailed: false,
    incomplete: false,
    progress: null,
    syncedAt: null,
    offsetMs: 0,
  }));
  readonly cache: RecordCache;
  readonly outbox: Outbox;
  /** A cached record could not be opened, so the next pull starts from the beginning. */
  damaged = false;

  constructor(
    readonly ports: Ports,
    onDamage: () => void,
  ) {
    this.outbox = new Outbox(ports);
    this.cache = new RecordCache(ports, () => {
      this.damaged = true;
      this.status.setState({ incomplete: true });
      onDamage();
    });
  }

  readonly opened = remembered(async () => {
    const [position, offsetMs = 0] = await Promise.all([
      this.position(),
      this.cache.note<number>('offset'),
      this.outbox.locked(() => this.outbox.refresh()),
    ]);
    this.status.setState({ incomplete: !position?.filled, offsetMs });
    this.count();
  });

  position(): Promise<Position | undefined> {
    return this.cache.note('position');
  }

  /** Runs a change to the outbox in its turn, then tells screens, even if it got only part of the way. */
  async changeOutbox<T>(work: () => Promise<T>): Promise<T> {
    let changed: Entry[] = [];
    try {
      return await this.outbox.locked(async () => {
        const before = new Set(this.outbox.entries);
        try {
          return await work();
        } finally {
          const added = this.outbox.entries.filter((entry) => !before.delete(entry));
          changed = [...before, ...added];
        }
      });
    } finally {
      this.count();
      if (changed.length > 0)
        await this.ports.onChange(changed.map(({ collection, version }) => touchOf(collection, version)));
    }
  }

  async receive(changes: Change[], epoch: string, position?: Position): Promise<void> {
    // Files go first: once the tombstone is stored, nothing would bring the deletion up again.
    for (const change of changes) await this.eraseFiles(change);
    const touched = await this.cache.store(changes, epoch, position && { position });
    if (touched.length > 0) await this.ports.onChange(touched);
  }

  async eraseFiles(change: Change): Promise<void> {
    const { collection, id } = change;
    if (!isLive(change) && (collection === 'clients' || collection === 'reports'))
      await this.ports.onDeleted(id);
  }

  count(): void {
    const { entries, unreadable } = this.outbox;
    const attention = entries.filter(needsAttention);
    const waiting = entries.filter((entry) => !needsAttention(entry));
    this.status.setState((state) => ({
      waiting: waiting.length,
      latestWaiting: waiting.slice(-MOST_LISTED).reverse(),
      attention: shallow(attention, state.attention) ? state.attention : attention,
      unreadable: shallow(unreadable, state.unreadable) ? state.unreadable : unreadable,
    }));
  }
}
