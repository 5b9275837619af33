import {
  ACCOUNT_ROUTES,
  type Home,
  HOME_ROUTES,
  type Page,
  type RouteDefinition,
  type User,
} from '@lucerna/contract';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { storeUser } from './account-slice';
import type { HttpRequest } from './api-client';
import { fetchCurrentData } from './fetch-current-data';
import { deleteOfflineCopy, type OfflineKey, saveOfflineCopy } from './offline-copies-slice';
import { getRequestFailure, isAccessFailure, type RequestFailure } from './request-error';

interface QueryArguments extends HttpRequest {
  path: string;
  offlineKey?: OfflineKey;
}

const fetchRoute: BaseQueryFn<QueryArguments, unknown, RequestFailure> = async (
  { path, offlineKey, ...request },
  { dispatch },
) => {
  const route: RouteDefinition = { method: 'GET', path, summary: '' };
  try {
    const data = await dispatch<Promise<unknown>>(fetchCurrentData(route, request));
    if (offlineKey) dispatch(saveOfflineCopy({ key: offlineKey, data, updatedAt: Date.now() }));
    if (path === ACCOUNT_ROUTES.getAccount.path) dispatch(storeUser(data as User));
    if (path === HOME_ROUTES.getHome.path) dispatch(storeUser((data as Home).user));
    return { data };
  } catch (error) {
    const failure = getRequestFailure(error);
    if (offlineKey && isAccessFailure(failure)) dispatch(deleteOfflineCopy(offlineKey));
    return { error: failure };
  }
};

/** The contract's route table describes every endpoint, so two generic ones serve all features. */
export const queryApi = createApi({
  baseQuery: fetchRoute,
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    getResource: build.query<unknown, QueryArguments>({ query: (queryArguments) => queryArguments }),
    getPages: build.infiniteQuery<Page<unknown>, QueryArguments, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      // Only the first page is stored on the device.
      query: ({ queryArg, pageParam }) =>
        pageParam
          ? { ...queryArg, offlineKey: undefined, query: { ...queryArg.query, cursor: pageParam } }
          : queryArg,
    }),
  }),
});
