import { createNotificationSync, type NotificationSync } from './03-Notices/notification-sync';
import { refreshStoredAssignments } from './06-Serve/assignment-queries';
import type { DeviceServices } from './services/device-services';
import { createApiClient } from './store/api-client';
import { type AppStore, createAppStore } from './store/create-store';
import { persistStore } from './store/persistence';
import { ignoreRequestError } from './store/request-error';
import { reloadUser, signOut } from './store/session-thunks';
import { invalidateServerData } from './store/sync-slice';
import { coalesceCalls } from './utilities/coalesce-calls';

/** The state that the screens and a background task share. */
export interface AppRuntime {
  store: AppStore;
  rehydration: Promise<void>;
  notificationSync: NotificationSync;
  /** Refreshes what the device keeps: the account, My roster, Pending and the local reminders. Never rejects. */
  syncDeviceData: () => Promise<void>;
  /** Resolves once every change, a sign-out included, has reached the device. Never rejects. */
  flushDeviceData: () => Promise<void>;
}

const runtimesByServices = new WeakMap<DeviceServices, AppRuntime>();

function createAppRuntime(services: DeviceServices): AppRuntime {
  let pendingSignOut = Promise.resolve();
  const apiClient = createApiClient(services, () => {
    pendingSignOut = store.dispatch(signOut());
  });
  const store = createAppStore(apiClient);
  const { rehydration, flushState } = persistStore(store, services.keyValueStorage);
  const notificationSync = createNotificationSync(services, apiClient, () =>
    store.dispatch(invalidateServerData()),
  );
  const isSignedIn = (): boolean => store.getState().account.user !== null;

  // Initially true, because the previous process may have ended in the middle of a sign-out.
  let wasSignedIn = true;
  let pendingCleanup = Promise.resolve();
  store.subscribe(() => {
    if (!store.getState().isRehydrated) return;
    if (wasSignedIn && !isSignedIn()) pendingCleanup = notificationSync.clearNotifications();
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

  const flushDeviceData = async (): Promise<void> => {
    await pendingSignOut;
    await Promise.all([pendingCleanup, flushState()]);
  };

  return { store, rehydration, notificationSync, syncDeviceData, flushDeviceData };
}

/** One runtime per `services`, so that two token refreshes never race within a process. */
export function getAppRuntime(services: DeviceServices): AppRuntime {
  const runtime = runtimesByServices.get(services) ?? createAppRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
