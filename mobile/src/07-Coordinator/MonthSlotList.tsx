import {
  formatLocalDate,
  formatLocalTime,
  isActionAvailable,
  type Page,
  type RosteredSlot,
} from '@lucerna/contract';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedResource } from '../store/use-resource';
import { layoutStyles } from '../theme';
import { formatCount, joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useCurrentTime } from '../utilities/use-current-time';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { ProgressBar } from '../widgets/ProgressBar';
import { Chevron } from '../widgets/rows';
import { SectionedList } from '../widgets/SectionedList';
import { formatStaffingSummary, getStaffingLabel, listAssigneeNames } from './staffing';

const StaffingCard = memo(({ slot }: { slot: RosteredSlot }): ReactElement => {
  const navigation = useAppNavigation();
  const { label, color } = getStaffingLabel(slot, useCurrentTime());
  const isTextLarge = useIsTextLarge();

  return (
    <Card onPress={() => navigation.navigate('SlotDetail', { slotId: slot.id })}>
      <View style={layoutStyles.wrappingRow}>
        <View style={[styles.slotText, isTextLarge && styles.wideSlotText]}>
          <AppText variant="title">{slot.title}</AppText>
          <AppText variant="detail">
            {joinDetails(formatLocalTime(slot.localStartsAt), slot.communityName)}
          </AppText>
        </View>
        <View style={[layoutStyles.row, styles.status]}>
          <AppText variant="detail" color={color} style={layoutStyles.shrink}>
            {label}
          </AppText>
          <Chevron />
        </View>
      </View>
      <ProgressBar fraction={1 - slot.remainingCapacity / slot.places} color={color} />
      <AppText variant="detail">{listAssigneeNames(slot, { marksAbsence: true }).join(', ')}</AppText>
    </Card>
  );
});

interface MonthSlotListProps {
  slots: PagedResource<Page<RosteredSlot>>;
  month: string;
  today: string;
}

export const MonthSlotList = ({ slots, month, today }: MonthSlotListProps): ReactElement => {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const monthSlots = slots.data?.items ?? [];
  const upcomingSlots = monthSlots.filter(({ localEndsAt }) => localEndsAt >= today);
  const visibleSlots = showsEarlierDays || upcomingSlots.length === 0 ? monthSlots : upcomingSlots;
  const hiddenCount = monthSlots.length - visibleSlots.length;
  const unfilledSlot = monthSlots.find(
    (slot) => slot.remainingCapacity > 0 && isActionAvailable('invite', null, slot, now),
  );

  return (
    <SectionedList
      key={month}
      resource={slots}
      items={visibleSlots}
      getItemKey={({ id }) => id}
      getSectionTitle={({ localStartsAt }) => formatLocalDate(localStartsAt)}
      renderItem={(slot) => <StaffingCard slot={slot} />}
      header={
        <View>
          <AppText variant="detail" isCentered>
            {monthSlots.length > 0 && !slots.hasNextPage && formatStaffingSummary(monthSlots)}
          </AppText>
          <View style={styles.links}>
            {hiddenCount > 0 && (
              <Button
                variant="link"
                label={`Show ${formatCount(hiddenCount, 'earlier slot')}`}
                onPress={() => setShowsEarlierDays(true)}
              />
            )}
            {unfilledSlot && (
              <Button
                variant="link"
                icon="person-add-outline"
                label="Fill open places"
                onPress={() => navigation.navigate('Invite', { slotId: unfilledSlot.id })}
              />
            )}
          </View>
        </View>
      }
      emptyState={{
        icon: 'calendar-outline',
        title: 'No slots this month',
        message: 'Tap + to add one, or a weekly series.',
      }}
    />
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 16 },
  // The gap keeps the label left of the floating button.
  status: { gap: 28, maxWidth: '100%' },
  slotText: { flexGrow: 1, flexBasis: 130 },
  wideSlotText: { flexBasis: '100%' },
});
