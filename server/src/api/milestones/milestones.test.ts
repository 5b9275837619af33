import { ASSIGNMENT_ROUTES, CAMPAIGN_ROUTES, HOUR_MS, MILESTONE_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  type ApiUser,
  callResource,
  createInterval,
  createParishioner,
  createTestMinistry,
  createTestParish,
  getCheckinCode,
  removeMember,
  seedSlot,
  setModules,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster, setTime, runJobsAt } = await setUpRosterServer();

async function listThresholds(user: ApiUser, kind: string) {
  const { earned } = await user.callRoute(MILESTONE_ROUTES.listMilestones);
  return earned.filter((milestone) => milestone.kind === kind).map(({ threshold }) => threshold);
}

test('presence milestones arrive with the 1st, 5th, 10th, 25th and 50th check-in, for that user alone', async () => {
  const { ministry, coordinator, volunteer } = await createRoster();
  const grants: [checkinCount: number, threshold: number][] = [];

  for (let checkinCount = 1; checkinCount <= 50; checkinCount += 1) {
    const slot = await seedSlot(ministry, createInterval('2027-10-04', '10:30', '11:00'));
    await callResource(volunteer, 'takeSlot', slot, { body: { allowOverlap: true } });
    const { earnedMilestones } = await volunteer.callRoute(ASSIGNMENT_ROUTES.checkIn, {
      body: await getCheckinCode(ministry, slot),
    });
    for (const { threshold } of earnedMilestones) grants.push([checkinCount, threshold]);
  }
  expect(grants).toEqual([1, 5, 10, 25, 50].map((threshold) => [threshold, threshold]));
  expect(await listThresholds(volunteer, 'presence')).toEqual([50, 25, 10, 5, 1]);
  expect(await listThresholds(coordinator, 'presence')).toEqual([]);
});

test('collaboration counts distinct ministries joined, not requests or rejoins, and survives leaving', async () => {
  const { parish, ministry, volunteer } = await createRoster();
  const [ushers, choir] = [await createTestMinistry(parish), await createTestMinistry(parish)];
  await removeMember(ministry, volunteer);
  await addMinistryMember(ministry, volunteer);
  await removeMember(ministry, volunteer);
  await callResource(volunteer, 'joinMinistry', ushers);
  expect(await listThresholds(volunteer, 'collaboration')).toEqual([1]);

  await addMinistryMember(ushers, volunteer);
  expect(await listThresholds(volunteer, 'collaboration')).toEqual([2, 1]);
  await callResource(parish.admin, 'appointCoordinator', choir, { params: { userId: volunteer.id } });
  expect(await listThresholds(volunteer, 'collaboration')).toEqual([3, 2, 1]);
});

test('care milestones arrive with the 1st and 5th campaign, and upcoming ones show the user’s count', async () => {
  const parish = await createTestParish(server);
  const user = await createParishioner(parish);
  expect((await user.callRoute(MILESTONE_ROUTES.listMilestones)).upcoming).toMatchObject(
    Array(10).fill({ count: 0 }),
  );

  for (const [count, expectedThresholds] of [[1], [1], [1], [1], [5, 1]].entries()) {
    expect((await user.callRoute(MILESTONE_ROUTES.listMilestones)).upcoming.at(-1)).toMatchObject({
      id: 'care_5',
      count,
    });
    const { id } = await parish.admin.callRoute(CAMPAIGN_ROUTES.createCampaign, {
      params: { id: parish.id },
      body: { title: 'Coat drive', startsOn: '2027-10-04' },
    });
    await user.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params: { id } });
    expect(await listThresholds(user, 'care')).toEqual(expectedThresholds);
  }
});

test('recorded attendance grants the volunteer’s milestone without showing it to the coordinator', async () => {
  const { coordinator, volunteer, slot } = await createRoster();
  const assignment = await takeSlot(volunteer, slot);
  await runJobsAt(slot.endsAt, 2 * HOUR_MS);
  expect(await listThresholds(volunteer, 'presence')).toEqual([]);

  expect(await callResource(coordinator, 'recordAttendance', assignment)).not.toHaveProperty(
    'earnedMilestones',
  );
  expect(await listThresholds(volunteer, 'presence')).toEqual([1]);
});

test('a milestone earned while points is off is hidden until the module is on again', async () => {
  const { parish, ministry, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  await setModules(parish, { points: false });
  setTime(slot.startsAt);

  expect(
    await volunteer.callRoute(ASSIGNMENT_ROUTES.checkIn, { body: await getCheckinCode(ministry, slot) }),
  ).toMatchObject({ earnedMilestones: [] });
  await expect(listThresholds(volunteer, 'presence')).rejects.toThrow('Not available in this parish');
  await setModules(parish, { points: true });
  expect(await listThresholds(volunteer, 'presence')).toEqual([1]);
});
