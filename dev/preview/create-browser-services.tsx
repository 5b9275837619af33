import type {
  AuthWebViewProps,
  DateTimeInputProps,
  DeviceServices,
  ImageFile,
  KeyValueStorage,
  LocationResult,
} from '@lucerna/mobile/services/device-services';
import type { ReactElement, SyntheticEvent } from 'react';

import { previewDevice } from './preview-device';
import { webcamPermission, WebcamQrScanner } from './WebcamQrScanner';

const REFRESH_TOKEN_KEY = 'refreshToken';

/** sessionStorage gives each tab its own sign-in, and survives a reload. */
const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => sessionStorage.removeItem(key)),
};

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

function getLocation(): Promise<LocationResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 15_000 },
    ),
  );
}

function pickImage(): Promise<ImageFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    for (const eventName of ['change', 'cancel'])
      input.addEventListener(eventName, () => resolve(input.files?.[0] ?? null));
    input.click();
  });
}

function recordExternalRequest(text: string): Promise<void> {
  previewDevice.externalRequests.push(text);
  return Promise.resolve();
}

const IframeWebView = ({
  url,
  isUrlAllowed,
  onUrlChange,
  onLoadEnd,
  onLoadError,
}: AuthWebViewProps): ReactElement => {
  const reportLoad = ({ currentTarget: { contentDocument } }: SyntheticEvent<HTMLIFrameElement>): void => {
    // A frame has no error event. The browser's error page is cross-origin, and the proxy's has no title.
    if (contentDocument?.title && isUrlAllowed(contentDocument.URL)) onUrlChange(contentDocument.URL);
    else onLoadError();
    onLoadEnd();
  };
  return <iframe className="fill" title="Sign-in page" src={url} onLoad={reportLoad} />;
};

const BrowserDateTimeInput = ({
  mode,
  value,
  accessibilityLabel,
  onChange,
  children,
}: DateTimeInputProps): ReactElement => (
  <div className="picker">
    {children}
    <input
      className="fill"
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
    />
  </div>
);

export function createBrowserServices(): DeviceServices {
  return {
    apiBaseUrl: `${location.origin}/api`,
    initialSafeAreaMetrics: null,
    keyValueStorage,
    tokenStorage: {
      readRefreshToken: () => keyValueStorage.getItem(REFRESH_TOKEN_KEY),
      writeRefreshToken: (refreshToken) => keyValueStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
      clearRefreshToken: () => keyValueStorage.removeItem(REFRESH_TOKEN_KEY),
    },
    networkMonitor: { subscribeToConnectivity },
    locationProvider: { getLocation },
    imagePicker: { pickImage },
    notificationScheduler: previewDevice.notificationScheduler,
    cameraPermission: webcamPermission,
    linkHandler: {
      // `?link=lucerna://…` starts the preview as a pressed link would.
      getInitialLink: () => Promise.resolve(new URLSearchParams(location.search).get('link')),
      subscribeToLinks: previewDevice.links.addListener,
      openExternalUrl: recordExternalRequest,
    },
    shareSheet: { shareText: recordExternalRequest },
    QrScanner: WebcamQrScanner,
    AuthWebView: IframeWebView,
    DateTimeInput: BrowserDateTimeInput,
  };
}
