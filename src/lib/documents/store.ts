import { Directory, File, Paths } from 'expo-file-system';
import type { FilePlace, OutgoingFile } from './types';

// Looked up each time, because iOS moves an app's folders when it is updated.
const shelf = (): Directory => new Directory(Paths.document, 'documents');

export const documentFile = ({ name, about = ['other'] }: FilePlace): File =>
  new File(shelf(), about.join('_'), name);

export function storeDocument(outgoing: OutgoingFile): void {
  const file = documentFile(outgoing);
  file.create({ intermediates: true, overwrite: true });
  file.write(outgoing.content);
}

/** Erases the files made from one record, or all of them. */
export async function eraseDocuments(recordId?: string): Promise<void> {
  const all = shelf();
  if (!all.exists) return;
  const doomed = recordId ? all.list().filter(({ name }) => name.includes(recordId)) : [all];
  for (const folder of doomed) folder.delete();
}
