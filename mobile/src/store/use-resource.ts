import type { Page, RouteDefinition, RouteRequest, RouteResponse } from '@lucerna/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import type { OfflineKey } from './offline-copies-slice';
import { queryApi } from './query-api';
import { isAccessFailure, type RequestFailure } from './request-error';
import { useStoreSelector } from './store-hooks';

export interface Resource<Data> {
  /** Can be stale while `failure` is set. */
  data: Data | undefined;
  failure: RequestFailure | undefined;
  isFetching: boolean;
  updatedAt: number | undefined;
  refetch: () => Promise<unknown>;
}

/** `data` is the first page, with the `items` of all loaded pages. */
export interface PagedResource<Data> extends Resource<Data> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

interface ResourceOptions {
  /** Keeps the response on the device, and shows it until a newer one arrives. */
  offlineKey?: OfflineKey;
  isSkipped?: boolean;
}

interface PagedResourceOptions extends ResourceOptions {
  /** Shows the previous request's data while a changed request loads, as a search does. */
  keepsPreviousData?: boolean;
  loadsAllPages?: boolean;
}

interface QueryState {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

function useResourceState<Data>(
  fetchedData: unknown,
  { error, isFetching, fulfilledTimeStamp, refetch }: QueryState,
  { offlineKey, isSkipped }: ResourceOptions,
): Resource<Data> {
  const isFocused = useIsFocused();
  const dataVersion = useStoreSelector(({ sync }) => (isFocused ? sync.dataVersion : null));
  // After a failed refetch, the copy from a background sync can be newer than the cached response.
  const offlineCopy = useStoreSelector(({ offlineCopies }) =>
    offlineCopies.find(
      ({ key, updatedAt }) =>
        key === offlineKey && (!fetchedData || (error && updatedAt > (fulfilledTimeStamp ?? 0))),
    ),
  );
  const fetchedVersion = useRef(dataVersion);

  useEffect(() => {
    // A request in flight may predate the invalidation, so the refetch waits for it.
    if (dataVersion === fetchedVersion.current || (dataVersion !== null && isFetching)) return;
    fetchedVersion.current = dataVersion;
    if (dataVersion !== null && !isSkipped) void refetch();
  }, [dataVersion, isFetching, isSkipped, refetch]);

  const failure = error as RequestFailure | undefined;
  const data = isAccessFailure(failure) ? undefined : (offlineCopy?.data ?? fetchedData);
  return {
    data: data as Data | undefined,
    failure,
    isFetching,
    updatedAt: offlineCopy?.updatedAt ?? fulfilledTimeStamp,
    refetch,
  };
}

/** Fetches a GET route on mount, on focus and after each invalidation. */
export function useResource<Route extends RouteDefinition>(
  route: Route,
  request: RouteRequest<Route>,
  options: ResourceOptions & { pollingIntervalMs?: number } = {},
): Resource<RouteResponse<Route>> {
  const query = queryApi.useGetResourceQuery(
    { path: route.path, offlineKey: options.offlineKey, ...(request as object) },
    { skip: options.isSkipped, pollingInterval: options.pollingIntervalMs },
  );
  return useResourceState(query.currentData, query, options);
}

export function usePagedResource<Route extends RouteDefinition>(
  route: Route,
  request: RouteRequest<Route>,
  options: PagedResourceOptions = {},
): PagedResource<RouteResponse<Route>> {
  const query = queryApi.useGetPagesInfiniteQuery(
    { path: route.path, offlineKey: options.offlineKey, ...(request as object) },
    { skip: options.isSkipped },
  );
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pages = (options.keepsPreviousData && isFetching ? query.data : query.currentData)?.pages;

  const mergedPage = useMemo(
    (): Page<unknown> | undefined =>
      pages?.[0] && { ...pages[0], items: pages.flatMap(({ items }) => items) },
    [pages],
  );
  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    if (options.loadsAllPages) loadNextPage();
  }, [options.loadsAllPages, loadNextPage, pages]);

  return { ...useResourceState<RouteResponse<Route>>(mergedPage, query, options), hasNextPage, loadNextPage };
}
