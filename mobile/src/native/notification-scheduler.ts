import { Platform } from 'react-native';
import notifee, { AlarmType, AndroidStyle, TriggerType, type Notification } from 'react-native-notify-kit';
import type { LocalNotification, NotificationScheduler } from '../services/device-services';
import { colors } from '../theme';
import { NOTIFICATION_CHANNEL } from './notification-channel';
import { notificationPermission } from './notification-permission';

// The library rejects a past timestamp, and iOS truncates timestamps to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2_000;

/** The library parses notification text as HTML on Android. */
const encodeText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;

const prepareNotification = async ({ id, title, body, link }: LocalNotification): Promise<Notification> => ({
  id,
  title: encodeText(title),
  body: encodeText(body),
  data: { link },
  android: {
    // On iOS, createChannel does nothing and the library ignores the `android` options.
    channelId: await notifee.createChannel(NOTIFICATION_CHANNEL),
    smallIcon: 'ic_notification',
    color: colors.accent,
    pressAction: { id: 'default' },
    showTimestamp: true,
    // The library rejects this style if `text` is empty.
    ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) } }),
  },
  ios: { sound: 'default' },
});

export const notificationScheduler: NotificationScheduler = {
  permission: notificationPermission,

  // iOS keeps 64 pending notifications. Android allows 500 alarms per app, including those of libraries.
  maxScheduledCount: Platform.OS === 'ios' ? 64 : 450,

  async showNotification(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  async scheduleNotification(notification, triggerAt) {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(triggerAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      // Exact alarms need no permission before Android 12. On later versions the library detects
      // that SCHEDULE_EXACT_ALARM is absent and sets an inexact alarm, which also fires in Doze.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancelScheduledNotification: (id) => notifee.cancelTriggerNotification(id),
  listScheduledNotificationIds: () => notifee.getTriggerNotificationIds(),
  clearNotifications: () => notifee.cancelAllNotifications(),
};
