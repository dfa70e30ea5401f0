import { readFile } from 'node:fs/promises';
import fontkit from '@cantoo/fontkit';
import { breakTextIntoLines, PageSizes, PDFDocument, rgb, type PDFFont, type RGB } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { colors } from '@domain/brand';
import type { Specification } from '@domain/catalogue/specifications';
import { rgb as channelsOf } from './art/canvas';

export type Leaflet = {
  title: string;
  subtitle: string;
  intro: string;
  pictures?: Buffer[];
  rows: Specification[];
};

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const BAND = 104;
const PICTURE = 200;
const LABEL_WIDTH = 160;

function paint(hex: string): RGB {
  const [red, green, blue] = channelsOf(hex);
  return rgb(red / 255, green / 255, blue / 255);
}

// The standard PDF fonts have no glyphs for macrons.
const embedFont = async (pdf: PDFDocument, face: string): Promise<PDFFont> =>
  pdf.embedFont(await readFile(`assets/fonts/PlusJakartaSans-${face}.ttf`), { subset: true });

/** A one-page PDF. It is made without Chromium, so that the first start stays quick. */
export async function leafletPdf({ title, subtitle, intro, pictures = [], rows }: Leaflet): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  const page = pdf.addPage(PageSizes.A4);
  pdf.registerFontkit(fontkit);
  const regular = await embedFont(pdf, 'Regular');
  const bold = await embedFont(pdf, 'SemiBold');
  let y = HEIGHT - 54;

  /** Writes from `x` to the right margin, and gives the height taken. */
  function write(text: string, x: number, size: number, font: PDFFont, color: string): number {
    const lines = breakTextIntoLines(text, [' '], WIDTH - MARGIN - x, (part) =>
      font.widthOfTextAtSize(part, size),
    );
    page.drawText(lines.join('\n'), { x, y, size, font, color: paint(color), lineHeight: size * 1.4 });
    return lines.length * size * 1.4;
  }

  page.drawRectangle({ x: 0, y: HEIGHT - BAND, width: WIDTH, height: BAND, color: paint(colors.tealDeep) });
  y -= write(title, MARGIN, 21, bold, colors.white) - 8;
  write(subtitle, MARGIN, 11, regular, colors.tealTint);
  y = HEIGHT - BAND - 30;
  y -= write(intro, MARGIN, 11, regular, colors.ink);

  if (pictures.length > 0) {
    y -= PICTURE;
    const room = WIDTH - 2 * MARGIN;
    page.drawRectangle({ x: MARGIN, y, width: room, height: PICTURE, color: paint(colors.tealMist) });
    for (const [index, picture] of pictures.entries()) {
      const image = await pdf.embedJpg(
        new Uint8Array(
          await sharp(picture)
            .flatten({ background: colors.tealMist })
            .resize(480)
            .jpeg({ quality: 88 })
            .toBuffer(),
        ),
      );
      const x = MARGIN + (room * (index + 0.5)) / pictures.length - PICTURE / 2;
      page.drawImage(image, { x, y, width: PICTURE, height: PICTURE });
    }
  }
  y -= 24;
  for (const [label, value] of rows) {
    write(label, MARGIN, 10, bold, colors.teal);
    y -= write(value, MARGIN + LABEL_WIDTH, 10, regular, colors.ink) + 9;
    const rule = { start: { x: MARGIN, y: y + 15 }, end: { x: WIDTH - MARGIN, y: y + 15 } };
    page.drawLine({ ...rule, thickness: 0.6, color: paint(colors.hairline) });
  }
  y = 30;
  write(
    'A sample document about fictional equipment. Not for clinical use.',
    MARGIN,
    8,
    regular,
    colors.quiet,
  );
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export const MEASURING_GUIDE: Leaflet = {
  title: 'Measuring for a seat',
  subtitle: 'What to record before choosing a size',
  intro:
    'Measure with the person sitting upright on a firm surface, feet supported, in their usual clothes. Hold the tape straight: following the curve of the body adds centimetres.',
  rows: [
    [
      'Hip width',
      'Hold a book flat against each side at the widest point of the hips or thighs, and measure between the books.',
    ],
    [
      'Thigh length',
      'From the back of the buttock to the crease behind the knee. Measure each leg and use the shorter.',
    ],
    [
      'Lower leg',
      'From the crease behind the knee to the heel of the usual shoe. Allow for the height of the cushion.',
    ],
    [
      'Weight',
      'Use a recent measured weight, and note whether it is rising or falling. Bags and accessories add to the load.',
    ],
    [
      'The home',
      'Measure the narrowest doorway, the tightest turn, and the height of the table, bed and toilet.',
    ],
    [
      'The trial',
      'Measurements narrow the choice. Confirm the size with the person in the equipment, where they will use it.',
    ],
  ],
};
