import { API_BASE_URL } from 'react-native-dotenv';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { DeviceServices } from '../services/device-services';
import { AuthWebView } from './AuthWebView';
import { createCameraPermission } from './camera-permission';
import { DateTimeInput } from './DateTimeInput';
import { imagePicker } from './image-picker';
import { keyValueStorage } from './key-value-storage';
import { createLinkHandler } from './link-handler';
import { locationProvider } from './location-provider';
import { createNetworkMonitor } from './network-monitor';
import { notificationScheduler } from './notification-scheduler';
import { QrScanner } from './QrScanner';
import { shareSheet } from './share-sheet';
import { tokenStorage } from './token-storage';

/** Call once per JavaScript runtime: the link handler registers global listeners. */
export const createNativeServices = (): DeviceServices => ({
  apiBaseUrl: API_BASE_URL.replace(/\/+$/, ''),
  initialSafeAreaMetrics: initialWindowMetrics,
  tokenStorage,
  keyValueStorage,
  networkMonitor: createNetworkMonitor(),
  locationProvider,
  imagePicker,
  notificationScheduler,
  cameraPermission: createCameraPermission(),
  linkHandler: createLinkHandler(),
  shareSheet,
  QrScanner,
  AuthWebView,
  DateTimeInput,
});
