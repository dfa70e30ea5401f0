import { shareAsync } from 'expo-sharing';
import { documentFile, storeDocument } from './store';
import type { OutgoingFile } from './types';

/** Opens the share sheet on a file that this phone has stored, and says whether there was one. */
export async function shareStored(stored: Omit<OutgoingFile, 'content'>): Promise<boolean> {
  const { exists, uri } = documentFile(stored);
  if (exists) await shareAsync(uri, { mimeType: stored.type, dialogTitle: stored.name });
  return exists;
}

/** Stores the file and opens the share sheet. A browser shares it where it can and downloads it otherwise. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  storeDocument(outgoing);
  await shareStored(outgoing);
}
