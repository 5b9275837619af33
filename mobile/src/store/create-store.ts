import {
  type Action,
  combineReducers,
  configureStore,
  createAction,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';

import type { KeyValueStorage } from '../services/device-services';
import { accountReducer } from './account-slice';
import type { ApiClient } from './api-client';
import { offlineCopiesReducer } from './offline-copies-slice';
import { queryApi } from './query-api';
import { syncReducer } from './sync-slice';

/** The number is the format version of everything that the app stores. */
export const STORAGE_KEY_PREFIX = 'lucerna.v1.';

export const clearPersonalData = createAction('clearPersonalData');

const combinedReducer = combineReducers({
  account: accountReducer,
  offlineCopies: offlineCopiesReducer,
  sync: syncReducer,
  isRehydrated: (isRehydrated: boolean = false, { type }: Action) =>
    isRehydrated || type === REMEMBER_REHYDRATED,
  [queryApi.reducerPath]: queryApi.reducer,
});

export type StoreState = ReturnType<typeof combinedReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, ApiClient, Action>;
export type StoreThunk<Result> = ThunkAction<Promise<Result>, StoreState, ApiClient, Action>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

function reduceState(state: StoreState | undefined, action: Action): StoreState {
  return combinedReducer(
    clearPersonalData.match(action) ? { ...state, account: undefined, offlineCopies: undefined } : state,
    action,
  );
}

export function createAppStore(keyValueStorage: KeyValueStorage, apiClient: ApiClient): AppStore {
  return configureStore({
    reducer: rememberReducer<StoreState>(reduceState),
    // The development checks traverse the whole query cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: apiClient },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().concat(
        rememberEnhancer(keyValueStorage, ['account', 'offlineCopies'], { prefix: STORAGE_KEY_PREFIX }),
      ),
  });
}
