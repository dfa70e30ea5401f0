import type { FastifyInstance } from 'fastify';
import { jobs } from './features';
import { startJobs } from './lib/jobs';
import { closeServices, type Services } from './lib/services';

const SHUTDOWN_LIMIT_MS = 25_000;

/** Listens and works the job queue. On SIGINT or SIGTERM it finishes what it has begun, then exits. */
export async function serve(app: FastifyInstance, services: Services): Promise<void> {
  const stopJobs = await startJobs(services, jobs);
  await app.listen({ port: services.settings.PORT, host: '0.0.0.0' });

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    services.log.info('shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
    // A connection that was busy when closing began would otherwise be kept alive afterwards.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await Promise.all([app.close(), stopJobs()]);
    await closeServices(services);
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}
