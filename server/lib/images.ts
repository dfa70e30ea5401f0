import type { Sharp, SharpOptions } from 'sharp';

/** sharp is imported on first use, because libvips adds about 25 MiB of resident memory. */
export async function openImage(content: Buffer, options: SharpOptions = {}): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  return sharp(content, options);
}
