import markdownIt, { type Token } from 'markdown-it';
import { Html, html } from './html';

// Only these rules are on, so HTML, entities, links, images, quotes and code all stay as they were typed.
const parser = markdownIt('zero', { breaks: true, maxNesting: 100 }).enable([
  'heading',
  'list',
  'emphasis',
  'newline',
  'escape',
]);

// A code such as MOB-104 is never broken at its hyphen, so it can be searched for and copied from the PDF.
const LONGEST_UNBROKEN = 24;
parser.renderer.rules.text = (tokens, place) =>
  html`${(tokens[place]?.content ?? '')
    .split(/(\s+)/)
    .map((word) =>
      word.length <= LONGEST_UNBROKEN && /\w-\w/.test(word) ? html`<span class="whole">${word}</span>` : word,
    )}`.source;

/** Backslashes are ordinary characters here, and a size such as 45*45*10 is not emphasis. */
const protect = (text: string): string => text.replace(/\\/g, '\\\\').replace(/([\da-z])\*(?=\d)/gi, '$1\\*');

function tokensOf(text: string): Token[] {
  const tokens = parser.parse(protect(text), {});
  for (const token of tokens) {
    // Typed headings sit under the title and sections of whatever holds them.
    if (token.type.startsWith('heading')) token.tag = token.markup.length <= 2 ? 'h3' : 'h4';
    // A numbered line keeps the number that was typed.
    if (token.type === 'list_item_open' && token.info) token.attrSet('value', token.info);
  }
  return tokens;
}

export const markupHtml = (text: string): Html =>
  new Html(parser.renderer.render(tokensOf(text), parser.options, {}));

/** `tag` is the HTML name, and `number` belongs to an item of a numbered list. */
export type MarkupNode = string | { tag: string; number?: string; children: MarkupNode[] };

export function markupTree(text: string): MarkupNode[] {
  const root: MarkupNode[] = [];
  const open = [root];
  for (const token of tokensOf(text).flatMap((block) => block.children ?? block)) {
    const siblings = open.at(-1) ?? root;
    if (token.nesting === -1) open.pop();
    else if (token.nesting === 0) siblings.push(token.tag === 'br' ? '\n' : token.content);
    else {
      const children: MarkupNode[] = [];
      siblings.push({ tag: token.tag, number: token.info || undefined, children });
      open.push(children);
    }
  }
  return root;
}

function plain(node: MarkupNode): string {
  if (typeof node === 'string') return node;
  const words = node.children.map(plain).join('');
  if (node.tag === 'li')
    return `${node.number ? `${node.number}.` : '-'} ${words.trim().replace(/\n+/g, '\n  ')}\n`;
  return node.tag === 'strong' || node.tag === 'em' ? words : `${words.trim()}\n\n`;
}

/** The words without their marks, for pasting where markup means nothing. */
export const markupPlain = (text: string): string => markupTree(text).map(plain).join('').trim();
