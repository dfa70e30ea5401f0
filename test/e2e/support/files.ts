/** Presses a button that asks for a file, and gives it one. */
export async function giveFile(page, label, name, content) {
  const asked = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await asked).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
