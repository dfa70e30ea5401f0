import {
  clientIdOf,
  isLive,
  type Collection,
  type Meta,
  type Stored,
  type Version,
} from '@domain/records/collections';
import { wins } from '@domain/records/merge';
import { completionOf } from './cache';
import type { Device } from './device';
import { needsAttention, type Entry } from './outbox';
import type { Scope } from './ports';

export type Local<C extends Collection = Collection> = Stored<C> & {
  /** This version has not reached the server. */
  waiting: boolean;
  /** It will not, until its owner sees to it under "Needs attention". */
  held: boolean;
};

/** A version, and the outbox entry that it comes from if it is not the server's. */
type Shown = { version: Version; entry?: Entry };

/** The cache overlaid with the outbox, by the rule that the server will apply. */
export function overlay({ cache, outbox }: Device, collection: Collection, scope: Scope = {}): Shown[] {
  const pending = new Map<string, Shown>();
  for (const entry of outbox.entries) {
    const { id } = entry.version;
    if (entry.collection !== collection || (scope.id && scope.id !== id)) continue;
    if (wins(entry.version, pending.get(id)?.version ?? cache.find(collection, id)))
      pending.set(id, { version: entry.version, entry });
  }
  return [
    ...cache
      .list(collection, scope)
      .filter(({ id }) => !pending.has(id))
      .map((version) => ({ version })),
    ...[...pending.values()].filter(
      ({ version }) => !scope.clientId || clientIdOf(version) === scope.clientId,
    ),
  ];
}

// An unchanged record keeps its identity, so that its row is not drawn again.
const locals = new WeakMap<object, Local>();

function toLocal(record: Stored, entry: Entry | undefined): Local {
  const source = entry ?? record;
  const local = locals.get(source) ?? {
    ...record,
    waiting: entry !== undefined,
    held: entry !== undefined && needsAttention(entry),
  };
  locals.set(source, local);
  return local;
}

const liveClients = (device: Device, scope: Scope): Set<string> =>
  new Set(overlay(device, 'clients', scope).flatMap(({ version }) => (isLive(version) ? version.id : [])));

/** Live records. One whose client is deleted, or has not arrived, is left out. */
export async function readRecords<C extends Collection>(
  device: Device,
  collection: C,
  scope: Scope,
): Promise<Local<C>[]> {
  await Promise.all([device.cache.load(collection, scope), device.cache.load('clients')]);
  let clients: Set<string> | undefined;
  const records: Meta[] = [];
  for (const { version, entry } of overlay(device, collection, scope)) {
    const clientId = clientIdOf(version);
    if (clientId) clients ??= liveClients(device, scope.id || scope.clientId ? { id: clientId } : {});
    if (isLive(version) && (!clientId || clients?.has(clientId))) records.push(toLocal(version, entry));
  }
  return records as Local<C>[];
}

/** When each client's latest assessment was completed. No assessment is opened to find out. */
export async function readLastAssessed(device: Device): Promise<Record<string, string>> {
  const unopened = await device.cache.unopenedCompletions();
  const shown = overlay(device, 'assessments');
  const superseded = new Set(shown.flatMap(({ entry }) => entry?.version.id ?? []));
  const latest: Record<string, string> = {};
  for (const { clientId, completedAt } of [
    ...unopened.filter(({ id }) => !superseded.has(id)),
    ...shown.flatMap(({ version }) => completionOf(version) ?? []),
  ]) {
    if (completedAt > (latest[clientId] ?? '')) latest[clientId] = completedAt;
  }
  return latest;
}
