import { COLLECTIONS, isLive, type Version } from '@domain/records/collections';
import { unreachable } from '../http-client';
import type { Device, Position } from './device';
import type { Queued } from './outbox';
import { fetchChanges, isRefusal, pushWrite } from './remote';
import { problemOf } from './sending';

const RESEND_AT_ONCE = 8;

/**
 * Pulls to the end, and gives the server's epoch. If that is not the position's, it stops without storing the page.
 * With `advance` off, records are stored but the cursor is not.
 */
export async function pull(device: Device, from: Position, { advance = true } = {}): Promise<Position> {
  let position = from;
  let coming = fetchChanges(device, from.cursor);
  for (;;) {
    const { data, epoch } = await coming;
    if (epoch !== from.epoch) return { ...position, epoch };
    const cursor = data.items.at(-1)?.seq ?? position.cursor;
    const isLast = data.next === null;
    if (!isLast) {
      // The next page travels while this one is sealed and stored.
      coming = fetchChanges(device, cursor);
      coming.catch(() => undefined);
      device.status.setState({ progress: (cursor - from.cursor) / (data.latest - from.cursor) });
    }
    if (data.items.length > 0 || !position.filled) {
      position = { cursor, epoch, filled: position.filled || isLast };
      await device.receive(data.items, epoch, advance ? position : undefined);
    }
    if (isLast) return position;
  }
}

/** Where a device with nothing cached begins. No change is this far on, so the answer is just the epoch. */
export async function firstPosition(device: Device): Promise<Position> {
  const { epoch } = await fetchChanges(device, Number.MAX_SAFE_INTEGER);
  const position = { cursor: 0, epoch, filled: false };
  await device.cache.setNote('position', position);
  return position;
}

async function resend(device: Device, queued: Queued, epoch: string): Promise<void> {
  try {
    if ((await pushWrite(device, queued)).epoch !== epoch) throw unreachable();
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A deletion stands. Anything else is about to leave the cache, so it moves to the outbox.
    if (error.status === 410) return;
    const { outbox } = device;
    await device.changeOutbox(async () => {
      await outbox.refresh();
      if (outbox.entries.some(({ version }) => version.writeId === queued.version.writeId)) return;
      await outbox.append({ ...queued, tried: true, problem: await problemOf(device, queued, error) });
    });
  }
}

const isServerMade = (version: Version): boolean =>
  isLive(version) && 'source' in version && version.source !== 'manual';

/** Gives a restored server everything that this device holds, then pulls afresh. Stopping part-way is harmless. */
export async function recover(device: Device, epoch: string): Promise<Position> {
  const { cache, ports } = device;
  for (const collection of COLLECTIONS) {
    await cache.load(collection);
    const versions = cache.list(collection).filter((version) => !isServerMade(version));
    for (let from = 0; from < versions.length; from += RESEND_AT_ONCE) {
      const batch = versions.slice(from, from + RESEND_AT_ONCE);
      await Promise.all(batch.map((version) => resend(device, { collection, version }, epoch)));
    }
  }
  const position = await pull(device, { cursor: 0, epoch, filled: false }, { advance: false });
  if (position.epoch !== epoch) throw unreachable();
  await ports.onChange(await cache.keepOnly(epoch));
  await cache.setNote('position', position);
  return position;
}
