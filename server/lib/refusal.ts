import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { summariseFieldErrors } from '@domain/schema';

/** A refusal that the caller is meant to read. It is sent as `{ code, message, fields?, reason? }`. */
export class Refusal extends Error {
  /** Narrows `code` for callers that need the distinction. */
  reason?: string;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `That ${what} was not found.`);

export const invalid = (fields: Record<string, string>): Refusal =>
  new Refusal(422, 'invalid', summariseFieldErrors(fields), fields);

/** The row, or a 404. */
export function found<T>(row: T | null | undefined, what: string): T {
  if (row == null) throw notFound(what);
  return row;
}

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation
      .slice(0, 50)
      .map((issue) => [issue.instancePath.slice(1).replaceAll('/', '.') || 'body', issue.message]);
    return invalid(Object.fromEntries(fields.reverse()));
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new Refusal(413, 'too_large', 'That is larger than the limit.');
  return statusCode < 500
    ? new Refusal(statusCode, 'bad_request', 'That request could not be read.')
    : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { statusCode, code, message, fields, reason } =
    refusal ?? new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
  return reply.code(statusCode).type('application/json').send({ code, message, fields, reason });
}
