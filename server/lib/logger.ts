import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';

type Coded = { code?: string } | undefined;

/** An error's kind and place, never its message: a failed query's message holds every parameter. */
function withoutMessage(error: Error): object {
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length).match(/(?<=^ {4}at ).+/gm);
  return {
    type: error.constructor.name,
    code: (error.cause as Coded)?.code ?? (error as Coded)?.code,
    frames,
  };
}

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: {
        err: (error: unknown) => (error instanceof Error ? withoutMessage(error) : {}),
        // An address can hold a searched name, so only the method is kept.
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );

/** The job runner's own messages quote errors, so only the fact of a problem is passed on. */
export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger(({ taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error') log.error({ job: taskIdentifier, err: meta?.error }, 'job runner problem');
  });
