import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Stand-ins for the native halves of three modules. The cipher and the SQL engine behind them are real ones.

export const keychain = new Map();
export const databases = new Map();

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

const aesKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const crypto = {
  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  AESEncryptionKey: {
    generate: async () => aesKey(randomBytes(32)),
    import: async (text, encoding) => aesKey(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (combined) => combined },
  async aesEncryptAsync(plain, key, { additionalData }) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return { combined: async () => new Uint8Array(Buffer.concat(parts)) };
  },
  async aesDecryptAsync(sealed, key, { additionalData }) {
    const cipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
    cipher.setAAD(additionalData).setAuthTag(sealed.subarray(-16));
    return new Uint8Array(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]));
  },
};

let engine;

export const sqlite = {
  async openDatabaseAsync(name) {
    const { Database } = await (engine ??= import('sql.js/dist/sql-asm.js').then((loaded) =>
      loaded.default(),
    ));
    if (!databases.has(name)) databases.set(name, new Database());
    const db = databases.get(name);
    return {
      execAsync: async (text) => void db.exec(text),
      runAsync: async (text, values) => void db.run(text, values),
      async getAllAsync(text, values) {
        const [{ columns, values: rows } = { values: [] }] = db.exec(text, values);
        return rows.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
      },
      closeAsync: async () => undefined,
    };
  },
  deleteDatabaseAsync: async (name) => void databases.delete(name),
};
