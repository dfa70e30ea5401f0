import type { Cipher } from './ports';

const NONCE_BYTES = 12;

type Bytes = Uint8Array<ArrayBuffer>;
type Gcm = (way: 'encrypt' | 'decrypt', nonce: Bytes, place: Bytes, data: Bytes) => Promise<Uint8Array>;

/** A key that scripts cannot read out, or bare bytes where the browser offers no WebCrypto. */
export type WebKey = CryptoKey | Uint8Array;

export const newWebKey = async (): Promise<WebKey> =>
  crypto.subtle
    ? crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt'])
    : crypto.getRandomValues(new Uint8Array(32));

async function gcmWith(key: WebKey): Promise<Gcm> {
  if (!(key instanceof Uint8Array)) {
    return async (way, iv, additionalData, data) =>
      new Uint8Array(await crypto.subtle[way]({ name: 'AES-GCM', iv, additionalData }, key, data));
  }
  // Only plain HTTP comes here, such as a phone's browser opening a development server.
  const { gcm } = await import('@noble/ciphers/aes.js');
  return async (way, nonce, place, data) => gcm(key, nonce, place)[way](data);
}

/** Seals as nonce, ciphertext and tag, as expo-crypto does on phones. */
export async function webCipher(key: WebKey): Promise<Cipher> {
  const gcm = await gcmWith(key);
  return {
    async seal(plain, place) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const secret = await gcm('encrypt', nonce, place, plain);
      const sealed = new Uint8Array(NONCE_BYTES + secret.length);
      sealed.set(nonce);
      sealed.set(secret, NONCE_BYTES);
      return sealed;
    },
    open: (sealed, place) => gcm('decrypt', sealed.slice(0, NONCE_BYTES), place, sealed.slice(NONCE_BYTES)),
  };
}
