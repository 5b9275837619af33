import { describe, expect, test } from 'vitest';

import { DEFAULT_TRANSLATION } from './bible/default-translation';
import type { Translation, Verse } from './bible/translation';
import { mapCitation } from './bible/verse-mapping';
import { buildLiturgyDay } from './build-liturgy-day';
import { getCitations } from './lectionary';
import { getCelebration, type CalendarName } from './liturgical-calendar';
import { getSaint } from './saints';

const versesByBookCode = new Map<string, Verse[]>();
const cachedTranslation: Translation = {
  name: DEFAULT_TRANSLATION.name,
  loadVerses: async (book) => {
    const verses = versesByBookCode.get(book.code) ?? (await DEFAULT_TRANSLATION.loadVerses(book));
    versesByBookCode.set(book.code, verses);
    return verses;
  },
};

function buildDay(date: string, calendarName: CalendarName = 'general-roman') {
  return buildLiturgyDay(calendarName, date, [cachedTranslation]);
}

function listDates(firstYear: number, lastYear: number): string[] {
  const dayCount = (Date.UTC(lastYear + 1) - Date.UTC(firstYear)) / 86_400_000;
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(firstYear, 0, index + 1)).toISOString().slice(0, 10),
  );
}

describe('principal Masses', () => {
  test.each([
    [
      '2027-02-10',
      'Ash Wednesday',
      'purple',
      '“Yet even now,” says the LORD',
      '“Be careful that you don’t do your charitable giving',
    ],
    [
      '2027-03-25',
      'Lord’s Supper',
      'white',
      'The LORD spoke to Moses and Aaron',
      'Now before the feast of the Passover',
    ],
    [
      '2027-03-26',
      'Passion of the Lord',
      'red',
      'Behold, my servant will deal wisely',
      'When Jesus had spoken these words',
    ],
    ['2027-03-27', 'Easter Vigil', 'white', 'In the beginning, God created', 'When the Sabbath was past'],
    ['2027-03-28', 'Easter Sunday', 'white', 'Peter opened his mouth', 'Now on the first day of the week'],
    ['2027-04-05', 'Annunciation', 'white', 'The LORD spoke again to Ahaz', 'Now in the sixth month'],
    ['2027-12-12', 'Third Sunday of Advent', 'rose', 'Sing, daughter of Zion', 'The multitudes asked him'],
    ['2027-12-25', 'Christmas', 'white', 'How beautiful on the mountains', 'In the beginning was the Word'],
  ])(
    '%s is %s',
    async (date, expectedTitle, expectedColor, expectedReadingOpening, expectedGospelOpening) => {
      const day = await buildDay(date);
      expect(day.title).toContain(expectedTitle);
      expect(day.color).toBe(expectedColor);
      expect(day.firstReading?.slice(0, expectedReadingOpening.length)).toBe(expectedReadingOpening);
      expect(day.gospel?.slice(0, expectedGospelOpening.length)).toBe(expectedGospelOpening);
    },
  );

  test.each([
    ['2028-03-20', 'Saint Joseph', 'Matthew 1:16, 18-21, 24a'],
    ['2030-12-09', 'Immaculate Conception', 'Luke 1:26-38'],
    ['2028-06-24', 'Nativity of Saint John the Baptist', 'Luke 1:57-66, 80'],
    ['2022-06-23', 'Nativity of Saint John the Baptist', 'Luke 1:57-66, 80'],
    ['2022-06-24', 'Sacred Heart', 'Luke 15:3-7'],
    ['2030-06-29', 'Saints Peter and Paul', 'Matthew 16:13-19'],
    ['2035-03-17', 'Saint Joseph', 'Matthew 1:16, 18-21, 24a'],
    ['2035-05-14', 'Saint Matthias', 'John 15:9-17'],
    ['2038-07-03', 'Saint Thomas', 'John 20:24-29'],
    ['2042-05-26', 'Mother of the Church', 'John 19:25-34'],
    ['2057-03-26', 'Annunciation', 'Luke 1:26-38'],
  ])('after a conflict of dates, %s is %s', async (date, expectedTitle, expectedGospelRef) => {
    const day = await buildDay(date);
    expect(day.title).toContain(expectedTitle);
    expect(day.gospelRef).toBe(expectedGospelRef);
  });
});

