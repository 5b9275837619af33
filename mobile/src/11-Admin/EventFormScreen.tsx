import {
  EVENT_ROUTES,
  formatLocalDateTime,
  type ParishDetail,
  type ParishEvent,
  type SeriesScope,
} from '@lucerna/contract';
import type { ReactElement } from 'react';

import { EVENT_TYPE_OPTIONS } from '../09-Calendar/calendar-widgets';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { pickChangedFields } from '../utilities/pick-changed-fields';
import { useParishToday } from '../utilities/use-current-time';
import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import { FormScreen } from '../widgets/form/FormScreen';
import {
  convertScheduleValues,
  createCommunityField,
  createScheduleValues,
  REPETITION_FIELDS,
  type ScheduleValues,
  TIME_FIELDS,
} from '../widgets/form/schedule-fields';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { useFormMembership } from './use-form-membership';

type EventValues = ScheduleValues &
  Pick<ParishEvent, 'title' | 'type' | 'place' | 'description' | 'communityId'>;

function createEventFields({ communities }: ParishDetail, isNew: boolean): FieldDescriptor<EventValues>[] {
  return [
    { name: 'title', label: 'Title', type: 'text' },
    { name: 'type', label: 'Type', type: 'choice', options: EVENT_TYPE_OPTIONS },
    ...TIME_FIELDS,
    { name: 'endDate', label: 'Last day (for an event of several days)', type: 'date', isClearable: true },
    { name: 'place', label: 'Place (optional)', type: 'text' },
    createCommunityField(communities),
    { name: 'description', label: 'Description (optional)', type: 'multiline' },
    ...(isNew ? REPETITION_FIELDS : []),
  ];
}

export const EventFormScreen = ({ route }: StackScreenProps<'EventForm'>): ReactElement => {
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const today = useParishToday();
  const { event, initialDate = today } = route.params;
  const { parish } = useFormMembership(event?.parishId);
  const { title = '', type = 'celebration', place = '', description = '', communityId = null } = event ?? {};

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      fields={createEventFields(parish, !event)}
      defaultValues={{
        title,
        type,
        place,
        description,
        communityId,
        ...createScheduleValues(event ?? initialDate),
      }}
      schema={EVENT_ROUTES.createEvent.body}
      convertValues={convertScheduleValues}
      submitLabel="Save"
      onSubmit={async (body, { idempotencyKey, closeForm }) => {
        const changedFields = pickChangedFields(body, event ?? {});
        if (Object.keys(changedFields).length === 0) {
          closeForm();
          return;
        }

        const saveEvent = async (scope: SeriesScope): Promise<void> => {
          if (event)
            await sendWrite(EVENT_ROUTES.updateEvent, {
              params: { id: event.id },
              query: { scope },
              body: changedFields,
            });
          else
            await sendWrite(
              EVENT_ROUTES.createEvent,
              { params: { id: parish.id }, body },
              { idempotencyKey },
            );
          closeForm();
          showToast('Event saved');
        };

        if (!event?.seriesId) return saveEvent('one');
        showSheet({
          title: `Change ${event.title}?`,
          subtitle: formatLocalDateTime(event.localStartsAt),
          message: 'This event repeats every week.',
          buttons: [
            { label: 'Change this event', onPress: () => saveEvent('one') },
            { label: 'Change this and following', onPress: () => saveEvent('following') },
          ],
        });
      }}
    />
  );
};
