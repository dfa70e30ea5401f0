import { keysOf } from '../terms';
import { Html, html } from './html';
import { MARGINS, type Paper } from './paper';
import { BASE_STYLES, FOOTER_TYPE, RULE } from './styles';

/** By the end of each font file's name. */
export const FACES = {
  Regular: 'font-weight: 400',
  Italic: 'font-weight: 400; font-style: italic',
  SemiBold: 'font-weight: 600',
  ExtraBold: 'font-weight: 800',
};
/** Where each face is found: a `data:` address for printing, the app's own asset for a preview. */
export type Fonts = Record<keyof typeof FACES, string>;

/** Chromium draws the footer itself. On phones it is stamped on afterwards, and iOS takes margins as an option. */
export type Engine = 'chromium' | 'android' | 'ios';

export const dataAddress = (type: string, base64: string): string => `data:${type};base64,${base64}`;

/** Gathers the faces with whatever way a platform has of reading one. */
export async function gatherFonts(addressOf: (face: keyof Fonts) => Promise<string>): Promise<Fonts> {
  const entries = keysOf(FACES).map(async (face) => [face, await addressOf(face)]);
  return Object.fromEntries(await Promise.all(entries));
}

const cssString = (text: string): string =>
  `"${text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

function pageRule({ footer, landscape }: Paper, engine: Engine): string {
  const size = `size: A4 ${landscape ? 'landscape' : 'portrait'};`;
  if (engine === 'ios') return '';
  if (footer === undefined) return `@page { ${size} margin: 0 }`;
  const { top, right, bottom, left } = MARGINS;
  const box = `${FOOTER_TYPE} margin-top: 18pt; padding-top: 6pt; border-top: .5pt solid ${RULE}; vertical-align: top;`;
  const boxes = `
    @bottom-left { ${box} width: 84%; content: ${cssString(footer)} }
    @bottom-right { ${box} width: 16%; content: "Page " counter(page) " of " counter(pages) }`;
  return `@page { ${size} margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; ${engine === 'chromium' ? boxes : ''} }`;
}

/** The whole page of HTML for a paper. */
export function framed(paper: Paper, fonts: Fonts, engine: Engine = 'chromium'): string {
  const faces = keysOf(FACES).map(
    (face) => `@font-face { font-family: Jakarta; ${FACES[face]}; src: url("${fonts[face]}") }`,
  );
  const styles = [...faces, pageRule(paper, engine), BASE_STYLES, paper.css ?? ''].join('\n');
  return html`<!doctype html>
    <html lang="en-AU" class="${engine}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
        <title>${paper.title}</title>
        ${new Html(`<style>${styles}</style>`)}
      </head>
      <body>
        ${paper.body}
      </body>
    </html>`.source;
}
