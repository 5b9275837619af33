// Reminders are scheduled as local notifications, so that they fire offline and with the app closed.
import { DAY_MS, type Reminder } from '@lucerna/contract';

import type { DeviceServices } from '../services/device-services';
import { STORAGE_KEY_PREFIX } from '../store/create-store';

const STORAGE_KEY = `${STORAGE_KEY_PREFIX}scheduledReminders`;
/** Longer than the server keeps the push message of a reminder. */
const RECORD_RETENTION_MS = 8 * DAY_MS;

type ReminderServices = Pick<DeviceServices, 'keyValueStorage' | 'notificationScheduler'>;

/** A reminder that this device scheduled, and that is pending or has fired. */
type ScheduledReminder = Pick<Reminder, 'id' | 'remindAt' | 'title' | 'body'>;

async function readScheduledReminders({ keyValueStorage }: ReminderServices): Promise<ScheduledReminder[]> {
  return JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? '[]') as ScheduledReminder[];
}

/** Makes the pending local notifications match the server's unsent reminders, which are earliest first. */
export async function reconcileLocalReminders(
  services: ReminderServices,
  serverReminders: Reminder[],
): Promise<void> {
  const { notificationScheduler: scheduler, keyValueStorage } = services;
  const now = Date.now();
  const expectedReminders = serverReminders
    .filter(({ isAlertEnabled }) => isAlertEnabled)
    .slice(0, scheduler.maxScheduledCount);
  const pendingIds = await scheduler.listScheduledNotificationIds();
  const records = new Map((await readScheduledReminders(services)).map((record) => [record.id, record]));

  for (const pendingId of pendingIds.filter(
    (id) => !expectedReminders.some((reminder) => reminder.id === id),
  )) {
    await scheduler.cancelScheduledNotification(pendingId);
    records.delete(pendingId);
  }

  try {
    for (const { id, remindAt, title, body, link } of expectedReminders) {
      const record = records.get(id);
      const isCurrent = pendingIds.includes(id) && record?.title === title && record.body === body;
      if (isCurrent || Date.parse(remindAt) <= now) continue;
      await scheduler.scheduleNotification({ id, title, body, link }, new Date(remindAt));
      records.set(id, { id, remindAt, title, body });
    }
  } finally {
    const retainedRecords = [...records.values()].filter(
      ({ remindAt }) => Date.parse(remindAt) > now - RECORD_RETENTION_MS,
    );
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(retainedRecords));
  }
}

/**
 * Returns whether the push message of `reminderId` should alert. If the local notification is
 * still pending, because the system delayed it, it is cancelled in favour of the push.
 */
export async function claimReminderAlert(services: ReminderServices, reminderId: string): Promise<boolean> {
  const { notificationScheduler: scheduler } = services;
  if ((await scheduler.listScheduledNotificationIds()).includes(reminderId)) {
    await scheduler.cancelScheduledNotification(reminderId);
    return true;
  }
  return !(await readScheduledReminders(services)).some(({ id }) => id === reminderId);
}

export async function clearLocalReminders({
  notificationScheduler,
  keyValueStorage,
}: ReminderServices): Promise<void> {
  await notificationScheduler.clearNotifications();
  await keyValueStorage.removeItem(STORAGE_KEY);
}
