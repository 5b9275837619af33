import { afterAll, beforeEach, expect } from 'vitest';

import type { ApiResponse } from '../../../dev/server/api-client';
import { startTestServer, TEST_START_TIME } from '../../../dev/testing/test-server';
import type { ServerConfig } from '../../src/config';

export * from '../../../dev/testing/test-data';

/** Starts one server and database for the calling test file, and resets the clock before each test. */
export async function setUpTestServer(configOverrides?: Partial<ServerConfig>) {
  const server = await startTestServer(configOverrides);
  beforeEach(() => server.clock.setCurrentTime(TEST_START_TIME));
  afterAll(() => server.stop());
  return server;
}

export async function expectErrorResponse(response: Promise<ApiResponse>, status: number, error: string) {
  expect(await response).toMatchObject({ status, body: { error } });
}
