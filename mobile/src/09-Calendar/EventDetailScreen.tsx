import {
  EVENT_ROUTES,
  formatLocalDate,
  formatLocalDateTime,
  MINUTE_MS,
  type ParishEvent,
  REMINDER_ROUTES,
  type SeriesScope,
} from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMembership } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { formatCount } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useCurrentTime } from '../utilities/use-current-time';
import { SectionTitle } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { ResourceContent } from '../widgets/resource-views';
import { ActionRow, InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { EventSummary, formatEventTime } from './calendar-widgets';

const REMINDER_LEAD_MINUTES = [15, 60, 24 * 60];

function formatLeadTime(minutes: number): string {
  if (minutes % 1440 === 0) return `${formatCount(minutes / 1440, 'day')} before`;
  return `${minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute')} before`;
}

const ReminderButton = ({ event }: { event: ParishEvent }): ReactElement | null => {
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const now = useCurrentTime();
  const params = { id: event.id };
  const leadOptions = REMINDER_LEAD_MINUTES.filter(
    (minutes) => Date.parse(event.startsAt) - minutes * MINUTE_MS > now,
  );

  const chooseLeadTime = (): void =>
    showSheet({
      title: 'Remind me',
      subtitle: event.title,
      menuItems: leadOptions.map((leadMinutes) => ({
        icon: 'alarm-outline',
        label: formatLeadTime(leadMinutes),
        onPress: () => sendWrite(REMINDER_ROUTES.setEventReminder, { params, body: { leadMinutes } }),
      })),
    });

  if (event.reminderLeadMinutes !== null)
    return (
      <Button
        variant="outline"
        label="Remove reminder"
        onPress={() => sendWrite(REMINDER_ROUTES.deleteEventReminder, { params })}
      />
    );
  return leadOptions.length > 0 ? (
    <Button icon="alarm-outline" label="Add reminder" onPress={chooseLeadTime} />
  ) : null;
};

const AdminActions = ({ event }: { event: ParishEvent }): ReactElement => {
  const navigation = useAppNavigation();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();

  const deleteEvent = async (scope: SeriesScope): Promise<void> => {
    await sendWrite(EVENT_ROUTES.deleteEvent, { params: { id: event.id }, query: { scope } });
    navigation.goBack();
    showToast(scope === 'one' ? 'Event deleted' : 'Events deleted');
  };

  const confirmDeletion = (): void =>
    showSheet({
      title: `Delete ${event.title}?`,
      subtitle: formatLocalDateTime(event.localStartsAt),
      message: 'It will leave the calendar, with everyone’s reminders for it.',
      buttons: [
        { label: 'Delete this event', onPress: () => deleteEvent('one') },
        ...(event.seriesId
          ? [{ label: 'Delete this and following', onPress: () => deleteEvent('following') }]
          : []),
      ],
    });

  return (
    <View>
      <SectionTitle>Administration</SectionTitle>
      <ActionRow
        icon="create-outline"
        label="Edit event"
        onPress={() => navigation.navigate('EventForm', { event })}
      />
      <ActionRow icon="trash-outline" label="Delete event" color="error" onPress={confirmDeletion} />
    </View>
  );
};

export const EventDetailScreen = ({ route }: StackScreenProps<'EventDetail'>): ReactElement => {
  const resource = useResource(EVENT_ROUTES.getEvent, { params: { id: route.params.eventId } });
  const { role } = useMembership(resource.data?.parishId);

  return (
    <Screen title="Event" footer={resource.data && <ReminderButton event={resource.data} />}>
      <ResourceContent resource={resource}>
        {(event) => (
          <>
            <Card>
              <EventSummary event={event} />
            </Card>
            <View>
              <InfoRow
                icon="time-outline"
                label="When"
                value={`${formatLocalDate(event.localStartsAt, 'EEEE, MMMM d, yyyy')}\n${formatEventTime(event)}`}
              />
              <InfoRow icon="location-outline" label="Where" value={event.place} />
              <InfoRow icon="home-outline" label="Community" value={event.communityName} />
              <InfoRow icon="document-text-outline" label="Details" value={event.description} />
              <InfoRow
                icon="alarm-outline"
                label="Your reminder"
                value={event.reminderLeadMinutes === null ? null : formatLeadTime(event.reminderLeadMinutes)}
              />
            </View>
            {role === 'admin' && <AdminActions event={event} />}
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
