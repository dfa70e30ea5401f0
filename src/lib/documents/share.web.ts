import type { OutgoingFile } from './types';

const DOWNLOAD_STARTS_WITHIN_MS = 30_000;

function download(file: File): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}

export const shareStored = async (): Promise<boolean> => false;

export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const file = new File([content as BlobPart], name, { type });
  // A desktop's share menu has no way to save the file, which is what people there want.
  const canShare = matchMedia('(pointer: coarse)').matches && navigator.canShare?.({ files: [file] });
  if (!canShare) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Browsers refuse to share once the tap is a few seconds old. Closing the sheet is not a failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) download(file);
  }
}
