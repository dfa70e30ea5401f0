import { readFile } from 'node:fs/promises';

/** Presses a button that asks for a file, and gives it one. */
export async function giveFile(page, label, name, content) {
  const asked = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await asked).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export const downloadBytes = async (page, control) => (await downloadFrom(page, control)).bytes;
