import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { Paper } from '@domain/documents/paper';
import { i18n } from '@/i18n';
import { isUnreachable, ReadableError } from '../api-error';
import { http } from '../http';
import { loadTypesetter } from './load-typesetter';
import { shareFile, shareStored } from './share';
import type { PdfSource } from './types';

export { shareFile };

export const PDF_TYPE = 'application/pdf';

/** Phones make their own PDFs, and a browser that is offline can only print. */
export const serverMakesPdfs = (): boolean => Platform.OS === 'web' && onlineManager.isOnline();

/** Gives the PDF on a phone. A browser opens its print dialog and gives nothing. */
export async function printOnDevice(paper: Paper): Promise<Uint8Array | undefined> {
  try {
    return await (await loadTypesetter()).printPaper(paper);
  } catch (cause) {
    throw new ReadableError(i18n.t('reports:export.notMade'), { cause });
  }
}

async function makePdf({ path, paper, unsent }: PdfSource): Promise<Uint8Array | undefined> {
  try {
    if (serverMakesPdfs() && !unsent) return await http.requestBytes({ url: path });
  } catch (error) {
    if (!isUnreachable(error)) throw error;
  }
  return printOnDevice(await paper());
}

/** Makes a PDF and hands it to the user. */
export async function sharePdf(source: PdfSource): Promise<void> {
  const file = { name: source.name, about: source.about, type: PDF_TYPE };
  if (source.final && (await shareStored(file))) return;
  const content = await makePdf(source);
  if (content) await shareFile({ ...file, content });
}
