import type { LiturgyDay } from '@lucerna/contract';

import { readPassage } from './bible/passage';
import type { Translation } from './bible/translation';
import { getCitations } from './lectionary';
import { getCelebration, type CalendarName } from './liturgical-calendar';
import { getSaint } from './saints';

/** Builds the liturgy of `date`. Each reading comes from the first of `translations` that has all of it. */
export async function buildLiturgyDay(
  calendarName: CalendarName,
  date: string,
  translations: Translation[],
): Promise<LiturgyDay> {
  const celebration = await getCelebration(calendarName, date);
  const citations = getCitations(celebration);
  const saint = getSaint(date);

  const translationNames = new Set<string>();
  const readText = async (citation: string | undefined): Promise<string | null> => {
    const passage = citation === undefined ? null : await readPassage(citation, translations);
    if (passage) translationNames.add(passage.translationName);
    return passage?.text ?? null;
  };
  const texts = {
    firstReading: await readText(citations.firstReading),
    psalm: await readText(citations.psalm),
    secondReading: await readText(citations.secondReading),
    gospel: await readText(citations.gospel),
  };

  return {
    date,
    title: celebration.title,
    color: celebration.color,
    firstReadingRef: citations.firstReading,
    psalmRef: citations.psalm,
    secondReadingRef: citations.secondReading ?? null,
    gospelRef: citations.gospel,
    ...texts,
    translationCredit: `Scripture adapted from ${[...translationNames].join(' and from ')}`,
    saintName: saint.name,
    saintBio: saint.biography,
    saintPrayer: saint.prayer,
  };
}
