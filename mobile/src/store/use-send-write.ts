import type { RouteDefinition, RouteRequest, RouteResponse } from '@lucerna/contract';
import { useCallback } from 'react';

import { createConnectionError } from './request-error';
import { useStoreDispatch } from './store-hooks';
import { invalidateServerData } from './sync-slice';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface WriteOptions {
  idempotencyKey?: string;
  formData?: FormData;
  /** Set if another control takes the pressed one's position. The write then outlasts a double tap. */
  shiftsLayout?: boolean;
}

type SendWrite = <Route extends RouteDefinition>(
  route: Route,
  request: RouteRequest<Route>,
  options?: WriteOptions,
) => Promise<RouteResponse<Route>>;

/** Returns a function that sends a write, and rejects with `RequestError`. */
export function useSendWrite(): SendWrite {
  const dispatch = useStoreDispatch();

  return useCallback<SendWrite>(
    (route, request, { idempotencyKey, formData, shiftsLayout } = {}) =>
      dispatch(async (_dispatch, getState, apiClient) => {
        if (!getState().sync.isOnline) throw createConnectionError('offline');
        const minimumDuration = shiftsLayout
          ? new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS))
          : undefined;
        try {
          return await apiClient.sendRequest(route, {
            body: formData,
            idempotencyKey,
            ...(request as object),
          });
        } finally {
          await minimumDuration;
          // Also after a failure: a timed-out write may have committed, and a conflict means the screen is stale.
          dispatch(invalidateServerData());
        }
      }),
    [dispatch],
  );
}
