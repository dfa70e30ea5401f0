import { shareAsync } from 'expo-sharing';
import { storeDocument } from './store';
import type { OutgoingFile } from './types';

/** Stores the file and opens the share sheet. A browser shares it where it can and downloads it otherwise. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  await shareAsync(storeDocument(outgoing).uri, { mimeType: outgoing.type, dialogTitle: outgoing.name });
}
