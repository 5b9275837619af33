import { beforeEach, expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createLinkHandler } from './link-handler';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const LINK = 'lucerna://assignments/1';
const notification = { id: 'reminder-1', data: { link: LINK } };
const initialNotification = { notification, pressAction: { id: 'default' } };

const emitBackgroundEvent = (type: EventType) =>
  jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0]({ type, detail: { notification } });
const emitUrl = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('returns the link of the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  expect(await createLinkHandler().getInitialLink()).toBe(LINK);
});

test('reports a launch press once when it also arrives as an event', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  const linkHandler = createLinkHandler();
  const listener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS);

  const initialLink = linkHandler.getInitialLink();
  linkHandler.subscribeToLinks(listener);

  expect(await initialLink).toBe(LINK);
  expect(listener).not.toHaveBeenCalled();
});

test('buffers a URL until the first subscriber', () => {
  const linkHandler = createLinkHandler();
  const listener = jest.fn();
  emitUrl(LINK);

  linkHandler.subscribeToLinks(listener)();
  linkHandler.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('does not repeat a handled press after the root view remounts', async () => {
  const linkHandler = createLinkHandler();
  const listener = jest.fn();
  linkHandler.subscribeToLinks(listener);
  await emitBackgroundEvent(EventType.PRESS);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);

  expect(await linkHandler.getInitialLink()).toBeNull();
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('ignores delivery and dismissal events', async () => {
  const linkHandler = createLinkHandler();
  await emitBackgroundEvent(EventType.DELIVERED);
  await emitBackgroundEvent(EventType.DISMISSED);
  expect(await linkHandler.getInitialLink()).toBeNull();
});
