import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { COLLECTIONS } from '@domain/records/collections';
import { eraseDueAccounts, eraseUser } from '@server/features/account/account.erase';
import { queueMail } from '@server/lib/mail';
import { accepted } from '../../dev/caller';
import { PASSWORD, startApi, VERIFIED_DEALER } from '../support/api';
import { BODIES, bradenBody, clientBody, reportBody } from '../support/bodies';
import { courseEdit, webinarEdit } from '../support/learning';

const DAY_MS = 86_400_000;

// The page stands in for its PDF, so that the stored file's words can be searched for.
const api = await startApi({
  pdf: { render: async (html) => Buffer.from(html.slice(html.indexOf('<body'))), close() {} },
});
const save = (who, path, body) => accepted(who.put(path, { ...body, updatedAt: api.services.now() }));
const askForDeletion = (who) => accepted(who.post('/me/deletion', { password: PASSWORD }));
const exists = async ({ user }) =>
  (await api.sql('SELECT 1 FROM users WHERE id = $1', [user.id])).length === 1;

/** Uses every feature as a new user, and gives each id and word by which their data could be recognised. */
async function userOfEverything() {
  const word = `Zq${randomUUID().slice(0, 8)}`;
  const [clientId, assessmentId, reportId, dealerId, trialId, courseId, webinarId] = Array.from(
    { length: 7 },
    () => randomUUID(),
  );
  const [me, admin] = [
    await api.account({ name: `Robin ${word}`, registrationNo: word }),
    await api.account({ role: 'admin' }),
  ];

  await save(me, `/clients/${clientId}`, clientBody({ displayName: `Misspelt ${word}` }));
  await save(me, `/clients/${clientId}`, clientBody({ displayName: `Client ${word}` }));
  for (const collection of COLLECTIONS)
    await save(me, `/${collection}/${randomUUID()}`, BODIES[collection](clientId));
  await save(me, `/assessments/${assessmentId}`, bradenBody(clientId));
  await save(
    me,
    `/reports/${reportId}`,
    reportBody(clientId, { assessmentIds: [assessmentId], justification: word }),
  );
  expect((await me.post(`/reports/${reportId}/issue`)).statusCode).toBe(200);

  await accepted(
    admin.put(`/admin/dealers/${dealerId}`, {
      name: `Dealer ${dealerId}`,
      region: 'AU-NSW',
      lat: -33.9,
      lng: 151.2,
      verified: true,
    }),
  );
  const staff = await api.account({ ...VERIFIED_DEALER, dealerId });
  await accepted(me.put(`/trial-requests/${trialId}`, { dealerId, clientId, message: word }));
  await accepted(staff.patch(`/trial-requests/${trialId}`, { status: 'acknowledged' }));
  await accepted(me.put('/me', { ...me.user, businessNumber: '15999000002' }));
  await accepted(admin.put(`/admin/dealer-requests/${me.user.id}`, { status: 'rejected', reason: word }));

  const course = courseEdit();
  await accepted(admin.put(`/admin/courses/${courseId}`, course));
  for (const { id: lessonId } of course.lessons)
    await accepted(me.post(`/courses/${courseId}/progress`, { lessonId, done: true }));
  await accepted(admin.put(`/admin/webinars/${webinarId}`, webinarEdit()));
  await accepted(me.put(`/webinars/${webinarId}/registration`));

  await accepted(me.put('/me/push-token', { token: word }));
  await accepted(api.anonymous.post('/auth/code', { email: me.user.email }));
  const [{ id: sessionId }] = (await accepted(me.get('/me/devices'))).items;
  return {
    me,
    word,
    clientId,
    traces: [me.user.id, me.user.email, word, clientId, reportId, trialId, sessionId],
  };
}

