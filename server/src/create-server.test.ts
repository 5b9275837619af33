import type pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createAuthHeaders } from '../tests/support/auth-requests';
import { createTestUser, setUpTestServer } from '../tests/support/test-server';
import { ENDPOINTS } from './api/endpoints';
import { createServer } from './create-server';
import { connectDatabase } from './database/connection';

const server = await setUpTestServer();
const user = await createTestUser(server);

async function createApp(database = server.database) {
  const { app } = await createServer({ ...server, database });
  onTestFinished(() => app.close());
  return app;
}

async function sendProfileBody(contentType: string, body: string) {
  const headers = { ...createAuthHeaders(user.tokens), 'content-type': contentType };
  const response = await fetch(`${server.baseUrl}/me`, { method: 'PATCH', headers, body });
  return { status: response.status, body: await response.json() };
}

test('a route with no access policy stops the start', async () => {
  const app = await createApp();
  expect(() => app.get('/unprotected', () => ({}))).toThrow(
    'Route GET /unprotected declares no config.accessPolicy',
  );
});

test('/health answers 503 when a database connection stops responding, and then replaces it', async () => {
  const database = await connectDatabase(server.config.databaseUrl);
  onTestFinished(() => database.$client.end());
  const app = await createApp(database);
  database.$client.once('acquire', (client) =>
    (client as pg.PoolClient & pg.Client).connection.stream.pause(),
  );

  expect((await app.inject('/health')).statusCode).toBe(503);
  expect((await app.inject('/health')).statusCode).toBe(200);
});

test('/openapi.json describes every endpoint, with its body, response and need for a token', async () => {
  const { openapi, paths } = (await server.app.inject('/openapi.json')).json();

  expect(openapi).toBe('3.1.0');
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(ENDPOINTS.length);
  for (const { route, policy } of ENDPOINTS) {
    const jsonContent = { content: { 'application/json': { schema: { type: 'object' } } } };
    expect(paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()]).toMatchObject({
      summary: route.summary,
      security: policy.scope === 'public' ? [] : [{ bearerAuth: [] }],
      ...(route.body && { requestBody: jsonContent }),
      ...(route.response && { responses: { 200: jsonContent } }),
    });
  }
  expect(paths['/media'].post.requestBody.content).toHaveProperty('multipart/form-data');
  expect(paths['/media/{key}'].get.responses[200].content).toHaveProperty('image/jpeg');
});

test.each([
  ['application/json', ''],
  ['application/x-www-form-urlencoded', ''],
  ['application/json; charset=UTF-8', '\uFEFF{"displayName":"Ana Costa"}'],
  ['application/json', '{"email":"other@example.org"}'],
])('the %s body %j is accepted and changes nothing', async (contentType, body) => {
  expect(await sendProfileBody(contentType, body)).toMatchObject({
    status: 200,
    body: { email: user.email, displayName: user.displayName },
  });
});

test.each([
  ['application/json', '{"displayName":'],
  ['application/json', '["Ana"]'],
  ['application/json', '{"__proto__":{"phone":"5550100123"}}'],
  ['text/plain', '{"displayName":"Ana"}'],
  ['application/x-www-form-urlencoded', 'displayName=Ana'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="displayName"\r\n\r\nAna\r\n--b--',
  ],
])('the %s body %j is refused', async (contentType, body) => {
  expect(await sendProfileBody(contentType, body)).toMatchObject({
    status: 400,
    body: { error: expect.any(String) },
  });
});

test('a JSON body is limited to 64 KB', async () => {
  expect((await sendProfileBody('application/json', '{}'.padEnd(65_536))).status).toBe(200);
  expect(await sendProfileBody('application/json', '{}'.padEnd(65_537))).toEqual({
    status: 413,
    body: { error: 'That is too large to send' },
  });
});

test.each([
  ['/unknown', 404],
  ['/parishes/%E0%A4%A', 400],
  ['/parishes?limit=201', 400],
  ['/parishes?q=a&q=b', 400],
  ['/slots?open=1&from=2027-01-01&to=2029-01-03', 400],
  ['/slots?open=1&from=2027-01-02&to=2027-01-01', 400],
])('GET %s answers %i with an error body', async (path, expectedStatus) => {
  const response = await fetch(server.baseUrl + path, { headers: createAuthHeaders(user.tokens) });

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toMatchObject({ error: expect.any(String) });
});

test('a public route allows 2000 requests a minute per address, and ignores an untrusted X-Forwarded-For', async () => {
  // The limiter's window follows the system time.
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const app = await createApp();
  const sendSignUp = async (remoteAddress: string, headers = {}) =>
    (await app.inject({ method: 'POST', url: '/auth/signup', remoteAddress, headers })).statusCode;

  for (let requestIndex = 0; requestIndex < 2000; requestIndex += 1)
    expect(await sendSignUp('192.0.2.1')).toBe(400);

  expect(await sendSignUp('192.0.2.1', { 'x-forwarded-for': '192.0.2.2' })).toBe(429);
  expect(await sendSignUp('192.0.2.2')).toBe(400);
});
