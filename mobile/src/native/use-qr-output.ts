import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../services/device-services';

// A new array identity would recreate the output and reconfigure the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes QR codes with AVFoundation on iOS. Android uses use-qr-output.android.ts. */
export const useQrOutput = ({ onCodeScanned }: Omit<QrScannerProps, 'isActive'>): CameraOutput =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: (objects) => {
      const payload = objects.find(isScannedCode)?.value;
      if (payload) onCodeScanned(payload);
    },
  });
