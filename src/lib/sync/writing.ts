import {
  bodyOf,
  clientIdOf,
  isDraft,
  isLive,
  type Body,
  type Meta,
  type Ref,
  type Version,
} from '@domain/records/collections';
import { stampAfter, tombstone } from '@domain/records/merge';
import type { Device } from './device';
import { needsAttention, type Entry } from './outbox';
import { overlay } from './reading';

export type Basis = Pick<Meta, 'writeId'> | null | undefined;

/** A draft that was never sent, or a write that the server will not take, gives way to an edit of it. */
const givesWay = (entry: Entry): boolean => needsAttention(entry) || (isDraft(entry.version) && !entry.tried);

/** Puts saves and deletions in the outbox. */
export class Writer {
  private readonly written = new Set<string>();

  constructor(private readonly device: Device) {}

  /** A `body` of null deletes. It resolves only once the write is stored. */
  async write({ collection, id }: Ref, body: Body | null, basedOn?: Basis): Promise<Version> {
    const { device } = this;
    const { cache, outbox } = device;
    await device.opened();
    return device.changeOutbox(async () => {
      await Promise.all([cache.load(collection, { id }), outbox.refresh()]);
      const [shown] = overlay(device, collection, { id });
      const version = this.versionAfter(shown?.version, id, body);

      // A form that saves many times still names the version it was opened on. Its own saves are no conflict.
      const latest = shown?.version.writeId;
      const edited = !basedOn || (latest && this.written.has(latest)) ? latest : basedOn.writeId;
      const earlier = shown?.entry && edited === latest ? await outbox.reread(shown.entry) : undefined;
      const replaced = earlier && givesWay(earlier) ? earlier : undefined;

      await outbox.append({ collection, version, baseWriteId: replaced ? replaced.baseWriteId : edited });
      this.written.add(version.writeId);
      // The write is stored, so it must not be reported as failed. Sending what is left over does no harm.
      await this.tidy({ collection, ...version }, replaced).catch(() => undefined);
      return version;
    });
  }

  private versionAfter(current: Version | undefined, id: string, body: Body | null): Version {
    const { ports, status } = this.device;
    const updatedAt = new Date(stampAfter(current, ports.now() + status.getState().offsetMs)).toISOString();
    const meta = { id, ownerId: ports.accountId, updatedAt, writeId: ports.newId() };
    if (!body) return tombstone(meta, 0);
    const { createdAt = updatedAt, conflict = false } = current ?? {};
    return { ...bodyOf(body), ...meta, createdAt, seq: 0, conflict };
  }

  private async tidy(change: Ref & Version, replaced: Entry | undefined): Promise<void> {
    const { outbox } = this.device;
    const { collection, id } = change;
    if (replaced) await outbox.remove(replaced.key);
    await this.device.eraseFiles(change);
    if (isLive(change) || collection !== 'clients') return;
    for (const entry of outbox.entries) {
      const about = entry.collection === 'clients' ? entry.version.id : clientIdOf(entry.version);
      if (about === id && isLive(entry.version)) await outbox.remove(entry.key);
    }
  }
}
