import { addLocalDays, formatLocalDate } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useParishToday } from '../utilities/use-current-time';
import { AppText, SectionTitle } from '../widgets/AppText';
import { ResourceContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { PeriodStepper } from '../widgets/selectors';
import type { TabScreenProps } from '../types/routes';
import { CelebrationHeading, Reading, SaintCard } from './liturgy-widgets';
import { useLiturgyDay } from './use-liturgy-day';

const MAX_DAYS_AHEAD = 7;

export const PrayScreen = ({ navigation, route }: TabScreenProps<'Pray'>): ReactElement => {
  const today = useParishToday();
  const date = route.params?.date ?? today;
  const liturgyDay = useLiturgyDay(date);

  // Today is stored as no date, so that the screen follows the calendar past midnight.
  const selectDate = (selectedDate: string): void =>
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });

  return (
    <Screen
      title="Pray"
      action={
        date !== today && { label: 'Go to today', icon: 'today-outline', onPress: () => selectDate(today) }
      }
      toolbar={
        <PeriodStepper
          title={date === today ? `Today, ${formatLocalDate(date, 'MMMM d')}` : formatLocalDate(date)}
          unitName="day"
          isAtEnd={date >= addLocalDays(today, MAX_DAYS_AHEAD)}
          onStep={(direction) => selectDate(addLocalDays(date, direction))}
        />
      }
    >
      <ResourceContent key={date} resource={liturgyDay}>
        {(day) => (
          <>
            <CelebrationHeading day={day} />
            <Reading heading="First reading" citation={day.firstReadingRef} text={day.firstReading} />
            <Reading heading="Responsorial psalm" citation={day.psalmRef} text={day.psalm} />
            {day.secondReadingRef !== null && (
              <Reading heading="Second reading" citation={day.secondReadingRef} text={day.secondReading} />
            )}
            <Reading heading="Gospel" citation={day.gospelRef} text={day.gospel} />
            <AppText variant="detail">{day.translationCredit}</AppText>
            <SectionTitle>Saint of the day</SectionTitle>
            <SaintCard day={day} />
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
