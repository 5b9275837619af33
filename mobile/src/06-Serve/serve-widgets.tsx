import {
  formatTimeRange,
  isActionAvailable,
  LIVE_STATUSES,
  type OwnAssignment,
  ROSTERED_STATUSES,
  type RosteredSlot,
  type Slot,
} from '@lucerna/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreSelector } from '../store/store-hooks';
import { layoutStyles } from '../theme';
import { formatCount, joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useCurrentTime } from '../utilities/use-current-time';
import { AppText } from '../widgets/AppText';
import { StatusBadge } from '../widgets/badges';
import { Button, type ButtonProps } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { Icon } from '../widgets/Icon';
import { PressTarget } from '../widgets/PressTarget';
import { ScheduleSummary } from '../widgets/ScheduleSummary';
import {
  formatConflicts,
  formatSlotName,
  formatTeammates,
  formatTimingHint,
  getStatusLabel,
} from './assignment-text';
import { useAssignmentActions } from './use-assignment-actions';

interface AssignmentProps {
  assignment: OwnAssignment;
}

/** Names the parish only for a user who has several. */
export const SlotSummary = ({ slot, note }: { slot: Slot; note?: string | false }): ReactElement => {
  const parishName = useStoreSelector(({ account }) => {
    const memberships = account.user?.memberships ?? [];
    return (
      memberships.length > 1 && memberships.find(({ parishId }) => parishId === slot.parishId)?.parish.name
    );
  });

  return (
    <ScheduleSummary
      localStartsAt={slot.localStartsAt}
      title={slot.title}
      subtitle={joinDetails(formatTimeRange(slot), slot.ministryName)}
      detail={joinDetails(parishName, slot.communityName, note)}
    />
  );
};

export const OpenSlotCard = memo(({ slot }: { slot: RosteredSlot }): ReactElement => {
  const { takeSlot } = useAssignmentActions();
  const { remainingCapacity } = slot;

  return (
    <Card>
      <SlotSummary slot={slot} note={slot.requiresApproval && 'needs approval'} />
      <AppText variant="detail">{slot.description}</AppText>
      <View style={layoutStyles.wrappingRow}>
        <AppText color={remainingCapacity > 1 ? 'text' : 'warning'} style={styles.capacity}>
          {remainingCapacity > 0 ? `${formatCount(remainingCapacity, 'place')} left` : 'No places left'}
        </AppText>
        <Button
          variant={remainingCapacity > 0 ? 'primary' : 'outline'}
          label="Take"
          objectName={formatSlotName(slot)}
          isFlexible
          onPress={() => takeSlot(slot)}
        />
      </View>
    </Card>
  );
});

export const AssignmentStatusLine = ({ assignment }: AssignmentProps): ReactElement => (
  <View style={layoutStyles.wrappingRow}>
    <StatusBadge {...getStatusLabel(assignment)} />
    <AppText variant="detail" style={layoutStyles.shrink}>
      {formatTimingHint(assignment, useCurrentTime())}
    </AppText>
  </View>
);

export const OverlapWarning = ({ assignment: { conflicts } }: AssignmentProps): ReactElement | null =>
  conflicts.length > 0 ? (
    <View style={[layoutStyles.row, styles.warning]}>
      <Icon name="warning-outline" size={16} color="warning" />
      <AppText
        variant="detail"
        color="warning"
        style={layoutStyles.fill}
      >{`Overlaps ${formatConflicts(conflicts)}`}</AppText>
    </View>
  ) : null;

/** The buttons of a live assignment follow its status alone, so a wrong device clock hides none of them. */
export const AssignmentButtons = ({ assignment }: AssignmentProps): ReactElement | null => {
  const { status, slot, declineReasonCode } = assignment;
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const { takeSlot, confirmInvitation, declineAssignment } = useAssignmentActions();

  const buttons: ButtonProps[] = [];
  if (LIVE_STATUSES.includes(status)) {
    buttons.push({
      variant: 'outline',
      label: status === 'open-taken-pending' ? 'Withdraw' : 'Decline',
      onPress: () => declineAssignment(assignment),
    });
  }
  if (status === 'invited') buttons.push({ label: 'Confirm', onPress: () => confirmInvitation(assignment) });
  const isOnRoster = status === 'confirmed' || (status === 'checked_in' && now <= Date.parse(slot.endsAt));
  if (isOnRoster && slot.isCheckinAvailable) {
    const variant = isActionAvailable('checkIn', status, slot, now) ? 'primary' : 'outline';
    buttons.push({
      variant: status === 'confirmed' ? variant : 'link',
      icon: 'qr-code-outline',
      label: status === 'confirmed' ? 'Check in' : 'Check in again',
      onPress: () => navigation.navigate('CheckinScanner'),
    });
  }
  if (declineReasonCode === 'user' && isActionAvailable('take', status, slot, now))
    buttons.push({ label: 'Take again', onPress: () => takeSlot(slot) });

  return buttons.length > 0 ? (
    <View style={layoutStyles.wrappingRow}>
      {buttons.map((button) => (
        <Button key={button.label} objectName={formatSlotName(slot)} isFlexible {...button} />
      ))}
    </View>
  ) : null;
};

export const AssignmentCard = memo(({ assignment }: AssignmentProps): ReactElement => {
  const navigation = useAppNavigation();

  return (
    <Card>
      <PressTarget
        accessibilityHint="Shows the details"
        onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
      >
        <SlotSummary slot={assignment.slot} note={formatTeammates(assignment.teammateNames)} />
      </PressTarget>
      {ROSTERED_STATUSES.includes(assignment.status) && <AssignmentStatusLine assignment={assignment} />}
      <OverlapWarning assignment={assignment} />
      <AssignmentButtons assignment={assignment} />
    </Card>
  );
});

const styles = StyleSheet.create({
  capacity: { flexGrow: 1, minWidth: 124 },
  warning: { gap: 4 },
});
