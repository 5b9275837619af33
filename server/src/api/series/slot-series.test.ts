import { addLocalDays, MINUTE_MS, SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  createInterval,
  createTestMinistry,
  createTestParish,
  getIds,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listNotices,
  listReminderTimes,
  seedSlot,
  setUpRosterServer,
  takeSlot,
  TEST_START_TIME,
} from '../../../tests/support/roster-fixtures';

const { server, setTime } = await setUpRosterServer();
const FOLLOWING = { query: { scope: 'following' } };
const SERIES_BODY = {
  title: 'Sunday Mass',
  places: 2,
  checkinEnabled: true,
  ...createInterval('2027-10-24'),
  repeatWeeklyUntil: '2027-11-14',
};

async function createPlanner(timeZone = 'America/New_York') {
  const ministry = await createTestMinistry(await createTestParish(server, { timeZone }));
  const { id, coordinator } = ministry;
  const listSlots = async () =>
    (await coordinator.callRoute(SLOT_ROUTES.listSlots, { query: { ministryId: id, limit: 200 } })).items;
  return {
    ministry,
    coordinator,
    listSlots,
    listStarts: async () => (await listSlots()).map(({ startsAt }) => startsAt.slice(5, 16)),
    postSeries: (overrides: object = {}, headers = {}) =>
      coordinator.sendRequest(SLOT_ROUTES.createSlots, {
        params: { id },
        body: { ...SERIES_BODY, ...overrides },
        headers,
      }),
  };
}

async function createSeries() {
  const planner = await createPlanner();
  await planner.postSeries();
  const [firstSlot, secondSlot, thirdSlot, fourthSlot] = await planner.listSlots();
  expect.assert(firstSlot && secondSlot && thirdSlot && fourthSlot);
  return {
    ...planner,
    firstSlot,
    secondSlot,
    thirdSlot,
    fourthSlot,
    volunteer: await insertVolunteer(planner.ministry),
  };
}

test.each([
  ['America/New_York', '2027-10-31', ['10-31T13:00', '11-07T14:00']],
  ['America/New_York', '2028-03-05', ['03-05T14:00', '03-12T13:00']],
  ['Europe/Lisbon', '2027-10-24', ['10-24T08:00', '10-31T09:00']],
  ['Australia/Lord_Howe', '2028-03-26', ['03-25T22:00', '04-01T22:30']],
])(
  'weekly at 09:00 in %s from %s keeps the wall-clock time across a clock change',
  async (timeZone, date, expectedStarts) => {
    const { postSeries, listStarts } = await createPlanner(timeZone);
    const repeatWeeklyUntil = addLocalDays(date, 7);

    expect((await postSeries({ ...createInterval(date), repeatWeeklyUntil })).body).toMatchObject({
      items: [createInterval(date), createInterval(repeatWeeklyUntil)],
    });
    expect(await listStarts()).toEqual(expectedStarts);
  },
);

test('a nonexistent local time is refused with its date, unless that date is excluded', async () => {
  const { coordinator, postSeries, listStarts, ministry } = await createPlanner();
  const series = { ...createInterval('2028-03-05', '02:30', '04:00'), repeatWeeklyUntil: '2028-03-19' };
  const message = 'There is no 2:30 AM on March 12, 2028, because the clocks go forward';

  expect(await postSeries(series)).toMatchObject({
    status: 400,
    body: { fields: { localStartsAt: message } },
  });
  expect(await postSeries({ ...series, ...createInterval('2028-03-05', '01:00', '02:30') })).toMatchObject({
    body: { fields: { localEndsAt: message } },
  });
  await postSeries({ ...series, excludedDates: ['2028-03-12'] });
  expect(await listStarts()).toEqual(['03-05T07:30', '03-19T06:30']);

  const slot = await seedSlot(ministry, { ...series, ...createInterval('2028-03-05') });
  expect(
    await getOutcome(coordinator, 'updateSlot', slot, {
      ...FOLLOWING,
      body: { localStartsAt: series.localStartsAt },
    }),
  ).toBe(`400 ${message}`);
});

test('an ambiguous local time resolves to standard time', async () => {
  const { ministry } = await createPlanner();
  expect((await seedSlot(ministry, createInterval('2027-11-07', '01:30'))).startsAt).toBe(
    '2027-11-07T06:30:00.000Z',
  );
});

test('an invalid interval or series names its field and creates nothing', async () => {
  const { postSeries, listStarts } = await createPlanner();
  for (const [fieldName, overrides] of [
    ['localEndsAt', { localEndsAt: '2027-10-24T09:00' }],
    ['localEndsAt', { localEndsAt: '2027-10-25T09:01' }],
    ['localEndsAt', { localStartsAt: '2027-11-06T09:00', localEndsAt: '2027-11-07T09:00' }],
    ['localStartsAt', createInterval('2027-10-03')],
    ['localStartsAt', { localStartsAt: '2027-11-31T09:00' }],
    ['repeatWeeklyUntil', { repeatWeeklyUntil: '2027-10-23' }],
    ['repeatWeeklyUntil', { repeatWeeklyUntil: addLocalDays('2027-10-24', 53 * 7) }],
    ['excludedDates', { repeatWeeklyUntil: '2027-10-24', excludedDates: ['2027-10-24'] }],
    ['places', { places: 0 }],
    ['places', { places: 51 }],
  ] as const) {
    expect(await postSeries(overrides)).toMatchObject({
      status: 400,
      body: { fields: { [fieldName]: expect.any(String) } },
    });
  }
  expect(await listStarts()).toEqual([]);

  await postSeries({
    localEndsAt: '2027-10-25T09:00',
    repeatWeeklyUntil: addLocalDays('2027-10-24', 52 * 7),
  });
  expect(await listStarts()).toHaveLength(53);
});

