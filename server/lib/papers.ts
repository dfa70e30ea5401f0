import { readFile } from 'node:fs/promises';
import type { FastifyReply } from 'fastify';
import { dataAddress, framed, gatherFonts, type Fonts } from '@domain/documents/frame';
import type { Paper } from '@domain/documents/paper';
import { asDownload } from './download';
import { Refusal } from './refusal';
import type { Services } from './services';

let fonts: Fonts | undefined;

export async function printFonts(): Promise<Fonts> {
  fonts ??= await gatherFonts(async (face) =>
    dataAddress('font/woff2', await readFile(`assets/fonts/PlusJakartaSans-${face}.woff2`, 'base64')),
  );
  return fonts;
}

export async function renderPaper(
  { pdf, log }: Pick<Services, 'pdf' | 'log'>,
  paper: Paper,
): Promise<Buffer> {
  try {
    return await pdf.render(framed(paper, await printFonts()));
  } catch (err) {
    if (err instanceof Refusal) throw err;
    log.error({ err }, 'PDF rendering failed');
    throw new Refusal(503, 'pdf_failed', 'The PDF could not be made. Try again shortly.');
  }
}

export const sendPdf = (reply: FastifyReply, fileName: string, content: Buffer): FastifyReply =>
  asDownload(reply, fileName, 'application/pdf').header('cache-control', 'no-store').send(content);
