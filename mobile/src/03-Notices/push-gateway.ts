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
  /** Passes each waiting message to the listeners, then acknowledges it. If that fails, the message arrives again. */
  fetchMessages(): Promise<void>;
}

/** Receives push messages from the server's per-device outbox, with no vendor. */
export function createOutboxPushGateway(
  apiClient: ApiClient,
  permission: DevicePermission,
): OutboxPushGateway {
  const listeners = new Set<MessageListener>();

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

      for (const message of items) {
        for (const listener of listeners) await listener(message);
      }
      await apiClient.sendRequest(PUSH_ROUTES.acknowledgePushMessages, {
        body: { ids: items.map(({ id }) => id) },
      });
    },
  };
}
