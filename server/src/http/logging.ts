import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';
import pg from 'pg';

import { getRootCause } from '../database/errors';

// Drizzle's message lists the query's parameters, and PostgreSQL's can quote a value. Neither is logged.
function serializeError(error: unknown): { type: string; message: string; stack: string } {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause, message: '', stack: '' };

  const message =
    cause instanceof pg.DatabaseError
      ? ['SQLSTATE', cause.code, cause.routine, cause.table, cause.column, cause.constraint]
          .filter(Boolean)
          .join(' ')
      : cause.message;
  return { type: cause.name, message, stack: cause.stack?.match(/^ +at .*$/gm)?.join('\n') ?? '' };
}

/** Logs one line per request, with the route pattern only: a URL can hold a token, a search or coordinates. */
class RouteLogController extends LogController {
  override requestCompleted(
    _error: unknown,
    { log, method, routeOptions }: FastifyRequest,
    reply: FastifyReply,
  ): void {
    log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  }
}

export function createLoggerOptions(level: string): FastifyServerOptions {
  return {
    // At trace level, @fastify/multipart logs the request's headers as `busboyOptions`.
    logger: { level, serializers: { err: serializeError }, redact: ['busboyOptions'] },
    logController: new RouteLogController({ disableRequestLogging: true }),
  };
}
