import type { LiturgyDay } from '@lucerna/contract';
import { Romcal, type LiturgicalDay, type RomcalBundleObject } from 'romcal';

import type { ServerConfig } from '../../config';
import { restoreOmittedCelebrations } from './omitted-celebrations';

export type CalendarName = ServerConfig['liturgicalCalendar'];

const BUNDLE_LOADERS: Record<CalendarName, () => Promise<RomcalBundleObject>> = {
  'general-roman': async () => (await import('@romcal/calendar.general-roman')).GeneralRoman_En,
  'united-states': async () => (await import('@romcal/calendar.united-states')).UnitedStates_En,
};

/** The principal celebration of a date. Identifiers are romcal's. */
export interface Celebration {
  id: string;
  /** Lectionary entries that supply the readings, in ascending priority. */
  lectionaryIds: string[];
  title: string;
  color: LiturgyDay['color'];
  sundayCycle: 'A' | 'B' | 'C';
  weekdayCycle: 'I' | 'II';
}

const SUNDAY_CYCLES = { YEAR_A: 'A', YEAR_B: 'B', YEAR_C: 'C' } as const;
const WEEKDAY_CYCLES = { YEAR_1: 'I', YEAR_2: 'II' } as const;
const COLORS = {
  BLACK: 'black',
  GOLD: 'white',
  GREEN: 'green',
  PURPLE: 'purple',
  RED: 'red',
  ROSE: 'rose',
  WHITE: 'white',
} as const;

/** With Epiphany on 6 January, the readings of the following weekdays go by date. */
const WEEKDAY_IDS_AFTER_FIXED_EPIPHANY: Record<string, string> = {
  '01-07': 'monday_after_epiphany',
  '01-08': 'tuesday_after_epiphany',
  '01-09': 'wednesday_after_epiphany',
  '01-10': 'thursday_after_epiphany',
  '01-11': 'friday_after_epiphany',
  '01-12': 'saturday_after_epiphany',
};

const celebrationsByCalendarYear = new Map<string, Map<string, Celebration>>();

/** Returns the principal celebration of `date` (YYYY-MM-DD). Optional memorials yield to the weekday. */
export async function getCelebration(calendarName: CalendarName, date: string): Promise<Celebration> {
  const year = Number(date.slice(0, 4));
  const cacheKey = `${calendarName}/${year}`;
  const celebrations = celebrationsByCalendarYear.get(cacheKey) ?? (await generateYear(calendarName, year));
  celebrationsByCalendarYear.set(cacheKey, celebrations);

  const celebration = celebrations.get(date);
  if (!celebration) throw new Error(`Calendar ${calendarName} has no entry for date ${date}`);
  return celebration;
}

async function generateYear(calendarName: CalendarName, year: number): Promise<Map<string, Celebration>> {
  // romcal's i18next otherwise prints an advertisement into the JSON log.
  process.env.I18NEXT_NO_SUPPORT_NOTICE ??= '1';
  const romcal = new Romcal({ localizedCalendar: await BUNDLE_LOADERS[calendarName]() });

  const principalDays = new Map<string, LiturgicalDay>();
  for (const [date, days] of Object.entries(await romcal.generateCalendar(year))) {
    // Holy Thursday lists the Lenten weekday before the evening Mass.
    const principalDay = days.find((day) => day.id === 'thursday_of_the_lords_supper') ?? days[0];
    if (principalDay) principalDays.set(date, principalDay);
  }
  await restoreOmittedCelebrations(principalDays, romcal, year);

  return new Map(
    [...principalDays].map(([date, day]) => [
      date,
      {
        id: day.id,
        lectionaryIds: listLectionaryIds(day, romcal.config.epiphanyOnSunday),
        title: formatTitle(day),
        // Holy Saturday has no colour, and its only Mass is the Easter Vigil.
        color: COLORS[day.colors[0] ?? 'WHITE'],
        sundayCycle: SUNDAY_CYCLES[day.cycles.sundayCycle],
        weekdayCycle: WEEKDAY_CYCLES[day.cycles.weekdayCycle],
      },
    ]),
  );
}

function listLectionaryIds(day: LiturgicalDay, isEpiphanyOnSunday: boolean): string[] {
  if (day.rank === Romcal.Ranks.Memorial && day.weekday) {
    return [...listLectionaryIds(day.weekday, isEpiphanyOnSunday), day.id];
  }
  if (!isEpiphanyOnSunday && day.id.endsWith('_after_epiphany')) {
    return [WEEKDAY_IDS_AFTER_FIXED_EPIPHANY[day.date.slice(5)] ?? day.id];
  }
  return [day.id];
}

function formatTitle(day: LiturgicalDay): string {
  // romcal names these weekdays by their date alone.
  if (day.id.startsWith('advent_december_')) return 'Advent Weekday';
  if (day.id.startsWith('christmas_time_january_')) return 'Christmas Weekday';
  return day.name.replace('All Soul’s', 'All Souls’');
}
