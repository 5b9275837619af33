import { MAX_SLOT_PLACES, type ParishDetail, type Slot } from '@lucerna/contract';

import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import {
  createCommunityField,
  createScheduleValues,
  REPETITION_FIELDS,
  type ScheduleValues,
  TIME_FIELDS,
} from '../widgets/form/schedule-fields';

interface SlotValues
  extends ScheduleValues, Pick<Slot, 'title' | 'description' | 'communityId' | 'places' | 'checkinEnabled'> {
  addsAnother: boolean;
}

export function createSlotFields({ communities, modules }: ParishDetail): FieldDescriptor<SlotValues>[] {
  return [
    { name: 'title', label: 'Title', type: 'text', hint: 'For example, Sunday Mass.' },
    ...TIME_FIELDS,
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
  const {
    title = '',
    description = '',
    communityId = null,
    places = 2,
    checkinEnabled = true,
  } = typeof source === 'string' ? {} : source;
  return {
    title,
    description,
    communityId,
    places,
    checkinEnabled,
    ...createScheduleValues(source),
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
