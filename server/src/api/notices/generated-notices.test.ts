import { ACCOUNT_ROUTES, CAMPAIGN_ROUTES, DAY_MS, HOUR_MS } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  countNotices,
  createInterval,
  createParishioner,
  insertVolunteer,
  inviteVolunteer,
  listNotices,
  listStatuses,
  removeMember,
  seedSlot,
  setModules,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime, runJobsAt } = await setUpRosterServer();

test('the assignee alone is told of an invitation, an approval and a revoke', async () => {
  const { ministry, coordinator, volunteer: teammate, slot } = await createRoster({ autoApprove: false });
  const assignee = await insertVolunteer(ministry);
  const assignment = await inviteVolunteer(ministry, slot, assignee);
  await callResource(coordinator, 'revokeAssignment', assignment);
  await callResource(coordinator, 'approveAssignment', await takeSlot(assignee, slot));
  await inviteVolunteer(ministry, slot, coordinator);

  expect(await listNotices(assignee)).toMatchObject(
    ['approved', 'revoked', 'invited'].map((kind) => ({
      kind,
      readAt: null,
      link: `lucerna://assignments/${assignment.id}`,
      body: expect.stringContaining('Sunday, October 10 at 9:00 AM'),
    })),
  );
  for (const kind of ['approved', 'revoked', 'invited'] as const)
    expect(await countNotices([coordinator, teammate], kind)).toEqual([0, 0]);
});

test.each([
  ['each coordinator', [1, 1, 0]],
  ['the admins of a ministry with no coordinator', [0, 0, 1]],
])('requests, declines and join requests reach %s', async (recipients, expectedCounts) => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster({ autoApprove: false });
  const appointee = await insertVolunteer(ministry);
  if (recipients === 'each coordinator')
    await callResource(parish.admin, 'appointCoordinator', ministry, { params: { userId: appointee.id } });
  else
    await callResource(parish.admin, 'demoteCoordinator', ministry, { params: { userId: coordinator.id } });

  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, slot), {
    body: { comment: 'Surgery' },
  });
  await callResource(await createParishioner(parish, 'Clara'), 'joinMinistry', ministry);
  const inboxes = await Promise.all([coordinator, appointee, parish.admin].map((user) => listNotices(user)));
  for (const text of [
    'Ana Costa asked to serve.',
    'Ana Costa withdrew their request.',
    'Clara would like to join Lectors.',
  ])
    expect(inboxes.map((notices) => notices.filter(({ body }) => body.endsWith(text)).length)).toEqual(
      expectedCounts,
    );
  expect(JSON.stringify(inboxes)).not.toContain('Surgery');
});

test.each([
  ['leaving the ministry', 'Ana Costa'],
  ['leaving the parish', 'Ana Costa'],
  ['account deletion', 'Former volunteer'],
] as const)('the coordinator is told of a place released by %s', async (cause, expectedName) => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  if (cause === 'leaving the ministry') await removeMember(ministry, volunteer, volunteer);
  else if (cause === 'leaving the parish') await callResource(volunteer, 'leaveParish', parish);
  else await volunteer.callRoute(ACCOUNT_ROUTES.deleteAccount);

  expect(await listStatuses(ministry, slot)).toEqual(['declined:membership_ended']);
  expect(await listNotices(coordinator, 'declined')).toMatchObject([
    {
      link: `lucerna://slots/${slot.id}`,
      body: expect.stringContaining(`${expectedName} left the ministry.`),
    },
  ]);
});

test('names in a notice are filled in when it is read', async () => {
  const { coordinator, volunteer, slot } = await createRoster();
  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, slot));
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { displayName: 'Ana D’Ávila' } });
  expect((await listNotices(coordinator))[0]?.body).toMatch(/\nAna D’Ávila declined\.$/);
});

test('a late decline asks the members who are free, at most once per ministry and local day', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  const [freeMember, busyMember, teammate] = [
    await insertVolunteer(ministry),
    await insertVolunteer(ministry),
    await insertVolunteer(ministry),
  ];
  await takeSlot(busyMember, await seedSlot(ministry, createInterval('2027-10-10', '09:30', '11:00')));
  await inviteVolunteer(ministry, slot, teammate);

  for (const [localTime, expectedCount] of [
    ['04T10:00', 1],
    ['04T23:59', 1],
    ['05T00:00', 2],
  ] as const) {
    setTime(`2027-10-${localTime}:00-04:00`);
    await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, slot));
    expect(await countNotices([freeMember, busyMember, teammate, volunteer, coordinator], 'vacancy')).toEqual(
      [expectedCount, 0, 0, 0, 0],
    );
  }
  expect(JSON.stringify(await listNotices(freeMember))).not.toContain('Ana Costa');
});

