import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { DevicePermission, PermissionStatus } from '../services/device-services';
import { NOTIFICATION_CHANNEL } from './notification-channel';

const getStatus = async (): Promise<PermissionStatus> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  // The library does not report whether Android would prompt again; the system settings always work.
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'blocked';
  return (await notifee.isChannelBlocked(NOTIFICATION_CHANNEL.id)) ? 'blocked' : 'granted';
};

export const notificationPermission: DevicePermission = {
  getStatus,
  async requestPermission() {
    await notifee.requestPermission();
    return getStatus();
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
};
