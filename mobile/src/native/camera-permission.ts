import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus as CameraStatus } from 'react-native-vision-camera';
import type { DevicePermission, PermissionStatus } from '../services/device-services';

// The library reports `not-determined` whenever it can prompt, including after a first refusal on Android.
const PERMISSION_STATUSES: Record<CameraStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

export const createCameraPermission = (): DevicePermission => {
  let hasRequested = false;

  const getStatus = (): Promise<PermissionStatus> => {
    const status = PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
    return Promise.resolve(status === 'undetermined' && hasRequested ? 'denied' : status);
  };

  return {
    getStatus,
    async requestPermission() {
      await VisionCamera.requestCameraPermission();
      hasRequested = true;
      return getStatus();
    },
    openSettings: () => Linking.openSettings(),
  };
};
