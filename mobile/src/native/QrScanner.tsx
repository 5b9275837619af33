import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { QrScannerProps } from '../services/device-services';
import { useQrOutput } from './use-qr-output';

/** Fills its parent. Mount it only after the camera permission is granted. */
export const QrScanner = ({ isActive, onCodeScanned, onCameraError }: QrScannerProps): ReactElement => {
  const qrOutput = useQrOutput({ onCodeScanned, onCameraError });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[qrOutput]}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
};
