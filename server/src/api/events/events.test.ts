import {
  EVENT_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  REMINDER_ROUTES,
  type RouteRequest,
} from '@lucerna/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import type { ApiUser } from '../../../../dev/server/api-client';
import { EVENT_INPUT, seedCommunity, seedEvent } from '../../../tests/support/parish-content';
import {
  createParishioner,
  createTestParish,
  expectErrorResponse,
  setUpTestServer,
  type TestParish,
} from '../../../tests/support/test-server';

const server = await setUpTestServer();
let parish: TestParish;
beforeEach(async () => void (parish = await createTestParish(server)));

function listEvents(query: RouteRequest<typeof EVENT_ROUTES.listEvents>['query'] = {}) {
  return parish.admin.callRoute(EVENT_ROUTES.listEvents, { params: { id: parish.id }, query });
}

async function listTitles(query?: Parameters<typeof listEvents>[0]) {
  return (await listEvents(query)).items.map(({ title }) => title);
}

test('a date range is inclusive in the parish’s zone, and holds the events that overlap it', async () => {
  for (const [title, localStartsAt, localEndsAt] of [
    ['Ended', '2027-09-30T23:00', '2027-10-01T00:00'],
    ['Pilgrimage', '2027-09-25T08:00', '2027-10-05T18:00'],
    ['Vigil', '2027-10-31T23:30', '2027-11-01T01:00'],
    ['All Saints', '2027-11-01T00:00', '2027-11-01T01:00'],
  ]) {
    await seedEvent(parish, { title, localStartsAt, localEndsAt });
  }

  expect(await listTitles({ from: '2027-10-01', to: '2027-10-31' })).toEqual(['Pilgrimage', 'Vigil']);
  expect(await listTitles()).toEqual(['Pilgrimage', 'Vigil', 'All Saints']);
  const { nextCursor } = await listEvents({ limit: 2 });
  expect(await listTitles({ cursor: String(nextCursor) })).toEqual(['All Saints']);
});

test('filters select a type, or a community together with the parish-wide events', async () => {
  const { id: communityId } = await seedCommunity(parish);
  await seedEvent(parish);
  await seedEvent(parish, { title: 'Harbor feast', type: 'celebration', communityId });
  await seedEvent(parish, { title: 'Hill picnic', communityId: (await seedCommunity(parish, 'Hill')).id });

  expect(await listTitles({ type: 'celebration' })).toEqual(['Harbor feast']);
  expect((await listTitles({ communityId })).sort()).toEqual(['Harbor feast', 'Parish council']);
});

test('a weekly series keeps its wall-clock time across a clock change, and skips excluded dates', async () => {
  await seedEvent(parish, { repeatWeeklyUntil: '2027-11-09', excludedDates: ['2027-10-19', '2027-10-26'] });

  expect((await listEvents()).items.map(({ startsAt }) => startsAt)).toEqual([
    '2027-10-12T23:00:00.000Z',
    '2027-11-02T23:00:00.000Z',
    '2027-11-10T00:00:00.000Z',
  ]);
});

test('an edit or a deletion applies to one event, or to it and the following ones', async () => {
  await seedEvent(parish, { repeatWeeklyUntil: '2027-11-16' });
  const { items } = await listEvents();
  const getParams = (index: number) => ({ id: String(items[index]?.id) });
  const { callRoute } = parish.admin;
  const query = { scope: 'following' } as const;

  await callRoute(EVENT_ROUTES.updateEvent, { params: getParams(3), body: { title: 'Budget' } });
  const body = { localStartsAt: '2027-10-27T18:00', localEndsAt: '2027-10-27T19:00' };
  await callRoute(EVENT_ROUTES.updateEvent, { params: getParams(2), query, body });
  await callRoute(EVENT_ROUTES.deleteEvent, { params: getParams(0) });
  await callRoute(EVENT_ROUTES.deleteEvent, { params: getParams(4), query });

  expect((await listEvents()).items).toMatchObject([
    { title: 'Parish council', localStartsAt: '2027-10-19T19:00' },
    { title: 'Parish council', localStartsAt: '2027-10-27T18:00' },
    { title: 'Budget', localStartsAt: '2027-11-03T18:00' },
  ]);
});

