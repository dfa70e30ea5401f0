import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import type { Body, Collection } from '@domain/records/collections';
import { i18n } from '@/i18n';
import { ReadableError } from '../api-error';
import type { SyncState } from './device';
import type { SyncEngine } from './engine';
import { readerKey } from './readers';
import type { Local } from './reading';
import type { Basis } from './writing';

export const EngineContext = createContext<SyncEngine | null>(null);

export function useEngine(): SyncEngine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('Records are for signed-in screens');
  return engine;
}

// These answers come from the device and are refreshed when it changes, never by age or by the network.
const FROM_DEVICE = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  structuralSharing: (before: unknown, after: unknown) => (shallow(before, after) ? before : after),
} as const;

function failing(key: 'notRead' | 'notSaved' | 'notDeleted'): (cause: unknown) => never {
  return (cause) => {
    throw new ReadableError(i18n.t(`sync:storage.${key}`), { cause });
  };
}

/** A collection, or one client's part of it, in no particular order. */
export function useRecords<C extends Collection>(
  collection: C,
  { clientId, enabled }: { clientId?: string; enabled?: boolean } = {},
): UseQueryResult<Local<C>[]> {
  const engine = useEngine();
  return useQuery({
    ...FROM_DEVICE,
    enabled,
    queryKey: readerKey(collection, { clientId }, 'list'),
    queryFn: () => engine.read(collection, { clientId }).catch(failing('notRead')),
  });
}

function buildRecordQuery<C extends Collection>(
  engine: SyncEngine,
  collection: C,
  id: string | null | undefined,
): UseQueryOptions<Local<C> | null> {
  return {
    ...FROM_DEVICE,
    queryKey: readerKey(collection, { id: id || 'none' }, 'one'),
    async queryFn() {
      const [record] = id ? await engine.read(collection, { id }).catch(failing('notRead')) : [];
      return record ?? null;
    },
  };
}

/** `null` when there is no such record, or no id. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): UseQueryResult<Local<C> | null> {
  return useQuery(buildRecordQuery(useEngine(), collection, id));
}

/** Loads a record before navigating to it, so that its screen renders without a loading state. */
export function useRecordPrefetch(): (collection: Collection, id: string) => Promise<void> {
  const engine = useEngine();
  const queryClient = useQueryClient();
  return (collection, id) => queryClient.prefetchQuery(buildRecordQuery(engine, collection, id));
}

/** When each client's latest assessment was completed, by the client's id. */
export function useLastAssessed(): UseQueryResult<Record<string, string>> {
  const engine = useEngine();
  return useQuery({
    ...FROM_DEVICE,
    queryKey: readerKey('assessments', {}, 'last'),
    queryFn: () => engine.lastAssessed().catch(failing('notRead')),
  });
}

export type RecordWriter = {
  /** Resolves once the write is stored on this device. `basedOn` is the record that the form was opened on. */
  save<C extends Collection>(collection: C, id: string, body: Body<C>, basedOn?: Basis): Promise<Local<C>>;
  remove(collection: Collection, id: string): Promise<void>;
  /** Resolves after a cycle that began after the call, and says whether that cycle got to the end. */
  syncNow(): Promise<boolean>;
};

export function useRecordWriter(): RecordWriter {
  const engine = useEngine();
  return {
    async save(collection, id, body, basedOn) {
      const saved = await engine.save(collection, id, body, basedOn).catch(failing('notSaved'));
      void engine.sync();
      return saved;
    },
    async remove(collection, id) {
      await engine.remove(collection, id).catch(failing('notDeleted'));
      void engine.sync();
    },
    syncNow: () => engine.sync(),
  };
}

export const useSyncStatus = (): SyncState => useStore(useEngine().device.status);
