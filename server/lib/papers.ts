import { readFile } from 'node:fs/promises';
import type { FastifyReply } from 'fastify';
import { dataAddress, framed, gatherFonts, type Fonts } from '@domain/documents/frame';
import type { Paper } from '@domain/documents/paper';
import { asDownload } from './download';
import type { Services } from './services';

let fonts: Fonts | undefined;

export async function renderPaper({ pdf }: Pick<Services, 'pdf'>, paper: Paper): Promise<Buffer> {
  fonts ??= await gatherFonts(async (face) =>
    dataAddress('font/ttf', await readFile(`assets/fonts/PlusJakartaSans-${face}.ttf`, 'base64')),
  );
  return pdf.render(framed(paper, fonts));
}

export const sendPdf = (reply: FastifyReply, fileName: string, content: Buffer): FastifyReply =>
  asDownload(reply, fileName, 'application/pdf').header('cache-control', 'no-store').send(content);
