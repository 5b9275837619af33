// Arithmetic and formatting for wall-clock values (`2027-11-07`, `09:00`, `2027-11-07T09:00`).
// No result depends on the time zone of the process.
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDatePart(localDateTime: string): string {
  return localDateTime.slice(0, 10);
}

export function getTimePart(localDateTime: string): string {
  return localDateTime.slice(-5);
}

export function convertToLocalDateTime(epochMs: number, utcOffsetMinutes: number): string {
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}

/** Adds `dayCount` days to a date or a date-time, and keeps the time of day. */
export function addLocalDays(localValue: string, dayCount: number): string {
  const shiftedDate = new Date(Date.parse(getDatePart(localValue)) + dayCount * DAY_MS);
  return getDatePart(shiftedDate.toISOString()) + localValue.slice(10);
}

/** The number of calendar days from `startValue` to `endValue`. */
export function countLocalDays(startValue: string, endValue: string): number {
  return (Date.parse(getDatePart(endValue)) - Date.parse(getDatePart(startValue))) / DAY_MS;
}

/** Formats the date part with a date-fns `pattern`. Noon exists on every date in the process's zone. */
export function formatLocalDate(localValue: string, pattern = 'EEEE, MMMM d'): string {
  return format(new Date(`${getDatePart(localValue)}T12:00:00`), pattern);
}

export function formatLocalTime(localValue: string): string {
  // No zone has an offset transition on the reference date.
  return format(new Date(`2021-07-01T${getTimePart(localValue)}:00`), 'h:mm a');
}

/** Example: `Sunday, January 17 at 9:00 AM`. */
export function formatLocalDateTime(localDateTime: string): string {
  return `${formatLocalDate(localDateTime)} at ${formatLocalTime(localDateTime)}`;
}

export interface LocalInterval {
  localStartsAt: string;
  localEndsAt: string;
}

/** Examples: `9:00 – 10:00 AM`, `11:30 PM – 1:00 AM`. */
export function formatTimeRange({ localStartsAt, localEndsAt }: LocalInterval): string {
  const startText = formatLocalTime(localStartsAt);
  const endText = formatLocalTime(localEndsAt);
  const isSamePeriod =
    countLocalDays(localStartsAt, localEndsAt) === 0 && startText.slice(-2) === endText.slice(-2);
  return `${isSamePeriod ? startText.slice(0, -3) : startText} – ${endText}`;
}

/** Example: `Sunday, January 17, 9:00 – 10:00 AM`. */
export function formatLocalInterval(interval: LocalInterval): string {
  return `${formatLocalDate(interval.localStartsAt)}, ${formatTimeRange(interval)}`;
}
