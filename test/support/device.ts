import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@/lib/http-client';
import { exclusively } from '@/lib/locks';
import { SyncEngine } from '@/lib/sync/engine';
import { remembered } from '@/lib/sync/remembered';
import { newWebKey, webCipher } from '@/lib/sync/web-cipher';

// A browser's limit on the outbox's storage, which is lower than Android's.
const KEY_VALUE_CHARACTERS = 5_000_000;

function memoryTable(rows) {
  const all = () => [...rows.values()];
  return {
    read: (shelf, { id, clientId }) =>
      id
        ? [rows.get(`${shelf}/${id}`) ?? []].flat()
        : all().filter((row) => row.shelf === shelf && (!clientId || row.clientId === clientId)),
    completions: () => all().filter((row) => row.completedAt),
    write(written) {
      for (const row of written) {
        const stored = rows.get(`${row.shelf}/${row.id}`);
        if (stored?.epoch !== row.epoch || stored.seq <= row.seq) rows.set(`${row.shelf}/${row.id}`, row);
      }
    },
    remove: (shelf, ids) => ids.forEach((id) => rows.delete(`${shelf}/${id}`)),
  };
}

function memoryKeyValues(device) {
  const { values } = device;
  return {
    getAllKeys: () => [...values.keys()],
    multiGet: (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem(key, value) {
      let used = key.length + value.length;
      values.forEach((stored, name) => (used += name === key ? 0 : name.length + stored.length));
      if (used > device.room) throw new Error('QuotaExceededError');
      values.set(key, value);
    },
    removeItem: (key) => void values.delete(key),
  };
}

export const lost = () => Promise.reject(new Error('Network Error'));

/**
 * The real engine, cipher and HTTP client, over storage in memory and the real routes of `api`.
 * Its `network`, `skewMs`, `room`, `keyFails` and `stepsLeft` are the faults that a test can set.
 */
export function newDevice(api) {
  const device = {
    values: new Map(),
    caches: new Map(),
    keys: new Map(),
    tokens: null,
    signedOut: false,
    /** Every request that it has tried. */
    calls: [],
    /** Requests that the server is still handling. They can outlast a failed cycle. */
    pendingRequests: new Set(),
    network: (_config, deliver) => deliver(),
    skewMs: 0,
    room: KEY_VALUE_CHARACTERS,
    keyFails: false,
    /** The app dies after this many more uses of storage or the network. */
    stepsLeft: Infinity,
    heal: () => void (device.network = (_config, deliver) => deliver()),

    async signIn(user) {
      const { accessToken, refreshToken } = await api.signIn(user);
      Object.assign(device, { user, tokens: { accessToken, refreshToken }, signedOut: false });
      return device.launch();
    },

    /** Ends the running app, and starts it again with only what it had stored. */
    launch() {
      Object.assign(device, { run: randomUUID(), stepsLeft: Infinity });
      if (!device.caches.has(device.user.id)) device.caches.set(device.user.id, new Map());
      device.rows = device.caches.get(device.user.id);
      return Object.assign(device, { app: device.openTab() });
    },

    status: () => device.app.device.status.getState(),

    openTab() {
      const { run, user } = device;
      const mortal =
        (work) =>
        async (...given) => {
          if (run !== device.run || device.stepsLeft-- <= 0) throw new Error('The app has been killed.');
          return work(...given);
        };
      const allMortal = (port) =>
        Object.fromEntries(Object.entries(port).map(([name, work]) => [name, mortal(work)]));
      const lock = (name, work) => exclusively(`${run} ${name}`, work);

      async function deliver(config) {
        const { method, url, params: query, data: body } = config;
        const request = Promise.resolve(
          api.app.inject({
            method,
            url: `/api${url}`,
            query,
            body,
            headers: config.headers.toJSON(),
          }),
        );
        device.pendingRequests.add(request);
        const reply = await request.finally(() => device.pendingRequests.delete(request));
        return { config, status: reply.statusCode, headers: reply.headers, data: reply.body };
      }
      const http = createHttpClient({
        origin: '',
        vault: {
          usesCookie: false,
          read: async () => device.tokens,
          write: mortal((tokens) => (device.tokens = tokens)),
        },
        adapter: mortal((config) => {
          device.calls.push(`${config.method} ${config.url}`);
          return device.network(config, () => deliver(config));
        }),
        exclusively: lock,
        onSessionEnded: () => Object.assign(device, { signedOut: true, tokens: null }),
      });

      return new SyncEngine({
        accountId: user.id,
        cipher: remembered(async () => {
          if (device.keyFails) throw new Error('The keychain is locked.');
          if (!device.keys.has(user.id)) device.keys.set(user.id, newWebKey());
          return webCipher(await device.keys.get(user.id));
        }),
        table: allMortal(memoryTable(device.rows)),
        keyValues: allMortal(memoryKeyValues(device)),
        send: (config) => http.send(config, user.id),
        exclusively: lock,
        now: () => api.services.now().getTime() + device.skewMs,
        newId: randomUUID,
        onChange: async (touched) => device.onChange?.(touched),
        onDeleted: async (id) => device.onDeleted?.(id),
      });
    },
  };
  return device;
}

const TABLES = ['record_counters', 'records', 'record_versions'];

/** Copies one owner's rows, and gives the way to put them back. The caller then changes the epoch. */
export async function backUp(api, ownerId) {
  const copies = await Promise.all(
    TABLES.map((table) =>
      api.sql(`SELECT json_agg(kept)::text AS copy FROM ${table} kept WHERE owner_id = $1`, [ownerId]),
    ),
  );
  return async function restore() {
    for (const [at, table] of TABLES.entries()) {
      await api.sql(`DELETE FROM ${table} WHERE owner_id = $1`, [ownerId]);
      await api.sql(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
        copies[at][0].copy,
      ]);
    }
  };
}
