import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes: the shortest interval that either operating system accepts.
  minimumFetchInterval: 15,
  // The remaining options apply to Android.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);

/** Calls `runSync`, which must not reject, whenever the operating system grants background time. */
export const registerBackgroundFetch = (runSync: () => Promise<void>): void => {
  const runTask = async (taskId: string): Promise<void> => {
    await runSync();
    finishTask(taskId);
  };

  const scheduleFetch = (): void => {
    // Rejects on iOS if Background App Refresh is off, in which case only the foreground sync runs.
    BackgroundFetch.configure(FETCH_CONFIG, (taskId) => void runTask(taskId), finishTask).catch(
      (error: unknown) => console.info('Background fetch is unavailable', error),
    );
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) finishTask(taskId);
    else await runTask(taskId);
  });

  // iOS delivers the event of a background launch only after `configure`. On Android, `configure`
  // cancels the running job, so a headless launch defers it until the user opens the app.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') {
    scheduleFetch();
    return;
  }
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    scheduleFetch();
  });
};
