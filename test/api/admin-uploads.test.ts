import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { MEGABYTE } from '@domain/admin/uploads';
import { startApi } from '../support/api';
import { upload } from '../support/uploads';

const api = await startApi();
const admin = await api.account({ role: 'admin' });

const send = (kind, content, name) => upload(api, admin, `/admin/files?kind=${kind}`, content, name);
const fetchFile = (url, headers = {}) => api.app.inject({ url, headers });
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

const PDF = Buffer.from('%PDF-1.7\n1 0 obj <<>> endobj\n%%EOF');
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');

describe('uploads', () => {
  it('redraws a picture upright and smaller, without its metadata or anything appended', async () => {
    const photo = await picture(2400, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'secret' } })
      .jpeg()
      .toBuffer();
    const { url } = (
      await send(
        'picture',
        Buffer.concat([photo, Buffer.from('<script>secret</script>')]),
        'Kōwhai side.html',
      )
    ).json();
    const served = await fetchFile(url);

    expect(url).toMatch(/\/K%C5%8Dwhai%20side\.webp$/);
    expect(await sharp(served.rawPayload).metadata()).toMatchObject({
      format: 'webp',
      width: 800,
      height: 1600,
    });
    expect(served.rawPayload.includes('secret')).toBe(false);
    expect(served.headers).toMatchObject({
      'content-type': 'image/webp',
      'content-security-policy': "default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['picture', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'drawing.png'],
    ['picture', PDF, 'brochure.jpg'],
    ['picture', '', 'empty.png'],
    ['document', '<!doctype html><p>A page</p>', 'manual.pdf'],
    ['video', PDF, 'talk.mp4'],
  ])('refuses a %s by its content, whatever its name (%#)', async (kind, content, name) => {
    const reply = await send(kind, content, name);
    expect(reply.statusCode).toBe(422);
    expect(reply.json().message).toMatch(/^That file is not in .* format\.$/);
  });

  it('refuses a picture that is cut short', async () => {
    const whole = await picture(400, 400).png().toBuffer();
    expect((await send('picture', whole.subarray(0, whole.length / 2), 'a.png')).json().message).toMatch(
      /damaged/,
    );
  });

  it('refuses a file past the limit, with or without a declared length', async () => {
    const streamed = await send('picture', Buffer.alloc(15 * MEGABYTE + 1), 'large.png');
    const declared = await api.app.inject({
      method: 'POST',
      url: '/api/admin/files?kind=picture',
      headers: {
        authorization: `Bearer ${admin.accessToken}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 16 * MEGABYTE,
      },
      body: '--x',
    });
    for (const reply of [streamed, declared]) {
      expect([reply.statusCode, reply.json().message]).toEqual([
        413,
        'That file is larger than the limit of 15 MB.',
      ]);
    }
  });

  it('asks for a file when the request holds none', async () => {
    expect((await admin.post('/admin/files?kind=picture', {})).json().message).toMatch(/Send one file/);
  });

  it('serves a document unchanged under a long, awkward name', async () => {
    const { url } = (await send('document', PDF, `../Care & use #2 (100%) ${'ā'.repeat(200)}.exe`)).json();
    expect(url).toMatch(/^\/api\/files\/[\w-]{36}\/Care[^/#?]+\.pdf$/);
    expect((await fetchFile(url)).rawPayload).toEqual(PDF);
  });

  it('serves a range of a video by reading only the parts that hold it', async () => {
    const video = Buffer.concat([MP4_HEADER, randomBytes(4 * MEGABYTE)]);
    const { url } = (await send('video', video, 'talk.mp4')).json();
    const [start, end] = [3 * MEGABYTE - 10, 3 * MEGABYTE + 9];

    const queries = vi.spyOn(api.services.db.$client, 'query');
    const part = await fetchFile(url, { range: `bytes=${start}-${end}` });
    const read = queries.mock.settledResults
      .flatMap(({ value }) => value.rows.flat())
      .filter(Buffer.isBuffer);
    queries.mockRestore();

    expect([part.statusCode, part.headers['content-range']]).toEqual([
      206,
      `bytes ${start}-${end}/${video.length}`,
    ]);
    expect(part.rawPayload).toEqual(video.subarray(start, end + 1));
    expect(Buffer.concat(read).length).toBe(MEGABYTE / 2);
    expect((await fetchFile(url, { range: 'bytes=-5' })).rawPayload).toEqual(video.subarray(-5));
    expect((await fetchFile(url)).rawPayload.equals(video)).toBe(true);
    expect((await api.app.inject({ method: 'HEAD', url })).headers['content-length']).toBe(
      String(video.length),
    );
    expect((await fetchFile(url, { range: `bytes=${video.length}-` })).statusCode).toBe(416);
  });

  it('has no file at an unknown address', async () => {
    expect((await fetchFile(`/api/files/${randomUUID()}/a.pdf`)).statusCode).toBe(404);
  });
});
