import { credentials, type Author } from '../accounts/author';
import { colors, MARK_PATH, tones, type Tone } from '../brand';
import { html, type Content, type Html } from './html';

export const mark = (size: number): Html =>
  html`<svg width="${size}" height="${size}" viewBox="0 0 48 48" aria-hidden="true">
    <rect width="48" height="48" rx="13" fill="${colors.teal}" />
    <path d="${MARK_PATH}" fill="${colors.white}" />
  </svg>`;

/** The author at the left, and a line or two, such as a date and a reference, at the right. */
export const letterhead = (author: Author, lines: Content[]): Html =>
  html`<header class="letterhead">
    ${mark(42)}
    <div class="fill">
      <p class="author">${author.name}</p>
      <p class="small">${credentials(author)}</p>
    </div>
    <div class="small end">${lines.map((line) => html`<p>${line}</p>`)}</div>
  </header>`;

export const pill = (label: string, tone: Tone): Html =>
  html`<span class="pill" style="color:${tones[tone].text};background:${tones[tone].fill}">${label}</span>`;

/** Typed text with its line breaks. */
export const typed = (text: string): Content =>
  text
    .trim()
    .split(/\r?\n/)
    .map((line, place) => [place > 0 && html`<br />`, line]);

/** Labels beside their values. A fact without a value is left out. */
export function factTable(facts: [label: string, value: Content][]): Html {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

export type Column = { title: string; width?: `${number}%`; numeric?: boolean };

/** Its head repeats on each page and a row is never split. */
export function dataTable(columns: Column[], rows: Content[][], total?: Content[]): Html {
  const align = (place: number): string => (columns[place]?.numeric ? 'end' : '');
  const head = columns.map(
    ({ title, width = 'auto' }, place) =>
      html`<th scope="col" class="${align(place)}" style="width:${width}">${title}</th>`,
  );
  const row = (cells: Content[], kind = ''): Html =>
    html`<tr class="${kind}">
      ${cells.map((cell, place) => html`<td class="${align(place)}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${head}
      </tr>
    </thead>
    <tbody>
      ${rows.map((cells) => row(cells))}${total && row(total, 'total')}
    </tbody>
  </table>`;
}
