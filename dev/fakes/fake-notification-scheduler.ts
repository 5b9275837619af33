import type { LocalNotification, NotificationScheduler } from '@lucerna/mobile/services/device-services';

import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: FakePermission;
  /** One entry per alert, oldest first. */
  displayedNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { triggerAt: Date })[];
  /** Displays the scheduled notifications that are due, as the operating system would. */
  fireDueNotifications(now: Date): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const scheduler: FakeNotificationScheduler = {
    permission: createFakePermission(),
    maxScheduledCount: 50,
    displayedNotifications: [],
    scheduledNotifications: [],
    fireDueNotifications(now) {
      scheduler.displayedNotifications.push(
        ...scheduler.scheduledNotifications.filter(({ triggerAt }) => triggerAt <= now),
      );
      scheduler.scheduledNotifications = scheduler.scheduledNotifications.filter(
        ({ triggerAt }) => triggerAt > now,
      );
    },
    showNotification(notification) {
      scheduler.displayedNotifications.push(notification);
      return Promise.resolve();
    },
    async scheduleNotification(notification, triggerAt) {
      await scheduler.cancelScheduledNotification(notification.id);
      scheduler.scheduledNotifications.push({ ...notification, triggerAt });
    },
    cancelScheduledNotification(id) {
      scheduler.scheduledNotifications = scheduler.scheduledNotifications.filter(
        (notification) => notification.id !== id,
      );
      return Promise.resolve();
    },
    listScheduledNotificationIds: () => Promise.resolve(scheduler.scheduledNotifications.map(({ id }) => id)),
    clearNotifications() {
      scheduler.displayedNotifications = [];
      scheduler.scheduledNotifications = [];
      return Promise.resolve();
    },
  };
  return scheduler;
}
