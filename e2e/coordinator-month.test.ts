import { DAY_MS, MAX_PAGE_SIZE, PARISH_ROUTES, SLOT_ROUTES } from '@lucerna/contract';
import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/actions';
import { createVolunteer, expect } from './support/fixtures';
import { test } from './support/rostering';
import { expectTexts } from './support/screen-steps';

const FIRST_NAMES = [
  'Agnes',
  'Brian',
  'Chiara',
  'Declan',
  'Elena',
  'Francis',
  'Grace',
  'Hugo',
  'Irene',
  'Joseph',
];
const LAST_NAMES = ['Almeida', 'Byrne', 'Kowalski', 'Mensah', 'Nguyen', 'Ortega'];
const CHURCH = 'Main Church';
const CHAPEL = 'St. Anne Chapel';

interface MassEntry {
  title: string;
  date: string;
  startTime: string;
  /** Defaults to one hour after `startTime`. */
  endTime?: string;
  communityName: string;
  isWeekly?: boolean;
  excludedDateLabel?: string;
}

// Christmas Day 2027 is a Saturday, so its Masses replace that weekend's vigil.
const MASS_ENTRIES: MassEntry[] = [
  {
    title: 'Vigil Mass',
    date: '2027-11-06',
    startTime: '17:00',
    communityName: CHURCH,
    isWeekly: true,
    excludedDateLabel: 'Dec 25',
  },
  { title: 'Early Mass', date: '2027-11-07', startTime: '07:30', communityName: CHAPEL, isWeekly: true },
  { title: 'Sunday Mass', date: '2027-11-07', startTime: '09:00', communityName: CHURCH, isWeekly: true },
  { title: 'Family Mass', date: '2027-11-07', startTime: '11:00', communityName: CHURCH, isWeekly: true },
  { title: 'Evening Mass', date: '2027-11-07', startTime: '18:00', communityName: CHAPEL, isWeekly: true },
  { title: 'Christmas Vigil', date: '2027-12-24', startTime: '17:00', communityName: CHAPEL },
  { title: 'Midnight Mass', date: '2027-12-24', startTime: '23:30', endTime: '01:00', communityName: CHURCH },
  { title: 'Christmas Day Mass', date: '2027-12-25', startTime: '10:00', communityName: CHURCH },
];
const SLOT_COUNT = 5 * 8 - 1 + 3;

/** Every input of the coordinator goes through these functions, which count it. A correct default costs nothing. */
function createInputCounter(page: Page) {
  const counts = { tapCount: 0, typedFieldCount: 0, pickerCount: 0 };
  const fillField = (countName: keyof typeof counts) => async (label: string, value: string) => {
    const field = page.getByLabel(label, { exact: true });
    if ((await field.inputValue()) === value) return;
    counts[countName] += 1;
    await field.fill(value);
  };
  const tapControl = (control: Locator | string) => {
    counts.tapCount += 1;
    return (typeof control === 'string' ? getButton(page, control) : control).click();
  };
  const setChecked = async (control: Locator, isChecked: boolean) => {
    if ((await control.isChecked()) !== isChecked) await tapControl(control);
  };
  return {
    counts,
    tapControl,
    setChecked,
    typeText: fillField('typedFieldCount'),
    pickValue: fillField('pickerCount'),
  };
}

