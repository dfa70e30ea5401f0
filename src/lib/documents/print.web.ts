import { framed } from '@domain/documents/frame';
import type { Paper } from '@domain/documents/paper';
import { loadFonts } from './fonts';

/** Opens the print dialog on a frame that holds the paper alone, so nothing of the app around it is printed. */
export async function printPaper(paper: Paper): Promise<undefined> {
  const frame = document.createElement('iframe');
  frame.title = paper.title;
  frame.inert = true;
  frame.style.cssText = 'position: fixed; left: -300mm; width: 210mm; height: 297mm; border: 0';
  frame.srcdoc = framed(paper, await loadFonts());
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  for (const picture of Array.from(frame.contentDocument?.images ?? [])) {
    if (picture.naturalWidth === 0) picture.remove();
  }
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
