import { ACCOUNT_ROUTES, AUTH_ROUTES, DAY_MS, MINUTE_MS, PUSH_ROUTES } from '@lucerna/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { logInUser } from '../../../tests/support/auth-requests';
import {
  type ApiUser,
  callResource,
  createInterval,
  createParishioner,
  getIds,
  insertVolunteer,
  inviteVolunteer,
  listNotices,
  postAnnouncement,
  registerDevice,
  removeMember,
  seedSlot,
  setUpRosterServer,
  takeSlot,
  TEST_START_TIME,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster, setTime, runJobsAt } = await setUpRosterServer();

async function createRosterWithDevice() {
  const roster = await createRoster({ autoApprove: false });
  await server.runJobs();
  return { ...roster, device: await registerDevice(server, roster.volunteer) };
}

async function fetchMessages(user: ApiUser) {
  return (await user.callRoute(PUSH_ROUTES.listPushMessages)).items;
}

/** Makes the first `failureCount` sends to `failingToken` throw, and returns a function that counts the attempts. */
function injectSendFailures(failingToken: string, failureCount: number) {
  const { send } = server.pushSender;
  let attemptCount = 0;
  const spy = vi.spyOn(server.pushSender, 'send').mockImplementation((token, ...message) => {
    if (token === failingToken && (attemptCount += 1) <= failureCount)
      throw new Error('Injected send failure');
    return send(token, ...message);
  });
  onTestFinished(() => spy.mockRestore());
  return () => attemptCount;
}

test.each([
  [10, 4, []],
  [3, 4, ['Rehearsal']],
  [1, 2, ['Rehearsal']],
])(
  'with failureCount %i, a send is attempted %i times, and the others are delivered once',
  async (failureCount, expectedAttemptCount, expectedTitles) => {
    const { ministry, volunteer, device } = await createRosterWithDevice();
    const otherDevices = [
      await registerDevice(server, await insertVolunteer(ministry)),
      await registerDevice(server, await logInUser(server, volunteer.email)),
    ];
    const countAttempts = injectSendFailures(device.token, failureCount);

    await postAnnouncement(ministry);
    for (let minuteCount = 0; minuteCount < 6; minuteCount += 1)
      await runJobsAt(TEST_START_TIME, minuteCount * MINUTE_MS);
    expect(countAttempts()).toBe(expectedAttemptCount);
    expect([device, ...otherDevices].map(({ listSentTitles }) => listSentTitles())).toEqual([
      expectedTitles,
      ['Rehearsal'],
      ['Rehearsal'],
    ]);
    expect(await listNotices(volunteer, 'announcement')).toMatchObject([{ readAt: null }]);
  },
);

test('the throttle does not suppress the retry of a failed invitation push', async () => {
  const { ministry, volunteer, slot, device } = await createRosterWithDevice();
  injectSendFailures(device.token, 1);
  await inviteVolunteer(ministry, slot, volunteer);

  await server.runJobs();
  await runJobsAt(TEST_START_TIME, MINUTE_MS);
  expect(device.listSentTitles()).toEqual(['Invitation: Sunday Mass']);
});

test('invitations, requests and declines push once per recipient and kind in 10 minutes; cancellations always push', async () => {
  const { parish, ministry, coordinator, volunteer, device } = await createRosterWithDevice();
  const coordinatorDevice = await registerDevice(server, coordinator);

  for (const [title, offsetMs] of [
    ['A', 0],
    ['B', 10 * MINUTE_MS - 1],
    ['C', 10 * MINUTE_MS],
  ] as const) {
    setTime(TEST_START_TIME, offsetMs);
    const slot = await seedSlot(ministry, { title });
    await callResource(volunteer, 'declineAssignment', await inviteVolunteer(ministry, slot, volunteer));
    await takeSlot(volunteer, slot);
    await callResource(await createParishioner(parish), 'joinMinistry', ministry);
    await callResource(coordinator, 'cancelSlot', slot);
    await server.runJobs();
  }
  expect(device.listSentTitles()).toEqual([
    'Invitation: A',
    'Cancelled: A',
    'Cancelled: B',
    'Invitation: C',
    'Cancelled: C',
  ]);
  expect(coordinatorDevice.listSentTitles()).toEqual(
    ['A', 'C'].flatMap((title) => [`Declined: ${title}`, `To approve: ${title}`, 'Request to join Lectors']),
  );
  expect(await listNotices(volunteer, 'invited')).toHaveLength(3);
  expect(await listNotices(coordinator, 'declined')).toHaveLength(3);
});

