import type {
  DevicePermission,
  PermissionStatus,
  QrScannerProps,
} from '@lucerna/mobile/services/device-services';
import jsQR from 'jsqr';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { previewDevice } from './preview-device';

const SCAN_INTERVAL_MS = 200;

let permissionStatus: PermissionStatus = 'undetermined';

function stopStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** A computer with no camera counts as granted, because the panel can still feed a code. */
export const webcamPermission: DevicePermission = {
  getStatus: () => Promise.resolve(permissionStatus),
  async requestPermission() {
    const error: unknown = await navigator.mediaDevices
      .getUserMedia({ video: true })
      .then(stopStream, (reason: unknown) => reason);
    permissionStatus =
      error instanceof DOMException && error.name === 'NotAllowedError' ? 'blocked' : 'granted';
    return permissionStatus;
  },
  openSettings() {
    alert('Allow the camera in this site’s browser settings, then reload.');
    return Promise.resolve();
  },
};

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

export const WebcamQrScanner = ({ isActive, onCodeScanned }: QrScannerProps): ReactElement => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent((payload: string | undefined) => payload && onCodeScanned(payload));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;

    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .catch(() => null);
    void streamRequest.then((stream) => (video.srcObject = stream));
    const timer = setInterval(() => reportCode(decodeFrame(video)), SCAN_INTERVAL_MS);
    const removeListener = previewDevice.scannedCodes.addListener((payload) => reportCode(payload));

    return () => {
      removeListener();
      clearInterval(timer);
      void streamRequest.then(stopStream);
    };
  }, [isActive]);

  return <video ref={videoRef} className="fill" aria-hidden autoPlay muted playsInline />;
};
