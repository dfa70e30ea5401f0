import { randomUUID } from 'node:crypto';
import { clientSearchText } from '@domain/clients/search';
import { bodyOf, COLLECTIONS, EPOCH_HEADER, isLive, pathOf, TIME_HEADER } from '@domain/records/collections';
import { judge } from '@domain/records/judge';
import { tombstone } from '@domain/records/merge';
import { envelopeSchema, rulesOf } from '@domain/records/rules';
import { id as idSchema } from '@domain/schema';
import { matcher } from '@domain/text';
import { checked, Refused } from './refused';

const CHANGES_PAGE = 500;
const LIST_PAGE = 100;

/** The six collections and `/changes`, in memory. It decides each write with the server's own `judge`. */
export function addRecordRoutes(route, now) {
  const owners = new Map();
  function shelfOf(user) {
    if (!owners.has(user.id))
      owners.set(user.id, { seq: 0, epoch: randomUUID(), rows: new Map(), history: new Map() });
    return owners.get(user.id);
  }
  const stamp = (headers, { epoch }) =>
    Object.assign(headers, { [EPOCH_HEADER]: epoch, [TIME_HEADER]: String(now().getTime()) });

  function put(shelf, collection, doc) {
    shelf.rows.set(pathOf({ collection, id: doc.id }), { collection, doc });
    if (!isLive(doc)) shelf.history.delete(pathOf({ collection, id: doc.id }));
    return doc;
  }

  function write(collection, { user, params, body: sent, headers }, body) {
    const shelf = shelfOf(user);
    const { writeId = randomUUID(), ...envelope } = checked(envelopeSchema, sent ?? {});
    const ref = { collection, id: checked(idSchema, params.id) };
    const history = shelf.history.get(pathOf(ref)) ?? [];
    const held = {
      find: (wanted) => shelf.rows.get(pathOf(wanted))?.doc,
      seen: history.some((version) => version.writeId === writeId),
      seq: ++shelf.seq,
    };
    const verdict = judge({ ...ref, ...envelope, writeId, ownerId: user.id, body }, held, now());
    if (verdict.outcome === 'refused')
      throw new Refused(verdict.status, verdict.code, verdict.message, verdict.fields);
    put(shelf, collection, verdict.current);
    if (verdict.outcome === 'kept') {
      const marked = (version) =>
        version.writeId === verdict.overruled ? { ...version, conflict: true } : version;
      shelf.history.set(pathOf(ref), [verdict.version, ...history].map(marked));
    }
    if (verdict.outcome === 'deleted' && collection === 'clients') {
      for (const child of [...shelf.rows.values()].filter(({ doc }) => doc.clientId === ref.id))
        put(shelf, child.collection, tombstone({ ...verdict.current, id: child.doc.id }, ++shelf.seq));
    }
    stamp(headers, shelf);
    return verdict.current;
  }

  for (const collection of COLLECTIONS) {
    const one = `/${collection}/:id`;
    function live({ user, params }) {
      const doc = shelfOf(user).rows.get(pathOf({ collection, ...params }))?.doc;
      if (!isLive(doc)) throw new Refused(404, 'not_found', 'That record was not found.');
      return doc;
    }
    route('PUT', one, (call) =>
      write(collection, call, bodyOf(checked(rulesOf(collection).schema, call.body))),
    );
    route('DELETE', one, (call) => write(collection, call, null));
    route('GET', one, live);
    route('DELETE', `${one}/conflict`, (call) =>
      put(shelfOf(call.user), collection, { ...live(call), seq: ++shelfOf(call.user).seq, conflict: false }),
    );
    route('GET', `${one}/versions`, (call) => {
      const history = shelfOf(call.user).history.get(pathOf({ collection, id: live(call).id }));
      return { items: history.filter(({ conflict }) => conflict || !call.query.conflict), next: null };
    });
    route('GET', `/${collection}`, ({ user, query: { clientId, q, after = '' } }) => {
      const found = [...shelfOf(user).rows.values()]
        .flatMap((row) => (row.collection === collection && isLive(row.doc) ? row.doc : []))
        .filter((doc) => doc.id > after && (!clientId || doc.clientId === clientId))
        .filter((doc) => !q || matcher(q)(clientSearchText(doc)))
        .sort((a, b) => (a.id < b.id ? -1 : 1));
      return {
        items: found.slice(0, LIST_PAGE),
        next: found.length > LIST_PAGE ? found[LIST_PAGE - 1].id : null,
      };
    });
  }

  route('GET', '/changes', ({ user, query, headers }) => {
    const shelf = shelfOf(user);
    const found = [...shelf.rows.values()]
      .flatMap(({ collection, doc }) => (doc.seq > Number(query.after ?? 0) ? { collection, ...doc } : []))
      .sort((a, b) => a.seq - b.seq);
    const items = found.slice(0, CHANGES_PAGE);
    stamp(headers, shelf);
    return { items, next: found.length > items.length ? String(items.at(-1).seq) : null, latest: shelf.seq };
  });
}
