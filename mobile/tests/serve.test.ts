import { describe, expect, jest, test } from '@jest/globals';
import { ASSIGNMENT_ROUTES, SLOT_ROUTES } from '@lucerna/contract';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  fillField,
  launchSignedIn,
  network,
  openServeSegment,
  parish,
  pressButton,
  pressControl,
  resumeApp,
  runAndAdvanceTime,
  setOnline,
  TAB_ROLE,
} from './support/app-driver';

const TIMEOUT_MESSAGE = 'The server is taking too long to answer';

async function launchInServe(segmentName) {
  await launchSignedIn();
  await openServeSegment(segmentName);
}

describe('Open positions', () => {
  test('a taken slot moves to My roster', async () => {
    parish.seedSlot();
    await launchInServe('Open positions');
    expect(screen.getByText('2 places left')).toBeOnTheScreen();
    await pressButton(/^Take, Sunday Mass/);
    expect(screen.getByText('No open positions right now')).toBeOnTheScreen();
    await pressControl(TAB_ROLE, 'My roster');
    expect(screen.getByRole('button', { name: /^Check in, Sunday Mass/ })).toBeOnTheScreen();
  });

  test('a take that needs approval waits under Pending', async () => {
    parish.seedSlot({ ministryId: parish.createMinistry({ name: 'Ushers', autoApprove: false }) });
    await launchInServe('Open positions');
    await pressButton(/^Take/);
    await pressControl(TAB_ROLE, /^Pending/);
    expect(screen.getByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
    expect(device.notificationScheduler.scheduledNotifications).toEqual([]);
  });

  test('a slot that filled in the meantime shows "No places left"', async () => {
    const slot = parish.seedSlot({ places: 1 });
    await launchInServe('Open positions');
    parish.takeSlot(slot, parish.coordinator);
    await pressButton(/^Take/);
    expect(screen.getByText('No places left')).toBeOnTheScreen();
    expect(parish.listAssignments('roster')).toEqual([]);
  });

  test('a take that times out after it committed is reported, then shown on My roster', async () => {
    parish.seedSlot();
    await launchInServe('Open positions');
    network.setFault(ASSIGNMENT_ROUTES.takeSlot, 'held');
    await pressButton(/^Take/);
    await pressButton(/^Take/);
    expect(screen.getByRole('button', { name: /^Take/ })).toBeBusy();
    await advanceTime(14_000);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('No open positions right now')).toBeOnTheScreen();
    expect(network.listRequests(ASSIGNMENT_ROUTES.takeSlot)).toHaveLength(1);
    await pressControl(TAB_ROLE, 'My roster');
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('a take is refused offline', async () => {
    parish.seedSlot();
    await launchInServe('Open positions');
    await setOnline(false);
    await pressButton(/^Take/);
    expect(screen.getByText(/Connect to make changes/)).toBeOnTheScreen();
    await setOnline(true);
    expect(network.listRequests(ASSIGNMENT_ROUTES.takeSlot)).toEqual([]);
  });
});

describe('Pending and My roster', () => {
  test('an invitation is confirmed in two taps from Home, with reminders 24 h and 2 h before', async () => {
    parish.inviteVolunteer();
    await launchSignedIn();
    await pressButton(/1 invitation to answer/);
    await pressButton(/^Confirm, Sunday Mass/);
    expect(screen.getByRole(TAB_ROLE, { name: 'Pending' })).toBeSelected();
    await pressControl(TAB_ROLE, 'My roster');
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(device.notificationScheduler.scheduledNotifications).toMatchObject([
      { title: 'Reminder: Sunday Mass', triggerAt: new Date('2027-10-09T09:00Z') },
      { title: 'Reminder: Sunday Mass', triggerAt: new Date('2027-10-10T07:00Z') },
    ]);
  });

  test.each([
    ['My roster', 'takeSlot', 'roster'],
    ['Pending (1)', 'inviteVolunteer', 'pending'],
  ])(
    'declining under %s sends the comment and removes the assignment',
    async (segmentName, seedName, view) => {
      parish[seedName]();
      await launchInServe(segmentName);
      await pressButton(/^Decline, Sunday Mass/);
      await fillField(/^Reason/, 'Away');
      await pressButton('Decline');
      expect(network.listRequests(ASSIGNMENT_ROUTES.declineAssignment)).toMatchObject([
        { data: { string: '{"comment":"Away"}' } },
      ]);
      expect(screen.queryByText('Sunday Mass')).toBeNull();
      expect(parish.listAssignments(view)).toEqual([]);
      expect(device.notificationScheduler.scheduledNotifications).toEqual([]);
    },
  );

  test('a slow response from before a confirmation does not undo it on screen', async () => {
    parish.inviteVolunteer();
    await launchSignedIn();
    network.setFault(ASSIGNMENT_ROUTES.listAssignments, 'held');
    await openServeSegment('My roster');
    await pressControl(TAB_ROLE, 'Pending (1)');
    network.clearFaults();
    await pressButton(/^Confirm/);
    await pressControl(TAB_ROLE, 'My roster');
    await runAndAdvanceTime(network.releaseResponses);
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(screen.getByRole(TAB_ROLE, { name: 'Pending' })).toBeOnTheScreen();
  });
});

describe('Check-in', () => {
  async function openScanner() {
    const { slotId } = parish.takeSlot();
    jest.setSystemTime(new Date('2027-10-10T08:30Z'));
    await launchInServe('My roster');
    await pressButton(/^Check in/);
    return parish.coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, { params: { id: slotId } }).payload;
  }

  /** The camera reports the code in several consecutive frames. */
  function scanCode(payload) {
    return runAndAdvanceTime(() => [payload, payload, payload].forEach(device.qrCodes.emitEvent));
  }

  test('a scan sends one request and shows the first milestone', async () => {
    await scanCode(await openScanner());
    expect(screen.getByRole('heading', { name: /checked in/ })).toBeOnTheScreen();
    expect(screen.getByText('First time serving')).toBeOnTheScreen();
    expect(network.listRequests(ASSIGNMENT_ROUTES.checkIn)).toHaveLength(1);
    await pressButton('Done');
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  test('a wrong secret and other QR content show "Invalid code"', async () => {
    for (const payload of [`${await openScanner()}0`, 'Parish bulletin']) {
      await scanCode(payload);
      expect(screen.getByRole('heading', { name: 'Invalid code' })).toBeOnTheScreen();
      await pressButton('Scan again');
    }
    expect(parish.listAssignments('roster')).toMatchObject([{ status: 'confirmed' }]);
  });

  test('a scan that timed out after it committed shows "Already checked in" when repeated', async () => {
    const payload = await openScanner();
    network.setFault(ASSIGNMENT_ROUTES.checkIn, 'held');
    await scanCode(payload);
    await advanceTime(15_000);
    expect(screen.getByRole('heading', { name: TIMEOUT_MESSAGE })).toBeOnTheScreen();
    network.clearFaults();
    await pressButton('Scan again');
    await scanCode(payload);
    expect(screen.getByRole('heading', { name: 'Already checked in' })).toBeOnTheScreen();
  });

  test('shows "Connect to check in" until the connection returns', async () => {
    const payload = await openScanner();
    await setOnline(false);
    expect(screen.getByText('Connect to check in')).toBeOnTheScreen();
    await setOnline(true);
    await scanCode(payload);
    expect(parish.listAssignments('roster')).toMatchObject([{ status: 'checked_in' }]);
  });

  test('a denied camera is explained, scans nothing, and can be requested again', async () => {
    device.cameraPermission.promptResult = 'denied';
    const payload = await openScanner();
    expect(screen.getByText(/Settings.*Camera/)).toBeOnTheScreen();
    await scanCode(payload);
    expect(network.listRequests(ASSIGNMENT_ROUTES.checkIn)).toEqual([]);

    device.cameraPermission.promptResult = 'granted';
    await pressButton('Allow the camera');
    await scanCode(payload);
    expect(parish.listAssignments('roster')).toMatchObject([{ status: 'checked_in' }]);
  });

  test('a blocked camera leads to Settings, and scans once it is granted there', async () => {
    device.cameraPermission.status = 'blocked';
    const payload = await openScanner();
    await pressButton('Open Settings');
    expect(device.cameraPermission.openSettingsCount).toBe(1);

    device.cameraPermission.status = 'granted';
    await resumeApp();
    await scanCode(payload);
    expect(parish.listAssignments('roster')).toMatchObject([{ status: 'checked_in' }]);
  });
});
