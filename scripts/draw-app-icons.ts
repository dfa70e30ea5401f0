import sharp from 'sharp';
import { colors, MARK_PATH } from '@domain/brand';

// Draws the app's icons from the mark. Run it with `npx tsx scripts/draw-app-icons.ts` after changing the brand.

function icon({ corner = 0, markScale = 1, tile = true }): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 48 48">
    <linearGradient id="teal" x2="1" y2="1">
      <stop stop-color="${colors.teal}"/><stop offset="1" stop-color="${colors.tealBright}"/>
    </linearGradient>
    ${tile ? `<rect width="48" height="48" rx="${corner}" fill="url(#teal)"/>` : ''}
    <path d="${MARK_PATH}" fill="#fff" transform="translate(24 24) scale(${markScale}) translate(-24 -24)"/>
  </svg>`);
}

const FILES: [file: string, size: number, svg: Buffer][] = [
  ['assets/icon.png', 1024, icon({ markScale: 0.9 })],
  // Android crops an adaptive icon to its middle two thirds.
  ['assets/adaptive-icon.png', 1024, icon({ markScale: 0.66, tile: false })],
  ['assets/splash.png', 512, icon({ corner: 14 })],
  ['assets/favicon.png', 96, icon({ corner: 14 })],
  ['public/icon-192.png', 192, icon({ markScale: 0.85 })],
  ['public/icon-512.png', 512, icon({ markScale: 0.85 })],
];

for (const [file, size, svg] of FILES) void sharp(svg).resize(size).png({ compressionLevel: 9 }).toFile(file);
