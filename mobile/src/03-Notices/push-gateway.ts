import { PUSH_ROUTES, type PushMessage } from '@lucerna/contract';

import type { DevicePermission, Unsubscribe } from '../services/device-services';
import type { ApiClient } from '../store/api-client';

type MessageListener = (message: PushMessage) => Promise<void>;

interface PushGateway {
  /** Resolves to null if the notification permission is not granted. */
  register(): Promise<string | null>;
  onMessage(listener: MessageListener): Unsubscribe;
}

interface OutboxPushGateway extends PushGateway {
  /** Passes each waiting message to the listeners, then acknowledges it. */
  fetchMessages(): Promise<void>;
}

/** Receives push messages from the server's per-device outbox, with no vendor. */
export function createOutboxPushGateway(
  apiClient: ApiClient,
  permission: DevicePermission,
): OutboxPushGateway {
  const listeners = new Set<MessageListener>();
  // A message whose acknowledgement was lost arrives again.
  const unacknowledgedIds = new Set<string>();

  return {
    async register() {
      if ((await permission.getStatus()) === 'granted')
        return (await apiClient.sendRequest(PUSH_ROUTES.registerPushToken)).token;
      await apiClient.sendRequest(PUSH_ROUTES.deletePushToken);
      return null;
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async fetchMessages() {
      const { items } = await apiClient.sendRequest(PUSH_ROUTES.listPushMessages);
      if (items.length === 0) return;

      for (const message of items.filter(({ id }) => !unacknowledgedIds.has(id))) {
        for (const listener of listeners) await listener(message);
        unacknowledgedIds.add(message.id);
      }
      await apiClient.sendRequest(PUSH_ROUTES.acknowledgePushMessages, {
        body: { ids: items.map(({ id }) => id) },
      });
      unacknowledgedIds.clear();
    },
  };
}
