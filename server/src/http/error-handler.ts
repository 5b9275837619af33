import { ApiError } from '@lucerna/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { getSqlState, isConnectionError, SQLSTATE } from '../database/errors';

/** Converts any failure to its client-facing form, and logs those that the client did not cause. */
export function convertToApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('payloadTooLarge');
  if (statusCode === 429) return new ApiError('tooManyRequests');
  if (statusCode < 500) return new ApiError('unreadableRequest', { fields: { request: message } });
  // The referenced record was deleted while the request was in progress.
  if (getSqlState(error) === SQLSTATE.foreignKeyViolation) return new ApiError('notFound');

  request.log.error({ err: error }, 'request failed');
  return new ApiError(isConnectionError(error) ? 'unavailable' : 'internal');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = convertToApiError(error, request);
  void reply.code(status).send(body);
}
