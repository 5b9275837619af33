import { useCallback, useEffect, useState } from 'react';

import { useIsAppActive } from '../utilities/use-is-app-active';
import type { DevicePermission, PermissionStatus } from './device-services';

interface PermissionState {
  /** Null until the first read. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the settings if the prompt is no longer available. */
  requestAccess: () => Promise<void>;
}

/** Reads the status again whenever the app returns from the background, as it does after the settings. */
export function usePermission(permission: DevicePermission): PermissionState {
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestAccess = useCallback(async () => {
    if ((await permission.getStatus()) === 'blocked') await permission.openSettings();
    else setStatus(await permission.requestPermission());
  }, [permission]);

  useEffect(() => {
    if (isAppActive) void permission.getStatus().then(setStatus);
  }, [permission, isAppActive]);

  return { status, requestAccess };
}
