import { addLocalDays, getDatePart } from '@lucerna/contract';
import { Romcal, type LiturgicalDay } from 'romcal';

type TransferRule = (impededDate: string, palmSunday: string) => string;

/**
 * Celebrations that romcal drops when a movable one has the same date, even a memorial: it omits the
 * Nativity of Saint John the Baptist in 2028 and Saints Peter and Paul in 2030. A solemnity has a rule
 * for its new date when it is outranked.
 */
const TRANSFER_RULES: Record<string, TransferRule | null> = {
  joseph_spouse_of_mary: (_date, palmSunday) => addLocalDays(palmSunday, -1),
  annunciation_of_the_lord: (date) => addLocalDays(date, 1),
  nativity_of_john_the_baptist: (date) => addLocalDays(date, -1),
  peter_and_paul_apostles: (date) => addLocalDays(date, 1),
  visitation_of_mary: null,
  thomas_apostle: null,
  mary_mother_of_the_church: null,
};

/** Adds the omitted celebrations of `year` to `principalDays`, which is keyed by date. */
export async function restoreOmittedCelebrations(
  principalDays: Map<string, LiturgicalDay>,
  romcal: Romcal,
  year: number,
): Promise<void> {
  const palmSunday = getDatePart(romcal.dates(year).palmSunday().toISOString());
  const presentIds = new Set([...principalDays.values()].map((day) => day.id));
  for (const [id, getTransferDate] of Object.entries(TRANSFER_RULES)) {
    if (presentIds.has(id)) continue;
    const day = await romcal.getOneLiturgicalDay(id, { year });
    if (!day) throw new Error(`romcal has no celebration with id ${id} in year ${year}`);

    if (principalDays.get(day.date)?.rank === Romcal.Ranks.Memorial) {
      principalDays.set(day.date, day);
    } else if (getTransferDate) {
      principalDays.set(getTransferDate(day.date, palmSunday), day);
    }
  }
}
