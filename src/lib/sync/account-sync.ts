import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { unreachable } from '../http-client';
import { eraseDocuments } from '../documents/store';
import { http } from '../http';
import { newId } from '../ids';
import { exclusively } from '../locks';
import { useStanding } from '../session';
import { openTabLine } from '../tabs';
import { openCipher } from './account-key';
import { openCacheTable } from './cache-table';
import { SyncEngine } from './engine';
import type { Touch } from './ports';
import { refreshReaders } from './readers';
import { remembered } from './remembered';
import { keepSyncing } from './schedule';

export type AccountSync = {
  engine: SyncEngine;
  /** Returns the way to stop. */
  start(): () => void;
};

/** The engine, joined to this device's storage, network and screens. */
export function createAccountSync(accountId: string, queryClient: QueryClient): AccountSync {
  let tellTabs: ((touched: Touch[]) => void) | undefined;

  /** Work that is still under way when its account leaves must not touch storage or the server again. */
  const whileSignedIn =
    <Args extends unknown[], T>(work: (...args: Args) => Promise<T>) =>
    (...args: Args): Promise<T> =>
      useStanding.getState().user?.id === accountId ? work(...args) : Promise.reject(unreachable());

  const table = openCacheTable(accountId);
  const engine = new SyncEngine({
    accountId,
    cipher: remembered(whileSignedIn(() => exclusively('key', () => openCipher(accountId)))),
    table: {
      read: whileSignedIn(table.read),
      completions: whileSignedIn(table.completions),
      write: whileSignedIn(table.write),
      remove: whileSignedIn(table.remove),
    },
    keyValues: AsyncStorage,
    send: whileSignedIn((config) =>
      onlineManager.isOnline() ? http.send(config, accountId) : Promise.reject(unreachable()),
    ),
    exclusively,
    now: () => Date.now(),
    newId,
    onChange(touched) {
      tellTabs?.(touched);
      return refreshReaders(queryClient, touched);
    },
    onDeleted: eraseDocuments,
  });

  function start(): () => void {
    const tabs = openTabLine<Touch[]>(`records ${accountId}`, (touched) => {
      engine.catchUp(touched).then(
        () => refreshReaders(queryClient, touched),
        () => engine.sync(),
      );
    });
    tellTabs = tabs.tell;
    const stopSyncing = keepSyncing(engine);
    return () => {
      stopSyncing();
      tellTabs = undefined;
      tabs.close();
    };
  }

  return { engine, start };
}
