// Writes a subset of Material Design Icons with the glyphs that the source names. The full font is 1.3 MB.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['app', 'src', 'domain'];

function readSource(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name) && !name.startsWith('i18n'))
      .map((name) => readFileSync(path.join(directory, name), 'utf8')),
  ).join('\n');
}

function readCodePoints(): [name: string, codePoint: number][] {
  const css = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const rules = css.matchAll(/\.mdi-([\w-]+)::before {\s+content: "\\(\w+)"/g);
  return [...rules].map(([, name = '', hex = '']) => [name, parseInt(hex, 16)]);
}

async function main(): Promise<void> {
  const stringLiterals = new Set(readSource().match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
  const glyphs = readCodePoints().filter(([name]) => stringLiterals.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));

  writeFileSync('assets/fonts/icons.ttf', await subsetFont(font, characters, { targetFormat: 'truetype' }));
  writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
}

void main();
