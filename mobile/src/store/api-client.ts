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
  /** Removes the tokens from the device, and revokes them if the server is reachable. */
  endSession(): Promise<void>;
}

function convertAxiosError(error: unknown): never {
  if (!axios.isAxiosError(error)) throw error;
  const errorBody = errorBodySchema.safeParse(error.response?.data).data;
  if (error.response && errorBody) {
    const { error: message, ...details } = errorBody;
    throw new RequestError({ status: error.response.status, message, ...details });
  }
  // A response in any other format comes from a proxy that could not reach the server.
  throw createConnectionError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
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
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  // Replaced at sign-in and sign-out, so that a late response cannot affect the next session.
  let session: { accessToken?: Promise<string> } = {};

  async function sendOnce<Route extends RouteDefinition>(
    route: Route,
    { params, query, body, idempotencyKey }: HttpRequest,
    accessToken?: string,
  ): Promise<RouteResponse<Route>> {
    const isUpload = body instanceof FormData;
    const response = await httpClient
      .request<RouteResponse<Route>>({
        method: route.method,
        url: formatRoutePath(route, params),
        params: query,
        data: body,
        timeout: isUpload ? UPLOAD_TIMEOUT_MS : undefined,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Content-Type': isUpload ? 'multipart/form-data' : 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
      })
      .catch(convertAxiosError);
    return response.data;
  }

  async function refreshAccessToken(owner: typeof session): Promise<string> {
    try {
      const refreshToken = await tokenStorage.readRefreshToken();
      if (!refreshToken || owner !== session) throw createSignedOutError();
      const tokens = await sendOnce(AUTH_ROUTES.refreshTokens, { body: { refreshToken } });
      if (owner !== session) throw createSignedOutError();
      await tokenStorage.writeRefreshToken(tokens.refreshToken);
      return tokens.accessToken;
    } catch (error) {
      owner.accessToken = undefined;
      if (owner === session && isUnauthorized(error)) onSessionExpired();
      throw error;
    }
  }

  return {
    async sendRequest(route, request = {}) {
      if (route.path.startsWith('/auth/')) return sendOnce(route, request);

      const owner = session;
      const accessToken = (owner.accessToken ??= refreshAccessToken(owner));
      const response = await sendOnce(route, request, await accessToken).catch(async (error: unknown) => {
        if (!isUnauthorized(error)) throw error;
        // Requests that were refused with the same token share one refresh.
        if (owner.accessToken === accessToken) owner.accessToken = undefined;
        return sendOnce(route, request, await (owner.accessToken ??= refreshAccessToken(owner)));
      });
      if (owner !== session) throw createSignedOutError();
      return response;
    },

    async startSession({ accessToken, refreshToken }) {
      session = { accessToken: Promise.resolve(accessToken) };
      await tokenStorage.writeRefreshToken(refreshToken);
    },

    async endSession() {
      const refreshToken = await tokenStorage.readRefreshToken();
      session = {};
      await tokenStorage.clearRefreshToken();
      if (refreshToken) sendOnce(AUTH_ROUTES.logOut, { body: { refreshToken } }).catch(ignoreRequestError);
    },
  };
}
