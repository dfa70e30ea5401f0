import type { Asset } from 'expo-asset';
import { serverUrl } from '../http';

// A frame in the browser fetches these itself, from the same caches as the app.

export const fontAddress = async (asset: Asset): Promise<string> => asset.uri;

export const pictureAddress = async (path: string): Promise<string | undefined> => serverUrl(path);
