import { Directory, File, Paths } from 'expo-file-system';
import type { OutgoingFile } from './types';

// Looked up each time, because iOS moves an app's folders when it is updated.
const shelf = (): Directory => new Directory(Paths.document, 'documents');

type Place = Pick<OutgoingFile, 'name' | 'about'>;

export const documentFile = ({ name, about = ['other'] }: Place): File =>
  new File(shelf(), about.join('_'), name);

export function storeDocument(outgoing: OutgoingFile): File {
  const file = documentFile(outgoing);
  file.create({ intermediates: true, overwrite: true });
  file.write(outgoing.content);
  return file;
}

/** Erases the files made from one record, or all of them. */
export async function eraseDocuments(recordId?: string): Promise<void> {
  const all = shelf();
  if (!all.exists) return;
  const doomed = recordId ? all.list().filter(({ name }) => name.includes(recordId)) : [all];
  for (const folder of doomed) folder.delete();
}