/** Searches every row of every table in every schema, as PostgreSQL's own catalogue lists them. */
async function tablesHolding(traces) {
  const patterns = traces.flatMap((trace) => [`%${trace}%`, `%${Buffer.from(trace).toString('hex')}%`]);
  const tables = await api.sql(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind IN ('r', 'p', 'm') AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await api.sql(`SELECT 1 FROM ${name} AS one WHERE one::text ILIKE ANY($1) LIMIT 1`, [
      patterns,
    ]);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

const tablesCitingUsers = async (condition = 'true') =>
  (
    await api.sql(
      `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass AND ${condition}`,
    )
  ).map(({ name }) => name);

describe('erasure', () => {
  it('leaves nothing of a user in any table, the job queue included, once the grace period is over', async () => {
    const [{ me, traces }, bystander] = [await userOfEverything(), await userOfEverything()];
    const bystanders = await tablesHolding(bystander.traces);
    // A new table of users' data fails here until `userOfEverything` puts something in it.
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining([
        ...(await tablesCitingUsers()),
        'push_tokens',
        'graphile_worker._private_jobs',
      ]),
    );

    await askForDeletion(me);
    api.advanceClock(7 * DAY_MS - 60_000);
    await eraseDueAccounts.run(api.services);
    expect(await exists(me)).toBe(true);

    api.advanceClock(60_000);
    await eraseDueAccounts.run(api.services);
    expect(await tablesHolding(traces)).toEqual([]);
    expect(await tablesHolding(bystander.traces)).toEqual(bystanders);
  });

  it('reaches every column that names a user', async () => {
    const unreached = await api.sql(`
      SELECT attrelid::regclass::text, attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND attname ~ '(user|owner|admin|author)_id$|_by$'
        AND NOT EXISTS (
          SELECT FROM pg_constraint
          WHERE conrelid = attrelid AND attnum = ANY(conkey) AND confrelid = 'users'::regclass AND confdeltype IN ('c', 'n'))`);
    expect(unreached).toEqual([]);
  });

  it('spares an account that never asked, and one that cancelled', async () => {
    const [content, undecided] = [await api.account(), await api.account()];
    await askForDeletion(undecided);
    await accepted((await api.signIn(undecided.user)).delete('/me/deletion'));
    api.advanceClock(30 * DAY_MS);
    await eraseDueAccounts.run(api.services);
    for (const who of [content, undecided]) {
      expect(await eraseUser(api.services, who.user.id)).toBe(false);
      expect(await exists(who)).toBe(true);
    }
  });

  it('drops the user’s codes and waiting mail, but not mail to a similar address', async () => {
    const email = 'ann+ot@clinic.test';
    const similar = [
      'joann+ot@clinic.test',
      'jo.ann+ot@clinic.test',
      'ann+ot@clinic.test.test',
      'annot@clinic.test',
    ];
    const me = await api.account({ email });
    await accepted(api.anonymous.post('/auth/forgot', { email }));
    await api.runQueuedJobs();
    const resetCodes = () => api.sql("SELECT 1 FROM codes WHERE purpose = 'reset'");
    expect(await resetCodes()).toHaveLength(1);
    api.mails.length = 0;

    await askForDeletion(me);
    for (const to of similar) await queueMail(api.services.db, { to, subject: 'Hello', text: '' });
    await queueMail(api.services.db, {
      to: 'dealer@clinic.test',
      subject: 'Call',
      text: `Write to\n${email}.`,
    });
    expect(await eraseUser(api.services, me.user.id)).toBe(true);
    await api.runQueuedJobs();
    expect(api.mails.map(({ to }) => to).sort()).toEqual(similar.sort());
    expect(await resetCodes()).toEqual([]);
  });
});

describe('the export', () => {
  const SECTIONS = {
    records: COLLECTIONS,
    record_versions: [],
    record_counters: [],
    report_pdfs: ['reportPdfs'],
    trial_requests: ['trialRequests'],
    sessions: ['devices'],
  };

  it('has something from every table of a user’s data, and no secret or other user’s record', async () => {
    const [{ me, word, clientId }, other] = [await userOfEverything(), await userOfEverything()];
    const { body, headers } = await me.get('/me/export');
    const exported = JSON.parse(body);

    expect(headers['content-disposition']).toContain('attachment');
    const sections = (await tablesCitingUsers("confdeltype = 'c'")).flatMap(
      (table) => SECTIONS[table] ?? table,
    );
    expect([...sections, 'badges'].filter((section) => !exported[section]?.length)).toEqual([]);
    expect(exported.clients.find(({ id }) => id === clientId)).toMatchObject({
      displayName: `Client ${word}`,
      otherVersions: [{ displayName: `Misspelt ${word}` }],
    });
    expect(Buffer.from(exported.reportPdfs[0].base64, 'base64').toString()).toContain(word);
    for (const absent of [me.user.passwordHash, ...other.traces]) expect(body).not.toContain(absent);
  });

  it('holds each record of a large caseload once', async () => {
    const me = await api.account();
    const ids = Array.from({ length: 260 }, () => randomUUID());
    for (const id of ids) await save(me, `/clients/${id}`, clientBody());
    expect((await accepted(me.get('/me/export'))).clients.map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});
