import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { isUnreachable } from '../api-error';
import { http } from '../http';
import { loadTypesetter } from './load-typesetter';
import { shareFile } from './share';
import type { PdfSource } from './types';

export { shareFile };

/** Asks the server for a PDF. Phones make their own, so they get nothing, as does a browser that is offline. */
export async function pdfFromServer(
  request: Parameters<typeof http.request>[0],
): Promise<Uint8Array | undefined> {
  if (Platform.OS !== 'web' || !onlineManager.isOnline()) return undefined;
  try {
    return new Uint8Array(await http.request<ArrayBuffer>({ ...request, responseType: 'arraybuffer' }));
  } catch (error) {
    if (isUnreachable(error)) return undefined;
    throw error;
  }
}

/** Makes a PDF and hands it to the user. A browser that is offline opens its print dialog instead. */
export async function sharePdf({ path, paper, ...file }: PdfSource): Promise<void> {
  const content =
    (await pdfFromServer({ url: path })) ?? (await (await loadTypesetter()).printPaper(await paper()));
  if (content) await shareFile({ ...file, type: 'application/pdf', content });
}
