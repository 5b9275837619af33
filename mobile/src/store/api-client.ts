import {
  AUTH_ROUTES,
  errorBodySchema,
  formatRoutePath,
  getErrorMessage,
  type RouteDefinition,
  type RouteResponse,
  type TokenPair,
} from '@lucerna/contract';
import axios, { AxiosError } from 'axios';

import type { DeviceServices } from '../services/device-services';
import { createConnectionError, ignoreRequestError, RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface HttpRequest {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

export interface ApiClient {
  /** Rejects with `RequestError`. Routes under /auth are sent with no access token. */
  sendRequest<Route extends RouteDefinition>(
    route: Route,
    request?: HttpRequest,
  ): Promise<RouteResponse<Route>>;
  startSession(tokens: TokenPair): Promise<void>;
  /** Aborts the session's requests, removes its tokens, and revokes them if the server is reachable. */
  endSession(): Promise<void>;
}

/** After sign-out, every request of the session rejects, so that none can affect the next session. */
interface Session {
  abortController: AbortController;
  accessToken?: Promise<string>;
}

function convertAxiosError(error: unknown, deadline: number): never {
  if (axios.isCancel(error)) throw createSignedOutError();
  if (!axios.isAxiosError(error)) throw error;
  const errorBody = errorBodySchema.safeParse(error.response?.data).data;
  if (error.response && errorBody) {
    const { error: message, ...details } = errorBody;
    throw new RequestError({ status: error.response.status, message, ...details });
  }
  // Android reports an expired timeout as an ordinary network error.
  const isTimeout = error.code === AxiosError.ETIMEDOUT || Date.now() >= deadline;
  // A response in any other format comes from a proxy that could not reach the server.
  throw createConnectionError(isTimeout ? 'timeout' : 'unreachable');
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof RequestError && error.failure.status === 401;
}

function createSignedOutError(): RequestError {
  return new RequestError({ status: 401, message: getErrorMessage('signInRequired') });
}

export function createApiClient(
  { apiBaseUrl, tokenStorage }: DeviceServices,
  onSessionExpired: () => void,
): ApiClient {
  const httpClient = axios.create({
    baseURL: apiBaseUrl,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  let currentSession: Session = { abortController: new AbortController() };

  async function sendOnce<Route extends RouteDefinition>(
    route: Route,
    { params, query, body, idempotencyKey }: HttpRequest,
    session?: Session,
    accessToken?: string,
  ): Promise<RouteResponse<Route>> {
    const isUpload = body instanceof FormData;
    const timeout = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const deadline = Date.now() + timeout;
    const { data, status } = await httpClient
      .request<unknown>({
        method: route.method,
        url: formatRoutePath(route, params),
        params: query,
        data: body,
        timeout,
        signal: session?.abortController.signal,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Content-Type': isUpload ? 'multipart/form-data' : 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
      })
      .catch((error: unknown) => convertAxiosError(error, deadline));
    if (!data && status !== 204) throw createConnectionError('unreachable');
    return data as RouteResponse<Route>;
  }

  async function refreshAccessToken(session: Session): Promise<string> {
    try {
      const refreshToken = await tokenStorage.readRefreshToken();
      if (!refreshToken) throw createSignedOutError();
      const tokens = await sendOnce(AUTH_ROUTES.refreshTokens, { body: { refreshToken } }, session);
      await tokenStorage.writeRefreshToken(tokens.refreshToken);
      return tokens.accessToken;
    } catch (error) {
      session.accessToken = undefined;
      if (isUnauthorized(error) && !session.abortController.signal.aborted) onSessionExpired();
      throw error;
    }
  }

  return {
    async sendRequest(route, request = {}) {
      if (route.path.startsWith('/auth/')) return sendOnce(route, request);

      const session = currentSession;
      const accessToken = (session.accessToken ??= refreshAccessToken(session));
      return sendOnce(route, request, session, await accessToken).catch(async (error: unknown) => {
        if (!isUnauthorized(error) || session.abortController.signal.aborted) throw error;
        // Requests that were refused with the same token share one refresh.
        if (session.accessToken === accessToken) session.accessToken = undefined;
        return sendOnce(route, request, session, await (session.accessToken ??= refreshAccessToken(session)));
      });
    },

    async startSession({ accessToken, refreshToken }) {
      currentSession = { abortController: new AbortController(), accessToken: Promise.resolve(accessToken) };
      await tokenStorage.writeRefreshToken(refreshToken);
    },

    async endSession() {
      currentSession.abortController.abort();
      // A refresh can still be writing its token.
      await currentSession.accessToken?.catch(ignoreRequestError);
      // An unreadable token cannot be revoked, but must not prevent the sign-out.
      const refreshToken = await tokenStorage.readRefreshToken().catch(() => null);
      if (refreshToken) sendOnce(AUTH_ROUTES.logOut, { body: { refreshToken } }).catch(ignoreRequestError);
      await tokenStorage.clearRefreshToken();
    },
  };
}
