import type { ErrorResponse } from '@tarnway/core/api/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/database';

const UNAVAILABLE_RETRY_AFTER_S = 5;

/** A refusal whose `message` is sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  void reply.code(statusCode).send({ message } satisfies ErrorResponse);
}

export function handleError(error: Error & { statusCode?: number }, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  if (statusCode === 401) void reply.header('www-authenticate', 'Bearer');
  if (statusCode < 500) return sendError(reply, statusCode, error.message);

  request.log.error({ err: error }, 'request failed');
  if (error instanceof DatabaseUnavailableError) {
    return sendError(reply.header('retry-after', UNAVAILABLE_RETRY_AFTER_S), 503, 'the database is unavailable');
  }
  return sendError(reply, 500, 'internal server error');
}
