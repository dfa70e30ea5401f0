import type { TextInput } from 'react-native';
import type { Span } from '@domain/documents/markup-edits';

/** A phone cannot be asked for its selection: it reports each change instead. */
export const readCaret = (_input: TextInput | null): Span | undefined => undefined;

export function placeCaret(input: TextInput, { start, end }: Span): void {
  input.focus();
  input.setSelection(start, end);
}
