import type { Span } from '@domain/documents/markup-edits';

export const readCaret = (input: HTMLTextAreaElement | null): Span | undefined =>
  input ? { start: input.selectionStart, end: input.selectionEnd } : undefined;

export function placeCaret(input: HTMLTextAreaElement, { start, end }: Span): void {
  // A browser scrolls to a caret as the field takes focus, but never to a selection.
  input.blur();
  input.setSelectionRange(end, end);
  input.focus();
  input.setSelectionRange(start, end);
}
