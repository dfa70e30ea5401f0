import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** Either of them, for queries that do not mind. */
export type Queryable = NodePgDatabase;

// An address without a user means the operating system's user, as it does for psql.
pg.defaults.user ??= userInfo().username;
// A date has no time zone. Left to pg it becomes local midnight and can move back a day.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);

export function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, ...config });
  // Without listeners, a dropped connection would end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => undefined);
  return pool;
}

/**
 * Superusers and table owners bypass row-level security, so every connection steps down to `pg_database_owner`,
 * a built-in role that is neither and that the database's owner may always take.
 */
export function openDatabase(url: string, log: Logger): Database {
  const address = new URL(url);
  const options = `${address.searchParams.get('options') ?? ''} -c role=pg_database_owner -c timezone=UTC`;
  address.searchParams.set('options', options.trim());
  return drizzle(openPool({ connectionString: address.href, pipeline: true }, log), { casing: 'snake_case' });
}

const bound = new WeakMap<pg.PoolClient, Transaction>();
const sentAhead = new WeakMap<Transaction, Promise<unknown>[]>();

/** Buffers the statements issued in this tick, so that they reach the socket in one write. */
function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Sends a statement without waiting for its answer, so that it shares a round trip with the next one.
 * If it fails, so does the transaction.
 */
export function sendAhead(tx: Transaction, statement: string | pg.QueryConfig): void {
  batchWrites(tx.$client);
  const answer = tx.$client.query(statement);
  answer.catch(() => undefined);
  sentAhead.get(tx)?.push(answer);
}

async function transact<T>(db: Database, opening: string, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  const tx = bound.get(client) ?? drizzle(client, { casing: 'snake_case' });
  const unanswered: Promise<unknown>[] = [];
  bound.set(client, tx);
  sentAhead.set(tx, unanswered);
  let broken = false;
  try {
    sendAhead(tx, opening);
    const result = await work(tx);
    await Promise.all([...unanswered, client.query('COMMIT')]);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export const inTransaction = <T>(db: Database, work: (tx: Transaction) => Promise<T>): Promise<T> =>
  transact(db, 'BEGIN', work);

const beginAs = (ownerId: string): string => `BEGIN; SET LOCAL app.owner_id = ${pg.escapeLiteral(ownerId)}`;

/** A transaction in which row-level security shows this owner's rows. Outside one, it shows none. */
export const asOwner = <T>(
  db: Database,
  ownerId: string,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> => transact(db, beginAs(ownerId), work);

/** `asOwner` for a single statement, in one round trip. */
export async function queryAsOwner<Row extends pg.QueryResultRow>(
  db: Database,
  ownerId: string,
  statement: pg.QueryConfig,
): Promise<Row[]> {
  const client = await db.$client.connect();
  batchWrites(client);
  const sent = [
    client.query(beginAs(ownerId)),
    client.query<Row>(statement),
    client.query('COMMIT'),
  ] as const;
  const [, , ended] = await Promise.allSettled(sent);
  client.release(ended.status === 'rejected');
  return (await Promise.all(sent))[1].rows;
}
