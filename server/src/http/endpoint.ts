import { errorBodySchema, type ParsedRequest, type RouteDefinition } from '@lucerna/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { OperationContext, ServerDependencies } from '../context';
import {
  type AccessPolicy,
  type AddressedRequest,
  authorizeRequest,
  type PublicPolicy,
  type ResourceAccess,
  type ResourcePolicy,
} from './access-policy';
import type { AccessTokenCodec, Identity } from './access-tokens';
import { runIdempotently } from './idempotency';

declare module 'fastify' {
  interface FastifyContextConfig {
    accessPolicy?: AccessPolicy;
  }
  interface FastifyRequest {
    identity: Identity | null;
  }
}

// Per route, address and process. A whole congregation can share one Wi-Fi address.
const PUBLIC_RATE_LIMIT = { max: 2000, timeWindow: '1 minute' };

/** Options for a route outside the contract that needs no token. */
export const PUBLIC_ROUTE_OPTIONS = {
  config: { accessPolicy: { scope: 'public' }, rateLimit: PUBLIC_RATE_LIMIT },
  schema: { hide: true },
} as const;

export interface EndpointDependencies extends ServerDependencies {
  accessTokenCodec: AccessTokenCodec;
}

export type PublicContext = EndpointDependencies & OperationContext;
export type SessionContext = PublicContext & Identity;
export type ResourceContext = SessionContext & { access: ResourceAccess };

type PolicyContext<Policy> = Policy extends PublicPolicy
  ? PublicContext
  : Policy extends ResourcePolicy | { scope: 'body' }
    ? ResourceContext
    : SessionContext;

type EndpointHandler<Route extends RouteDefinition, Policy> = (
  context: PolicyContext<Policy>,
  request: ParsedRequest<Route> & Omit<FastifyRequest, 'params' | 'query' | 'body'>,
  reply: FastifyReply,
) => Promise<Route extends { response: infer Schema } ? z.input<Schema> : unknown>;

export interface Endpoint {
  route: RouteDefinition;
  policy: AccessPolicy;
  handleRequest: (
    context: PublicContext & { access?: ResourceAccess | null },
    request: FastifyRequest,
    reply: FastifyReply,
  ) => Promise<unknown>;
}

/** Binds a contract route to its access policy and operation. `policy` determines the handler's context. */
export function defineEndpoint<Route extends RouteDefinition, const Policy extends AccessPolicy>(
  route: Route,
  policy: Policy,
  handleRequest: EndpointHandler<Route, Policy>,
): Endpoint {
  return { route, policy, handleRequest: handleRequest as unknown as Endpoint['handleRequest'] };
}

/** Requires a policy on every route, and verifies the token before a protected route reads its body. */
export function registerAuthentication(
  app: FastifyInstance,
  { accessTokenCodec, clock }: EndpointDependencies,
): void {
  app.decorateRequest('identity', null);
  app.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.accessPolicy)
      throw new Error(`Route ${String(method)} ${url} declares no config.accessPolicy`);
  });
  app.addHook('onRequest', (request, _reply, done) => {
    const scope = request.routeOptions.config.accessPolicy?.scope ?? 'public';
    if (scope !== 'public')
      request.identity = accessTokenCodec.verifyHeader(request.headers.authorization, clock.getCurrentTime());
    done();
  });
}

export function registerEndpoint(
  app: FastifyInstance,
  dependencies: EndpointDependencies,
  { route, policy, handleRequest }: Endpoint,
): void {
  const { method, path, response, acceptsIdempotencyKey, query, ...requestSchemas } = route;
  const isPublic = policy.scope === 'public';

  app.route({
    method,
    url: path,
    config: { accessPolicy: policy, rateLimit: isPublic && PUBLIC_RATE_LIMIT },
    schema: {
      ...requestSchemas,
      ...(query && { querystring: query }),
      description: `Access policy: ${JSON.stringify(policy)}`,
      security: isPublic ? [] : [{ bearerAuth: [] }],
      response: { ...(response ? { 200: response } : { 204: z.null() }), '4xx': errorBodySchema },
    },
    async handler(request, reply) {
      // On Node 20, adding a property after a leading spread takes several times as long as this order.
      const context = { now: dependencies.clock.getCurrentTime(), ...dependencies, ...request.identity };
      const access = isPublic
        ? null
        : await authorizeRequest(context as SessionContext, policy, request as AddressedRequest);
      reply.code(response ? 200 : 204).header('cache-control', 'no-store');
      const runOperation = (operationContext: PublicContext): Promise<unknown> =>
        handleRequest({ access, ...operationContext }, request, reply);
      return acceptsIdempotencyKey
        ? runIdempotently(context as SessionContext, request, runOperation)
        : runOperation(context);
    },
  });
}