test.each([
  [{ localEndsAt: '2027-10-12T19:00' }, { localEndsAt: 'The end must be after the start' }],
  [{ localEndsAt: '2027-11-13T19:00' }, { localEndsAt: 'An event lasts at most 31 days' }],
  [{ repeatWeeklyUntil: '2028-10-17' }, { repeatWeeklyUntil: 'Repeat for at most 53 weeks' }],
  [
    { localStartsAt: '2028-03-05T02:30', localEndsAt: '2028-03-05T04:00', repeatWeeklyUntil: '2028-03-19' },
    { localStartsAt: 'There is no 2:30 AM on March 12, 2028, because the clocks go forward' },
  ],
])('the event %j is refused and nothing is saved', async (overrides, fields) => {
  await expect(seedEvent(parish, overrides)).rejects.toMatchObject({ status: 400, body: { fields } });
  expect(await listTitles()).toEqual([]);
});

test('requests with one Idempotency-Key create one event', async () => {
  const createEvent = (title: string) =>
    parish.admin.sendRequest(EVENT_ROUTES.createEvent, {
      params: { id: parish.id },
      headers: { 'idempotency-key': 'form-1' },
      body: { ...EVENT_INPUT, title },
    });

  const [firstResponse, secondResponse] = await Promise.all([createEvent('Budget'), createEvent('Budget')]);

  expect(secondResponse).toEqual(firstResponse);
  expect((await createEvent('Picnic')).status).toBe(409);
  expect(await listTitles()).toEqual(['Budget']);
});

describe('an event reminder', () => {
  let member: ApiUser;
  let params: { id: string };
  beforeEach(async () => {
    member = await createParishioner(parish);
    params = { id: (await seedEvent(parish)).id };
    await member.callRoute(REMINDER_ROUTES.setEventReminder, { params });
  });

  async function listNoticesAt(time: string) {
    server.clock.setCurrentTime(time);
    await server.runJobs();
    return (await member.callRoute(NOTICE_ROUTES.listNotices)).items;
  }

  test('is private, and is sent once an hour before the start', async () => {
    expect((await parish.admin.callRoute(EVENT_ROUTES.getEvent, { params })).reminderLeadMinutes).toBeNull();
    expect(await listNoticesAt('2027-10-12T21:55:00Z')).toEqual([]);
    expect(await listNoticesAt('2027-10-12T22:00:00Z')).toMatchObject([
      { kind: 'event_reminder', body: expect.stringContaining('Tuesday, October 12 at 7:00 PM') },
    ]);

    await parish.admin.callRoute(EVENT_ROUTES.updateEvent, { params, body: { place: 'Library' } });
    expect(await listNoticesAt('2027-10-12T22:30:00Z')).toHaveLength(1);
  });

  test('follows a moved event', async () => {
    const body = { localStartsAt: '2027-10-13T19:00', localEndsAt: '2027-10-13T20:00' };
    await parish.admin.callRoute(EVENT_ROUTES.updateEvent, { params, body });

    expect(await listNoticesAt('2027-10-12T22:00:00Z')).toEqual([]);
    expect(await listNoticesAt('2027-10-13T22:00:00Z')).toHaveLength(1);
  });

  test('is replaced by a new lead time, unless that time has passed', async () => {
    const setReminder = (leadMinutes: number) =>
      member.sendRequest(REMINDER_ROUTES.setEventReminder, { params, body: { leadMinutes } });
    server.clock.setCurrentTime('2027-10-12T12:00:00Z');

    await setReminder(15);
    await expectErrorResponse(setReminder(24 * 60), 409, 'It is too late for that reminder');

    expect((await member.callRoute(REMINDER_ROUTES.listReminders)).items).toMatchObject([
      { targetType: 'event', remindAt: '2027-10-12T22:45:00.000Z' },
    ]);
  });

  test.each<[string, () => Promise<unknown>]>([
    ['it is removed', () => member.callRoute(REMINDER_ROUTES.deleteEventReminder, { params })],
    ['the event is deleted', () => parish.admin.callRoute(EVENT_ROUTES.deleteEvent, { params })],
    [
      'the calendar is turned off',
      () =>
        parish.admin.callRoute(PARISH_ROUTES.updateParish, {
          params: { id: parish.id },
          body: { modules: { calendar: false } },
        }),
    ],
  ])('is not sent after %s', async (_description, applyChange) => {
    await applyChange();

    expect((await member.callRoute(REMINDER_ROUTES.listReminders)).items).toEqual([]);
    expect(await listNoticesAt('2027-10-12T22:00:00Z')).toEqual([]);
  });
});
