import { keysOf } from '../terms';
import { fold } from '../text';

/** Why a cell cannot be read, and how to fix it. The column and the value are put in front of the message. */
export class CellProblem extends Error {}

/** How one kind of value is read from a cell's text and written to a cell. Reading `undefined` changes nothing. */
export type CellKind<Value = unknown> = {
  read(text: string): Value | undefined;
  /** Rewrites the cells that only the rest of their column can explain. */
  clarify?(column: string[]): string[];
  write(value: NonNullable<Value>): string | number;
  /** Digits whose leading zeros matter. A template formats them as text. */
  isCode?: boolean;
  /** For a preview, where that differs from what is written. */
  show?(value: NonNullable<Value>): string;
};

export type SheetColumn = {
  field: string;
  heading: string;
  /** Other headings that mean this column. The field's own name always does. */
  aliases?: string[];
  help: string;
  kind: CellKind;
};

/** "Max user (kg)", "max_user_kg" and "maxUserKg" are one spelling. */
export const squash = (text: string): string => fold(text).replaceAll(' ', '');

/** Takes off what spreadsheets and web pages add, including the apostrophe that keeps a formula as text. */
export const tidyCell = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .trim()
    .replace(/^'(?=[-=+@＝＋－＠])/, '');

const SPREADSHEET_ERROR = /^#(#+|N\/A|NAME\?|[A-Z/0]+!)$/;

export function readCell({ kind }: Pick<SheetColumn, 'kind'>, text: string): unknown {
  if (SPREADSHEET_ERROR.test(text))
    throw new CellProblem('That is a spreadsheet error. Correct the formula.');
  if (/[^\P{Cc}\n]|\ufffd/u.test(text))
    throw new CellProblem('It holds an unreadable character. Type it again.');
  return kind.read(text);
}

export const writeCell = ({ kind }: SheetColumn, value: unknown): string | number =>
  value == null ? '' : kind.write(value);

export const lineCell: CellKind<string> = { read: (text) => text.replace(/\s+/g, ' '), write: String };

export const proseCell: CellKind<string> = { read: String, write: String };

export const yesNoCell: CellKind<boolean> = {
  read(text) {
    if (text === '') return undefined;
    if (/^(y|yes|true|1|1 0|active)$/.test(fold(text))) return true;
    if (/^(n|no|false|0|0 0|inactive)$/.test(fold(text))) return false;
    throw new CellProblem('Write Yes or No.');
  },
  write: (value) => (value ? 'Yes' : 'No'),
};

/** One of a fixed list, by its words, its key or a short form. */
export function termCell<Key extends string>(
  terms: Record<Key, string>,
  short = (key: Key): string => key,
): CellKind<Key> {
  const spellings = new Map(
    keysOf(terms).flatMap((key) => [key, short(key), terms[key]].map((word) => [squash(word), key] as const)),
  );
  return {
    read(text) {
      const key = spellings.get(squash(text));
      if (!key && text) throw new CellProblem(`Choose from: ${Object.values(terms).join('; ')}.`);
      return key;
    },
    write: (key) => terms[key],
  };
}

export const partsOf = (text: string, separator: RegExp): string[] =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** Several of a fixed list. A comma separates them too, unless it belongs to one, as in "Pressure care, seated". */
export function termsCell<Key extends string>(
  terms: Record<Key, string>,
  short?: (key: Key) => string,
): CellKind<Key[]> {
  const one = termCell(terms, short);
  const endings = Object.values<string>(terms).flatMap((words) => words.split(', ').slice(1));
  const separator = new RegExp(`[;|\\n]|,${endings.map((ending) => `(?! ?${ending})`).join('')}`, 'i');
  return {
    read: (text) => [...new Set(partsOf(text, separator).flatMap((part) => one.read(part) ?? []))],
    write: (keys) => keys.map((key) => terms[key]).join('; '),
  };
}
