import { PDFDocument } from '@cantoo/pdf-lib';
import { html } from './html';
import { MARGINS, sheetOf, type Paper } from './paper';
import { FOOTER_TYPE, RULE } from './styles';

/** Room for a footer of two lines, in points. */
const STRIP = 40;

/** A sheet for each page, blank but for its footer along the top edge, where no engine's scaling can move it. */
function footerSheets(paper: Paper, pages: number): Paper {
  const side = (100 * MARGINS.left) / sheetOf(paper).width;
  const sheets = Array.from(
    { length: pages },
    (_, page) =>
      html`<section>
        <p><span class="fill">${paper.footer}</span> <span>Page ${page + 1} of ${pages}</span></p>
      </section>`,
  );
  return {
    title: paper.title,
    landscape: paper.landscape,
    css: `section { padding: 2pt ${side}% 0 } section + section { page-break-before: always }
      p { display: flex; gap: 20pt; padding-top: 6pt; border-top: .5pt solid ${RULE}; ${FOOTER_TYPE} }`,
    body: html`${sheets}`,
  };
}

/**
 * Prints a paper with an engine that cannot number pages. The footers are printed by the same engine once the pages
 * have been counted, and laid over them, so they have the embedded font and can hold a name in any script.
 */
export async function printWithFooters(
  paper: Paper,
  print: (paper: Paper) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const bare = await print(paper);
  if (paper.footer === undefined) return bare;
  const pdf = await PDFDocument.load(bare);
  const pages = pdf.getPages();
  const sheets = (await PDFDocument.load(await print(footerSheets(paper, pages.length)))).getPages();
  const strips = await pdf.embedPages(
    sheets,
    sheets.map((sheet) => {
      const { width, height } = sheet.getSize();
      return { left: 0, right: width, bottom: height - STRIP, top: height };
    }),
  );
  pages.forEach((page, place) => {
    const strip = strips[place];
    if (!strip) throw new Error('The print engine made fewer footers than pages');
    page.drawPage(strip, { x: 0, y: 4 });
  });
  pdf.setTitle(paper.title);
  return pdf.save();
}
