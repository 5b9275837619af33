import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { ApiError, MEDIA_ROUTES } from '@lucerna/contract';
import Fastify, { type FastifyInstance } from 'fastify';

import { registerAuthPages } from './api/auth/auth-pages';
import { ENDPOINTS } from './api/endpoints';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './context';
import { createAccessTokenCodec } from './http/access-tokens';
import { PUBLIC_ROUTE_OPTIONS, registerAuthentication, registerEndpoint } from './http/endpoint';
import { sendError } from './http/error-handler';
import { createLoggerOptions } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { registerValidation } from './http/validation';
import { createJobRunner, type JobRunner } from './jobs/job-runner';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const HEALTH_TIMEOUT_MS = 5000;

export interface Server {
  app: FastifyInstance;
  jobRunner: JobRunner;
}

/** Creates the Fastify instance with its plugins and no routes. */
async function createApp({ logLevel, trustProxy }: ServerConfig): Promise<FastifyInstance> {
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

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, database } = dependencies;
  const endpointDependencies = {
    ...dependencies,
    accessTokenCodec: createAccessTokenCodec(config.jwtSecret),
  };
  const app = await createApp(config);

  registerValidation(app);
  registerAuthentication(app, endpointDependencies);

  for (const endpoint of ENDPOINTS) {
    await app.register(async (routeScope) => {
      // A JSON route with this plugin would read a multipart body as empty.
      if (endpoint.route === MEDIA_ROUTES.uploadMedia) await routeScope.register(multipart);
      registerEndpoint(routeScope, endpointDependencies, endpoint);
    });
  }
  await app.register((pageScope) => registerAuthPages(pageScope, dependencies));

  app.get('/openapi.json', PUBLIC_ROUTE_OPTIONS, () => app.swagger());
  app.get('/health', PUBLIC_ROUTE_OPTIONS, async () => {
    const query = { text: 'select 1', query_timeout: HEALTH_TIMEOUT_MS };
    await database.$client.query(query).catch(() => Promise.reject(new ApiError('unavailable')));
    return { status: 'ok' };
  });

  return { app, jobRunner: createJobRunner(dependencies, app.log) };
}
