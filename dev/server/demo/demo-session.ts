import { addLocalDays, type ParishDetail, type SeriesInput } from '@lucerna/contract';
import { findUserId } from '@lucerna/server/api/accounts/accounts';
import { createSession } from '@lucerna/server/api/auth/sessions';
import { createAccessTokenCodec } from '@lucerna/server/http/access-tokens';

import { ApiResponseError, type ApiUser, createApiUser } from '../api-client';
import type { DevServer } from '../create-dev-server';

/** A demo record that a developer has deleted through the app. */
export class MissingDemoRecordError extends Error {}

export interface DemoSession {
  server: DevServer;
  /** Signs in without the password, which a developer may have changed. */
  getUser(displayName: string): Promise<ApiUser>;
}

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function getDemoEmail(displayName: string): string {
  return `${displayName
    .normalize('NFD')
    .replace(/\p{M}| .*/gu, '')
    .toLowerCase()}@example.org`;
}

export function createDemoSession(server: DevServer): DemoSession {
  const accessTokenCodec = createAccessTokenCodec(server.config.jwtSecret);
  const usersByName = new Map<string, ApiUser>();

  const signIn = async (displayName: string): Promise<ApiUser> => {
    const context = { ...server, accessTokenCodec, now: new Date() };
    const userId = await findUserId(context, getDemoEmail(displayName));
    if (!userId) throw new MissingDemoRecordError(`No account for displayName ${displayName}`);
    return createApiUser(server.app.listeningOrigin, await createSession(context, userId));
  };

  return {
    server,
    async getUser(displayName) {
      const user = usersByName.get(displayName) ?? (await signIn(displayName));
      usersByName.set(displayName, user);
      return user;
    },
  };
}

/** Runs `step`, and skips its remainder if a developer's changes make the API refuse it. */
export async function runOptionalStep(step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    const isRefused = error instanceof ApiResponseError && [403, 404, 409].includes(error.status);
    if (!isRefused && !(error instanceof MissingDemoRecordError)) throw error;
  }
}

/** The scheduling fields of a slot or an event that repeats on `weekday` throughout `range`. */
export function createWeeklyInput(
  {
    weekday,
    startTime,
    endTime,
    communityName,
  }: { weekday: number; startTime: string; endTime: string; communityName: string | null },
  { firstDate, lastDate }: DateRange,
  { communities }: ParishDetail,
): SeriesInput & { communityId: string | undefined } {
  const date = addLocalDays(firstDate, (weekday - new Date(firstDate).getUTCDay() + 7) % 7);
  return {
    localStartsAt: `${date}T${startTime}`,
    localEndsAt: `${date}T${endTime}`,
    repeatWeeklyUntil: lastDate,
    communityId: communities.find(({ name }) => name === communityName)?.id,
  };
}
