import {
  countLocalDays,
  formatLocalDate,
  formatLocalTime,
  formatTimeRange,
  getTimePart,
  type ParishEvent,
} from '@lucerna/contract';
import { memo, type ReactElement } from 'react';

import { joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { Card } from '../widgets/Card';
import { ScheduleSummary } from '../widgets/ScheduleSummary';
import type { SelectOption } from '../widgets/selectors';

export const EVENT_TYPE_OPTIONS: SelectOption<ParishEvent['type']>[] = [
  { value: 'celebration', label: 'Celebration' },
  { value: 'meeting', label: 'Meeting' },
  { value: 'activity', label: 'Activity' },
];

export function formatEventTime(event: ParishEvent): string {
  const { localStartsAt, localEndsAt } = event;
  const isShorterThanDay =
    countLocalDays(localStartsAt, localEndsAt) <=
    (getTimePart(localEndsAt) < getTimePart(localStartsAt) ? 1 : 0);
  return isShorterThanDay
    ? formatTimeRange(event)
    : `${formatLocalTime(localStartsAt)} – ${formatLocalDate(localEndsAt, 'MMM d')}, ${formatLocalTime(localEndsAt)}`;
}

export const EventSummary = ({ event }: { event: ParishEvent }): ReactElement => (
  <ScheduleSummary
    localStartsAt={event.localStartsAt}
    title={event.title}
    subtitle={formatEventTime(event)}
    detail={joinDetails(
      EVENT_TYPE_OPTIONS.find(({ value }) => value === event.type)?.label,
      event.place || event.communityName,
    )}
  />
);

export const EventCard = memo(({ event }: { event: ParishEvent }): ReactElement => {
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <EventSummary event={event} />
    </Card>
  );
});
