import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Collection } from '@domain/records/collections';

// Everything that the engine reaches the device and the server through.

/** AES-256-GCM with the account's key. `place` is authenticated, so sealed bytes cannot be moved elsewhere. */
export type Cipher = {
  seal(plain: Uint8Array<ArrayBuffer>, place: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  open(sealed: Uint8Array, place: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
};

/** Beside the records, the cache has a shelf of notes: the cursor, the clock's offset and kept queries. */
export type Shelf = Collection | 'notes';

/** All but `sealed` is stored in the clear. */
export type Row = {
  shelf: Shelf;
  id: string;
  clientId: string | null;
  completedAt: string | null;
  seq: number;
  epoch: string;
  sealed: Uint8Array;
};

export type Scope = { id?: string; clientId?: string };
export type Completion = { id: string; clientId: string; completedAt: string };

export type CacheTable = {
  read(shelf: Shelf, scope: Scope): Promise<Row[]>;
  completions(): Promise<Completion[]>;
  /** One transaction. A stored row of the same epoch and a higher `seq` is left as it is. */
  write(rows: Row[]): Promise<void>;
  remove(shelf: Shelf, ids: string[]): Promise<void>;
};

/** The part of AsyncStorage that the outbox uses. */
export type KeyValues = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** A record whose readers must look again. */
export type Touch = { collection: Collection; id: string; clientId: string | null };

export type Ports = {
  accountId: string;
  /** Rejects while the key cannot be read, and may be asked again. */
  cipher(): Promise<Cipher>;
  table: CacheTable;
  keyValues: KeyValues;
  send(config: AxiosRequestConfig): Promise<AxiosResponse>;
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  now(): number;
  newId(): string;
  /** Storage has changed. Resolves once screens have what they need to show it. */
  onChange(touched: Touch[]): Promise<void>;
  /** A client or report is gone, so files made from it must go too. */
  onDeleted(id: string): Promise<void>;
};
