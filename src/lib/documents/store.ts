import { Directory, File, Paths } from 'expo-file-system';
import type { FilePlace, OutgoingFile } from './types';

// These files are unencrypted and can be regenerated, so they go in the cache directory, which iCloud does not
// back up. The path is resolved on each call, because iOS moves an app's container when it is updated.
const getDocumentsDirectory = (): Directory => new Directory(Paths.cache, 'documents');

export const documentFile = ({ name, about = ['other'] }: FilePlace): File =>
  new File(getDocumentsDirectory(), about.join('_'), name);

export function storeDocument(outgoing: OutgoingFile): void {
  const file = documentFile(outgoing);
  file.create({ intermediates: true, overwrite: true });
  file.write(outgoing.content);
}

/** Erases the files made from one record, or all of them. */
export async function eraseDocuments(recordId?: string): Promise<void> {
  const all = getDocumentsDirectory();
  if (!all.exists) return;
  const directories = recordId ? all.list().filter(({ name }) => name.includes(recordId)) : [all];
  for (const directory of directories) directory.delete();
}
