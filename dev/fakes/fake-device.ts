import type {
  DeviceServices,
  LocationResult,
  QrScannerProps,
} from '@lucerna/mobile/services/device-services';
import { useEffect } from 'react';

import { createEventSource, type EventSource } from './event-source';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';
import { createFakePermission, type FakePermission } from './fake-permission';

/** The state of a phone, which outlives the app's process. */
export interface FakeDevice {
  refreshToken: string | null;
  storedValues: Map<string, string>;
  isOnline: boolean;
  location: LocationResult;
  initialLink: string | null;
  cameraPermission: FakePermission;
  notificationScheduler: FakeNotificationScheduler;
  connectivityChanges: EventSource<boolean>;
  links: EventSource<string>;
  /** Each event is one camera frame that contains a QR code. */
  qrCodes: EventSource<string>;
}

export function createFakeDevice(): FakeDevice {
  return {
    refreshToken: null,
    storedValues: new Map(),
    isOnline: true,
    location: { status: 'denied' },
    initialLink: null,
    cameraPermission: createFakePermission(),
    notificationScheduler: createFakeNotificationScheduler(),
    connectivityChanges: createEventSource(),
    links: createEventSource(),
    qrCodes: createEventSource(),
  };
}

/** A write takes effect asynchronously, as it does in a native module. */
async function deferWrite(write: () => unknown): Promise<void> {
  await Promise.resolve();
  write();
}

/** The services of one process on `device`. A second call stands for a restart. */
export function createFakeServices(device: FakeDevice): DeviceServices {
  const FakeQrScanner = ({ isActive, onCodeScanned }: QrScannerProps): null => {
    useEffect(
      () => (isActive ? device.qrCodes.addListener(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    return null;
  };

  return {
    apiBaseUrl: 'https://lucerna.test',
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    tokenStorage: {
      readRefreshToken: () => Promise.resolve(device.refreshToken),
      writeRefreshToken: (refreshToken) => deferWrite(() => (device.refreshToken = refreshToken)),
      clearRefreshToken: () => deferWrite(() => (device.refreshToken = null)),
    },
    keyValueStorage: {
      getItem: (key) => Promise.resolve(device.storedValues.get(key) ?? null),
      setItem: (key, value) => deferWrite(() => device.storedValues.set(key, value)),
      removeItem: (key) => deferWrite(() => device.storedValues.delete(key)),
    },
    networkMonitor: {
      subscribeToConnectivity(listener) {
        listener(device.isOnline);
        return device.connectivityChanges.addListener(listener);
      },
    },
    locationProvider: { getLocation: () => Promise.resolve(device.location) },
    imagePicker: { pickImage: () => Promise.resolve(null) },
    notificationScheduler: device.notificationScheduler,
    cameraPermission: device.cameraPermission,
    linkHandler: {
      getInitialLink: () => Promise.resolve(device.initialLink),
      subscribeToLinks: device.links.addListener,
      openExternalUrl: () => Promise.resolve(),
    },
    shareSheet: { shareText: () => Promise.resolve() },
    QrScanner: FakeQrScanner,
    AuthWebView: () => null,
    DateTimeInput: ({ children }) => children,
  };
}
