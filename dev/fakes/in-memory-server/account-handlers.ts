import { randomUUID } from 'node:crypto';

import {
  ACCOUNT_ROUTES,
  ApiError,
  AUTH_ROUTES,
  DAY_MS,
  DELETED_USER_NAME,
  MINUTE_MS,
  type TokenPair,
} from '@lucerna/contract';

import { leaveParish } from './parish-handlers';
import type { Records, SessionRecord, UserRecord } from './records';
import { defineHandler, type ServerContext } from './route-handler';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

function issueTokens(session: SessionRecord, now: Date): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  session.accessTokens.set(tokens.accessToken, now.getTime() + ACCESS_TOKEN_LIFETIME_MS);
  session.refreshTokens.push({
    token: tokens.refreshToken,
    expiresAt: now.getTime() + REFRESH_TOKEN_LIFETIME_MS,
  });
  return tokens;
}

function createSession({ records, now }: ServerContext, user: UserRecord): TokenPair {
  const session: SessionRecord = {
    user,
    accessTokens: new Map(),
    refreshTokens: [],
    pushToken: null,
    pushMessages: [],
  };
  records.sessions.push(session);
  return issueTokens(session, now);
}

function revokeSession(records: Records, refreshToken: string): void {
  records.sessions = records.sessions.filter(({ refreshTokens }) =>
    refreshTokens.every(({ token }) => token !== refreshToken),
  );
}

export const accountHandlers = [
  defineHandler(AUTH_ROUTES.signUp, (context, { body }) => {
    if (context.records.users.some(({ email }) => email === body.email)) throw new ApiError('emailTaken');
    const user: UserRecord = {
      ...body,
      id: randomUUID(),
      phone: null,
      notifyPrefs: { rosters: true, events: true, notices: true },
      createdAt: context.now.toISOString(),
      memberships: [],
      notices: [],
    };
    context.records.users.push(user);
    return createSession(context, user);
  }),

  defineHandler(AUTH_ROUTES.logIn, (context, { body }) => {
    const user = context.records.users.find(
      ({ email, password }) => email === body.email && password === body.password,
    );
    if (!user) throw new ApiError('wrongCredentials');
    return createSession(context, user);
  }),

  defineHandler(AUTH_ROUTES.refreshTokens, ({ records, now }, { body: { refreshToken } }) => {
    for (const session of records.sessions) {
      const index = session.refreshTokens.findIndex(
        ({ token, expiresAt }) => token === refreshToken && expiresAt > now.getTime(),
      );
      if (index === -1) continue;
      // An unused successor is replaced. A second successor proves that the first was used.
      if (session.refreshTokens.splice(index + 1).length <= 1) return issueTokens(session, now);
      revokeSession(records, refreshToken);
    }
    throw new ApiError('signInRequired');
  }),

  defineHandler(AUTH_ROUTES.logOut, ({ records }, { body }) => revokeSession(records, body.refreshToken)),

  defineHandler(ACCOUNT_ROUTES.getAccount, ({ user }) => user),

  defineHandler(ACCOUNT_ROUTES.updateAccount, ({ user }, { body }) =>
    Object.assign(user, body, { notifyPrefs: { ...user.notifyPrefs, ...body.notifyPrefs } }),
  ),

  defineHandler(ACCOUNT_ROUTES.deleteAccount, (context) => {
    const { records, user } = context;
    for (const { parishId } of user.memberships) leaveParish(context, parishId);
    records.users = records.users.filter((record) => record !== user);
    records.sessions = records.sessions.filter((session) => session.user !== user);
    user.displayName = DELETED_USER_NAME;
  }),
];
