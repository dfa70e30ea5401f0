import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page. Anything else that meets the `html` tag is escaped. */
export class Html {
  constructor(readonly source: string) {}
}

export type Content = Html | string | number | false | null | undefined | Content[];

function sourceOf(content: Content): string {
  if (content instanceof Html) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return content == null || content === false ? '' : escapeHtml(String(content));
}

export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(parts.map((part, place) => part + sourceOf(values[place])).join(''));
