import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { certificateNumber } from '@domain/cpd/entries';
import { asOwner } from '@server/db/database';
import { creditCpd } from '@server/features/cpd/cpd.credit';
import { accepted } from '../../dev/caller';
import { startApi } from '../support/api';
import { pdfPages } from '../support/pdf';

const api = await startApi();
api.setClock('2027-05-10T02:00:00Z');

const credit = ({ user }, fields = {}) =>
  asOwner(api.services.db, user.id, (tx) =>
    creditCpd(tx, {
      userId: user.id,
      source: 'course',
      refId: randomUUID(),
      title: 'Seating basics',
      hours: 2,
      at: api.services.now(),
      ...fields,
    }),
  );
const save = (who, fields, id = randomUUID()) =>
  who.put(`/cpd/${id}`, {
    source: 'manual',
    hours: 1,
    date: '2027-05-01',
    ...fields,
    updatedAt: new Date(api.services.now().getTime() + 1000),
  });
const list = async (who, path) => (await accepted(who.get(path))).items;
const hoursIn = async (who, year) => (await accepted(who.get(`/cpd/summary?year=${year}`))).hours;

describe('crediting', () => {
  it('happens once when completions race', async () => {
    const me = await api.account();
    const refId = randomUUID();
    const credits = await Promise.all(
      Array.from({ length: 6 }, () => credit(me, { refId, badgeId: 'seating' })),
    );

    const certificates = await list(me, '/certificates');
    expect(certificates).toMatchObject([{ title: 'Seating basics', hours: 2 }]);
    expect(new Set(credits.map(({ certificateId }) => certificateId))).toEqual(new Set([certificates[0].id]));
    expect(credits.flatMap(({ badges }) => badges.map(({ code }) => code))).toEqual([
      'first_course',
      'seating',
    ]);
    expect(await list(me, '/cpd')).toMatchObject([
      { source: 'course', hours: 2, refId, certificateId: certificates[0].id },
    ]);
  });

  it.each([
    ['Perth', 'AU-WA', '2026-11-30T16:00:00Z'],
    ['Sydney', 'AU-NSW', '2026-11-30T13:00:00Z'],
    ['Auckland', 'NZ-AUK', '2026-03-31T11:00:00Z'],
  ])('turns the year at midnight in %s', async (_city, region, midnight) => {
    const me = await api.account({ region });
    await credit(me, { hours: 1, at: new Date(Date.parse(midnight) - 1) });
    await credit(me, { hours: 2, at: new Date(midnight) });
    expect([await hoursIn(me, 2025), await hoursIn(me, 2026)]).toEqual([1, 2]);
  });

  it('counts manual hours toward badges, and takes back what a mistake earned', async () => {
    const me = await api.account();
    const held = async () => (await list(me, '/badges')).map(({ code }) => code);
    await accepted(save(me, { hours: 9 }));
    expect(await held()).toEqual([]);
    expect((await credit(me, { source: 'webinar', hours: 1 })).badges).toEqual([
      { code: 'hours_10', name: '10 hours in a year' },
    ]);

    const { id } = await accepted(save(me, { hours: 10 }));
    expect(await held()).toEqual(['hours_10', 'hours_20']);
    await accepted(save(me, { hours: 1 }, id));
    expect(await held()).toEqual(['hours_10']);
  });
});

describe('entries', () => {
  it.each([
    [{ hours: 0.25 }, 200],
    [{ hours: 40 }, 200],
    [{ hours: 0.24 }, 422],
    [{ hours: 40.01 }, 422],
    [{ date: '2027-05-12' }, 422],
    [{ date: '0027-05-01' }, 422],
    [{ source: 'course' }, 422],
    [{ source: 'webinar' }, 422],
  ])('answer %j with %i', async (fields, status) => {
    expect((await save(await api.account(), fields)).statusCode).toBe(status);
  });

  it('cannot claim a certificate or a badge, or turn automatic later', async () => {
    const me = await api.account();
    const entry = await accepted(
      save(me, { certificateId: randomUUID(), refId: randomUUID(), badgeId: 'seating' }),
    );
    expect(entry).toMatchObject({ certificateId: null, refId: null, badgeId: null });
    expect((await save(me, { source: 'course' }, entry.id)).statusCode).toBe(422);
    expect(await list(me, '/badges')).toEqual([]);
  });

  it('let an automatic one take a reflection and nothing else', async () => {
    const me = await api.account();
    const { certificateId } = await credit(me);
    const [{ id, source, hours, date }] = await list(me, '/cpd');
    const edit = (changes) => save(me, { source, hours, date, ...changes }, id);

    for (const forged of [{ hours: 20 }, { date: '2027-01-01' }, { source: 'manual' }]) {
      expect(Object.keys((await edit(forged)).json().fields)).toEqual(Object.keys(forged));
    }
    expect((await me.delete(`/cpd/${id}`)).json().message).toContain('cannot be deleted');
    await accepted(edit({ reflection: 'Pelvis first.', title: 'A doctorate', interactive: true }));
    expect(await list(me, '/cpd')).toMatchObject([
      { hours: 2, title: 'Seating basics', interactive: false, certificateId, reflection: 'Pelvis first.' },
    ]);
  });
});

describe('documents', () => {
  it('fit a certificate on one page, in the name it was issued to, for its holder alone', async () => {
    const name = `Māia O’Sample <b> ${'Whakatāne-Worthington '.repeat(4)}End`;
    const title = `Tilt & recline: ${'what works when '.repeat(6)}End`;
    const me = await api.account({ name });
    const { certificateId } = await credit(me, {
      source: 'webinar',
      title,
      hours: 1,
      presenter: 'Dr Ana Example',
    });
    await accepted(me.put('/me', { name: 'Someone Else', profession: 'ot', region: 'AU-NSW' }));

    const path = `/certificates/${certificateId}/pdf`;
    const pages = await pdfPages((await me.get(path)).rawPayload);
    expect(pages).toHaveLength(1);
    const bare = (text) => text.replaceAll(' ', '');
    for (const words of [
      'Certificate of attendance',
      name,
      title,
      '1 hour',
      '10 May 2027',
      certificateNumber(certificateId),
      'endorsed it.',
    ])
      expect(bare(pages[0])).toContain(bare(words));
    expect((await (await api.account({ role: 'admin' })).get(path)).statusCode).toBe(404);
  });

  it('give an auditor the year’s totals, reflections and evidence', async () => {
    const me = await api.account({ name: 'Hēmi Sample', registrationNo: 'OCC0009990001' });
    const reflection = 'Whānau in Taupō: sits <2 h & <review> in May';
    const { certificateId } = await credit(me);
    await accepted(
      save(me, { title: 'Peer group', hours: 5.5, interactive: true, reflection, evidence: 'Minutes' }),
    );
    await accepted(save(me, { title: 'From last year', date: '2026-11-30' }));

    const pages = await pdfPages((await me.get('/cpd/summary/pdf')).rawPayload);
    const text = pages.join(' ');
    for (const words of [
      '1 Dec 2026 to 30 Nov 2027',
      'Total hours 7.5 12.5 short of 20',
      'Target of 5 met',
      reflection,
      'Minutes',
      certificateNumber(certificateId),
    ])
      expect(text).toContain(words);
    expect(text).not.toContain('From last year');
    for (const [place, page] of pages.entries()) {
      expect(page).toContain('OCC0009990001');
      expect(page).toContain(`Page ${place + 1} of ${pages.length}`);
    }
  });
});
