import type { ComponentType, ReactNode } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface TokenStorage {
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LocationResult =
  { status: 'located'; lat: number; lng: number } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests the permission if necessary. */
  getLocation(): Promise<LocationResult>;
}

/** A value that the platform's `FormData` accepts as a file part. */
export type ImageFile = Blob | { uri: string; name: string; type: string };

export interface ImagePicker {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<ImageFile | null>;
}

export interface LocalNotification {
  /** A second notification with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The `lucerna://` URL that `LinkHandler` reports when the notification is pressed. */
  link: string;
}

export interface NotificationScheduler {
  permission: DevicePermission;
  /** The number of pending notifications that the operating system keeps. */
  maxScheduledCount: number;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, triggerAt: Date): Promise<void>;
  /** Cancels a pending notification; one that is already displayed stays. */
  cancelScheduledNotification(id: string): Promise<void>;
  listScheduledNotificationIds(): Promise<string[]>;
  /** Removes pending and displayed notifications. */
  clearNotifications(): Promise<void>;
}

export interface LinkHandler {
  /** The `lucerna://` URL that launched the app, from a link or a pressed notification. */
  getInitialLink(): Promise<string | null>;
  /** Reports links and pressed notifications while the app is running. */
  subscribeToLinks(listener: (link: string) => void): Unsubscribe;
  /** Opens a `tel:`, `sms:` or `mailto:` URL. Rejects if no app handles it. */
  openExternalUrl(url: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface QrScannerProps {
  /** The camera is released while this is false. */
  isActive: boolean;
  /** Can fire for every frame that contains the code. */
  onCodeScanned: (payload: string) => void;
  onCameraError: () => void;
}

export interface AuthWebViewProps {
  url: string;
  /** Navigation to a URL for which this returns false is cancelled. */
  isUrlAllowed: (url: string) => boolean;
  onUrlChange: (url: string) => void;
  onLoadEnd: () => void;
  onLoadError: () => void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Wall-clock value with no zone: `2027-11-07` for a date, `09:00` for a time. Empty if unset. */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** The formatted value. Pressing it opens the picker. */
  children: ReactNode;
}

/** Everything that `App` needs from its host. Each entry point provides its own implementation. */
export interface DeviceServices {
  apiBaseUrl: string;
  initialSafeAreaMetrics: Metrics | null;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  locationProvider: LocationProvider;
  imagePicker: ImagePicker;
  notificationScheduler: NotificationScheduler;
  cameraPermission: DevicePermission;
  linkHandler: LinkHandler;
  shareSheet: ShareSheet;
  QrScanner: ComponentType<QrScannerProps>;
  AuthWebView: ComponentType<AuthWebViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