test('a coordinator rosters 60 lectors for November and December', async ({ ministry, openPhone }) => {
  test.slow();
  const { parish, coordinator } = ministry;
  for (const name of [CHURCH, CHAPEL])
    await parish.admin.callRoute(PARISH_ROUTES.createCommunity, {
      params: { id: parish.id },
      body: { name },
    });
  // The coordinator is the sixtieth lector.
  const names = FIRST_NAMES.flatMap((firstName) => LAST_NAMES.map((lastName) => `${firstName} ${lastName}`));
  for (const name of names.slice(1)) await createVolunteer(ministry, name);

  const phone = await openPhone({ user: coordinator });
  const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect([getTimeZone(), await phone.evaluate(getTimeZone)]).toEqual(['Asia/Tokyo', 'America/Los_Angeles']);
  const { counts, tapControl, setChecked, typeText, pickValue } = createInputCounter(phone);
  const listSlots = async () => {
    const query = { ministryId: ministry.id, from: '2027-11-01', to: '2027-12-31', limit: MAX_PAGE_SIZE };
    return (await coordinator.callRoute(SLOT_ROUTES.listSlots, { query })).items;
  };

  await test.step('create the slots', async () => {
    await tapControl('Lectors');
    await tapControl('Add slot');
    for (const {
      title,
      date,
      startTime,
      endTime,
      communityName,
      isWeekly,
      excludedDateLabel,
    } of MASS_ENTRIES) {
      await typeText('Title', title);
      await pickValue('Date', date);
      await pickValue('Starts', startTime);
      if (endTime) await pickValue('Ends', endTime);
      await setChecked(phone.getByRole('radio', { name: communityName }), true);
      if (isWeekly) {
        await tapControl(phone.getByRole('switch', { name: 'Repeat every week' }));
        await pickValue('Repeat until', '2027-12-31');
      }
      if (excludedDateLabel) await tapControl(phone.getByRole('checkbox', { name: excludedDateLabel }));
      await setChecked(
        phone.getByRole('switch', { name: 'Add another' }),
        title !== MASS_ENTRIES.at(-1).title,
      );
      await tapControl('Save');
      await expectTexts(phone, new RegExp(`^${title}: \\d slots? added$`));
    }
  });

  await test.step('invite the next two in turn to each slot', async () => {
    await tapControl('Previous month');
    await tapControl('Fill open places');
    await tapControl('Select first 2');
    for (const [index, { title }] of (await listSlots()).entries()) {
      await expectTexts(phone, new RegExp(`^${title}$`));
      await expect(phone.getByRole('checkbox', { checked: true })).toHaveCount(2);
      await tapControl(index < SLOT_COUNT - 1 ? 'Invite and go to next slot' : 'Invite 2 volunteers');
    }
    await expectTexts(phone, '40 of 40 places filled · 40 awaiting an answer');
  });

  expect(counts).toEqual({ tapCount: 68, typedFieldCount: 8, pickerCount: 14 });

  const slots = await listSlots();
  const listIntervals = (expectedTitle: string) =>
    slots
      .filter(({ title }) => title === expectedTitle)
      .map(({ startsAt, endsAt }) => `${startsAt.slice(5, 16)}Z/${endsAt.slice(11, 16)}Z`);
  const listSundayIntervals = (times: string) =>
    ['11-07', '11-14', '11-21', '11-28', '12-05', '12-12', '12-19', '12-26'].map(
      (date) => `${date}T${times}`,
    );
  expect(Object.fromEntries(MASS_ENTRIES.map(({ title }) => [title, listIntervals(title)]))).toEqual({
    // New York leaves daylight-saving time on 7 November.
    'Vigil Mass': [
      '11-06T21:00Z/22:00Z',
      ...['11-13', '11-20', '11-27', '12-04', '12-11', '12-18'].map((date) => `${date}T22:00Z/23:00Z`),
    ],
    'Early Mass': listSundayIntervals('12:30Z/13:30Z'),
    'Sunday Mass': listSundayIntervals('14:00Z/15:00Z'),
    'Family Mass': listSundayIntervals('16:00Z/17:00Z'),
    'Evening Mass': listSundayIntervals('23:00Z/00:00Z'),
    'Christmas Vigil': ['12-24T22:00Z/23:00Z'],
    'Midnight Mass': ['12-25T04:30Z/06:00Z'],
    'Christmas Day Mass': ['12-25T15:00Z/16:00Z'],
  });
  expect(slots.filter(({ communityName }) => communityName === CHAPEL)).toHaveLength(17);
  expect(slots.map(({ remainingCapacity }) => remainingCapacity)).toEqual(Array(SLOT_COUNT).fill(0));

  const startTimesByName = new Map<string, number[]>();
  for (const { assignments, startsAt } of slots) {
    for (const { displayName } of assignments)
      startTimesByName.set(displayName, [...(startTimesByName.get(displayName) ?? []), Date.parse(startsAt)]);
  }
  const startTimeLists = [...startTimesByName.values()];
  expect(startTimeLists.map(({ length }) => length).sort()).toEqual([
    ...Array(36).fill(1),
    ...Array(24).fill(2),
  ]);
  const gapsMs = startTimeLists.map(([firstTime, secondTime = Infinity]) => secondTime - firstTime);
  expect(Math.min(...gapsMs)).toBeGreaterThan(28 * DAY_MS);
});
