import { getAppRuntime } from './app-runtime';
import type { DeviceServices } from './services/device-services';

/** The work of a background fetch, with or without mounted screens. Never rejects. */
export async function syncInBackground(services: DeviceServices): Promise<void> {
  const { store, rehydration, notificationSync, syncDeviceData, flushDeviceData } = getAppRuntime(services);
  await rehydration;
  if (store.getState().account.user) {
    await notificationSync.receivePushMessages();
    await syncDeviceData();
  }
  await flushDeviceData();
}
