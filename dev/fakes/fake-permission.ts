import type { DevicePermission, PermissionStatus } from '@lucerna/mobile/services/device-services';

export interface FakePermission extends DevicePermission {
  status: PermissionStatus;
  /** What the user chooses in the system prompt. */
  promptResult: PermissionStatus;
  openSettingsCount: number;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptResult: 'granted',
    openSettingsCount: 0,
    getStatus: () => Promise.resolve(permission.status),
    requestPermission() {
      if (permission.status === 'undetermined' || permission.status === 'denied')
        permission.status = permission.promptResult;
      return permission.getStatus();
    },
    openSettings() {
      permission.openSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return permission;
}
