import { addLocalDays, formatLocalDate, listWeeklyDates } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layoutStyles, radii, SCREEN_MARGIN } from '../theme';
import { getMonth, getMonthRange, getWeekdayIndex } from '../utilities/dates';
import { formatCount } from '../utilities/text';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from '../widgets/AppText';
import { PressTarget } from '../widgets/PressTarget';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface MonthGridProps {
  today: string;
  selectedDate: string;
  countEvents: (date: string) => number;
  onSelect: (date: string) => void;
}

export const MonthGrid = ({ today, selectedDate, countEvents, onSelect }: MonthGridProps): ReactElement => {
  const month = getMonth(selectedDate);
  const { from, to } = getMonthRange(month);
  const isTextLarge = useIsTextLarge();

  const renderDay = (date: string): ReactElement => {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;
    const eventCount = countEvents(date);
    return (
      <PressTarget
        key={date}
        role="radio"
        aria-checked={date === selectedDate}
        aria-label={formatLocalDate(date) + (eventCount > 0 ? `, ${formatCount(eventCount, 'event')}` : '')}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, date === selectedDate && styles.selectedDay]}
      >
        <AppText variant={isTextLarge ? 'label' : 'body'}>{formatLocalDate(date, 'd')}</AppText>
        <View style={[styles.marker, eventCount > 0 && styles.visibleMarker]} />
      </PressTarget>
    );
  };

  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="label" color="detail" isCentered style={layoutStyles.fill}>
            {initial}
          </AppText>
        ))}
      </View>
      {listWeeklyDates(addLocalDays(from, -getWeekdayIndex(from)), to).map((sunday) => (
        <View key={sunday} style={styles.week}>
          {WEEKDAY_INITIALS.map((_initial, index) => renderDay(addLocalDays(sunday, index)))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The grid takes most of the screen margin, so that seven targets fit a narrow phone.
  grid: { marginTop: 6, marginHorizontal: 4 - SCREEN_MARGIN },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.screen,
    borderRadius: radii.control,
  },
  today: { borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.primary },
  marker: { width: 6, height: 6, borderRadius: 3 },
  visibleMarker: { backgroundColor: colors.accent },
});
