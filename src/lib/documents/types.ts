import type { Paper } from '@domain/documents/paper';

export type OutgoingFile = {
  /** From `fileNameFor`. */
  name: string;
  type: string;
  content: string | Uint8Array;
  /** The ids of the records that it was made from. A phone erases its copy when one of them is deleted. */
  about?: string[];
};

export type FilePlace = Pick<OutgoingFile, 'name' | 'about'>;

export type PdfSource = FilePlace & {
  /** The API route that renders it for the web app. */
  path: string;
  /** The same document, for phones and for printing from a browser that is offline. */
  paper: () => Paper | Promise<Paper>;
  /** It never changes, so a copy that a phone has stored is shared as it is. */
  final?: boolean;
  /** The server lacks some of what it is made from, so even a browser that is online prints it. */
  unsent?: boolean;
};
