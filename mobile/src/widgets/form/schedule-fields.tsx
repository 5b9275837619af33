// Form fields for the time, community and weekly repetition of a slot or an event.
import {
  addLocalDays,
  type Community,
  convertToLocalDateTime,
  formatLocalDate,
  getDatePart,
  getTimePart,
  HOUR_MS,
  listWeeklyDates,
  type LocalInterval,
  type SeriesInput,
} from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../utilities/text';
import { AppText } from '../AppText';
import { Chip, ChipRow, type SelectOption } from '../selectors';
import type { CustomControlProps, FieldDescriptor } from './field-descriptor';

export interface ScheduleValues {
  date: string;
  startTime: string;
  /** Empty unless the user chose it. The end then follows the start by `durationMs` of wall-clock time. */
  endTime: string;
  durationMs: number;
  /** Empty unless the user chose it. An end at or before the start time is then on the next day. */
  endDate: string;
  isRepeating: boolean;
  repeatWeeklyUntil: string;
  excludedDates: string[];
}

function parseWallClock(localDateTime: string): number {
  return Date.parse(`${localDateTime}:00Z`);
}

function getEndTime({ date, startTime, endTime, durationMs }: ScheduleValues): string {
  if (endTime || !startTime) return endTime;
  return getTimePart(convertToLocalDateTime(parseWallClock(`${date}T${startTime}`) + durationMs, 0));
}

function getImpliedEndDate(values: ScheduleValues): string {
  const { date, startTime } = values;
  return startTime && getEndTime(values) <= startTime ? addLocalDays(date, 1) : date;
}

/** `source` is the interval to edit, or the date of a new one. */
export function createScheduleValues(source: LocalInterval | string): ScheduleValues {
  const emptyValues = {
    startTime: '',
    endTime: '',
    durationMs: HOUR_MS,
    endDate: '',
    isRepeating: false,
    repeatWeeklyUntil: '',
    excludedDates: [],
  };
  if (typeof source === 'string') return { ...emptyValues, date: source };

  const { localStartsAt, localEndsAt } = source;
  const values = {
    ...emptyValues,
    date: getDatePart(localStartsAt),
    startTime: getTimePart(localStartsAt),
    durationMs: parseWallClock(localEndsAt) - parseWallClock(localStartsAt),
  };
  const endDate = getDatePart(localEndsAt);
  return endDate === getImpliedEndDate(values)
    ? values
    : { ...values, endDate, endTime: getTimePart(localEndsAt) };
}

/** Keeps the form's other values. */
export function convertScheduleValues(values: ScheduleValues): SeriesInput {
  const { date, startTime, endDate, isRepeating, repeatWeeklyUntil, excludedDates } = values;
  return {
    ...values,
    localStartsAt: `${date}T${startTime}`,
    localEndsAt: `${endDate || getImpliedEndDate(values)}T${getEndTime(values)}`,
    repeatWeeklyUntil: isRepeating ? repeatWeeklyUntil : undefined,
    excludedDates: isRepeating ? excludedDates : undefined,
  };
}

const SeriesPreview = ({ label, values, onChange }: CustomControlProps<ScheduleValues>): ReactElement => {
  const dates = listWeeklyDates(values.date, values.repeatWeeklyUntil);
  const excludedDates = dates.filter((date) => values.excludedDates.includes(date));

  const toggleDate = (toggledDate: string): void =>
    onChange(dates.filter((date) => excludedDates.includes(date) !== (date === toggledDate)));

  return (
    <View role="group" aria-label={label}>
      <AppText variant="detail">{`${formatCount(dates.length - excludedDates.length, 'date')}. Tap one to leave it out.`}</AppText>
      <ChipRow>
        {dates.map((date) => (
          <Chip
            key={date}
            label={formatLocalDate(date, 'MMM d')}
            isSelected={!excludedDates.includes(date)}
            onPress={() => toggleDate(date)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export const TIME_FIELDS: FieldDescriptor<ScheduleValues>[] = [
  { name: 'date', label: 'Date', type: 'date' },
  { name: 'startTime', label: 'Starts', type: 'time', errorName: 'localStartsAt' },
  {
    name: 'endTime',
    label: 'Ends',
    type: 'time',
    errorName: 'localEndsAt',
    getDisplayValue: getEndTime,
    getWarning: (values) =>
      !values.endDate && getImpliedEndDate(values) !== values.date && 'This ends on the next day.',
  },
];

export const REPETITION_FIELDS: FieldDescriptor<ScheduleValues>[] = [
  { name: 'isRepeating', label: 'Repeat every week', type: 'switch' },
  {
    name: 'repeatWeeklyUntil',
    label: 'Repeat until',
    type: 'date',
    isVisible: ({ isRepeating }) => isRepeating,
  },
  {
    name: 'excludedDates',
    label: 'Weeks in the series',
    type: 'custom',
    isVisible: ({ isRepeating, date, repeatWeeklyUntil }) => isRepeating && repeatWeeklyUntil >= date,
    renderControl: (props) => <SeriesPreview {...props} />,
  },
];

export function createCommunityOptions(
  communities: Community[],
  emptyLabel: string,
): SelectOption<string | null>[] {
  return [
    { value: null, label: emptyLabel },
    ...communities.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function createCommunityField(
  communities: Community[],
): FieldDescriptor<{ communityId: string | null }> {
  return {
    name: 'communityId',
    label: 'Community',
    type: 'choice',
    options: createCommunityOptions(communities, 'Whole parish'),
    isVisible: () => communities.length > 0,
  };
}
