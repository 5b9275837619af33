import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@lucerna/contract';
import Fastify, { type FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config';
import { sendError } from './error-handler';
import { createLoggerOptions } from './logging';
import { registerOpenApi } from './openapi';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** Creates the Fastify instance with its plugins and no routes. */
export async function createApp({ logLevel, trustProxy }: ServerConfig): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggerOptions(logLevel),
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('notFound'), request, reply));
  // Closing drops only the connections that are idle then. The others must not be kept alive afterwards.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  // The pages use relative URLs only, so upgrading requests would only break a debug build's HTTP.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(rateLimit, { global: false });
  await registerOpenApi(app);
  return app;
}
