import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { QrScannerProps, Unsubscribe } from '../services/device-services';
import { useQrOutput } from './use-qr-output';

const subscribeToAppState = (listener: () => void): Unsubscribe => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Fills its parent. Mount it only after the camera permission is granted. */
export const QrScanner = ({ isActive, onCodeScanned, onCameraError }: QrScannerProps): ReactElement => {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const qrOutput = useQrOutput({ onCodeScanned, onCameraError });

  return (
    <Camera
      device="back"
      isActive={isActive && isAppActive}
      outputs={[qrOutput]}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
};
