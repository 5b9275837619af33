import type { DateTimeInputProps } from '../services/device-services';

type PickerMode = DateTimeInputProps['mode'];

/** The phone's own zone would shift a parish time that falls in the phone's daylight-saving gap. */
export const PICKER_TIME_ZONE = 'UTC';

/** An empty `value` yields the phone's wall-clock time, rounded down to the hour. */
export const parsePickerValue = (mode: PickerMode, value: string): Date => {
  if (value === '') {
    const now = new Date();
    return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate(), now.getHours()));
  }
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
};

export const formatPickerDate = (mode: PickerMode, date: Date): string =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
