import { createEventSource } from '../fakes/event-source';
import { createFakeNotificationScheduler } from '../fakes/fake-notification-scheduler';

/** The parts of a phone that a browser lacks. The panel and the end-to-end tests operate them. */
export const previewDevice = {
  notificationScheduler: createFakeNotificationScheduler(),
  links: createEventSource<string>(),
  scannedCodes: createEventSource<string>(),
  /** Shared texts, and the tel:, sms: and mailto: URLs that the app opened. */
  externalRequests: [] as string[],
};

// `?notifications=blocked` starts the preview with that permission status.
const initialStatus = new URLSearchParams(location.search).get('notifications');
if (initialStatus === 'denied' || initialStatus === 'blocked')
  previewDevice.notificationScheduler.permission.status = initialStatus;

setInterval(() => previewDevice.notificationScheduler.fireDueNotifications(new Date()), 1000);
Object.assign(window, { previewDevice });
