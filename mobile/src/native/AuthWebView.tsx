import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { AuthWebViewProps } from '../services/device-services';

// The library opens a URL outside `originWhitelist` in another app, and matches entries by prefix.
// The wildcard routes every navigation to `isUrlAllowed` instead.
const ALL_ORIGINS = ['*'];

export const AuthWebView = ({
  url,
  isUrlAllowed,
  onUrlChange,
  onLoadEnd,
  onLoadError,
}: AuthWebViewProps): ReactElement | null => {
  const [hasFailed, setHasFailed] = useState(false);

  const handleFailure = (): void => {
    setHasFailed(true);
    onLoadError();
  };

  const handleNavigation = (navigation: WebViewNavigation): void => {
    if (navigation.url === 'about:blank') return;
    // Android loads a URL without approval for a POST, or if JavaScript does not answer in 250 ms.
    if (isUrlAllowed(navigation.url)) onUrlChange(navigation.url);
    else handleFailure();
  };

  if (hasFailed) return null;

  return (
    <WebView
      source={{ uri: url }}
      incognito
      allowsLinkPreview={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isUrlAllowed(request.url)}
      onNavigationStateChange={handleNavigation}
      onLoad={onLoadEnd}
      onError={handleFailure}
      onHttpError={({ nativeEvent }) => {
        // A 4xx response is the sign-in form with its error message.
        if (nativeEvent.statusCode >= 500) handleFailure();
      }}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
