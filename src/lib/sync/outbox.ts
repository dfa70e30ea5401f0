import { fromByteArray, toByteArray } from 'base64-js';
import type { Collection, Stored, Version } from '@domain/records/collections';
import type { KeyValues, Ports } from './ports';
import { seal, unseal } from './sealing';

const SKIPS_BEFORE_ATTENTION = 3;

export type Problem = {
  code: string;
  message: string;
  fields?: Record<string, string>;
  /** It is not sent again until its owner acts. Otherwise it is tried on every cycle. */
  held: boolean;
  skips: number;
  /** The client as last known here, so that work outlives the client's deletion elsewhere. */
  client?: Stored<'clients'>;
};

export type Queued = {
  collection: Collection;
  version: Version;
  baseWriteId?: string;
  /** The server may have it, even though no answer came. */
  tried?: boolean;
  problem?: Problem;
};

export type Entry = Queued & { key: string };

export const needsAttention = ({ problem }: Queued): boolean =>
  problem !== undefined && (problem.held || problem.skips >= SKIPS_BEFORE_ATTENTION);

const prefixOf = (accountId: string): string => `plumbline:outbox:${accountId}:`;

/** Oldest first. */
export const outboxKeys = async (keyValues: KeyValues, accountId: string): Promise<string[]> =>
  (await keyValues.getAllKeys()).filter((key) => key.startsWith(prefixOf(accountId))).sort();

type Slot = { text: string; entry: Entry | undefined };

/** Writes that the server has not acknowledged, one key each. Tabs share it, so change it only inside `locked`. */
export class Outbox {
  private slots = new Map<string, Slot>();

  constructor(private readonly ports: Ports) {}

  /** Oldest first, as last read. */
  get entries(): Entry[] {
    return [...this.slots.values()].map(({ entry }) => entry).filter((entry) => entry !== undefined);
  }

  /** Keys of entries that cannot be opened. They are kept until the user discards them. */
  get unreadable(): string[] {
    return [...this.slots.keys()].filter((key) => !this.slots.get(key)?.entry);
  }

  locked<T>(work: () => Promise<T>): Promise<T> {
    return this.ports.exclusively(`outbox ${this.ports.accountId}`, work);
  }

  /** Finds entries that another tab has added or removed. `thorough` also finds those that it changed. */
  async refresh({ thorough = false } = {}): Promise<void> {
    const keys = await outboxKeys(this.ports.keyValues, this.ports.accountId);
    await this.read(thorough ? keys : keys.filter((key) => !this.slots.has(key)));
    const found = this.slots;
    this.slots = new Map();
    for (const key of keys) {
      const slot = found.get(key);
      if (slot) this.slots.set(key, slot);
    }
  }

  /** The entry as storage has it now. */
  async reread({ key }: Entry): Promise<Entry | undefined> {
    await this.read([key]);
    return this.slots.get(key)?.entry;
  }

  async append(queued: Queued): Promise<void> {
    const prefix = prefixOf(this.ports.accountId);
    const last = parseInt([...this.slots.keys()].at(-1)?.slice(prefix.length) ?? '0', 10);
    await this.put({
      ...queued,
      key: `${prefix}${String(last + 1).padStart(10, '0')}:${queued.version.writeId}`,
    });
  }

  async put(entry: Entry): Promise<void> {
    const { key, ...queued } = entry;
    const text = fromByteArray(await seal(await this.ports.cipher(), key, queued));
    await this.ports.keyValues.setItem(key, text);
    this.slots.set(key, { text, entry });
  }

  async remove(key: string): Promise<void> {
    await this.ports.keyValues.removeItem(key);
    this.slots.delete(key);
  }

  private async read(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const [cipher, pairs] = await Promise.all([this.ports.cipher(), this.ports.keyValues.multiGet(keys)]);
    const reading = pairs.map(async ([key, text]) => {
      if (text === null) return void this.slots.delete(key);
      if (text === this.slots.get(key)?.text) return;
      const queued = text.length % 4 === 0 ? await unseal<Queued>(cipher, key, toByteArray(text)) : undefined;
      this.slots.set(key, { text, entry: queued && { ...queued, key } });
    });
    await Promise.all(reading);
  }
}
