import { formatRoutePath, type RouteDefinition } from '@lucerna/contract';
import { afterAll } from 'vitest';

import type { ApiRequest, ApiResponse, ApiUser } from '../../../dev/server/api-client';
import { TEST_START_TIME, type TestServer } from '../../../dev/testing/test-server';
import { createServer } from '../../src/create-server';
import { wrapClient } from '../../src/database/connection';
import { createAuthHeaders } from './auth-requests';

/**
 * A second server on the same database, with a stopped clock. The returned function sends one
 * request at a time and rolls its writes back, so every request finds the same data.
 */
export async function setUpRollbackServer({ database, config, pushSender }: TestServer) {
  const client = await database.$client.connect();
  const clock = { getCurrentTime: () => new Date(TEST_START_TIME) };
  const { app } = await createServer({ database: wrapClient(client), config, pushSender, clock });
  afterAll(async () => {
    await app.close();
    client.release();
  });

  return async (
    user: ApiUser | null,
    route: RouteDefinition,
    { params, query, body }: ApiRequest,
  ): Promise<ApiResponse> => {
    const isJson = body !== undefined && !(body instanceof FormData);
    await client.query('begin');
    const response = await app.inject({
      method: route.method,
      url: `${formatRoutePath(route, params)}?${new URLSearchParams({ ...query })}`,
      headers: {
        ...(user && createAuthHeaders(user.tokens)),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      payload: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    await client.query('rollback');
    const isJsonResponse = response.body !== '' && String(response.headers['content-type']).includes('json');
    return { status: response.statusCode, body: isJsonResponse ? response.json() : null };
  };
}
