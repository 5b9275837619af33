import { MINUTE_MS, NOTICE_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  type ApiUser,
  callResource,
  countNotices,
  createTestParish,
  createTestUser,
  createVolunteer,
  formatOutcome,
  getIds,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAllPages,
  listNotices,
  postAnnouncement,
  registerDevice,
  removeMember,
  setUpRosterServer,
  TEST_START_TIME,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster, setTime } = await setUpRosterServer();
const NOT_ALLOWED = '403 Not allowed';

function sendNotice(user: ApiUser, audience: object, headers = {}) {
  return user.sendRequest(NOTICE_ROUTES.postNotice, {
    body: { title: 'Feast day', body: 'All are welcome.', sendPush: true, ...audience },
    headers,
  });
}

test('acceptance check 9: a notice is pushed to members with push enabled, and is unread for a member without', async () => {
  const { parish, ministry, coordinator } = await createRoster();
  const [member, memberWithoutPush] = [await insertVolunteer(ministry), await insertVolunteer(ministry)];
  await server.runJobs();
  const devices = await Promise.all(
    [member, coordinator, parish.admin].map((user) => registerDevice(server, user)),
  );

  const { id } = await postAnnouncement(ministry);
  expect(await listNotices(memberWithoutPush)).toMatchObject([
    { id, title: 'Rehearsal', body: 'In the hall.', readAt: null },
  ]);
  await postAnnouncement(ministry, 'Inbox only', false);
  await sendNotice(parish.admin, { parishId: parish.id });
  await server.runJobs();
  expect(devices.map((device) => device.listSentTitles())).toEqual([
    ['Rehearsal', 'Feast day'],
    ['Feast day'],
    [],
  ]);
});

test('an announcement is read by the current members of its ministry or parish', async () => {
  const { parish, ministry, volunteer } = await createRoster();
  const notice = await postAnnouncement(ministry);
  await sendNotice(parish.admin, { parishId: parish.id });
  const newMember = await createVolunteer(ministry);
  await removeMember(ministry, volunteer);

  expect(
    await countNotices([newMember, volunteer, parish.admin, await createTestUser(server)], 'announcement'),
  ).toEqual([2, 1, 1, 0]);
  expect(await getOutcome(volunteer, 'getNotice', notice)).toBe(NOT_ALLOWED);
  expect(
    getIds(await listAllPages(newMember, NOTICE_ROUTES.listNotices, { query: { ministryId: ministry.id } })),
  ).toEqual([notice.id]);
  expect(getIds((await callResource(newMember, 'getMinistry', ministry)).notices)).toEqual([notice.id]);
  expect((await callResource(volunteer, 'getMinistry', ministry)).notices).toEqual([]);
  await callResource(volunteer, 'leaveParish', parish);
  expect(await listNotices(volunteer)).toEqual([]);
});

test('whoever may post an announcement may delete it, and nobody else reads or deletes a personal notice', async () => {
  const { parish, ministry, coordinator, volunteer } = await createRoster();
  const audience = { parishId: parish.id, ministryId: ministry.id };
  for (const response of [
    await sendNotice(volunteer, audience),
    await sendNotice(parish.admin, audience),
    await sendNotice(coordinator, { parishId: parish.id }),
    await sendNotice(coordinator, { ...audience, parishId: (await createTestParish(server)).id }),
  ])
    expect(formatOutcome(response)).toBe(NOT_ALLOWED);

  const [personalNotice] = await listNotices(volunteer);
  expect.assert(personalNotice);
  for (const routeName of ['getNotice', 'markNoticeRead', 'deleteNotice'] as const)
    expect(await getOutcome(coordinator, routeName, personalNotice)).toBe(NOT_ALLOWED);

  const notice = await postAnnouncement(ministry);
  expect(await getOutcome(volunteer, 'deleteNotice', notice)).toBe(NOT_ALLOWED);
  await callResource(parish.admin, 'appointCoordinator', ministry, { params: { userId: volunteer.id } });
  expect(await getOutcome(volunteer, 'deleteNotice', notice)).toBe('204');
  expect(await getOutcome(coordinator, 'getNotice', notice)).toBe('404 This is no longer available');
});

test('the inbox pages newest first, and keeps each reader’s first read time', async () => {
  const { ministry, volunteer, slot } = await createRoster();
  const reader = await insertVolunteer(ministry);
  const notice = await postAnnouncement(ministry, 'First');
  await inviteVolunteer(ministry, slot, reader);
  await postAnnouncement(ministry, 'Second');
  await callResource(reader, 'markNoticeRead', notice);

  setTime(TEST_START_TIME, MINUTE_MS);
  await callResource(reader, 'markNoticeRead', notice);
  await reader.callRoute(NOTICE_ROUTES.markAllNoticesRead);
  await postAnnouncement(ministry, 'Third');
  expect(await listAllPages(reader, NOTICE_ROUTES.listNotices)).toMatchObject([
    { title: 'Third', readAt: null },
    { title: 'Second', readAt: '2027-10-04T14:01:00.000Z' },
    { kind: 'invited', readAt: '2027-10-04T14:01:00.000Z' },
    { title: 'First', readAt: '2027-10-04T14:00:00.000Z' },
  ]);
  expect((await callResource(volunteer, 'getNotice', notice)).readAt).toBeNull();
});

test('an Idempotency-Key posts a notice once', async () => {
  const { parish, volunteer } = await createRoster();
  const postOnce = () => sendNotice(parish.admin, { parishId: parish.id }, { 'Idempotency-Key': 'feast' });

  const [response, concurrentResponse] = await Promise.all([postOnce(), postOnce()]);
  expect(concurrentResponse).toEqual(response);
  expect(await listNotices(volunteer, 'announcement')).toHaveLength(1);
});
