import {
  type Action,
  combineReducers,
  configureStore,
  createAction,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';

import { accountReducer } from './account-slice';
import type { ApiClient } from './api-client';
import { offlineCopiesReducer } from './offline-copies-slice';
import { queryApi } from './query-api';
import { syncReducer } from './sync-slice';

export const rehydrateState = createAction<Record<string, unknown>>('rehydrateState');
export const clearPersonalData = createAction('clearPersonalData');

const combinedReducer = combineReducers({
  account: accountReducer,
  offlineCopies: offlineCopiesReducer,
  sync: syncReducer,
  isRehydrated: (isRehydrated: boolean = false, action: Action) =>
    isRehydrated || rehydrateState.match(action),
  [queryApi.reducerPath]: queryApi.reducer,
});

export type StoreState = ReturnType<typeof combinedReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, ApiClient, Action>;
export type StoreThunk<Result> = ThunkAction<Promise<Result>, StoreState, ApiClient, Action>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

function reduceState(state: StoreState | undefined, action: Action): StoreState {
  if (rehydrateState.match(action)) return combinedReducer({ ...state, ...action.payload }, action);
  return combinedReducer(
    clearPersonalData.match(action) ? { ...state, account: undefined, offlineCopies: undefined } : state,
    action,
  );
}

export function createAppStore(apiClient: ApiClient): AppStore {
  return configureStore({
    reducer: reduceState,
    // The development checks traverse the whole query cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: apiClient },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
  });
}
