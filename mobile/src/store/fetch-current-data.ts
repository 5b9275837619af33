import type { RouteDefinition, RouteResponse } from '@lucerna/contract';
import type { Action, ThunkAction } from '@reduxjs/toolkit';

import type { ApiClient, HttpRequest } from './api-client';

/** Sends a GET request, and repeats it if an invalidation occurs in flight, so that no response undoes a write. */
export function fetchCurrentData<Route extends RouteDefinition>(
  route: Route,
  request?: HttpRequest,
): ThunkAction<Promise<RouteResponse<Route>>, { sync: { dataVersion: number } }, ApiClient, Action> {
  return async (dispatch, getState, apiClient) => {
    const { dataVersion } = getState().sync;
    const data = await apiClient.sendRequest(route, request);
    return getState().sync.dataVersion === dataVersion ? data : dispatch(fetchCurrentData(route, request));
  };
}
