import {
  addLocalDays,
  convertToLocalDateTime,
  countLocalDays,
  formatLocalDate,
  MINUTE_MS,
} from '@lucerna/contract';

/** Wall-clock time on this phone, for what belongs to no parish, such as the time of the last update. */
export function convertToDeviceTime(instant: number | string): string {
  const date = new Date(instant);
  return convertToLocalDateTime(date.getTime(), -date.getTimezoneOffset());
}

/** The parish's wall-clock time of an `instant` close to the start of `slot`. */
export function convertToSlotTime(
  instant: number | string,
  slot: { startsAt: string; localStartsAt: string },
): string {
  const utcOffsetMinutes = (Date.parse(`${slot.localStartsAt}:00Z`) - Date.parse(slot.startsAt)) / MINUTE_MS;
  return convertToLocalDateTime(new Date(instant).getTime(), utcOffsetMinutes);
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

/** The month (`2027-11`) of a date or a date-time. */
export function getMonth(localValue: string): string {
  return localValue.slice(0, 7);
}

export function getAdjacentMonth(month: string, direction: 1 | -1): string {
  return getMonth(addLocalDays(`${month}-15`, direction * 30));
}

export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: addLocalDays(`${getAdjacentMonth(month, 1)}-01`, -1) };
}

export function formatMonth(localValue: string): string {
  return formatLocalDate(`${getMonth(localValue)}-01`, 'MMMM yyyy');
}

export function formatRelativeDay(localValue: string, today: string): string {
  const dayCount = countLocalDays(today, localValue);
  return (
    ['yesterday', 'today', 'tomorrow'][dayCount + 1] ??
    (dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`)
  );
}

/** A week runs from Monday to Sunday, so that a weekend's Masses stay together. */
export function formatUpcomingPeriod(localValue: string, today: string): string {
  const dayCount = countLocalDays(today, localValue);
  if (dayCount <= 0) return 'Today';
  const daysSinceMonday = (getWeekdayIndex(today) + 6) % 7;
  const weekLabel = ['This week', 'Next week'][Math.floor((dayCount + daysSinceMonday) / 7)];
  return (
    weekLabel ?? (getMonth(localValue) === getMonth(today) ? 'Later this month' : formatMonth(localValue))
  );
}
