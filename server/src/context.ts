import type { FastifyBaseLogger } from 'fastify';

import type { PushSender } from './api/push/push-sender';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';

export interface ServerDependencies {
  database: Database;
  clock: Clock;
  pushSender: PushSender;
  config: ServerConfig;
}

/** The first argument of every operation. */
export interface OperationContext {
  /** The pool, or one connection inside `runTransaction`. */
  database: Database;
  /** The clock's time at the start of the request or job. */
  now: Date;
}

export interface UserContext extends OperationContext {
  userId: string;
}

export interface JobContext extends OperationContext, ServerDependencies {
  log: FastifyBaseLogger;
}
