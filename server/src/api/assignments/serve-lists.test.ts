import { ASSIGNMENT_ROUTES, SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  type ApiUser,
  callResource,
  createInterval,
  createTestMinistry,
  getIds,
  getOutcome,
  inviteVolunteer,
  listAllPages,
  seedSlot,
  setModules,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime } = await setUpRosterServer();

async function listOpenIds(user: ApiUser, query: object = {}) {
  return getIds(await listAllPages(user, SLOT_ROUTES.listSlots, { query: { open: 1, ...query } }));
}

async function listViewIds(user: ApiUser, query: object) {
  return getIds(await listAllPages(user, ASSIGNMENT_ROUTES.listAssignments, { query }));
}

test('Open positions lists future slots of the user’s ministries with a free place and no live assignment', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  const seedOnDay = (day: number) =>
    seedSlot(ministry, { ...createInterval(`2027-10-${day}`), places: day === 11 ? 1 : 2 });
  const [fullSlot, declinedSlot] = [await seedOnDay(11), await seedOnDay(12)];
  await takeSlot(coordinator, fullSlot);
  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, declinedSlot));
  await takeSlot(volunteer, await seedOnDay(13));
  await inviteVolunteer(ministry, await seedOnDay(14), volunteer);
  await callResource(coordinator, 'cancelSlot', await seedOnDay(15));
  const ushers = await createTestMinistry(parish, { name: 'Ushers' });
  await seedSlot(ushers);
  await callResource(volunteer, 'joinMinistry', ushers);

  setTime(slot.startsAt, -1);
  expect(await listOpenIds(volunteer)).toEqual(getIds([slot, declinedSlot]));
  expect(await listOpenIds(volunteer, { includeFull: 1 })).toEqual(getIds([slot, fullSlot, declinedSlot]));
  expect(await listOpenIds(volunteer, { ministryId: ushers.id })).toEqual([]);
  expect(await listOpenIds(parish.admin)).toEqual([]);
  setTime(slot.startsAt);
  expect(await listOpenIds(volunteer)).toEqual([declinedSlot.id]);
});

test('the lists merge parishes, page through equal start times, and follow the filters and the serve module', async () => {
  const { ministry, volunteer, slot } = await createRoster();
  const other = await createRoster();
  await callResource(volunteer, 'joinParish', other.parish);
  await addMinistryMember(other.ministry, volunteer);
  const ownSlots = [slot, await seedSlot(ministry), await seedSlot(ministry)];
  const earliestSlot = await seedSlot(other.ministry, createInterval('2027-10-05'));

  expect(await listOpenIds(volunteer)).toEqual([
    earliestSlot.id,
    ...getIds([...ownSlots, other.slot]).sort(),
  ]);
  expect(await listOpenIds(volunteer, { parishId: other.parish.id })).toEqual(
    getIds([earliestSlot, other.slot]),
  );
  expect(await listOpenIds(volunteer, { ministryId: ministry.id })).toEqual(getIds(ownSlots).sort());

  const ownIds = getIds(
    await Promise.all(
      ownSlots.map((ownSlot) =>
        callResource(volunteer, 'takeSlot', ownSlot, { body: { allowOverlap: true } }),
      ),
    ),
  ).sort();
  const { id: earliestId } = await takeSlot(volunteer, earliestSlot);
  expect(await listViewIds(volunteer, { view: 'roster' })).toEqual([earliestId, ...ownIds]);
  expect(await listViewIds(volunteer, { view: 'roster', parishId: other.parish.id })).toEqual([earliestId]);

  await setModules(other.parish, { serve: false });
  expect(await listOpenIds(volunteer)).toEqual([]);
  expect(await listViewIds(volunteer, { view: 'roster' })).toEqual(ownIds);
  await expect(listOpenIds(volunteer, { parishId: other.parish.id })).rejects.toThrow(
    'Not available in this parish',
  );
  await expect(listViewIds(other.volunteer, { view: 'roster' })).rejects.toThrow(
    'Not available in this parish',
  );
  expect(await getOutcome(volunteer, 'takeSlot', other.slot)).toBe('403 Not available in this parish');

  await setModules(other.parish, { serve: true });
  setTime(slot.endsAt);
  expect(await listViewIds(volunteer, { view: 'roster' })).toEqual(ownIds);
  expect(await listViewIds(volunteer, { view: 'history' })).toEqual([earliestId]);
  setTime(slot.endsAt, 1);
  expect(await listViewIds(volunteer, { view: 'roster' })).toEqual([]);
  expect(await listViewIds(volunteer, { view: 'history' })).toEqual([earliestId, ...ownIds].reverse());
});

test('Pending lists invitations by date, then the user’s own requests, until each slot ends', async () => {
  const { ministry, volunteer } = await createRoster({ autoApprove: false });
  const invitationIds: string[] = [];
  const requestIds: string[] = [];
  for (const day of [3, 2, 1]) {
    invitationIds.unshift(
      (
        await inviteVolunteer(
          ministry,
          await seedSlot(ministry, createInterval(`2027-10-2${day}`)),
          volunteer,
        )
      ).id,
    );
    requestIds.unshift(
      (await takeSlot(volunteer, await seedSlot(ministry, createInterval(`2027-10-1${day}`)))).id,
    );
  }

  expect(await listViewIds(volunteer, { view: 'pending' })).toEqual([...invitationIds, ...requestIds]);
  expect(await listViewIds(volunteer, { view: 'roster' })).toEqual([]);
  setTime('2027-10-21T10:00:00-04:00', 1);
  expect(await listViewIds(volunteer, { view: 'pending' })).toEqual(invitationIds.slice(1));
});

test('from and to are inclusive dates in the parish’s zone', async () => {
  const { ministry, coordinator } = await createRoster(createInterval('2027-10-31', '23:00', '23:30'));
  const expectedSlots = [
    await seedSlot(ministry, createInterval('2027-11-01', '00:00')),
    await seedSlot(ministry, createInterval('2027-11-30', '23:58', '23:59')),
  ];
  await seedSlot(ministry, createInterval('2027-12-01', '00:00'));

  setTime('2027-12-02T12:00:00Z');
  const query = { ministryId: ministry.id, from: '2027-11-01', to: '2027-11-30' };
  expect(getIds(await listAllPages(coordinator, SLOT_ROUTES.listSlots, { query }))).toEqual(
    getIds(expectedSlots),
  );
});
