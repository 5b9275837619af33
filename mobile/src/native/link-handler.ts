import { Linking } from 'react-native';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { LinkHandler } from '../services/device-services';

/**
 * Call once, while the entry point is evaluated: links and notification presses can arrive before any
 * component mounts. The latest one is buffered for `getInitialLink` or the first subscriber.
 */
export const createLinkHandler = (): LinkHandler => {
  const listeners = new Set<(link: string) => void>();
  let bufferedLink: string | null = null;
  let isReadingInitialLink = false;
  let lastPressedNotificationId: string | undefined;

  const publishLink = (link: string): void => {
    const canDeliver = listeners.size > 0 && !isReadingInitialLink;
    bufferedLink = canDeliver ? null : link;
    if (canDeliver) listeners.forEach((listener) => listener(link));
  };

  const handlePress = ({ id, data }: Notification): void => {
    lastPressedNotificationId = id;
    if (typeof data?.link === 'string') publishLink(data.link);
  };

  const handleNotificationEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  };

  Linking.addEventListener('url', ({ url }) => publishLink(url));
  // A press that brings the app to the foreground is a background event.
  notifee.onBackgroundEvent((event) => {
    handleNotificationEvent(event);
    return Promise.resolve();
  });
  notifee.onForegroundEvent(handleNotificationEvent);

  return {
    async getInitialLink() {
      isReadingInitialLink = true;
      try {
        const [launchUrl, press] = await Promise.all([
          Linking.getInitialURL(),
          notifee.getInitialNotification(),
        ]);
        // After the root view remounts, the library can return a press that was already handled.
        if (press && press.notification.id !== lastPressedNotificationId) handlePress(press.notification);
        const link = bufferedLink ?? launchUrl;
        bufferedLink = null;
        return link;
      } finally {
        isReadingInitialLink = false;
      }
    },

    subscribeToLinks(listener) {
      listeners.add(listener);
      if (bufferedLink !== null) publishLink(bufferedLink);
      return () => {
        listeners.delete(listener);
      };
    },

    async openExternalUrl(url) {
      await Linking.openURL(url);
    },
  };
};
