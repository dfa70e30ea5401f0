import { extractText, getDocumentProxy } from 'unpdf';

/** The text of each page, with every run of white space as one space. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' ').trim());
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');

/** Each page's size, and its pieces of text from top to bottom with their height above the foot, in points. */
export async function pdfLayout(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, place) => {
      const page = await pdf.getPage(place + 1);
      const { items } = await page.getTextContent();
      const pieces = items
        .filter(({ str }) => str.trim())
        .map(({ str, transform }) => ({ text: str, y: transform[5] }));
      return { size: page.view.slice(2).map(Math.round), pieces: pieces.sort((a, b) => b.y - a.y) };
    }),
  );
}
