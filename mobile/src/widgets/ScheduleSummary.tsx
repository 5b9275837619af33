import { formatLocalDate } from '@lucerna/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layoutStyles, radii } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';

interface ScheduleSummaryProps {
  localStartsAt: string;
  title?: string;
  subtitle: string;
  detail?: string;
  children?: ReactNode;
}

/** A date tile beside the description of a slot or an event, or above it if the text is large. */
export const ScheduleSummary = ({
  localStartsAt,
  title,
  subtitle,
  detail,
  children,
}: ScheduleSummaryProps): ReactElement => {
  const [weekday, day, month] = formatLocalDate(localStartsAt, 'EEE d MMM').toUpperCase().split(' ');
  const isTextLarge = useIsTextLarge();
  const captionVariant = isTextLarge ? 'label' : 'badge';

  return (
    <View style={isTextLarge ? layoutStyles.stack : layoutStyles.row}>
      <View
        accessible
        role="img"
        aria-label={formatLocalDate(localStartsAt)}
        style={[styles.dateTile, isTextLarge && styles.wideDateTile]}
      >
        <AppText variant={captionVariant} color="accent">
          {weekday}
        </AppText>
        <AppText variant="subheading" color="text" style={styles.dayNumber}>
          {day}
        </AppText>
        <AppText variant={captionVariant} color="accent">
          {month}
        </AppText>
      </View>
      <View style={!isTextLarge && layoutStyles.fill}>
        <AppText variant="title">{title}</AppText>
        <AppText>{subtitle}</AppText>
        <AppText variant="detail">{detail}</AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dateTile: {
    minWidth: 54,
    alignSelf: 'flex-start',
    alignItems: 'center',
    padding: 4,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.button,
  },
  wideDateTile: { flexDirection: 'row', gap: 10, paddingHorizontal: 12 },
  dayNumber: { lineHeight: 27 },
});
