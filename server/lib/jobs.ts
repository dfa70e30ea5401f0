import { sql } from 'drizzle-orm';
import { parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import { openPool, type Queryable } from '../db/database';
import { workerLogger } from './logger';
import type { Services } from './services';

const AT_ONCE = 6;

/** Background work. A failed job is retried with growing gaps, so running one twice must be harmless. */
export type Job<Payload = unknown> = {
  name: string;
  /** A crontab pattern in UTC, for a job that runs by itself. One process runs each occurrence. */
  cron?: string;
  run(services: Services, payload: Payload): Promise<void>;
};

/** Queues a job. Inside a transaction it is dropped on rollback. A `key` replaces a waiting job that has it. */
export async function enqueue<Payload>(
  db: Queryable,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: { runAt?: Date; key?: string } = {},
): Promise<void> {
  await db.execute(
    sql`SELECT queue_job(${job.name}, ${JSON.stringify(payload ?? {})}, ${runAt ?? null}, ${key ?? null})`,
  );
}

export const runnerOptions = (services: Services, jobs: Job[], pgPool: Pool): RunnerOptions => ({
  pgPool,
  logger: workerLogger(services.log),
  noHandleSignals: true,
  taskList: Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
  ),
});

/** Starts working through the queue and returns the way to stop. */
export async function startJobs(services: Services, jobs: Job[]): Promise<() => Promise<void>> {
  const pool = openPool({ connectionString: services.settings.DATABASE_URL, max: AT_ONCE }, services.log);
  const runner = await run({
    ...runnerOptions(services, jobs, pool),
    concurrency: AT_ONCE,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? { task: name, match: cron } : [])),
    ),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
