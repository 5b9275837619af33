import { createLink, MAX_PAGE_SIZE, type PushMessage, REMINDER_ROUTES } from '@lucerna/contract';

import type { DeviceServices } from '../services/device-services';
import type { ApiClient } from '../store/api-client';
import { ignoreRequestError } from '../store/request-error';
import { coalesceCalls } from '../utilities/coalesce-calls';
import {
  clearLocalReminders,
  hasDelayedReminder,
  reconcileLocalReminders,
  showNotificationOnce,
} from './local-reminders';
import { createOutboxPushGateway } from './push-gateway';

/** No method rejects: a failed step is repeated by the next call. */
export interface NotificationSync {
  receivePushMessages(): Promise<void>;
  syncReminders(): Promise<void>;
  /** Removes everything that belongs to the user who signed out. */
  clearNotifications(): Promise<void>;
}

/** The link of the message's subject. Its `noticeId` parameter marks the notice as read when it is opened. */
function getNotificationLink({ link, noticeId }: PushMessage): string {
  return link && noticeId ? `${link}?noticeId=${noticeId}` : (link ?? createLink('notice', noticeId ?? ''));
}

export function createNotificationSync(
  services: DeviceServices,
  apiClient: ApiClient,
  onPushMessage: () => void,
): NotificationSync {
  const { notificationScheduler: scheduler } = services;
  const gateway = createOutboxPushGateway(apiClient, scheduler.permission);
  // Undefined until this session's permission state has reached the server.
  let isRegistered: boolean | undefined;
  let lastTask = Promise.resolve();

  // Tasks run one at a time, because each reads and then changes the scheduled notifications.
  const enqueueTask = (task: () => Promise<void>): Promise<void> =>
    (lastTask = lastTask.then(task).catch(ignoreRequestError));

  /** Reports a changed permission to the server, and resolves to whether notifications are allowed. */
  const updateRegistration = async (): Promise<boolean> => {
    const isGranted = (await scheduler.permission.getStatus()) === 'granted';
    if (isRegistered !== isGranted) isRegistered = (await gateway.register()) !== null;
    return isRegistered;
  };

  gateway.onMessage(async (message) => {
    const { id, reminderId, title, body } = message;
    await showNotificationOnce(services, {
      id: reminderId ?? id,
      title,
      body,
      link: getNotificationLink(message),
    });
    onPushMessage();
  });

  return {
    receivePushMessages: coalesceCalls(() =>
      enqueueTask(async () => {
        if (await updateRegistration()) await gateway.fetchMessages();
      }),
    ),
    syncReminders: () =>
      enqueueTask(async () => {
        const page = (await updateRegistration())
          ? await apiClient.sendRequest(REMINDER_ROUTES.listReminders, { query: { limit: MAX_PAGE_SIZE } })
          : null;
        // The page omits sent and withdrawn reminders alike. A sent one must alert before it is cancelled.
        if (page && (await hasDelayedReminder(services))) await gateway.fetchMessages();
        await reconcileLocalReminders(services, page?.items ?? []);
      }),
    clearNotifications: () =>
      enqueueTask(() => {
        isRegistered = undefined;
        return clearLocalReminders(services);
      }),
  };
}
