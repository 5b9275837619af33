import { ACCOUNT_ROUTES, type AUTH_ROUTES, type RouteRequest } from '@lucerna/contract';

import { storeUser } from './account-slice';
import { clearPersonalData, type StoreThunk } from './create-store';
import { fetchCurrentData } from './fetch-current-data';
import { queryApi } from './query-api';

type SignInRoute = (typeof AUTH_ROUTES)['logIn' | 'signUp' | 'exchangeSignInCode'];

export function reloadUser(): StoreThunk<void> {
  return async (dispatch) => {
    dispatch(storeUser(await dispatch(fetchCurrentData(ACCOUNT_ROUTES.getAccount))));
  };
}

export function signIn<Route extends SignInRoute>(
  route: Route,
  body: RouteRequest<Route>['body'],
): StoreThunk<void> {
  return async (dispatch, _getState, apiClient) => {
    await apiClient.startSession(await apiClient.sendRequest<SignInRoute>(route, { body }));
    await dispatch(reloadUser()).catch(async (error: unknown) => {
      await apiClient.endSession();
      throw error;
    });
  };
}

export function signOut(): StoreThunk<void> {
  return async (dispatch, _getState, apiClient) => {
    await apiClient.endSession().catch(console.error);
    dispatch(clearPersonalData());
    dispatch(queryApi.util.resetApiState());
  };
}
