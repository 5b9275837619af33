// A typed HTTP client for the demo data, tests and benchmarks.
import {
  ACCOUNT_ROUTES,
  AUTH_ROUTES,
  type ErrorBody,
  formatRoutePath,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
  type TokenPair,
} from '@lucerna/contract';

export interface ApiRequest {
  params?: Record<string, string>;
  query?: object;
  /** Sent as JSON, unless it is a `FormData`. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  body: unknown;
}

export class ApiResponseError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(route: RouteDefinition, { status, body }: ApiResponse) {
    super(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body as ErrorBody;
  }
}

export async function sendApiRequest(
  baseUrl: string,
  route: RouteDefinition,
  { params, query = {}, body, headers }: ApiRequest = {},
): Promise<ApiResponse> {
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const url = `${baseUrl}${formatRoutePath(route, params)}?${new URLSearchParams(queryEntries).toString()}`;
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method: route.method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return {
    status: response.status,
    body: text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : null,
  };
}

export function readResponse<Route extends RouteDefinition>(
  route: Route,
  response: ApiResponse,
): RouteResponse<Route> {
  if (response.status >= 400) throw new ApiResponseError(route, response);
  return response.body as RouteResponse<Route>;
}

/** A signed-in user. An expired access token is refreshed once per request. */
export interface ApiUser {
  id: string;
  email: string;
  displayName: string;
  tokens: TokenPair;
  /** Resolves to the status and body, whatever the status. */
  sendRequest(route: RouteDefinition, request?: ApiRequest): Promise<ApiResponse>;
  /** Resolves to the body, or rejects with `ApiResponseError`. */
  callRoute<Route extends RouteDefinition>(
    route: Route,
    request?: Partial<RouteRequest<Route>>,
  ): Promise<RouteResponse<Route>>;
}

export async function createApiUser(baseUrl: string, tokens: TokenPair): Promise<ApiUser> {
  const sendRequest: ApiUser['sendRequest'] = async (route, request) => {
    const sendWithToken = (): Promise<ApiResponse> =>
      sendApiRequest(baseUrl, route, {
        ...request,
        headers: { authorization: `Bearer ${tokens.accessToken}`, ...request?.headers },
      });

    const response = await sendWithToken();
    if (response.status !== 401) return response;
    const refreshResponse = await sendApiRequest(baseUrl, AUTH_ROUTES.refreshTokens, { body: tokens });
    if (refreshResponse.status !== 200) return response;
    Object.assign(tokens, refreshResponse.body);
    return sendWithToken();
  };
  const callRoute: ApiUser['callRoute'] = async (route, request) =>
    readResponse(route, await sendRequest(route, request as ApiRequest));

  const { id, email, displayName } = await callRoute(ACCOUNT_ROUTES.getAccount);
  return { id, email, displayName, tokens, sendRequest, callRoute };
}
