import { readFile } from 'node:fs/promises';

/** Clicks a button that opens the file chooser, and selects the given `{ name, buffer }` files. */
export async function giveFiles(page, label, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}

export const giveFile = (page, label, name, content) =>
  giveFiles(page, label, [{ name, buffer: Buffer.from(content) }]);

export async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export const downloadBytes = async (page, control) => (await downloadFrom(page, control)).bytes;
