import type { Cipher } from './ports';

/** Stands in everything sealed. A release that changes the layout raises it and still reads the old one. */
const FORMAT = 1;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const seal = (cipher: Cipher, place: string, value: unknown): Promise<Uint8Array> =>
  cipher.seal(encoder.encode(JSON.stringify({ format: FORMAT, value })), encoder.encode(place));

/** Gives `undefined` for bytes that are damaged, were sealed for another place, or come from a later release. */
export async function unseal<T>(cipher: Cipher, place: string, sealed: Uint8Array): Promise<T | undefined> {
  try {
    const { format, value } = JSON.parse(decoder.decode(await cipher.open(sealed, encoder.encode(place))));
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}
