import { HOUR_MS, MILESTONE_ROUTES, MINUTE_MS, NOTICE_ROUTES, PUSH_ROUTES } from '@lucerna/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { POLL_OPTIONS } from '../../tests/support/production-process';
import {
  callResource,
  createInterval,
  getIds,
  insertVolunteer,
  inviteVolunteer,
  listReminderTimes,
  listStatuses,
  postAnnouncement,
  registerDevice,
  runJobsConcurrently,
  seedSlot,
  setUpRosterServer,
  takeSlot,
  TEST_START_TIME,
} from '../../tests/support/roster-fixtures';
import { idempotencyKeys } from '../database/schema/infrastructure';
import { userMilestones } from '../database/schema/milestones';
import { pushMessages, pushThrottles } from '../database/schema/push';
import { reminders } from '../database/schema/reminders';
import { createJobRunner } from './job-runner';
import { startWorker } from './worker';

const { server, createRoster, setTime, runJobsAt } = await setUpRosterServer();
const { database } = server;

/** One confirmed volunteer and one invitee, each with a device. */
async function createStaffedRoster() {
  const roster = await createRoster();
  const { ministry, volunteer, slot } = roster;
  const invitee = await insertVolunteer(ministry);
  await takeSlot(volunteer, slot);
  await inviteVolunteer(ministry, slot, invitee);
  await server.runJobs();
  const devices = await Promise.all(
    [volunteer, invitee, ministry.coordinator].map((user) => registerDevice(server, user)),
  );
  return { ...roster, listPushTitles: () => devices.flatMap(({ listSentTitles }) => listSentTitles()) };
}

test('two runners at once, run repeatedly, do each piece of work once', async () => {
  const rosters = [await createStaffedRoster(), await createStaffedRoster(), await createStaffedRoster()];
  for (const instant of ['2027-10-09T13:00:00Z', '2027-10-10T16:00:00Z']) {
    setTime(instant);
    await runJobsConcurrently(server);
    await runJobsConcurrently(server);
  }

  for (const { ministry, coordinator, slot, listPushTitles } of rosters) {
    expect(listPushTitles()).toEqual([
      'Reminder: Sunday Mass',
      'Please answer: Sunday Mass',
      'Lectors: places to fill in the next 3 days',
    ]);
    expect(await listStatuses(ministry, slot)).toEqual(['missed', 'declined:expired']);
    expect((await callResource(coordinator, 'listSlotHistory', slot)).items).toHaveLength(4);
  }
});

test('one run after weeks of downtime closes every ended assignment and sends nothing stale', async () => {
  const { ministry, volunteer, slot, listPushTitles } = await createStaffedRoster();
  const laterSlot = await seedSlot(ministry, createInterval('2027-10-17'));
  await takeSlot(volunteer, laterSlot);

  await runJobsAt('2027-11-01T15:00:00Z');
  expect(await listStatuses(ministry, slot)).toEqual(['missed', 'declined:expired']);
  expect(await listStatuses(ministry, laterSlot)).toEqual(['missed']);
  expect(listPushTitles()).toEqual([]);
});

test('a slot whose transaction fails does not block the others, and the next run repeats it', async () => {
  const [failing, other] = [await createStaffedRoster(), await createStaffedRoster()];
  await database.$client.query(
    `alter table assignments add constraint injected_failure check (slot_id <> '${failing.slot.id}' or status <> 'missed')`,
  );
  await expect(runJobsAt(other.slot.endsAt, 2 * HOUR_MS)).rejects.toThrow(/^1 of \d+ items failed$/);
  expect(await listStatuses(failing.ministry, failing.slot)).toEqual(['confirmed', 'invited']);
  expect(await listStatuses(other.ministry, other.slot)).toEqual(['missed', 'declined:expired']);

  await database.$client.query('alter table assignments drop constraint injected_failure');
  await server.runJobs();
  expect(await listStatuses(failing.ministry, failing.slot)).toEqual(['missed', 'declined:expired']);
});

test('the jobs restore missing reminders and milestones', async () => {
  const { volunteer } = await createStaffedRoster();
  await database.delete(reminders);
  await database.delete(userMilestones);

  await server.runJobs();
  expect(await listReminderTimes(volunteer)).toEqual([
    '2027-10-09T13:00:00.000Z',
    '2027-10-10T11:00:00.000Z',
  ]);
  expect(getIds((await volunteer.callRoute(MILESTONE_ROUTES.listMilestones)).earned)).toEqual([
    'collaboration_1',
  ]);
});

test('a push whose runner stopped in the middle of a send is delivered after the lease', async () => {
  const { ministry, listPushTitles } = await createStaffedRoster();
  await postAnnouncement(ministry);
  const send = vi.fn(() => new Promise<void>(() => undefined));
  void createJobRunner({ ...server, pushSender: { send } }, server.app.log).runJob('deliver_pushes');
  await expect.poll(() => send.mock.calls, POLL_OPTIONS).toHaveLength(2);

  await runJobsAt(TEST_START_TIME, MINUTE_MS - 1);
  expect(listPushTitles()).toEqual([]);
  await runJobsAt(TEST_START_TIME, MINUTE_MS);
  expect(listPushTitles()).toEqual(['Rehearsal', 'Rehearsal']);
});

test('expired push messages, throttles and idempotency keys are deleted', async () => {
  const { parish, ministry, volunteer } = await createStaffedRoster();
  const countRows = () =>
    Promise.all([pushMessages, pushThrottles, idempotencyKeys].map((table) => database.$count(table)));
  await inviteVolunteer(ministry, await seedSlot(ministry), volunteer);
  await parish.admin.sendRequest(NOTICE_ROUTES.postNotice, {
    body: { parishId: parish.id, title: 'Picnic', body: 'At noon.', sendPush: false },
    headers: { 'Idempotency-Key': 'picnic' },
  });

  await server.runJobs();
  expect(await countRows()).not.toContain(0);
  await runJobsAt('2027-11-15T15:00:00Z');
  expect(await countRows()).toEqual([0, 0, 0]);
});

test('graphile-worker delivers pushes that were queued before and after it started', async () => {
  const { ministry, volunteer, listPushTitles } = await createStaffedRoster();
  await postAnnouncement(ministry, 'Before');
  const worker = await startWorker(server.config.databaseUrl, server.jobRunner, server.app.log);
  onTestFinished(() => worker.stop());
  const countQueuedJobs = async () =>
    (await database.$client.query('select from graphile_worker.jobs')).rowCount;
  await expect.poll(countQueuedJobs, POLL_OPTIONS).toBe(0);
  expect(listPushTitles()).toEqual(['Before', 'Before']);

  await postAnnouncement(ministry, 'After');
  await expect
    .poll(() => volunteer.callRoute(PUSH_ROUTES.listPushMessages), POLL_OPTIONS)
    .toMatchObject({ items: [{ title: 'Before' }, { title: 'After' }] });
});
