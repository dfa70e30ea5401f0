import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { FIM_ITEMS } from '@domain/assessments/instruments/fim';
import { framed } from '@domain/documents/frame';
import { MARGINS } from '@domain/documents/paper';
import { printWithFooters } from '@domain/documents/stamp';
import { takeSnapshot } from '@domain/reports/freeze';
import { reportPaper } from '@domain/reports/papers/report';
import { asOwner } from '@server/db/database';
import { products } from '@server/features/catalogue/catalogue.tables';
import { storeFile } from '@server/features/files/files.queries';
import { reportPdfs } from '@server/features/reports/reports.tables';
import { printFonts } from '@server/lib/papers';
import { startApi, VERIFIED_DEALER } from '../support/api';
import { pdfLayout, pdfPages, pdfText } from '../support/pdf';
import {
  AWKWARD_LINE,
  BRADEN,
  caseFile,
  CLIENT,
  completed,
  HISTORY,
  longJustification,
  productCase,
  putClient,
  putNew,
  WATERLOW,
} from '../support/report-cases';

const api = await startApi();
const { db, pdf: renderer } = api.services;
const me = await api.account({ name: 'Robin Tester', registrationNo: 'OCC0009990002' });

async function addProduct(name) {
  const content = await sharp({ create: { width: 50, height: 40, channels: 3, background: 'teal' } })
    .webp()
    .toBuffer();
  const picture = await storeFile(db, { name: 'chair.webp', contentType: 'image/webp', content });
  const product = productCase(name, { imageUrls: [picture] });
  await db.insert(products).values(product);
  return product.id;
}

async function draftFor(caller, more = {}, assessments = [completed('braden', BRADEN)], client = CLIENT) {
  const body = {
    ...(await putClient(caller, assessments, client)),
    productIds: [],
    justification: 'She needs it.',
    ...more,
  };
  const { id, reply } = await putNew(caller, 'reports', body);
  expect(reply.statusCode).toBe(200);
  return { ...body, id, path: `/reports/${id}` };
}

const keptPdfs = ({ id }) => api.sql('SELECT 1 FROM report_pdfs WHERE report_id = $1', [id]);

const HEADING =
  /^(Summary|Background|Measurements|Assessments|Equipment( trials)?|Clinical justification|Declaration|Topic \d+|\w+ items|Points)$/;

/** A4, with the client and the page's number at the foot of each page, none of them blank or ending on a heading. */
async function expectSoundPages(bytes) {
  const pages = await pdfLayout(bytes);
  pages.forEach(({ size, pieces }, place) => {
    const footer = pieces
      .filter(({ y }) => y < MARGINS.bottom)
      .map(({ text }) => text)
      .join(' ');
    const body = pieces.filter(({ y }) => y >= MARGINS.bottom);
    expect(size).toEqual([595, 842]);
    expect(footer).toContain('Mere Ōtaki · born 1 Mar 1948');
    expect(footer).toContain(`Page ${place + 1} of ${pages.length}`);
    expect(body.length).toBeGreaterThan(5);
    expect(body.at(-1).text).not.toMatch(HEADING);
  });
  return pages.length;
}

