import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createPdfRenderer } from '@server/lib/pdf';
import { pdfText } from '../support/pdf';

test('the renderer runs no script and opens no connection', async () => {
  const renderer = createPdfRenderer(process.env.CHROMIUM_PATH);
  onTestFinished(() => renderer.close());
  let connections = 0;
  const listener = createServer((_request, reply) => reply.end()).on('connection', () => connections++);
  await new Promise((ready) => listener.listen(0, '127.0.0.1', ready));
  onTestFinished(() => void listener.close());
  const page = `<p>as written</p><img src="http://127.0.0.1:${listener.address().port}/"><script>document.body.append('ran')</script>`;
  expect(await pdfText(await renderer.render(page))).toBe('as written');
  expect(connections).toBe(0);
});

test('the renderer refuses work beyond its queue, and gives up on a page past the time limit', async () => {
  const strict = createPdfRenderer(process.env.CHROMIUM_PATH, { atOnce: 1, waiting: 1, ms: 1 });
  onTestFinished(() => strict.close());
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => strict.render('<p>page</p>')));
  expect(outcomes.map(({ reason }) => reason.code)).toEqual(['pdf_failed', 'pdf_failed', 'busy']);
});
