import { clientIdOf, COLLECTIONS, isLive, type Collection, type Stored } from '@domain/records/collections';
import type { SyncEngine } from './engine';
import type { Entry } from './outbox';

// A copy takes the `writeId` of what it copies as its id, so doing this twice still makes one copy.

/** A report's PDF belongs to its id, so a copy has to be issued again. */
export const copyOf = (record: Stored): Stored =>
  'justification' in record ? { ...record, status: 'draft', citedWrites: undefined } : record;

export type Orphans = { client: Stored<'clients'> | undefined; entries: Entry[] };

const subjectOf = ({ collection, version }: Entry): string | null =>
  collection === 'clients' ? version.id : clientIdOf(version);

/** If the entry's client has been deleted: all unsent work about them, and their details if any are left. */
export async function orphansWith({ device }: SyncEngine, entry: Entry): Promise<Orphans | undefined> {
  const id = subjectOf(entry);
  if (!id) return undefined;
  await device.cache.load('clients', { id });
  const cached = device.cache.find('clients', id);
  const isGone = entry.problem?.code === (entry.collection === 'clients' ? 'deleted' : 'client_deleted');
  if (!isGone && (!cached || isLive(cached))) return undefined;

  const entries = device.outbox.entries.filter((other) => subjectOf(other) === id && isLive(other.version));
  const edited = entries.filter(({ collection }) => collection === 'clients').at(-1);
  const client = edited?.version ?? entries.find(({ problem }) => problem?.client)?.problem?.client;
  return { client: client as Stored<'clients'> | undefined, entries };
}

function movedTo(clientId: string, record: Stored, copies: Map<string, string>): Stored {
  if (!('assessmentIds' in record)) return { ...record, clientId };
  return { ...record, clientId, assessmentIds: record.assessmentIds.flatMap((id) => copies.get(id) ?? []) };
}

/** Saves refused writes as new records, for another client if one is given, and then lets the originals go. */
export async function saveAsNew(engine: SyncEngine, entries: Entry[], clientId?: string): Promise<void> {
  const copies = new Map<string, string>();
  for (const collection of COLLECTIONS.filter((each) => each !== 'clients')) {
    const versions = entries.flatMap((entry) => (entry.collection === collection ? entry.version : []));
    for (const record of new Map(versions.filter(isLive).map((version) => [version.id, version])).values()) {
      await engine.save<Collection>(
        collection,
        record.writeId,
        copyOf(clientId ? movedTo(clientId, record, copies) : record),
      );
      copies.set(record.id, record.writeId);
    }
  }
  await engine.discard(entries.map(({ key }) => key));
}

export async function saveAsNewClient(
  engine: SyncEngine,
  entries: Entry[],
  client: Stored<'clients'>,
): Promise<void> {
  await engine.save('clients', client.writeId, { ...client, reviewDates: undefined });
  await saveAsNew(engine, entries, client.writeId);
}
