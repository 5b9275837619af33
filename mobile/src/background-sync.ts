import { getAppRuntime } from './app-runtime';
import type { DeviceServices } from './services/device-services';
import type { AppStore } from './store/create-store';

function waitForRehydration(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const checkState = (): void => {
      if (!store.getState().isRehydrated) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** The work of a background fetch, with or without mounted screens. Never rejects. */
export async function syncInBackground(services: DeviceServices): Promise<void> {
  const { store, notificationSync, syncDeviceData } = getAppRuntime(services);
  await waitForRehydration(store);
  if (!store.getState().account.user) return;

  await notificationSync.receivePushMessages();
  await syncDeviceData();
}
