import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { AuthWebView } from './AuthWebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

const ORIGIN = 'https://lucerna.example.org';

const renderWebView = () => {
  const callbacks = { onUrlChange: jest.fn(), onLoadEnd: jest.fn(), onLoadError: jest.fn() };
  render(
    <AuthWebView url={`${ORIGIN}/`} isUrlAllowed={(url) => url.startsWith(`${ORIGIN}/`)} {...callbacks} />,
  );
  return { ...callbacks, webViewProps: screen.UNSAFE_getByType(WebView).props };
};

test('reports a navigation within the origin', () => {
  const { webViewProps, onUrlChange } = renderWebView();
  webViewProps.onNavigationStateChange({ url: `${ORIGIN}/?code=1` });
  expect(onUrlChange.mock.calls).toEqual([[`${ORIGIN}/?code=1`]]);
});

test('refuses another origin, and unmounts if the platform loads it regardless', () => {
  const { webViewProps, onUrlChange, onLoadError } = renderWebView();
  const navigation = { url: `${ORIGIN}.example.com/` };
  expect(webViewProps.onShouldStartLoadWithRequest(navigation)).toBe(false);

  act(() => webViewProps.onNavigationStateChange(navigation));

  expect(onUrlChange).not.toHaveBeenCalled();
  expect(onLoadError).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});

test.each([
  [401, 0],
  [503, 1],
])('HTTP status %i reports %i load errors', (statusCode, expectedErrorCount) => {
  const { webViewProps, onLoadError } = renderWebView();
  act(() => webViewProps.onHttpError({ nativeEvent: { statusCode } }));
  expect(onLoadError).toHaveBeenCalledTimes(expectedErrorCount);
});
