import { describe, expect, jest, test } from '@jest/globals';
import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  DAY_MS,
  HOME_ROUTES,
  HOUR_MS,
  PARISH_ROUTES,
  PUSH_ROUTES,
  REMINDER_ROUTES,
} from '@lucerna/contract';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  fillField,
  launchApp,
  launchSignedIn,
  network,
  parish,
  pressButton,
  readStoredText,
  resumeApp,
  runAndAdvanceTime,
  runBackgroundFetch,
  server,
  setOnline,
  submitSignIn,
  TAB_ROLE,
} from './support/app-driver';
import { createUser } from './support/test-parish';

function expectHomeScreen() {
  expect(screen.getByRole('heading', { name: 'St. Brigid Parish' })).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
}

function expectNoPersonalData() {
  expect(device.refreshToken).toBeNull();
  expect(Object.fromEntries(device.storedValues)).toEqual({
    'lucerna.v1.account': '{"user":null,"activeParishId":null}',
    'lucerna.v1.offlineCopies': '[]',
  });
  expect(device.notificationScheduler).toMatchObject({
    scheduledNotifications: [],
    displayedNotifications: [],
  });
}

function expectSignedOut() {
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expectNoPersonalData();
}

async function launchWithPersonalData() {
  parish.takeSlot();
  const services = await launchSignedIn();
  parish.postNotice('Rehearsal');
  await resumeApp();
  expect(readStoredText()).toContain('Sunday Mass');
  expect(device.notificationScheduler.scheduledNotifications).toHaveLength(2);
  expect(device.notificationScheduler.displayedNotifications).toHaveLength(1);
  return services;
}

