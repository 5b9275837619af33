import { formatLocalDate } from '@lucerna/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layoutStyles, radii } from '../theme';
import { AppText } from './AppText';

interface ScheduleSummaryProps {
  localStartsAt: string;
  title?: string;
  subtitle: string;
  detail?: string;
  children?: ReactNode;
}

/** A date tile beside the description of a slot or an event. */
export const ScheduleSummary = ({
  localStartsAt,
  title,
  subtitle,
  detail,
  children,
}: ScheduleSummaryProps): ReactElement => {
  const [weekday, day, month] = formatLocalDate(localStartsAt, 'EEE d MMM').toUpperCase().split(' ');

  return (
    <View style={[layoutStyles.row, styles.summary]}>
      <View accessible role="img" aria-label={formatLocalDate(localStartsAt)} style={styles.dateTile}>
        <AppText variant="badge" color="accent">
          {weekday}
        </AppText>
        <AppText variant="subheading" color="text" style={styles.dayNumber}>
          {day}
        </AppText>
        <AppText variant="badge" color="accent">
          {month}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="title">{title}</AppText>
        <AppText>{subtitle}</AppText>
        <AppText variant="detail">{detail}</AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  dateTile: {
    minWidth: 54,
    alignItems: 'center',
    padding: 4,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.button,
  },
  dayNumber: { lineHeight: 27 },
});
