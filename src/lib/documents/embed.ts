import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { dataAddress } from '@domain/documents/frame';
import { serverUrl } from '../http';

// A phone's print engine reads no local file, so fonts and pictures travel inside the page.

export async function fontAddress(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return dataAddress('font/ttf', await new File(localUri ?? uri).base64());
}

/** Offline, a picture that this phone has never shown gives nothing, and the page is made without it. */
export async function pictureAddress(path: string): Promise<string | undefined> {
  const url = serverUrl(path);
  const cached =
    (await Image.getCachePathAsync(url)) ??
    ((await Image.prefetch(url, 'disk')) ? await Image.getCachePathAsync(url) : null);
  if (!cached) return undefined;
  // Web engines tell a picture's format from its bytes.
  return dataAddress('image/webp', await new File(`file://${cached}`).base64());
}
