import { HOME_ROUTES, LITURGY_ROUTES, PARISH_ROUTES } from '@lucerna/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import {
  createParishioner,
  createTestParish,
  expectErrorResponse,
  setUpTestServer,
} from '../../../tests/support/test-server';
import { liturgyDays } from '../../database/schema/liturgy';
import { getLiturgyDay } from './liturgy-days';

const server = await setUpTestServer();
const parish = await createTestParish(server);
const user = await createParishioner(parish);

const requestDay = (date: string) => user.sendRequest(LITURGY_ROUTES.getLiturgyDay, { params: { date } });
const getDay = (date: string) => user.callRoute(LITURGY_ROUTES.getLiturgyDay, { params: { date } });

test('a parishioner reads the liturgy and the saint of a date', async () => {
  expect(await getDay('2027-10-04')).toEqual({
    date: '2027-10-04',
    title: 'Saint Francis of Assisi',
    color: 'white',
    firstReadingRef: 'Jonah 1:1-2:1, 11',
    firstReading: expect.stringMatching(/^Now the LORD’s word came to Jonah/),
    psalmRef: 'Jonah 2:3, 4, 5, 8',
    psalm: expect.stringContaining('I called because of my affliction'),
    secondReadingRef: null,
    secondReading: null,
    gospelRef: 'Luke 10:25-37',
    gospel: expect.stringMatching(/^Behold, a certain lawyer stood up/),
    translationCredit: 'Scripture adapted from the World English Bible (public domain)',
    saintName: expect.stringContaining('Francis of Assisi'),
    saintBio: expect.stringMatching(/\w/),
    saintPrayer: expect.stringMatching(/Amen\.$/),
  });
});

test('a deuterocanonical reading has its citation and no text', async () => {
  expect(await getDay('2027-10-10')).toMatchObject({ firstReadingRef: 'Wisdom 7:7-11', firstReading: null });
});

test.each(['2022-10-04', '2032-10-04'])('%s, five years away, is available', async (date) => {
  expect(await getDay(date)).toMatchObject({ date, title: 'Saint Francis of Assisi' });
});

test.each(['2022-10-03', '2032-10-05', '0000-01-01', '9999-12-31'])('%s is too far away', async (date) => {
  await expectErrorResponse(requestDay(date), 404, 'Readings not yet available');
});

test.each(['2027-02-29', '2027-1-7', 'today'])('%s is not a date', async (date) => {
  expect(await requestDay(date)).toMatchObject({
    status: 400,
    body: { fields: { date: expect.any(String) } },
  });
});

test('a parish with the module off refuses the route and has no liturgy on Home', async () => {
  const { id, admin } = await createTestParish(server);
  await admin.callRoute(PARISH_ROUTES.updateParish, {
    params: { id },
    body: { modules: { liturgy: false } },
  });

  await expectErrorResponse(
    admin.sendRequest(LITURGY_ROUTES.getLiturgyDay, {
      params: { date: '2027-10-04' },
      query: { parishId: id },
    }),
    403,
    'Not available in this parish',
  );
  expect((await admin.callRoute(HOME_ROUTES.getHome, { params: { id } })).liturgy).toBeNull();
});

describe('stored days', () => {
  test('concurrent first requests store one day', async () => {
    const date = '2027-11-01';
    const days = await Promise.all(Array.from({ length: 20 }, () => getDay(date)));
    const rows = await server.database.select().from(liturgyDays).where(eq(liturgyDays.date, date));
    for (const day of days) expect(rows).toMatchObject([{ content: day }]);
  });

  test('a stored day is served until its source version differs', async () => {
    const date = '2027-11-02';
    const day = await getDay(date);
    const updateRow = (values: Partial<typeof liturgyDays.$inferInsert>) =>
      server.database.update(liturgyDays).set(values).where(eq(liturgyDays.date, date));

    await updateRow({ content: { ...day, title: 'Stored title' } });
    expect((await getDay(date)).title).toBe('Stored title');
    await updateRow({ sourceVersion: 'general-roman/previous-release' });
    expect(await getDay(date)).toEqual(day);
  });

  test('a day stored for one calendar is not served for the other', async () => {
    const date = '2027-01-07';
    const context = {
      database: server.database,
      now: server.clock.getCurrentTime(),
      config: { liturgicalCalendar: 'united-states' },
    } as const;
    expect((await getLiturgyDay(context, date)).gospelRef).toBe('Luke 4:14-22');
    expect((await getDay(date)).gospelRef).toBe('Matthew 4:12-17, 23-25');
  });
});

describe('Home', () => {
  const getPreview = async (date: string) =>
    (await user.callRoute(HOME_ROUTES.getHome, { params: { id: parish.id }, query: { date } })).liturgy;

  test('the Gospel snippet is its opening, cut after a whole word', async () => {
    expect(await getPreview('2027-12-25')).toMatchObject({
      gospelRef: 'John 1:1-18',
      gospelSnippet: expect.stringMatching(
        /^In the beginning was the Word, .* All things were made through him…$/,
      ),
    });
  });

  test('a date too far away has no liturgy', async () => {
    expect(await getPreview('2040-01-01')).toBeNull();
  });

  test('the date defaults to today in the parish, not in UTC', async () => {
    server.clock.setCurrentTime('2027-10-05T02:00:00Z');
    const eveningUser = await createParishioner(parish);
    const { liturgy } = await eveningUser.callRoute(HOME_ROUTES.getHome, { params: { id: parish.id } });
    expect(liturgy).toMatchObject({ date: '2027-10-04', saintName: expect.stringContaining('Francis') });
  });
});
