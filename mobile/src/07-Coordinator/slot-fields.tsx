import {
  convertToLocalDateTime,
  getTimePart,
  HOUR_MS,
  MAX_SLOT_PLACES,
  type ParishDetail,
  type SeriesInput,
  type Slot,
} from '@lucerna/contract';
import type { ReactElement } from 'react';

import type { CustomControlProps, FieldDescriptor } from '../widgets/form/field-descriptor';
import { FieldControl } from '../widgets/form/FieldControl';
import {
  convertScheduleValues,
  createCommunityField,
  createScheduleValues,
  REPETITION_FIELDS,
  type ScheduleValues,
  TIME_FIELDS,
} from '../widgets/form/schedule-fields';

export interface SlotValues
  extends ScheduleValues, Pick<Slot, 'title' | 'description' | 'communityId' | 'places' | 'checkinEnabled'> {
  /** While `endTime` is empty, the end follows the start by this wall-clock duration. */
  durationMs: number;
  addsAnother: boolean;
}

function resolveEndTime(values: SlotValues): SlotValues {
  const { date, startTime, endTime, durationMs } = values;
  if (endTime || !startTime) return values;
  return {
    ...values,
    endTime: getTimePart(convertToLocalDateTime(Date.parse(`${date}T${startTime}:00Z`) + durationMs, 0)),
  };
}

/** Makes the picker of `field` show the resolved end time. */
function createEndTimeField(field: FieldDescriptor<ScheduleValues>): FieldDescriptor<SlotValues> {
  const renderControl = (props: CustomControlProps<SlotValues>): ReactElement => (
    <FieldControl
      {...props}
      descriptor={field}
      value={resolveEndTime(props.values).endTime}
      hasError={false}
      inputRef={null}
      onEnterKey={() => undefined}
    />
  );
  return {
    ...field,
    type: 'custom',
    renderControl,
    getWarning: (values) => field.getWarning?.(resolveEndTime(values)) ?? false,
  };
}

export function createSlotFields({ communities, modules }: ParishDetail): FieldDescriptor<SlotValues>[] {
  return [
    { name: 'title', label: 'Title', type: 'text', hint: 'For example, Sunday Mass.' },
    ...TIME_FIELDS.map((field) => (field.name === 'endTime' ? createEndTimeField(field) : field)),
    {
      name: 'places',
      label: 'Places',
      type: 'stepper',
      min: 1,
      max: MAX_SLOT_PLACES,
      hint: 'How many volunteers you need.',
    },
    createCommunityField(communities),
    { name: 'description', label: 'Description (optional)', type: 'multiline' },
    {
      name: 'checkinEnabled',
      label: 'Check in by QR code',
      type: 'switch',
      isVisible: () => modules.checkin,
    },
  ];
}

export const NEW_SLOT_FIELDS: FieldDescriptor<SlotValues>[] = [
  ...REPETITION_FIELDS,
  { name: 'addsAnother', label: 'Add another after this one', type: 'switch' },
];

/** `source` is the slot to edit, or the date of a new one. */
export function createSlotValues(source: Slot | string): SlotValues {
  const isNew = typeof source === 'string';
  const {
    title = '',
    description = '',
    communityId = null,
    places = 2,
    checkinEnabled = true,
  } = isNew ? {} : source;
  const durationMs = isNew
    ? HOUR_MS
    : Date.parse(`${source.localEndsAt}:00Z`) - Date.parse(`${source.localStartsAt}:00Z`);
  return {
    title,
    description,
    communityId,
    places,
    checkinEnabled,
    ...createScheduleValues(source),
    endTime: '',
    durationMs,
    addsAnother: false,
  };
}

/** Keeps what the Masses of one weekend usually share. */
export function createNextSlotValues({
  date,
  communityId,
  places,
  checkinEnabled,
  repeatWeeklyUntil,
  addsAnother,
}: SlotValues): SlotValues {
  return { ...createSlotValues(date), communityId, places, checkinEnabled, repeatWeeklyUntil, addsAnother };
}

export function convertSlotValues(values: SlotValues): SeriesInput {
  return convertScheduleValues(resolveEndTime(values));
}
