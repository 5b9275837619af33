import {
  EVENT_ROUTES,
  formatLocalDate,
  getDatePart,
  MAX_PAGE_SIZE,
  type ParishEvent,
  type UserMembership,
} from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useMembership } from '../store/store-hooks';
import { usePagedResource } from '../store/use-resource';
import {
  formatMonth,
  formatUpcomingPeriod,
  getAdjacentMonth,
  getMonth,
  getMonthRange,
} from '../utilities/dates';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useParishToday } from '../utilities/use-current-time';
import { createCommunityOptions } from '../widgets/form/schedule-fields';
import { FloatingAddButton } from '../widgets/icon-buttons';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { ChipRow, ChoiceChips, PeriodStepper, SegmentedControl } from '../widgets/selectors';
import { EVENT_TYPE_OPTIONS, EventCard } from './calendar-widgets';
import { MonthGrid } from './MonthGrid';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'month', label: 'Month' },
] as const;

interface EventFilters {
  type: ParishEvent['type'] | null;
  communityId: string | null;
}

const ParishCalendar = ({ membership: { parish, role } }: { membership: UserMembership }): ReactElement => {
  const navigation = useAppNavigation();
  const today = useParishToday();
  const [view, setView] = useState<'list' | 'month'>('list');
  const [selectedDate, setSelectedDate] = useState(today);
  // Null while the filter chips are hidden.
  const [filters, setFilters] = useState<EventFilters | null>(null);
  const month = getMonth(selectedDate);
  const isMonthView = view === 'month';

  const query = {
    type: filters?.type ?? undefined,
    communityId: filters?.communityId ?? undefined,
    ...(isMonthView && { ...getMonthRange(month), limit: MAX_PAGE_SIZE }),
  };
  const events = usePagedResource(
    EVENT_ROUTES.listEvents,
    { params: { id: parish.id }, query },
    { loadsAllPages: isMonthView },
  );

  const listEventsOn = (date: string): ParishEvent[] =>
    events.data?.items.filter(
      ({ localStartsAt, localEndsAt }) => getDatePart(localStartsAt) <= date && localEndsAt > `${date}T00:00`,
    ) ?? [];
  const toggleFilters = (): void => setFilters(filters ? null : { type: null, communityId: null });

  const stepMonth = (direction: 1 | -1): void => {
    const adjacentMonth = getAdjacentMonth(month, direction);
    setSelectedDate(adjacentMonth === getMonth(today) ? today : `${adjacentMonth}-01`);
  };

  const getEmptyMessage = (): string => {
    if (isMonthView) return 'Days with events have a dot. Tap one to see them.';
    return query.type || query.communityId
      ? 'No event matches these filters.'
      : 'Celebrations, meetings and activities will appear here.';
  };

  return (
    <Screen
      title="Calendar"
      action={{
        label: filters ? 'Remove filters' : 'Filter events',
        icon: filters ? 'funnel' : 'funnel-outline',
        onPress: toggleFilters,
      }}
      toolbar={
        <>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          {isMonthView && <PeriodStepper title={formatMonth(month)} unitName="month" onStep={stepMonth} />}
        </>
      }
    >
      <SectionedList
        key={view}
        resource={events}
        items={isMonthView ? listEventsOn(selectedDate) : undefined}
        getItemKey={({ id }) => id}
        getSectionTitle={({ localStartsAt }) =>
          isMonthView ? formatLocalDate(selectedDate) : formatUpcomingPeriod(localStartsAt, today)
        }
        renderItem={(event) => <EventCard event={event} />}
        header={
          <View>
            {filters && (
              <ChipRow>
                <ChoiceChips
                  options={[{ value: null, label: 'All' }, ...EVENT_TYPE_OPTIONS]}
                  value={filters.type}
                  onChange={(type) => setFilters({ ...filters, type })}
                />
              </ChipRow>
            )}
            {filters && parish.communities.length > 0 && (
              <ChipRow>
                <ChoiceChips
                  options={createCommunityOptions(parish.communities, 'Anywhere')}
                  value={filters.communityId}
                  onChange={(communityId) => setFilters({ ...filters, communityId })}
                />
              </ChipRow>
            )}
            {isMonthView && (
              <MonthGrid
                today={today}
                selectedDate={selectedDate}
                countEvents={(date) => listEventsOn(date).length}
                onSelect={setSelectedDate}
              />
            )}
          </View>
        }
        emptyState={{
          icon: 'calendar-outline',
          title: 'Nothing scheduled',
          message: getEmptyMessage(),
        }}
      />
      {role === 'admin' && (
        <FloatingAddButton
          label="Add event"
          onPress={() =>
            navigation.navigate('EventForm', { initialDate: isMonthView ? selectedDate : today })
          }
        />
      )}
    </Screen>
  );
};

export const CalendarScreen = (): ReactElement => {
  const membership = useMembership();
  return <ParishCalendar key={membership.parishId} membership={membership} />;
};