test.each([
  ['rosters', ['Rehearsal']],
  ['notices', ['Invitation: Sunday Mass']],
  ['events', ['Rehearsal', 'Invitation: Sunday Mass']],
])(
  'notifyPrefs.%s, turned off before the send, leaves the pushes %j',
  async (preferenceName, expectedTitles) => {
    const { ministry, volunteer, slot, device } = await createRosterWithDevice();
    await postAnnouncement(ministry);
    await inviteVolunteer(ministry, slot, volunteer);
    await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, {
      body: { notifyPrefs: { [preferenceName]: false } },
    });

    await server.runJobs();
    expect(device.listSentTitles()).toEqual(expectedTitles);
    expect((await listNotices(volunteer)).slice(0, 2)).toMatchObject([
      { kind: 'invited' },
      { kind: 'announcement' },
    ]);
  },
);

test('each device fetches its own copy until it acknowledges it', async () => {
  const { ministry, coordinator, volunteer, device } = await createRosterWithDevice();
  const secondSession = await logInUser(server, volunteer.email);
  expect((await registerDevice(server, volunteer)).token).toBe(device.token);
  expect((await registerDevice(server, secondSession)).token).not.toBe(device.token);
  const notice = await postAnnouncement(ministry);
  await server.runJobs();

  const messages = await fetchMessages(volunteer);
  const request = { body: { ids: getIds(messages) } };
  expect(messages).toMatchObject([
    { noticeId: notice.id, title: 'Rehearsal', body: 'In the hall.', reminderId: null },
  ]);
  for (const otherSession of [secondSession, coordinator])
    await otherSession.callRoute(PUSH_ROUTES.acknowledgePushMessages, request);
  expect(await fetchMessages(volunteer)).toEqual(messages);

  await volunteer.callRoute(PUSH_ROUTES.acknowledgePushMessages, request);
  expect(await fetchMessages(volunteer)).toEqual([]);
  expect(await fetchMessages(secondSession)).toHaveLength(1);
  await callResource(coordinator, 'deleteNotice', notice);
  expect(await fetchMessages(secondSession)).toEqual([]);
});

test('a message expires when its slot ends, or after 3 days', async () => {
  const { ministry, volunteer } = await createRosterWithDevice();
  const slot = await seedSlot(ministry, createInterval('2027-10-05'));
  await inviteVolunteer(ministry, slot, volunteer);
  await postAnnouncement(ministry);
  await server.runJobs();

  for (const [instant, offsetMs, expectedCount] of [
    [slot.endsAt, -1, 2],
    [slot.endsAt, 0, 1],
    [TEST_START_TIME, 3 * DAY_MS, 0],
  ] as const) {
    setTime(instant, offsetMs);
    expect(await fetchMessages(volunteer)).toHaveLength(expectedCount);
  }
});

test.each([
  'signing out',
  'deleting the push token',
  'removal from the ministry',
  'expiry during downtime',
] as const)('%s stops a queued push', async (cause) => {
  const { ministry, volunteer, device } = await createRosterWithDevice();
  await postAnnouncement(ministry);
  await {
    'signing out': () => volunteer.callRoute(AUTH_ROUTES.logOut, { body: volunteer.tokens }),
    'deleting the push token': () => volunteer.callRoute(PUSH_ROUTES.deletePushToken),
    'removal from the ministry': () => removeMember(ministry, volunteer),
    'expiry during downtime': () => setTime(TEST_START_TIME, 3 * DAY_MS),
  }[cause]();

  await server.runJobs();
  expect(device.listSentTitles()).toEqual([]);
});

test('deleting an account removes its name from other users’ unfetched messages', async () => {
  const { coordinator, volunteer, slot } = await createRosterWithDevice();
  await registerDevice(server, coordinator);
  await takeSlot(volunteer, slot);
  await server.runJobs();
  expect(JSON.stringify(await fetchMessages(coordinator))).toContain('Ana Costa');

  await volunteer.callRoute(ACCOUNT_ROUTES.deleteAccount);
  await server.runJobs();
  expect(await fetchMessages(coordinator)).toMatchObject([
    { body: expect.stringContaining('Former volunteer left') },
  ]);
});
