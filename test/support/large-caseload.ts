import { randomUUID } from 'node:crypto';
import { clientSearchText } from '@domain/clients/search';
import { settleAssessment } from '@domain/records/assessment';
import { bradenBody, clientBody } from './bodies';

const GIVEN =
  'Aroha Bruce Carmel Dimitri Edith Farah Gordon Hemi Ingrid Joyce Kevin Lan Mere Noel Olive Pita Rosa Sione Thelma Victor'.split(
    ' ',
  );
const STARTS =
  'Ash Black Cald Dun Eller Fair Gold Hart Iron Kings Lang Mar Nor Oak Pem Red Stan Thorn Under Whit'.split(
    ' ',
  );
const ENDS =
  'bridge by combe croft dale field ford gate ham hill holm hurst ley mere more ridge shaw stone ton wood'.split(
    ' ',
  );

/** 400 made-up family names. */
export const familyName = (n) => STARTS[n % 20] + ENDS[Math.floor(n / 20) % 20];

/** Writes a caseload straight into a new owner's tables, as the routes would have, and gives the clients' ids. */
export async function fillCaseload(sql, ownerId, { clients, assessmentsEach }) {
  const rows = [];
  const now = new Date();
  const { body: braden } = settleAssessment(bradenBody(null), { now });
  function add(collection, body, at) {
    const meta = { id: randomUUID(), ownerId, createdAt: at, updatedAt: at, writeId: randomUUID() };
    const doc = { ...body, ...meta, seq: rows.length + 1, conflict: false };
    const search = body.displayName && clientSearchText(body);
    rows.push({
      collection,
      id: doc.id,
      seq: doc.seq,
      client_id: body.clientId,
      write_id: doc.writeId,
      search,
      doc,
    });
    return doc.id;
  }
  const ids = Array.from({ length: clients }, (_none, n) => {
    const displayName = `${GIVEN[(n + Math.floor(n / 400)) % 20]} ${familyName(n)}`;
    const clientId = add(
      'clients',
      clientBody({ displayName, identifier: String(20_000 + n) }),
      now.toISOString(),
    );
    for (let visit = 0; visit < assessmentsEach; visit++) {
      const completedAt = new Date(now.getTime() - (visit * 30 + (n % 30)) * 86_400_000).toISOString();
      add('assessments', { ...braden, clientId, completedAt }, completedAt);
    }
    return clientId;
  });
  await sql(
    `WITH given AS (
       SELECT * FROM json_to_recordset($2)
       AS given (collection text, id uuid, seq bigint, client_id uuid, write_id uuid, search text, doc json)
     ), counter AS (
       INSERT INTO record_counters (owner_id, seq) VALUES ($1, $3)
     ), history AS (
       INSERT INTO record_versions (owner_id, collection, id, seq, write_id, conflict, doc)
       SELECT $1, collection, id, seq, write_id, false, doc FROM given
     )
     INSERT INTO records (owner_id, collection, id, seq, client_id, search, doc)
     SELECT $1, collection, id, seq, client_id, search, doc FROM given`,
    [ownerId, JSON.stringify(rows), rows.length],
  );
  return ids;
}
