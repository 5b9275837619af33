import { MAX_SLOT_PLACES, type ParishDetail, type Slot } from '@lucerna/contract';

import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import {
  createCommunityField,
  createScheduleValues,
  type ScheduleValues,
  TIME_FIELDS,
} from '../widgets/form/schedule-fields';

type SlotValues = ScheduleValues &
  Pick<Slot, 'title' | 'description' | 'communityId' | 'places' | 'checkinEnabled'>;

export function createSlotFields({ communities, modules }: ParishDetail): FieldDescriptor<SlotValues>[] {
  return [
    { name: 'title', label: 'Title', type: 'text', hint: 'For example, Sunday Mass.' },
    ...TIME_FIELDS,
    { name: 'places', label: 'Places', type: 'stepper', min: 1, max: MAX_SLOT_PLACES },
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

/** `source` is the slot to edit, or the date of a new one. */
export function createSlotValues(source: Slot | string): SlotValues {
  const {
    title = '',
    description = '',
    communityId = null,
    places = 2,
    checkinEnabled = true,
  } = typeof source === 'string' ? {} : source;
  return { title, description, communityId, places, checkinEnabled, ...createScheduleValues(source) };
}
