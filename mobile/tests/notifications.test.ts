import { describe, expect, jest, test } from '@jest/globals';
import {
  ACCOUNT_ROUTES,
  MINUTE_MS,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  PUSH_ROUTES,
  REMINDER_ROUTES,
} from '@lucerna/contract';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fake-device';
import { getAppRuntime } from '../src/app-runtime';
import {
  advanceTime,
  device,
  launchApp,
  launchSignedIn,
  network,
  parish,
  pressButton,
  resumeApp,
  runAndAdvanceTime,
  runBackgroundFetch,
  server,
  setAppState,
  terminateApp,
} from './support/app-driver';

const FIRST_REMINDER_TIME = '2027-10-09T09:00:00.000Z';
const SECOND_REMINDER_TIME = '2027-10-10T07:00:00.000Z';

function listScheduledTimes() {
  return device.notificationScheduler.scheduledNotifications
    .map(({ triggerAt }) => triggerAt.toISOString())
    .sort();
}

function listAlertTitles() {
  return device.notificationScheduler.displayedNotifications.map(({ title }) => title);
}

async function launchWithReminders() {
  const assignment = parish.takeSlot();
  await launchSignedIn();
  expect(listScheduledTimes()).toEqual([FIRST_REMINDER_TIME, SECOND_REMINDER_TIME]);
  return assignment;
}

describe.each([
  ['in the foreground', resumeApp],
  ['in the background', runBackgroundFetch],
])('A sync %s', (_name, runSync) => {
  test('removes the reminders of a cancelled slot and announces it', async () => {
    parish.cancelSlot((await launchWithReminders()).slotId);
    await runSync();
    expect(listScheduledTimes()).toEqual([]);
    expect(listAlertTitles()).toEqual(['Sunday Mass']);
  });

  test('follows a slot that is moved, then renamed', async () => {
    const { slotId } = await launchWithReminders();
    parish.updateSlot(slotId, { localStartsAt: '2027-10-10T09:30' });
    await runSync();
    expect(listScheduledTimes()).toEqual(['2027-10-09T09:30:00.000Z', '2027-10-10T07:30:00.000Z']);

    parish.updateSlot(slotId, { title: 'Family Mass' });
    await runSync();
    expect(device.notificationScheduler.scheduledNotifications).toMatchObject(
      Array(2).fill({ title: 'Reminder: Family Mass' }),
    );
  });

  test.each([
    [
      'notifyPrefs.rosters',
      (rosters) =>
        parish.volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { rosters } } }),
    ],
    ['the serve module', (serve) => parish.setModules({ serve })],
  ])('schedules no reminder while %s is off', async (_settingName, setEnabled) => {
    await launchWithReminders();
    setEnabled(false);
    await runSync();
    expect(listScheduledTimes()).toEqual([]);
    setEnabled(true);
    await runSync();
    expect(listScheduledTimes()).toEqual([FIRST_REMINDER_TIME, SECOND_REMINDER_TIME]);
  });

  test('removes the reminders of a user who left their only parish', async () => {
    await launchWithReminders();
    parish.volunteer.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });
    await runSync();
    expect(listScheduledTimes()).toEqual([]);
  });

  test('keeps the reminders if the server is unreachable', async () => {
    await launchWithReminders();
    network.setFault(REMINDER_ROUTES.listReminders, 'unreachable');
    await runSync();
    expect(listScheduledTimes()).toEqual([FIRST_REMINDER_TIME, SECOND_REMINDER_TIME]);
  });

  test('schedules the earliest reminders up to the pending limit, and refills it', async () => {
    device.notificationScheduler.maxScheduledCount = 3;
    await launchWithReminders();
    parish.takeSlot(parish.seedSlot({ date: '2027-10-07' }));
    await runSync();
    expect(listScheduledTimes()).toEqual([
      '2027-10-06T09:00:00.000Z',
      '2027-10-07T07:00:00.000Z',
      FIRST_REMINDER_TIME,
    ]);

    jest.setSystemTime(new Date('2027-10-06T09:00Z'));
    device.notificationScheduler.fireDueNotifications(new Date());
    await runSync();
    expect(listScheduledTimes()).toEqual([
      '2027-10-07T07:00:00.000Z',
      FIRST_REMINDER_TIME,
      SECOND_REMINDER_TIME,
    ]);
  });

  test('keeps a reminder that the system delayed until its push has arrived', async () => {
    await launchWithReminders();
    jest.setSystemTime(Date.parse(FIRST_REMINDER_TIME) + 5 * MINUTE_MS);
    server.runJobs();
    network.setFault(PUSH_ROUTES.listPushMessages, 'lost');
    await runSync();
    device.notificationScheduler.fireDueNotifications(new Date());
    expect(listAlertTitles()).toEqual(['Reminder: Sunday Mass']);
  });

  test('alerts once for a message whose acknowledgement failed', async () => {
    await launchSignedIn();
    parish.postNotice('Rehearsal');
    network.setFault(PUSH_ROUTES.acknowledgePushMessages, 'unreachable');
    await runSync();
    network.clearFaults();
    await runSync();
    expect(listAlertTitles()).toEqual(['Rehearsal']);
  });

  test('alerts by push for a reminder that the device never scheduled', async () => {
    await launchSignedIn();
    parish.takeSlot();
    jest.setSystemTime(new Date(FIRST_REMINDER_TIME));
    server.runJobs();
    await runSync();
    expect(listAlertTitles()).toEqual(['Reminder: Sunday Mass']);
    expect(listScheduledTimes()).toEqual([SECOND_REMINDER_TIME]);
  });
});

