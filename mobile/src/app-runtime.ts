import { createNotificationSync, type NotificationSync } from './03-Notices/notification-sync';
import { refreshStoredAssignments } from './06-Serve/assignment-queries';
import type { DeviceServices } from './services/device-services';
import { createApiClient } from './store/api-client';
import { type AppStore, createAppStore } from './store/create-store';
import { ignoreRequestError } from './store/request-error';
import { reloadUser, signOut } from './store/session-thunks';
import { invalidateServerData } from './store/sync-slice';
import { coalesceCalls } from './utilities/coalesce-calls';

/** The state that the screens and a background task share. */
export interface AppRuntime {
  store: AppStore;
  notificationSync: NotificationSync;
  /** Refreshes what the device keeps: the account, My roster, Pending and the local reminders. Never rejects. */
  syncDeviceData: () => Promise<void>;
}

const runtimesByServices = new WeakMap<DeviceServices, AppRuntime>();

function createAppRuntime(services: DeviceServices): AppRuntime {
  const apiClient = createApiClient(services, () => void store.dispatch(signOut()));
  const store = createAppStore(services.keyValueStorage, apiClient);
  const notificationSync = createNotificationSync(services, apiClient, () =>
    store.dispatch(invalidateServerData()),
  );
  const isSignedIn = (): boolean => store.getState().account.user !== null;

  let wasSignedIn = false;
  store.subscribe(() => {
    if (wasSignedIn && !isSignedIn()) void notificationSync.clearNotifications();
    wasSignedIn = isSignedIn();
  });

  const syncDeviceData = coalesceCalls(async () => {
    if (!isSignedIn()) return;
    await Promise.all([
      notificationSync.syncReminders(),
      store
        .dispatch(reloadUser())
        .then(() => store.dispatch(refreshStoredAssignments()))
        .catch(ignoreRequestError),
    ]);
  });

  return { store, notificationSync, syncDeviceData };
}

/** One runtime per `services`, so that two token refreshes never race within a process. */
export function getAppRuntime(services: DeviceServices): AppRuntime {
  const runtime = runtimesByServices.get(services) ?? createAppRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