describe('choice of readings', () => {
  test.each([
    ['general-roman', '2027-01-07', 'Matthew 4:12-17, 23-25'],
    ['united-states', '2027-01-07', 'Luke 4:14-22'],
    ['general-roman', '2027-01-04', 'John 1:35-42'],
    ['united-states', '2027-01-04', 'Matthew 4:12-17, 23-25'],
    ['general-roman', '2027-05-06', 'Mark 16:15-20'],
    ['united-states', '2027-05-09', 'Mark 16:15-20'],
  ] as const)(
    'Epiphany and Ascension follow the calendar: %s on %s',
    async (calendarName, date, expectedRef) => {
      expect((await buildDay(date, calendarName)).gospelRef).toBe(expectedRef);
    },
  );

  test.each([
    ['2026-01-25', 'Isaiah 8:23-9:3'],
    ['2027-01-24', 'Jonah 3:1-5, 10'],
    ['2028-01-23', 'Nehemiah 8:2-4a, 5-6, 8-10'],
    ['2027-01-11', 'Hebrews 1:1-6'],
    ['2028-01-10', '1 Samuel 1:1-8'],
  ])('Sundays and weekdays follow their cycles: %s reads %s', async (date, expectedRef) => {
    expect((await buildDay(date)).firstReadingRef).toBe(expectedRef);
  });

  test('a memorial has its own title and colour and the readings of the weekday', async () => {
    expect(await buildDay('2027-01-21')).toMatchObject({
      title: 'Saint Agnes, Virgin and Martyr',
      color: 'red',
      firstReadingRef: 'Hebrews 7:25-8:6',
      secondReadingRef: null,
      secondReading: null,
      gospelRef: 'Mark 3:7-12',
    });
  });

  test('a proper Gospel replaces only the Gospel of the weekday', async () => {
    expect(await buildDay('2027-09-15')).toMatchObject({
      title: 'Our Lady of Sorrows',
      firstReadingRef: '1 Timothy 3:14-16',
      gospelRef: 'John 19:25-27',
    });
  });
});

describe.each(['general-roman', 'united-states'] as const)(
  'coverage of %s',
  { timeout: 120_000 },
  (calendarName) => {
    test('every day of 2026–2030 is complete, apart from deuterocanonical text', async () => {
      const citationsWithoutText = new Set<string>();
      for (const date of listDates(2026, 2030)) {
        const day = await buildDay(date, calendarName);
        for (const field of ['title', 'color', 'gospel', 'saintName'] as const) {
          expect(day[field], `${field} of ${date}`).toBeTruthy();
        }
        for (const field of ['firstReading', 'psalm', 'secondReading'] as const) {
          const citation = day[`${field}Ref`];
          if (citation !== null && day[field] === null) citationsWithoutText.add(citation);
        }
        expect(JSON.stringify(day)).not.toMatch(/\bYah(weh)?\b/);
      }

      const citations = [...citationsWithoutText].sort();
      expect(citations.filter((citation) => mapCitation(citation)?.book.defaultTextFile)).toEqual([]);
      expect(citations.filter((citation) => mapCitation(citation) === null)).toEqual([
        'Daniel 3:68, 69, 70, 71, 72, 73, 74',
        'Tobit 13:2, 3-4a, 4befghn, 7-8',
        'Tobit 13:2, 6efgh, 7, 8',
      ]);
    });

    test('every day of 2021–2060 has citations, and its Gospel is from a Gospel', async () => {
      const gospelBookNames = new Set<string | undefined>();
      for (const date of listDates(2021, 2060)) {
        const { gospel } = getCitations(await getCelebration(calendarName, date));
        gospelBookNames.add(mapCitation(gospel)?.book.name);
      }
      expect(gospelBookNames).toEqual(new Set(['Matthew', 'Mark', 'Luke', 'John']));
    });
  },
);

test('each of the 366 dates has a saint with a biography and a prayer of its own', () => {
  const saints = listDates(2028, 2028).map(getSaint);
  expect(new Set(saints.map(({ biography }) => biography)).size).toBe(366);
  expect(new Set(saints.map(({ prayer }) => prayer)).size).toBe(366);
});
