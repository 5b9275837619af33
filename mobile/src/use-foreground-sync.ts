import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getAppRuntime } from './app-runtime';
import { useDeviceServices } from './services/services-context';
import { findMembership, useStoreDispatch, useStoreSelector } from './store/store-hooks';
import { invalidateServerData, setConnectivity, setPendingLink } from './store/sync-slice';
import { useIsAppActive } from './utilities/use-is-app-active';

const PUSH_POLLING_INTERVAL_MS = 15_000;

/** Connects the device's events to the store, and keeps the device's data current while the app is open. */
export function useForegroundSync(): void {
  const services = useDeviceServices();
  const dispatch = useStoreDispatch();
  const isSignedIn = useStoreSelector(({ account }) => account.user !== null);
  const hasParish = useStoreSelector((state) => findMembership(state) !== undefined);
  const dataVersion = useStoreSelector(({ sync }) => sync.dataVersion);
  const isAppActive = useIsAppActive();
  const { notificationSync, syncDeviceData } = getAppRuntime(services);

  useEffect(
    () => services.networkMonitor.subscribeToConnectivity((isOnline) => dispatch(setConnectivity(isOnline))),
    [services, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && dispatch(invalidateServerData()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const queueLink = (link: string | null): unknown => link && dispatch(setPendingLink(link));
    void services.linkHandler.getInitialLink().then(queueLink);
    return services.linkHandler.subscribeToLinks(queueLink);
  }, [services, dispatch]);

  useEffect(() => {
    void syncDeviceData();
  }, [syncDeviceData, isSignedIn, dataVersion]);

  useEffect(() => {
    if (!isSignedIn || !isAppActive) return;
    void notificationSync.receivePushMessages();
    const timer = setInterval(() => void notificationSync.receivePushMessages(), PUSH_POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notificationSync, isSignedIn, isAppActive]);

  // The system prompt appears once the user has a parish, when its purpose is clear.
  useEffect(() => {
    const { permission } = services.notificationScheduler;
    const requestPermissionOnce = async (): Promise<void> => {
      if ((await permission.getStatus()) !== 'undetermined') return;
      await permission.requestPermission();
      await syncDeviceData();
    };
    if (hasParish) void requestPermissionOnce();
  }, [services, syncDeviceData, hasParish]);
}
