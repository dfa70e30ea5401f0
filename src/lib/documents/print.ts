import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { framed } from '@domain/documents/frame';
import { MARGINS, sheetOf, type Paper } from '@domain/documents/paper';
import { printWithFooters } from '@domain/documents/stamp';
import { loadFonts } from './fonts';

async function printOnce(paper: Paper): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html: framed(paper, await loadFonts(), Platform.OS === 'ios' ? 'ios' : 'android'),
    ...sheetOf(paper),
    margins: paper.footer === undefined ? undefined : MARGINS,
    // Android would otherwise apply the phone's text size to the page.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const printPaper = (paper: Paper): Promise<Uint8Array | undefined> =>
  printWithFooters(paper, printOnce);
