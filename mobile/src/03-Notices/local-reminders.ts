// Reminders are scheduled as local notifications, so that they fire offline and with the app closed.
import { DAY_MS, type Reminder } from '@lucerna/contract';

import type { DeviceServices, LocalNotification } from '../services/device-services';
import { readStoredValue, removeStoredValue, writeStoredValue } from '../store/persistence';

const STORAGE_NAME = 'scheduledReminders';
/** Longer than the server keeps a push message. */
const RECORD_RETENTION_MS = 8 * DAY_MS;

type ReminderServices = Pick<DeviceServices, 'keyValueStorage' | 'notificationScheduler'>;

/** A notification that is pending or has alerted. For a push message, `remindAt` is when it was shown. */
type AlertRecord = Pick<Reminder, 'id' | 'remindAt'> & Partial<Pick<Reminder, 'title' | 'body'>>;

interface AlertState {
  now: number;
  pendingIds: string[];
  records: Map<string, AlertRecord>;
}

async function readAlertState({
  keyValueStorage,
  notificationScheduler,
}: ReminderServices): Promise<AlertState> {
  const records = ((await readStoredValue(keyValueStorage, STORAGE_NAME)) ?? []) as AlertRecord[];
  const pendingIds = await notificationScheduler.listScheduledNotificationIds();
  return { now: Date.now(), pendingIds, records: new Map(records.map((record) => [record.id, record])) };
}

/** Stores the records that `update` leaves, even if it rejects. */
async function updateAlertState(
  services: ReminderServices,
  update: (state: AlertState) => Promise<void>,
): Promise<void> {
  const state = await readAlertState(services);
  try {
    await update(state);
  } finally {
    const retainedRecords = [...state.records.values()].filter(
      ({ remindAt }) => Date.parse(remindAt) > state.now - RECORD_RETENTION_MS,
    );
    await writeStoredValue(services.keyValueStorage, STORAGE_NAME, retainedRecords);
  }
}

function isRecordDue({ records, now }: AlertState, id: string): boolean {
  const record = records.get(id);
  return record !== undefined && Date.parse(record.remindAt) <= now;
}

/** Whether a notification is pending past its time, as an inexact Android alarm can be. */
export async function hasDelayedReminder(services: ReminderServices): Promise<boolean> {
  const state = await readAlertState(services);
  return state.pendingIds.some((id) => isRecordDue(state, id));
}

/** Makes the pending local notifications match the server's unsent reminders, which are earliest first. */
export function reconcileLocalReminders(
  services: ReminderServices,
  serverReminders: Reminder[],
): Promise<void> {
  const { notificationScheduler: scheduler } = services;
  return updateAlertState(services, async (state) => {
    const { now, pendingIds, records } = state;
    const isUpcoming = ({ id, remindAt }: Reminder): boolean =>
      Date.parse(remindAt) > now && !isRecordDue(state, id);
    const expectedReminders = serverReminders
      .filter(
        (reminder) => reminder.isAlertEnabled && (isUpcoming(reminder) || pendingIds.includes(reminder.id)),
      )
      .slice(0, scheduler.maxScheduledCount);

    for (const pendingId of pendingIds) {
      if (expectedReminders.some(({ id }) => id === pendingId)) continue;
      await scheduler.cancelScheduledNotification(pendingId);
      records.delete(pendingId);
    }

    for (const { id, remindAt, title, body, link } of expectedReminders.filter(isUpcoming)) {
      const record = records.get(id);
      if (pendingIds.includes(id) && record?.title === title && record.body === body) continue;
      await scheduler.scheduleNotification({ id, title, body, link }, new Date(remindAt));
      records.set(id, { id, remindAt, title, body });
    }
  });
}

/** Shows a pushed `notification` in place of a pending one with its id, unless that id has already alerted. */
export function showNotificationOnce(
  services: ReminderServices,
  notification: LocalNotification,
): Promise<void> {
  const { notificationScheduler: scheduler } = services;
  const { id } = notification;
  return updateAlertState(services, async (state) => {
    if (state.pendingIds.includes(id)) {
      await scheduler.cancelScheduledNotification(id);
      state.records.delete(id);
    }
    if (isRecordDue(state, id)) return;
    await scheduler.showNotification(notification);
    state.records.set(id, { id, remindAt: new Date(state.now).toISOString() });
  });
}

export async function clearLocalReminders({
  notificationScheduler,
  keyValueStorage,
}: ReminderServices): Promise<void> {
  await notificationScheduler.clearNotifications();
  await removeStoredValue(keyValueStorage, STORAGE_NAME);
}
