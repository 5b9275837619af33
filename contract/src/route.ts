import type * as z from 'zod';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  acceptsIdempotencyKey?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without `response` answers 204. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;

type RequestPart = 'params' | 'query' | 'body';

/** The request that a client sends. */
export type RouteRequest<Route extends RouteDefinition> = {
  [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** The request after validation, with defaults applied and text normalized. */
export type ParsedRequest<Route extends RouteDefinition> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = Route extends { response: infer Schema }
  ? z.output<Schema>
  : null;

export function formatRoutePath(route: RouteDefinition, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}