describe('A due reminder alerts exactly once', () => {
  // Each step runs in a new process. The device's clock reaches the due time at `local`, the server's at `job`.
  const createSync = () => getAppRuntime(createFakeServices(device)).notificationSync;
  const STEPS = {
    job: () => {
      server.clock.setCurrentTime(FIRST_REMINDER_TIME);
      server.runJobs();
    },
    push: () => createSync().receivePushMessages(),
    sync: () => createSync().syncReminders(),
    local: () => {
      jest.setSystemTime(new Date(FIRST_REMINDER_TIME));
      device.notificationScheduler.fireDueNotifications(new Date());
    },
  };
  const insertAtEachIndex = (steps, step) =>
    [...steps, step].map((_step, index) => steps.toSpliced(index, 0, step));
  const cases = insertAtEachIndex(['job', 'push'], 'sync')
    .flatMap((steps) => insertAtEachIndex(steps, 'local'))
    .flatMap((steps) => [0, MINUTE_MS].map((clockLagMs) => [steps, clockLagMs]));

  test.each(cases)('in the order %j, with the device %i ms behind', async (steps, clockLagMs) => {
    await launchWithReminders();
    await terminateApp();
    jest.setSystemTime(Date.parse(FIRST_REMINDER_TIME) - clockLagMs);
    for (const step of [...steps, 'sync', 'push', 'local']) await STEPS[step]();
    expect(listAlertTitles()).toEqual(['Reminder: Sunday Mass']);
    expect(listScheduledTimes()).toEqual([SECOND_REMINDER_TIME]);
  });

  test('if the first attempt to display its push fails', async () => {
    await launchWithReminders();
    await terminateApp();
    jest.setSystemTime(new Date(FIRST_REMINDER_TIME));
    const error = new Error('displayNotification failed');
    jest.spyOn(device.notificationScheduler, 'showNotification').mockRejectedValueOnce(error);
    const logError = jest.spyOn(console, 'error').mockReturnValueOnce();
    for (const step of ['job', 'push', 'push', 'local']) await STEPS[step]();
    expect(logError).toHaveBeenCalledWith(error);
    expect(listAlertTitles()).toEqual(['Reminder: Sunday Mass']);
  });
});

describe('Push', () => {
  test('an invitation alerts within 15 s and refreshes Home, and its notification leads to Confirm', async () => {
    await launchSignedIn();
    parish.inviteVolunteer();
    await advanceTime(15_000);
    expect(screen.getByText('1 invitation to answer')).toBeOnTheScreen();

    const [{ link }] = device.notificationScheduler.displayedNotifications;
    await runAndAdvanceTime(() => device.links.emitEvent(link));
    await pressButton(/^Confirm/);
    expect(parish.listAssignments('roster')).toHaveLength(1);
  });

  test('a notification that launches the app opens its notice and marks it read', async () => {
    await launchSignedIn();
    const { id } = parish.postNotice('Rehearsal');
    await runBackgroundFetch();
    device.initialLink = device.notificationScheduler.displayedNotifications[0].link;
    await launchApp();
    expect(screen.getByRole('heading', { name: 'Rehearsal' })).toBeOnTheScreen();
    expect(parish.volunteer.callRoute(NOTICE_ROUTES.getNotice, { params: { id } }).readAt).not.toBeNull();
  });

  test('polling stops in the background', async () => {
    await launchSignedIn();
    await setAppState('background');
    const requestCount = network.listRequests().length;
    await advanceTime(MINUTE_MS);
    expect(network.listRequests()).toHaveLength(requestCount);
  });

  test('with the permission denied, a notice is unread in Notices, and the banner asks again', async () => {
    const { permission } = device.notificationScheduler;
    permission.promptResult = 'denied';
    parish.takeSlot();
    await launchSignedIn();
    parish.postNotice('Rehearsal');
    await resumeApp();
    await pressButton('Notices, 1 unread');
    expect(screen.getByRole('button', { name: /Rehearsal/ })).toHaveTextContent(/New/);
    expect(listScheduledTimes()).toEqual([]);

    permission.promptResult = 'granted';
    await pressButton('Enable notifications');
    expect(screen.queryByRole('button', { name: 'Enable notifications' })).toBeNull();
    expect(listScheduledTimes()).toHaveLength(2);
    expect(listAlertTitles()).toEqual([]);
  });

  test('a permission that is blocked, then granted in Settings, stops and restores reminders and push', async () => {
    const { permission } = device.notificationScheduler;
    await launchWithReminders();
    permission.status = 'blocked';
    await resumeApp();
    parish.postNotice('While blocked');
    await pressButton(/^Notices/);
    await pressButton('Enable notifications');
    expect(permission.openSettingsCount).toBe(1);
    expect(listScheduledTimes()).toEqual([]);

    permission.status = 'granted';
    await resumeApp();
    parish.postNotice('After granting');
    await advanceTime(15_000);
    expect(screen.queryByRole('button', { name: 'Enable notifications' })).toBeNull();
    expect(listScheduledTimes()).toHaveLength(2);
    expect(listAlertTitles()).toEqual(['After granting']);
  });
});