test('an edit applies to one slot, or to it and the following slots of its series', async () => {
  const { ministry, coordinator, volunteer, firstSlot, secondSlot, fourthSlot, listStarts } =
    await createSeries();
  await seedSlot(ministry, createInterval('2027-11-21'));
  await takeSlot(volunteer, fourthSlot);

  await callResource(coordinator, 'updateSlot', firstSlot, { body: createInterval('2027-10-24', '08:00') });
  await callResource(coordinator, 'updateSlot', secondSlot, {
    ...FOLLOWING,
    body: createInterval('2027-10-30', '17:00', '18:00'),
  });
  expect(await listStarts()).toEqual([
    '10-24T12:00',
    '10-30T21:00',
    '11-06T21:00',
    '11-13T22:00',
    '11-21T14:00',
  ]);
  expect(await listReminderTimes(volunteer)).toEqual([
    '2027-11-12T22:00:00.000Z',
    '2027-11-13T20:00:00.000Z',
  ]);
  expect(await listNotices(volunteer, 'slot_changed')).toHaveLength(1);
});

test('renaming the following slots keeps the time of one that was moved alone', async () => {
  const { coordinator, firstSlot, thirdSlot, listSlots, listStarts } = await createSeries();
  await callResource(coordinator, 'updateSlot', thirdSlot, {
    body: createInterval('2027-11-07', '11:00', '12:00'),
  });
  const expectedStarts = await listStarts();

  for (const body of [{ title: 'Family Mass' }, { title: 'High Mass', ...createInterval('2027-10-24') }]) {
    await callResource(coordinator, 'updateSlot', firstSlot, { ...FOLLOWING, body });
    expect((await listSlots()).map(({ title }) => title)).toEqual(Array(4).fill(body.title));
    expect(await listStarts()).toEqual(expectedStarts);
  }
});

test('a series edit that one slot refuses changes no slot', async () => {
  const { coordinator, volunteer, firstSlot, fourthSlot, listSlots } = await createSeries();
  for (const slot of [firstSlot, fourthSlot]) await takeSlot(volunteer, slot);
  await takeSlot(coordinator, fourthSlot);

  expect(
    await getOutcome(coordinator, 'updateSlot', firstSlot, { ...FOLLOWING, body: { places: 1 } }),
  ).toMatch(/^409/);
  expect((await listSlots()).map(({ places }) => places)).toEqual([2, 2, 2, 2]);
  expect(await listNotices(volunteer, 'slot_changed')).toEqual([]);
});

test('the impact counts the slots and volunteers that a cancellation then affects', async () => {
  const { ministry, coordinator, volunteer, firstSlot, secondSlot, thirdSlot, fourthSlot, listSlots } =
    await createSeries();
  for (const slot of [firstSlot, secondSlot, fourthSlot]) await takeSlot(volunteer, slot);
  await inviteVolunteer(ministry, fourthSlot, await insertVolunteer(ministry));
  await callResource(coordinator, 'cancelSlot', thirdSlot);

  expect(await callResource(coordinator, 'getSlotImpact', secondSlot)).toEqual({
    slotCount: 1,
    volunteerCount: 1,
  });
  expect(await callResource(coordinator, 'getSlotImpact', secondSlot, FOLLOWING)).toEqual({
    slotCount: 2,
    volunteerCount: 2,
  });
  await callResource(coordinator, 'cancelSlot', secondSlot, FOLLOWING);
  expect(getIds(await listSlots())).toEqual([firstSlot.id]);
  expect(await listNotices(volunteer, 'slot_cancelled')).toHaveLength(2);
});

test('cancelling the following slots works from a slot that was already cancelled alone', async () => {
  const { coordinator, firstSlot, secondSlot, listSlots } = await createSeries();
  const { cancelledAt } = await callResource(coordinator, 'cancelSlot', secondSlot);

  setTime(TEST_START_TIME, MINUTE_MS);
  expect(await callResource(coordinator, 'cancelSlot', secondSlot, FOLLOWING)).toMatchObject({ cancelledAt });
  expect(getIds(await listSlots())).toEqual([firstSlot.id]);
});

test('an Idempotency-Key creates a series once, and a refused request does not use up the key', async () => {
  const { postSeries, listStarts } = await createPlanner();
  const headers = { 'Idempotency-Key': 'first' };
  expect((await postSeries(createInterval('2027-10-03'), headers)).status).toBe(400);

  const [response, concurrentResponse] = await Promise.all([
    postSeries({}, headers),
    postSeries({}, headers),
  ]);
  expect(response.status).toBe(200);
  expect([concurrentResponse, await postSeries({}, headers)]).toEqual([response, response]);
  expect((await postSeries({ places: 3 }, headers)).status).toBe(409);
  expect(await listStarts()).toHaveLength(4);

  await postSeries({}, { 'Idempotency-Key': 'second' });
  expect(await listStarts()).toHaveLength(8);
  expect((await (await createPlanner()).postSeries({}, headers)).status).toBe(200);
});
