import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../services/device-services';

// A new array identity would recreate the output and reconfigure the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes QR codes with ML Kit, which is linked on Android only. */
export const useQrOutput = ({
  onCodeScanned,
  onCameraError,
}: Omit<QrScannerProps, 'isActive'>): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) onCodeScanned(barcode.rawValue);
    },
    onError: onCameraError,
  });