describe('the PDF', () => {
  test('a plain caller’s report is a draft, made from the live records and marked on its page', async () => {
    const draft = await draftFor(me, { justification: 'One line.' }, []);
    expect((await me.get(draft.path)).json()).toMatchObject({
      status: 'draft',
      pdfPath: `/api${draft.path}/pdf`,
    });
    await putNew(me, 'clients', { ...CLIENT, goals: 'A goal set later.' }, draft.clientId);

    const reply = await me.get(`${draft.path}/pdf`);
    expect(reply.headers).toMatchObject({ 'content-type': 'application/pdf', 'cache-control': 'no-store' });
    expect(await expectSoundPages(reply.rawPayload)).toBe(1);
    const text = await pdfText(reply.rawPayload);
    for (const words of [
      'DRAFT',
      'Draft, not issued',
      'A goal set later.',
      'One line.',
      'Occupational therapist · Registration OCC0009990002',
      'Signature of Robin Tester',
    ])
      expect(text).toContain(words);
    expect(await keptPdfs(draft)).toEqual([]);
  });

  test('a dealer’s long report has whole rows, pictures, its own font and its last word, and no price', async () => {
    const dealer = await api.account(VERIFIED_DEALER);
    const productIds = await Promise.all(['Wren', 'Kestrel', 'Cirrus'].map(addProduct));
    expect((await dealer.get(`/products/${productIds[0]}`)).json().priceAud).toBe(4321.5);
    const draft = await draftFor(dealer, { productIds, justification: longJustification(1500) }, HISTORY);

    const bytes = (await dealer.post(`${draft.path}/issue`)).rawPayload;
    expect(await expectSoundPages(bytes)).toBeGreaterThanOrEqual(10);
    const pages = await pdfPages(bytes);
    for (const { label } of FIM_ITEMS)
      expect(pages).toContainEqual(
        expect.stringMatching(`${label} (\\w+ assistance|Supervision or set-up) \\d`),
      );
    const text = pages.join(' ');
    for (const words of [
      'END-OF-TEXT',
      'Down 2 since 28 Sep 2026',
      'Rated to 125 kg: 43 kg to spare',
      'Frame Aluminium',
    ])
      expect(text).toContain(words);
    expect(text).not.toMatch(/DRAFT|\$|price|4,?321\.5|4,?876\.5/i);
    expect((await dealer.get(draft.path)).body).not.toMatch(/price|4321\.5/i);
    const source = bytes.toString('latin1');
    expect(source).toContain('/DCTDecode');
    expect(new Set(source.match(/(?<=\/BaseFont \/\w{6}\+)[a-z]+/gi))).toEqual(new Set(['PlusJakartaSans']));
  });

  test('awkward characters come out as typed, from every field and on every page', async () => {
    const displayName = 'O’Sample "</style>" \\ <b>Ōtaki';
    const assessments = [{ ...completed('waterlow', WATERLOW), notes: AWKWARD_LINE }];
    const draft = await draftFor(me, { justification: AWKWARD_LINE, title: AWKWARD_LINE }, assessments, {
      ...CLIENT,
      displayName,
      goals: AWKWARD_LINE,
    });
    const pages = await pdfPages((await me.get(`${draft.path}/pdf`)).rawPayload);
    expect(pages.join(' ').split(AWKWARD_LINE)).toHaveLength(5);
    for (const page of pages) expect(page).toContain(`${displayName} · born 1 Mar 1948`);
  });

  test('an engine without margin boxes, as on a phone, gets each footer stamped on', async () => {
    const file = caseFile(HISTORY);
    const report = {
      id: randomUUID(),
      assessmentIds: [file.assessments[0].id],
      productIds: [],
      justification: longJustification(300),
    };
    const paper = reportPaper(report, takeSnapshot(report, file, []), {});
    const bytes = await printWithFooters(paper, async (sheet) =>
      renderer.render(framed(sheet, await printFonts(), 'android')),
    );
    const pages = await expectSoundPages(bytes);
    expect(pages).toBeGreaterThan(2);
    expect((await pdfText(bytes)).match(/Page \d+ of/g)).toHaveLength(pages);
  });

  test('a client’s whole record holds their drafts, measurements and reports, and nobody else’s', async () => {
    const unfinished = { type: 'waterlow', status: 'draft', answers: { mobility: 'apathetic' } };
    const { clientId } = await draftFor(
      me,
      { assessmentIds: [], justification: 'Words of her own report.' },
      [completed('braden', BRADEN), unfinished],
    );
    await draftFor(me, { justification: 'About somebody else.' });
    const bytes = (await me.get(`/clients/${clientId}/pdf`)).rawPayload;
    await expectSoundPages(bytes);
    const text = await pdfText(bytes);
    for (const words of [
      'Client record',
      '164 cm 82 kg 43 cm 48 cm',
      'High risk',
      'Apathetic',
      'Words of her own report.',
    ])
      expect(text).toContain(words);
    expect(text).not.toContain('somebody else');
  });
});

