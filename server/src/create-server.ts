import multipart from '@fastify/multipart';
import { ApiError, MEDIA_ROUTES } from '@lucerna/contract';
import type { FastifyInstance } from 'fastify';

import { registerAuthPages } from './api/auth/auth-pages';
import { ENDPOINTS } from './api/endpoints';
import type { ServerDependencies } from './context';
import { createAccessTokenCodec } from './http/access-tokens';
import { createApp } from './http/create-app';
import { PUBLIC_ROUTE_OPTIONS, registerAuthentication, registerEndpoint } from './http/endpoint';
import { registerValidation } from './http/validation';
import { createJobRunner, type JobRunner } from './jobs/job-runner';

const HEALTH_TIMEOUT_MS = 5000;

export interface Server {
  app: FastifyInstance;
  jobRunner: JobRunner;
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