test('only the decline of a confirmed assignment within 7 days of the start announces a vacancy', async () => {
  const { ministry, volunteer, slot } = await createRoster(createInterval('2027-10-17'));
  const freeMember = await insertVolunteer(ministry);

  setTime(slot.startsAt, -7 * DAY_MS - 1);
  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, slot));
  setTime(slot.startsAt, -7 * DAY_MS);
  await callResource(volunteer, 'declineAssignment', await inviteVolunteer(ministry, slot, volunteer));
  expect(await listNotices(freeMember)).toEqual([]);
  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, slot));
  expect(await listNotices(freeMember)).toMatchObject([{ kind: 'vacancy', link: 'lucerna://serve/open' }]);
});

test('an invitee who has not answered 72 h before the start is reminded once', async () => {
  const { ministry, volunteer, slot } = await createRoster({ places: 3 });
  const [respondent, lateInvitee] = [await insertVolunteer(ministry), await insertVolunteer(ministry)];
  await inviteVolunteer(ministry, slot, volunteer);
  await callResource(respondent, 'confirmAssignment', await inviteVolunteer(ministry, slot, respondent));

  await runJobsAt(slot.startsAt, -72 * HOUR_MS - 1);
  expect(await countNotices([volunteer], 'invitation_reminder')).toEqual([0]);
  await runJobsAt(slot.startsAt, -72 * HOUR_MS);
  expect(await countNotices([volunteer], 'invitation_reminder')).toEqual([1]);
  await inviteVolunteer(ministry, slot, lateInvitee);
  await runJobsAt(slot.startsAt, -HOUR_MS);
  expect(await countNotices([volunteer, respondent, lateInvitee], 'invitation_reminder')).toEqual([1, 0, 0]);
});

test('coordinators get one digest a day at 09:00 parish time, of understaffed slots in the next 3 days', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ places: 1 });
  await inviteVolunteer(ministry, slot, volunteer);
  await takeSlot(
    volunteer,
    await seedSlot(ministry, { title: 'Vigil', ...createInterval('2027-10-09', '17:00', '18:00') }),
  );
  await takeSlot(volunteer, await seedSlot(ministry, { places: 1, ...createInterval('2027-10-09') }));
  await callResource(coordinator, 'cancelSlot', await seedSlot(ministry));
  await seedSlot(ministry, createInterval('2027-10-11', '09:01'));

  for (const [localTime, expectedCount] of [
    ['08T08:59', 0],
    ['08T09:00', 1],
    ['08T23:59', 1],
    ['09T08:59', 1],
    ['09T09:00', 2],
  ] as const) {
    await runJobsAt(`2027-10-${localTime}:00-04:00`);
    expect(await countNotices([coordinator, volunteer], 'staffing_digest')).toEqual([expectedCount, 0]);
  }
  expect((await listNotices(coordinator, 'staffing_digest'))[1]?.body.split('\n')).toEqual([
    'Vigil, Saturday, October 9 at 5:00 PM: 1 of 2 confirmed',
    'Sunday Mass, Sunday, October 10 at 9:00 AM: 0 of 1 confirmed',
  ]);
});

test('no digest or invitation reminder is sent while serve is off', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  await inviteVolunteer(ministry, slot, volunteer);
  await setModules(parish, { serve: false });

  await runJobsAt(slot.startsAt, -DAY_MS);
  expect(await listNotices(coordinator, 'staffing_digest')).toEqual([]);
  expect(await listNotices(volunteer, 'invitation_reminder')).toEqual([]);
});

test('an offer to help reaches the campaign’s coordinator, or else the admins, once', async () => {
  const { parish, coordinator, volunteer } = await createRoster();
  for (const [coordinatorId, expectedCounts] of [
    [coordinator.id, [1, 0]],
    [null, [1, 1]],
  ] as const) {
    const { id } = await parish.admin.callRoute(CAMPAIGN_ROUTES.createCampaign, {
      params: { id: parish.id },
      body: { title: 'Pantry', startsOn: '2027-10-01', coordinatorId },
    });
    const offerHelp = () => volunteer.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params: { id } });
    await Promise.all([offerHelp(), offerHelp()]);
    expect(await countNotices([coordinator, parish.admin], 'campaign_interest')).toEqual(expectedCounts);
  }
});