describe('issuing', () => {
  test('an issued report outlives changes to its client, product and assessment, and cannot be edited', async () => {
    const productIds = [await addProduct('Wren as issued')];
    const draft = await draftFor(me, { productIds });
    const [first, second] = await Promise.all([
      me.post(`${draft.path}/issue`),
      me.post(`${draft.path}/issue`),
    ]);
    expect(second.rawPayload.equals(first.rawPayload)).toBe(true);
    // The same content as a phone would send it after issuing offline, so that its PDF is first made after the changes.
    const { writeId: _writeId, ...issued } = (await me.get(draft.path)).json();
    expect(issued).toMatchObject({ status: 'issued', conflict: false });

    await api.sql("UPDATE products SET name = 'Renamed' WHERE id = $1", productIds);
    await putNew(me, 'clients', { ...CLIENT, displayName: 'Renamed' }, draft.clientId);
    await me.delete(`/assessments/${draft.assessmentIds[0]}`);
    const edit = await putNew(me, 'reports', { ...draft, justification: 'Renamed' }, draft.id);
    const fromPhone = await putNew(me, 'reports', { ...issued, pdfPath: 'file:///var/mobile/A1/report.pdf' });

    expect(edit.reply.json()).toMatchObject({ status: 'issued', justification: 'She needs it.' });
    expect((await me.get(`${draft.path}/pdf`)).rawPayload.equals(first.rawPayload)).toBe(true);
    expect(fromPhone.reply.json().pdfPath).toBe(`/api/reports/${fromPhone.id}/pdf`);
    const text = await pdfText((await me.get(`/reports/${fromPhone.id}/pdf`)).rawPayload);
    expect(text).toMatch(/Mere Ōtaki.*Braden 23 Nov 2026 12 of 23 High risk.*Wren as issued/);
    expect(text).not.toContain('Renamed');
  });

  test('a snapshot keeps no score or price that it is sent, and must agree with the assessments', async () => {
    const draft = await draftFor(me);
    const file = caseFile([completed('braden', BRADEN)]);
    file.assessments[0].id = draft.assessmentIds[0];
    const chair = productCase('Wren');
    const honest = takeSnapshot({ ...draft, productIds: [chair.id] }, file, [chair]);
    const snapshotWith = (changes) => ({
      ...honest,
      assessments: [{ ...honest.assessments[0], ...changes }],
      products: [{ ...honest.products[0], priceAud: 4321.5 }],
    });
    const send = async (snapshot) =>
      (await putNew(me, 'reports', { ...draft, status: 'issued', snapshot })).reply;

    const kept = await send(snapshotWith({ score: 23, band: 'no_risk' }));
    expect(kept.statusCode).toBe(200);
    expect(kept.body).not.toMatch(/score|no_risk|price/);
    const altered = snapshotWith({ answers: { ...BRADEN, moisture: 'rarely_moist' } });
    for (const snapshot of [
      altered,
      snapshotWith({ answers: {} }),
      snapshotWith({ type: 'custom' }),
      snapshotWith({ id: randomUUID() }),
      null,
    ])
      expect((await send(snapshot)).json()).toMatchObject({
        code: 'invalid',
        fields: { snapshot: expect.any(String) },
      });
    expect((await me.post(`${draft.path}/issue`, { snapshot: altered })).statusCode).toBe(422);
  });

  test('another client’s assessment, an unfinished one and an overlong text are refused', async () => {
    const mine = await putClient(me, [{ type: 'braden', status: 'draft', answers: {} }]);
    const other = await putClient(me, [completed('waterlow', WATERLOW)]);
    const send = async (body) => (await putNew(me, 'reports', { clientId: mine.clientId, ...body })).reply;
    expect((await send({ assessmentIds: other.assessmentIds })).json().fields.assessmentIds).toMatch(
      /own client/,
    );
    expect((await send(mine)).statusCode).toBe(409);
    expect((await send({ justification: 'a'.repeat(30_001) })).json().fields.justification).toMatch(/30000/);
    expect((await me.get(`/reports?clientId=${mine.clientId}`)).json().items).toEqual([]);
  });

  test('a PDF that fails leaves the draft as it was, and nothing of the client in the log', async () => {
    const draft = await draftFor(me);
    const before = (await me.get(draft.path)).json();
    vi.spyOn(renderer, 'render').mockRejectedValueOnce(new Error(`Crashed on ${CLIENT.displayName}`));
    const reply = await me.post(`${draft.path}/issue`);
    expect([reply.statusCode, reply.json().code]).toEqual([503, 'pdf_failed']);
    expect((await me.get(draft.path)).json()).toEqual(before);
    expect(api.logs.join('')).not.toContain('taki');
  });

  test('a draft that is edited or deleted while its PDF is made is not issued', async () => {
    const draft = await draftFor(me);
    const issueDuring = (change) => {
      vi.spyOn(renderer, 'render').mockImplementationOnce(() => change().then(() => Buffer.from('%PDF')));
      return me.post(`${draft.path}/issue`);
    };
    expect((await me.post(`${draft.path}/issue`, { writeId: randomUUID() })).json().code).toBe(
      'draft_changed',
    );
    expect(
      (await issueDuring(() => me.put(draft.path, { ...draft, justification: 'More.' }))).json().code,
    ).toBe('draft_changed');
    expect((await issueDuring(() => me.delete(draft.path))).statusCode).toBe(404);
    expect(await keptPdfs(draft)).toEqual([]);
  });

  test('a stored PDF reaches only its owner, and goes with its report or its client', async () => {
    const [one, two] = [await draftFor(me, {}, []), await draftFor(me, {}, [])];
    await Promise.all([one, two].map(({ path }) => me.post(`${path}/issue`)));
    const admin = await api.account({ role: 'admin' });
    for (const attempt of [
      admin.get(`${one.path}/pdf`),
      admin.post(`${one.path}/issue`),
      admin.get(`/clients/${one.clientId}/pdf`),
    ])
      expect((await attempt).statusCode).toBe(404);
    expect((await api.anonymous.get(`${one.path}/pdf`)).statusCode).toBe(401);
    expect(await asOwner(db, admin.user.id, (tx) => tx.select().from(reportPdfs))).toEqual([]);

    expect([...(await keptPdfs(one)), ...(await keptPdfs(two))]).toHaveLength(2);
    await me.delete(one.path);
    await me.delete(`/clients/${two.clientId}`);
    expect([...(await keptPdfs(one)), ...(await keptPdfs(two))]).toEqual([]);
    expect((await me.get(`${two.path}/pdf`)).statusCode).toBe(404);
  });
});
