export type Span = { start: number; end: number };
export type Edit = { text: string; selection: Span };

const LINE_MARK = /^(#{1,6}|[-*+]|\d+[.)]) +/;
const LINE_MARKS = {
  heading: { is: /^#{1,6} /, make: () => '## ' },
  bullets: { is: /^[-*+] /, make: () => '- ' },
  numbers: { is: /^\d+[.)] /, make: (place: number) => `${place}. ` },
};
const STARS = { italic: 1, bold: 2 };

export type Format = keyof typeof LINE_MARKS | keyof typeof STARS;

function markLines({ text, selection }: Edit, format: keyof typeof LINE_MARKS): Edit {
  const { is, make } = LINE_MARKS[format];
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const lines = text.slice(start, end).split('\n');
  const undo = is.test(lines[0] ?? '');
  let place = 0;
  const marked = lines
    .map((line) => {
      const bare = line.replace(LINE_MARK, '');
      return undo || (bare === '' && lines.length > 1) ? bare : make(++place) + bare;
    })
    .join('\n');
  const caret = start + marked.length;
  return {
    text: text.slice(0, start) + marked + text.slice(end),
    selection: { start: lines.length > 1 ? start : caret, end: caret },
  };
}

/** Emphasis cannot span lines or touch a space, so each line's words are wrapped by themselves. */
function emphasise({ text, selection }: Edit, stars: number): Edit {
  let { start, end } = selection;
  const reach = start === end ? /[\p{L}\p{M}\p{N}*]/u : /\*/;
  while (reach.test(text.charAt(start - 1))) start--;
  while (reach.test(text.charAt(end))) end++;

  const lines = text.slice(start, end).split('\n');
  const pieces = lines.map((line) => {
    const lead = line.match(LINE_MARK)?.[0] ?? line.slice(0, line.length - line.trimStart().length);
    const words = line.slice(lead.length).trimEnd();
    if (words === '' && lines.length > 1) return { lead, bare: '', marks: '', tail: '' };
    const had = words.match(/^(\*{1,3})[^*]*\1$/)?.[1]?.length ?? 0;
    const bare = words.slice(had, words.length - had);
    return { lead, bare, marks: '*'.repeat(had ^ stars), tail: line.slice(lead.length + words.length) };
  });
  const marked = pieces.map(({ lead, marks, bare, tail }) => lead + marks + bare + marks + tail).join('\n');
  const [first, last] = [pieces[0], pieces.at(-1)];
  return {
    text: text.slice(0, start) + marked + text.slice(end),
    selection: {
      start: start + `${first?.lead}${first?.marks}`.length,
      end: start + marked.length - `${last?.marks}${last?.tail}`.length,
    },
  };
}

/** What a toolbar button does: applies a format to the selection, or takes it off if it is there. */
export const toggleFormat = (edit: Edit, format: Format): Edit =>
  format === 'bold' || format === 'italic' ? emphasise(edit, STARS[format]) : markLines(edit, format);
