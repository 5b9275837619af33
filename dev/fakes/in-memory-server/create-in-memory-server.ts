// A stand-in for the routes that a volunteer's screens call, and for those that set up their data.
// Every parish is in UTC. It has no communities, series, events, campaigns, distances or parish-wide notices.
import { randomUUID } from 'node:crypto';

import {
  ApiError,
  createFieldError,
  DEFAULT_MODULES,
  errorBodySchema,
  type RouteDefinition,
} from '@lucerna/contract';
import type * as z from 'zod';

import { type AdjustableClock, createAdjustableClock } from '../../server/adjustable-clock';
import { accountHandlers } from './account-handlers';
import { assignmentHandlers } from './assignment-handlers';
import { homeHandlers } from './home-handlers';
import { noticeHandlers, sendDueReminders } from './notice-handlers';
import { joinParish, parishHandlers } from './parish-handlers';
import type { Records } from './records';
import { type RequestContext, requireRecord } from './route-handler';
import { slotHandlers } from './slot-handlers';

const HANDLERS = [
  accountHandlers,
  assignmentHandlers,
  homeHandlers,
  noticeHandlers,
  parishHandlers,
  slotHandlers,
].flat();

interface RawRequest {
  method: string;
  url: string;
  authorization?: string;
  bodyText?: string;
}

export interface InMemoryServer {
  clock: AdjustableClock;
  handleRequest(request: RawRequest): { status: number; bodyText: string };
  /** The operator's create-parish command. Returns the parish id. */
  createParish(profile: { name: string; city: string }, adminId: string): string;
  runJobs(): void;
}

export function matchPath({ path }: RouteDefinition, pathname: string): RegExpExecArray | null {
  return new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  const issue = result?.error?.issues[0];
  if (issue) throw createFieldError(String(issue.path[0]), issue.message);
  return result?.data;
}

function createRequestContext(records: Records, now: Date, authorization = ''): RequestContext {
  const accessToken = authorization.replace('Bearer ', '');
  const session = records.sessions.find(
    ({ accessTokens }) => (accessTokens.get(accessToken) ?? 0) > now.getTime(),
  );
  return {
    records,
    now,
    get session() {
      if (!session) throw new ApiError('signInRequired');
      return session;
    },
    get user() {
      return this.session.user;
    },
  };
}

function dispatchRequest(context: RequestContext, { method, url, bodyText }: RawRequest): unknown {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const handler = HANDLERS.find(({ route }) => route.method === method && matchPath(route, pathname));
  if (!handler) throw new Error(`The in-memory server has no handler for ${method} ${pathname}`);

  const { route, handleRequest } = handler;
  const request = {
    params: parseInput(route.params, { ...matchPath(route, pathname)?.groups }),
    query: parseInput(route.query, Object.fromEntries(searchParams)),
    body: parseInput(route.body, JSON.parse(bodyText || '{}')),
  };
  const result = handleRequest(context, request as never);
  return route.response?.parse(result);
}

export function createInMemoryServer(): InMemoryServer {
  const clock = createAdjustableClock();
  const records: Records = {
    users: [],
    sessions: [],
    parishes: [],
    ministries: [],
    slots: [],
    assignments: [],
  };

  return {
    clock,

    handleRequest(request) {
      try {
        const body = dispatchRequest(
          createRequestContext(records, clock.getCurrentTime(), request.authorization),
          request,
        );
        return body ? { status: 200, bodyText: JSON.stringify(body) } : { status: 204, bodyText: '' };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { status: error.status, bodyText: JSON.stringify(errorBodySchema.parse(error.body)) };
      }
    },

    createParish(profile, adminId) {
      const now = clock.getCurrentTime();
      const parish = {
        ...profile,
        id: randomUUID(),
        lat: null,
        lng: null,
        timeZone: 'UTC',
        utcOffsetMinutes: 0,
        modules: DEFAULT_MODULES,
        communities: [],
        createdAt: now.toISOString(),
      };
      records.parishes.push(parish);
      joinParish(requireRecord(records.users, adminId), parish, now).role = 'admin';
      return parish.id;
    },

    runJobs: () => sendDueReminders({ records, now: clock.getCurrentTime() }),
  };
}
