import { AUTH_ROUTES, SIGN_IN_COMPLETE_PATH, SIGN_IN_PAGE_PATH } from '@lucerna/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../services/services-context';
import { REQUEST_TIMEOUT_MS } from '../store/api-client';
import { createConnectionError, getRequestFailure } from '../store/request-error';
import { signIn } from '../store/session-thunks';
import { useStoreDispatch } from '../store/store-hooks';
import { EmptyState } from '../widgets/EmptyState';
import { LoadingIndicator, ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';

const HostedPage = ({ onError }: { onError: (error: unknown) => void }): ReactElement => {
  const { apiBaseUrl, AuthWebView } = useDeviceServices();
  const dispatch = useStoreDispatch();
  const [isLoaded, setIsLoaded] = useState(false);
  // A web view reports one navigation several times, and the code works once.
  const exchangedCode = useRef<string>(null);

  const exchangeCode = (url: string): void => {
    const prefix = `${apiBaseUrl}${SIGN_IN_COMPLETE_PATH}?code=`;
    const code = url.slice(prefix.length);
    if (!url.startsWith(prefix) || code === exchangedCode.current) return;
    exchangedCode.current = code;
    dispatch(signIn(AUTH_ROUTES.exchangeSignInCode, { code })).catch(onError);
  };

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => onError(createConnectionError('timeout')), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onError]);

  return (
    <>
      <AuthWebView
        url={apiBaseUrl + SIGN_IN_PAGE_PATH}
        isUrlAllowed={(url) => url.startsWith(`${apiBaseUrl}/`)}
        onUrlChange={exchangeCode}
        onLoadEnd={() => setIsLoaded(true)}
        onLoadError={() => onError(createConnectionError('unreachable'))}
      />
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingIndicator />
        </View>
      )}
    </>
  );
};

export const HostedSignInScreen = (): ReactElement => {
  const [error, setError] = useState<unknown>(null);

  return (
    <Screen>
      {error ? (
        <ScrollContent>
          <EmptyState
            icon="cloud-offline-outline"
            title={getRequestFailure(error).message}
            action={{ label: 'Try again', onPress: () => setError(null) }}
          />
        </ScrollContent>
      ) : (
        <HostedPage onError={setError} />
      )}
    </Screen>
  );
};
