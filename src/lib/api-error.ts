/** A refusal from our server, or the code `unreachable` when no answer of ours came back. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly fields?: Record<string, string>,
    readonly reason?: string,
  ) {
    super(message);
  }
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unreachable';

/** A failure on the device whose message is written for the user. */
export class ReadableError extends Error {}
