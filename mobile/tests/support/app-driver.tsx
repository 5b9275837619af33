// Gives each test a new server, parish and phone, on Monday, 4 October 2027, with fake timers.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createEventSource } from '../../../dev/fakes/event-source';
import { createFakeDevice, createFakeServices, type FakeDevice } from '../../../dev/fakes/fake-device';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../../dev/fakes/in-memory-server/create-in-memory-server';
import { App } from '../../src/App';
import { syncInBackground } from '../../src/background-sync';
import { createFakeNetwork } from './fake-network';
import { createParish } from './test-parish';

export let server: InMemoryServer;
export let parish: ReturnType<typeof createParish>;
export let device: FakeDevice;
export let network: ReturnType<typeof createFakeNetwork>;

export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TIME_STEP_MS = 250;
const appStates = createEventSource<string>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-10-04T14:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStates.addListener(listener),
  }));
  server = createInMemoryServer();
  parish = createParish(server);
  device = createFakeDevice();
  network = createFakeNetwork(server, device);
});

afterEach(terminateApp);

/** Runs `action`, then the timers and requests of the next `durationMs`. React renders after each step. */
export async function runAndAdvanceTime(action?: () => unknown, durationMs = 1000) {
  await act(async () => void action?.());
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
}

export function advanceTime(durationMs?: number) {
  return runAndAdvanceTime(undefined, durationMs);
}

/** Ends the process: no pending timer fires. */
export async function terminateApp() {
  await cleanupAsync();
  // clearAllTimers also resets the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function launchApp(services = createFakeServices(device)) {
  await terminateApp();
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  return runAndAdvanceTime(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function fillField(label: string | RegExp, text: string) {
  return runAndAdvanceTime(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function submitSignIn({ email, password } = parish.volunteer) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function launchSignedIn(user = parish.volunteer) {
  const services = await launchApp();
  await submitSignIn(user);
  return services;
}

export async function openServeSegment(name: string | RegExp) {
  await pressControl(TAB_ROLE, /^Serve/);
  await pressControl(TAB_ROLE, name);
}

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  return runAndAdvanceTime(() => appStates.emitEvent(state));
}

/** Leaves the app and returns to it, which starts a sync. */
export async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

export function setOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  return runAndAdvanceTime(() => device.connectivityChanges.emitEvent(isOnline));
}

export function readStoredText() {
  return [...device.storedValues.values()].join('\n');
}

/** Runs a background fetch in a new process with no screens. No timer fires, as in a paused Android app. */
export async function runBackgroundFetch() {
  await terminateApp();
  await syncInBackground(createFakeServices(device));
}
