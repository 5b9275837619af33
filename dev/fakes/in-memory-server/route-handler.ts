import {
  ApiError,
  isModuleEnabled,
  type ModuleName,
  type Page,
  type PageQuery,
  type ParsedRequest,
  type RouteDefinition,
  type RouteResponse,
  type UserMembership,
} from '@lucerna/contract';

import type { Records, SessionRecord, UserRecord } from './records';

export interface ServerContext {
  records: Records;
  now: Date;
}

/** Reading `session` or `user` throws "signInRequired" unless the request has a valid access token. */
export interface RequestContext extends ServerContext {
  readonly session: SessionRecord;
  readonly user: UserRecord;
}

export interface RouteHandler {
  route: RouteDefinition;
  handleRequest: (context: RequestContext, request: never) => unknown;
}

export function defineHandler<Route extends RouteDefinition>(
  route: Route,
  handleRequest: (
    context: RequestContext,
    request: ParsedRequest<Route>,
  ) => Route extends { response: unknown } ? RouteResponse<Route> : unknown,
): RouteHandler {
  return { route, handleRequest };
}

export function requireRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const record = items.find((item) => item.id === id);
  if (!record) throw new ApiError('notFound');
  return record;
}

export function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) throw new ApiError('notAllowed');
}

/** Without `parishId`, any of the user's parishes qualifies. */
export function requireMembership(
  user: UserRecord,
  parishId?: string,
  moduleName?: ModuleName,
): UserMembership {
  const memberships = user.memberships.filter(({ parish }) => !parishId || parish.id === parishId);
  assertAllowed(memberships.length > 0);
  const membership = memberships.find(
    ({ parish }) => !moduleName || isModuleEnabled(parish.modules, moduleName),
  );
  if (!membership) throw new ApiError('moduleDisabled');
  return membership;
}

export function createPage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
