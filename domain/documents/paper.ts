import type { Html } from './html';

/** A document before it is framed and printed. The server, the phones and the preview all start from one. */
export type Paper = {
  title: string;
  /** Stands at the foot of every page, opposite "Page n of m". Without one, the body fills the sheet to its edges. */
  footer?: string;
  landscape?: boolean;
  /** Added to the shared styles. Never holds anything that a user typed. */
  css?: string;
  body: Html;
};

/** In points. */
export const MARGINS = { top: 46, right: 50, bottom: 60, left: 50 };

/** A4, in points. */
export const sheetOf = ({ landscape }: Pick<Paper, 'landscape'>): { width: number; height: number } =>
  landscape ? { width: 842, height: 595 } : { width: 595, height: 842 };

const LONGEST_NAME = 80;

/** A name that every file system and mail program accepts, from words that may hold anything. */
export function fileNameFor(words: string, extension: string): string {
  const plain = words.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  return `${[...plain.trim()].slice(0, LONGEST_NAME).join('').trim() || 'Document'}.${extension}`;
}
