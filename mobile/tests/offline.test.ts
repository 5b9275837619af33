import { describe, expect, jest, test } from '@jest/globals';
import { ACCOUNT_ROUTES, addLocalDays, HOME_ROUTES, LITURGY_ROUTES, PUSH_ROUTES } from '@lucerna/contract';
import { act, screen } from '@testing-library/react-native';

import { syncInBackground } from '../src/background-sync';
import storedValuesV1 from './fixtures/stored-values-v1.json';
import {
  advanceTime,
  device,
  launchApp,
  launchSignedIn,
  network,
  openServeSegment,
  parish,
  pressButton,
  pressControl,
  readStoredText,
  resumeApp,
  runBackgroundFetch,
  setAppState,
  setOnline,
  TAB_ROLE,
} from './support/app-driver';

async function restartOffline() {
  device.isOnline = false;
  await launchApp();
}

describe('Pray', () => {
  test('a viewed day opens after an offline restart, and the next is "Not available offline"', async () => {
    await launchSignedIn();
    await pressControl(TAB_ROLE, 'Pray');
    await restartOffline();
    await pressControl(TAB_ROLE, 'Pray');
    expect(screen.getByText('The psalm of October 4.')).toBeOnTheScreen();
    await pressButton('Next day');
    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByText('The psalm of October 5.')).toBeOnTheScreen();
  });

  test('a day that times out offers a retry', async () => {
    await launchSignedIn();
    network.setFault(LITURGY_ROUTES.getLiturgyDay, 'held');
    await pressControl(TAB_ROLE, 'Pray');
    await advanceTime(15_000);
    network.clearFaults();
    await pressButton('Try again');
    expect(screen.getByText('The psalm of October 4.')).toBeOnTheScreen();
  });

  test('the device keeps the 30 most recently viewed days, and evicts nothing else', async () => {
    await launchSignedIn();
    await pressControl(TAB_ROLE, 'Pray');
    await pressButton('Next day');
    for (let index = 0; index < 30; index += 1) await pressButton('Previous day');

    const storedKeys = JSON.parse(device.storedValues.get('lucerna.v1.offlineCopies')).map(({ key }) => key);
    expect(storedKeys.sort()).toEqual([
      'assignments/pending',
      'assignments/roster',
      `home/${parish.id}`,
      ...Array.from({ length: 30 }, (_value, index) => `liturgy/${addLocalDays('2027-09-05', index)}`),
    ]);
  });
});

describe('My roster and Pending', () => {
  test('a background fetch with no screens stores both before it resolves', async () => {
    await launchSignedIn();
    parish.takeSlot();
    parish.inviteVolunteer(parish.seedSlot({ title: 'Vigil', date: '2027-10-16' }));
    await runBackgroundFetch();
    expect(readStoredText()).toContain('Vigil');

    await restartOffline();
    await openServeSegment('My roster');
    expect(screen.getByText('Sunday Mass')).toBeOnTheScreen();
    expect(screen.getByText(/offline · updated/)).toBeOnTheScreen();
    await pressControl(TAB_ROLE, 'Pending (1)');
    expect(screen.getByText('Vigil')).toBeOnTheScreen();
  });

  test('an open list that cannot refresh shows the newer copy from a background fetch', async () => {
    const { slotId } = parish.takeSlot();
    const services = await launchSignedIn();
    await openServeSegment('My roster');
    await setAppState('background');
    parish.volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { rosters: false } } });
    parish.cancelSlot(slotId);
    await act(() => syncInBackground(services));
    await setOnline(false);
    await setAppState('active');
    expect(screen.getByText('Nothing on your roster')).toBeOnTheScreen();
  });

  test('both are removed from the device when the serve module is turned off', async () => {
    parish.takeSlot();
    await launchSignedIn();
    parish.setModules({ serve: false });
    await resumeApp();
    expect(screen.queryByRole(TAB_ROLE, { name: /^Serve/ })).toBeNull();
    expect(readStoredText()).not.toContain('Sunday Mass');
  });

  test('changes are still stored after the device’s clock is set back', async () => {
    await launchSignedIn();
    jest.setSystemTime(new Date('2027-10-04T13:00Z'));
    parish.inviteVolunteer();
    await resumeApp();
    await restartOffline();
    expect(screen.getByRole(TAB_ROLE, { name: 'Serve, 1 invitation' })).toBeOnTheScreen();
  });
});

describe('Stored data', () => {
  test('an unreadable cache does not sign the user out', async () => {
    await launchSignedIn();
    device.storedValues.set('lucerna.v1.offlineCopies', '[{"key":');
    const logError = jest.spyOn(console, 'error').mockReturnValueOnce();
    await launchApp();
    expect(logError).toHaveBeenCalledTimes(1);
    expect(screen.getByText('The Gospel of October 4.')).toBeOnTheScreen();
  });

  test('an empty response from a proxy replaces nothing', async () => {
    await launchSignedIn();
    for (const route of [ACCOUNT_ROUTES.getAccount, HOME_ROUTES.getHome])
      network.setFault(route, { status: 200, bodyText: '' });
    await resumeApp();
    await restartOffline();
    expect(screen.getByText('The Gospel of October 4.')).toBeOnTheScreen();
  });

  // Installed phones hold data in the fixture's format. If this test fails, add a migration; never edit the fixture.
  test('what release 0.1.0 stored opens offline', async () => {
    for (const [key, value] of Object.entries(storedValuesV1))
      device.storedValues.set(key, JSON.stringify(value));
    device.refreshToken = 'stored-refresh-token';
    await restartOffline();
    expect(screen.getByRole('heading', { name: 'St. Brigid Parish' })).toBeOnTheScreen();
    for (const text of ['Sunday Mass', 'Rehearsal', 'Harvest supper'])
      expect(screen.getByText(text)).toBeOnTheScreen();

    await pressControl(TAB_ROLE, 'Pray');
    expect(screen.getByText(/Samaritan/)).toBeOnTheScreen();
    await openServeSegment('Pending (1)');
    expect(screen.getByRole('button', { name: /^Confirm, Vigil/ })).toBeOnTheScreen();
    await pressControl(TAB_ROLE, 'My roster');
    await pressButton(/^Sunday Mass/);
    expect(screen.getByText('Marta Silva')).toBeOnTheScreen();
  });

  test('a reminder that release 0.1.0 scheduled, and that has fired, does not alert again by push', async () => {
    await launchSignedIn();
    const records = storedValuesV1['lucerna.v1.scheduledReminders'];
    device.storedValues.set('lucerna.v1.scheduledReminders', JSON.stringify(records));
    jest.setSystemTime(new Date(records[0].remindAt));
    const items = [{ ...records[0], noticeId: null, link: null, reminderId: records[0].id }];
    network.setFault(PUSH_ROUTES.listPushMessages, { status: 200, bodyText: JSON.stringify({ items }) });
    await runBackgroundFetch();
    expect(network.listRequests(PUSH_ROUTES.acknowledgePushMessages)).toHaveLength(1);
    expect(device.notificationScheduler.displayedNotifications).toEqual([]);
  });
});
