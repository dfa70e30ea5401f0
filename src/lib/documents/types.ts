import type { Paper } from '@domain/documents/paper';

export type OutgoingFile = {
  /** From `fileNameFor`. */
  name: string;
  type: string;
  content: string | Uint8Array;
  /** The ids of the records that it was made from. A phone erases its copy when one of them is deleted. */
  about?: string[];
};

export type PdfSource = Pick<OutgoingFile, 'name' | 'about'> & {
  /** The API route that renders it for the web app. */
  path: string;
  /** The same document, for phones and for printing from a browser that is offline. */
  paper: () => Paper | Promise<Paper>;
};
