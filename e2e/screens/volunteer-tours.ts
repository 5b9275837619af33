import type { Page } from '@playwright/test';

import { setOffline } from '../support/connectivity';
import { expect } from '../support/fixtures';
import { LONG_TEXT, seedFilledParish } from './tour-data';
import { createState, disableToastTimeout, type Tour } from './visit-screen';

/** The preview treats a missing camera as permitted, and `NotAllowedError` as blocked. */
function rejectCameraRequests(page: Page, errorName: 'NotFoundError' | 'NotAllowedError') {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
  }, errorName);
}

/** Reports the code repeatedly, as a camera does, until the scanner closes. */
async function scanCode(page: Page, payload: string) {
  await page.locator('video').waitFor();
  await expect(async () => {
    await page.evaluate((code) => window.previewDevice.scannedCodes.emitEvent(code), payload);
    expect(await page.locator('video').count()).toBe(0);
  }).toPass();
}

export const VOLUNTEER_TOURS: Tour<Awaited<ReturnType<typeof seedFilledParish>>>[] = [
  {
    name: 'Home and Serve',
    seedData: seedFilledParish,
    getUser: ({ volunteer }) => volunteer,
    visits: [
      { route: 'Home', expectedText: 'You serve next', hasRequestStates: true },
      {
        route: 'Serve',
        variant: 'open',
        getLinkPath: () => 'serve/open',
        expectedText: 'places left',
        hasRequestStates: true,
        states: [
          createState('success toast', [disableToastTimeout, 'Take'], 'You’re serving'),
          createState(
            'error toast',
            [(page) => setOffline(page, true), 'Take, Sunday Mass'],
            'Connect to make changes',
          ),
        ],
      },
      {
        route: 'Serve',
        variant: 'roster',
        getLinkPath: () => 'serve/roster',
        expectedText: 'Starts in',
        hasRequestStates: true,
        states: [
          createState('decline sheet', ['Decline'], 'Reason (optional'),
          createState(
            'sheet error',
            [(page) => setOffline(page, true), 'Decline'],
            'Connect to make changes',
          ),
        ],
      },
      {
        route: 'Serve',
        variant: 'pending',
        getLinkPath: () => 'serve/pending',
        expectedText: 'Confirm all',
        hasRequestStates: true,
        states: [
          createState('overlap sheet', ['Confirm, Funeral Mass'], 'Confirm anyway'),
          createState('withdraw sheet', ['Go back', 'Withdraw'], 'Withdraw from'),
        ],
      },
    ],
  },
  {
    name: 'assignments and check-in',
    seedData: seedFilledParish,
    getUser: ({ volunteer }) => volunteer,
    visits: [
      {
        route: 'AssignmentDetail',
        getLinkPath: ({ assignment }) => `assignments/${assignment.id}`,
        expectedText: 'Serving with you',
        hasRequestStates: true,
      },
      {
        route: 'AssignmentDetail',
        variant: 'invitation',
        getLinkPath: ({ invitation }) => `assignments/${invitation.id}`,
        expectedText: 'Overlaps',
      },
      {
        route: 'ServiceHistory',
        getLinkPath: () => 'serve',
        steps: ['Past service'],
        expectedText: 'Missed',
        hasRequestStates: true,
      },
      {
        route: 'Milestones',
        getLinkPath: () => 'points',
        expectedText: 'Your journey',
        hasRequestStates: true,
      },
      {
        route: 'CheckinScanner',
        variant: 'denied',
        steps: [(page) => rejectCameraRequests(page, 'NotAllowedError'), 'Check in'],
        expectedText: 'Open Settings',
      },
      {
        route: 'CheckinScanner',
        steps: [(page) => rejectCameraRequests(page, 'NotFoundError'), 'Check in'],
        expectedText: 'Point the camera',
        states: [
          createState('offline', [(page) => setOffline(page, true)], 'Connect to check in'),
          createState(
            'wrong code',
            [(page) => setOffline(page, false), (page) => scanCode(page, 'another code')],
            'This is not the code',
          ),
          createState(
            'success',
            ['Scan again', (page, { checkinCode }) => scanCode(page, checkinCode)],
            'You’re checked in',
          ),
        ],
      },
      {
        route: 'MinistryDetail',
        variant: 'member',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        expectedText: LONG_TEXT.notice,
        hasRequestStates: true,
        states: [createState('leave sheet', ['Leave ministry'], 'Your future assignments')],
      },
    ],
  },
];
