import { AUTH_ROUTES, type TokenPair } from '@lucerna/contract';

import { createApiUser, readResponse, sendApiRequest } from '../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../dev/server/demo/test-logins';

interface Origin {
  baseUrl: string;
}

export function createAuthHeaders({ accessToken }: Pick<TokenPair, 'accessToken'>) {
  return { authorization: `Bearer ${accessToken}` };
}

export function sendLogin({ baseUrl }: Origin, email: string, password = TEST_PASSWORD, headers = {}) {
  return sendApiRequest(baseUrl, AUTH_ROUTES.logIn, { body: { email, password }, headers });
}

/** Starts a new session, as another device would. */
export async function logInUser(origin: Origin, email: string, password?: string) {
  return createApiUser(
    origin.baseUrl,
    readResponse(AUTH_ROUTES.logIn, await sendLogin(origin, email, password)),
  );
}

/** Gets a hosted page, or submits its form if `formFields` is given. */
export async function requestPage({ baseUrl }: Origin, path: string, formFields?: Record<string, string>) {
  const response = await fetch(baseUrl + path, {
    redirect: 'manual',
    ...(formFields && { method: 'POST', body: new URLSearchParams(formFields) }),
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

export function submitPasswordLink(origin: Origin, linkUrl: string, password: string) {
  const { pathname, searchParams } = new URL(linkUrl);
  return requestPage(origin, pathname, { ...Object.fromEntries(searchParams), password });
}

export async function requestSignInCode(origin: Origin, email: string) {
  const { headers } = await requestPage(origin, '/sign-in', { email, password: TEST_PASSWORD });
  const code = new URL(headers.get('location') ?? '', origin.baseUrl).searchParams.get('code');
  if (!code) throw new Error(`POST /sign-in returned no code for ${email}`);
  return code;
}