async function signOut() {
  await pressButton('Profile');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

describe('Sign in', () => {
  test('a new account finds a parish, joins it and opens Home', async () => {
    await launchSignedIn(createUser(server, 'Paul Okafor'));
    await fillField('Parish name or city', 'boston');
    await pressButton(/St. Brigid Parish/);
    await pressButton('Join');
    expectHomeScreen();
  });

  test('with location denied the search still works, and "Near me" does once it is granted', async () => {
    await launchSignedIn(createUser(server, 'Paul Okafor'));
    await pressButton('Near me');
    expect(screen.getByText(/Location is turned off/)).toBeOnTheScreen();
    await fillField('Parish name or city', 'Lisbon');
    expect(screen.getByText('No parish found')).toBeOnTheScreen();

    device.location = { status: 'located', lat: 42.36, lng: -71.06 };
    await resumeApp();
    await pressButton('Near me');
    expect(screen.queryByText(/Location is turned off/)).toBeNull();
    expect(network.listRequests(PARISH_ROUTES.searchParishes).at(-1).url).toContain('lat=42.36&lng=-71.06');
  });

  test('a wrong password is refused, and the right one opens Home', async () => {
    await launchSignedIn({ ...parish.volunteer, password: 'not the password' });
    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
    await submitSignIn({ ...parish.volunteer, email: ' Ana@Example.org ' });
    expectHomeScreen();
  });

  test.each([
    ['the server is unreachable', AUTH_ROUTES.logIn, 'unreachable'],
    ['a proxy answers 502', AUTH_ROUTES.logIn, { status: 502, bodyText: '<h1>Bad Gateway</h1>' }],
    ['a captive portal answers 200', AUTH_ROUTES.logIn, { status: 200, bodyText: '<h1>Wi-Fi</h1>' }],
    ['a proxy answers 200 with no body', AUTH_ROUTES.logIn, { status: 200, bodyText: '' }],
    ['the account does not load', ACCOUNT_ROUTES.getAccount, 'lost'],
  ])(`shows "Can't connect" and keeps the input if %s`, async (_name, route, fault) => {
    network.setFault(route, fault);
    await launchSignedIn();
    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
    expect(device.refreshToken).toBeNull();
    network.clearFaults();
    await pressButton('Try again');
    expectHomeScreen();
  });

  test('a slow server offers a retry after 15 s', async () => {
    network.setFault(AUTH_ROUTES.logIn, 'held');
    await launchSignedIn();
    await advanceTime(13_750);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    await advanceTime(250);
    expect(screen.getByText('The server is taking too long to answer')).toBeOnTheScreen();
    network.clearFaults();
    await pressButton('Try again');
    expectHomeScreen();
  });
});

describe('Token refresh', () => {
  test('requests that are refused together share one refresh', async () => {
    await launchSignedIn();
    jest.setSystemTime(Date.now() + HOUR_MS);
    parish.inviteVolunteer();
    network.setFault(HOME_ROUTES.getHome, 'held');
    await resumeApp();
    // Home's 401 arrives after the other requests have completed the refresh.
    await runAndAdvanceTime(network.releaseResponses);
    expect(network.listRequests(AUTH_ROUTES.refreshTokens)).toHaveLength(1);
    expect(screen.getByText('1 invitation to answer')).toBeOnTheScreen();
  });

  test.each([
    ['is lost', 'lost'],
    ['times out', 'held'],
    ['is a server error', { status: 503, bodyText: '{"error":"The server is busy"}' }],
    ['is a proxy’s 401', { status: 401, bodyText: 'Authentication required' }],
  ])('the user stays signed in if a refresh response %s', async (_name, fault) => {
    await launchSignedIn();
    network.setFault(AUTH_ROUTES.refreshTokens, fault);
    await launchApp();
    await advanceTime(15_000);
    expectHomeScreen();

    parish.inviteVolunteer();
    network.clearFaults();
    await launchApp();
    expect(screen.getByText('1 invitation to answer')).toBeOnTheScreen();
  });

  test('the user stays signed in after an offline restart, and syncs on reconnection', async () => {
    await launchSignedIn();
    await setOnline(false);
    parish.inviteVolunteer();
    await launchApp();
    expectHomeScreen();
    await setOnline(true);
    expect(screen.getByText('1 invitation to answer')).toBeOnTheScreen();
  });

  test.each([
    ['a restart', launchApp],
    ['a return to the foreground', resumeApp],
  ])('an expired refresh token returns to Sign in on %s', async (_name, openApp) => {
    await launchWithPersonalData();
    server.clock.setCurrentTime(Date.now() + 61 * DAY_MS);
    await openApp();
    expectSignedOut();
    await submitSignIn();
    expectHomeScreen();
  });

  test('a background fetch that finds the account deleted erases the device before it resolves', async () => {
    await launchWithPersonalData();
    parish.volunteer.callRoute(ACCOUNT_ROUTES.deleteAccount);
    await runBackgroundFetch();
    expectNoPersonalData();
  });
});

describe('Sign out', () => {
  test('erases the device and revokes the refresh token', async () => {
    await launchWithPersonalData();
    const { refreshToken } = device;
    await signOut();
    expectSignedOut();
    expect(() => parish.volunteer.callRoute(AUTH_ROUTES.refreshTokens, { body: { refreshToken } })).toThrow(
      'answered 401',
    );
  });

  test('works offline', async () => {
    await launchWithPersonalData();
    await setOnline(false);
    await signOut();
    expectSignedOut();
  });

  test('follows the deletion of the account', async () => {
    await launchWithPersonalData();
    await pressButton('Profile');
    await pressButton('Delete account');
    await pressButton('Delete account');
    expectSignedOut();
  });

  test.each([
    AUTH_ROUTES.refreshTokens,
    ACCOUNT_ROUTES.getAccount,
    HOME_ROUTES.getHome,
    ASSIGNMENT_ROUTES.listAssignments,
    REMINDER_ROUTES.listReminders,
    PUSH_ROUTES.listPushMessages,
  ])('does not wait for $path, whose late response never reaches the next user', async (route) => {
    await launchWithPersonalData();
    parish.postNotice('Second rehearsal');
    network.setFault(route, 'held');
    await launchApp();
    await signOut();
    expectSignedOut();

    network.clearFaults();
    await submitSignIn(createUser(server, 'Paul Okafor'));
    const { refreshToken } = device;
    await runAndAdvanceTime(network.releaseResponses);
    expect(device.refreshToken).toBe(refreshToken);
    expect(readStoredText()).toContain('Paul Okafor');
    expect(readStoredText()).not.toMatch(/Ana Costa|Sunday Mass/);
    expect(device.notificationScheduler).toMatchObject({
      scheduledNotifications: [],
      displayedNotifications: [],
    });
  });

  test('removes a refresh token that the keychain is still writing', async () => {
    const { tokenStorage } = await launchWithPersonalData();
    let completeWrite;
    tokenStorage.writeRefreshToken = async (refreshToken) => {
      await new Promise((resolve) => (completeWrite = resolve));
      device.refreshToken = refreshToken;
    };
    jest.setSystemTime(Date.now() + HOUR_MS);
    await resumeApp();
    await signOut();
    await runAndAdvanceTime(completeWrite);
    expectSignedOut();
  });

  test('works if the keychain cannot be read', async () => {
    const { tokenStorage } = await launchWithPersonalData();
    tokenStorage.readRefreshToken = () => Promise.reject(new Error('Decryption failed'));
    await signOut();
    expectSignedOut();
  });

  test('is completed by the next launch if the process ends before the notifications are removed', async () => {
    await launchWithPersonalData();
    jest.spyOn(device.notificationScheduler, 'clearNotifications').mockReturnValueOnce(new Promise(() => {}));
    await signOut();
    await launchApp();
    expectSignedOut();
  });
});
