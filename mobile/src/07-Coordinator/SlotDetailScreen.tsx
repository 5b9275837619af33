import {
  formatTimeRange,
  isActionAvailable,
  type RosteredSlot,
  type SeriesScope,
  SLOT_ROUTES,
} from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { useCurrentTime } from '../utilities/use-current-time';
import { AppText, SectionTitle } from '../widgets/AppText';
import { StatusBadge } from '../widgets/badges';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { ProgressBar } from '../widgets/ProgressBar';
import { ResourceContent } from '../widgets/resource-views';
import { ActionRow } from '../widgets/rows';
import { ScheduleSummary } from '../widgets/ScheduleSummary';
import { Screen } from '../widgets/Screen';
import { showToast } from '../widgets/toasts';
import { AssigneeRow } from './AssigneeRow';
import { formatStaffingSummary, getStaffingLabel } from './staffing';
import { useSlotChangeConfirmation } from './use-slot-change-confirmation';

const SlotOverview = ({ slot }: { slot: RosteredSlot }): ReactElement => {
  const staffingLabel = getStaffingLabel(slot, useCurrentTime());

  return (
    <Card>
      <ScheduleSummary
        localStartsAt={slot.localStartsAt}
        subtitle={formatTimeRange(slot)}
        detail={joinDetails(slot.communityName, slot.ministryName)}
      >
        <AppText variant="detail">{!slot.cancelledAt && formatStaffingSummary([slot])}</AppText>
      </ScheduleSummary>
      {slot.cancelledAt ? (
        <StatusBadge {...staffingLabel} />
      ) : (
        <ProgressBar fraction={1 - slot.remainingCapacity / slot.places} color={staffingLabel.color} />
      )}
      <AppText variant="detail">{slot.description}</AppText>
    </Card>
  );
};

export const SlotDetailScreen = ({ navigation, route }: StackScreenProps<'SlotDetail'>): ReactElement => {
  const { slotId } = route.params;
  const sendWrite = useSendWrite();
  const confirmSlotChange = useSlotChangeConfirmation();
  const now = useCurrentTime();
  const resource = useResource(SLOT_ROUTES.getSlot, { params: { id: slotId } });
  const editableSlot =
    resource.data?.isCoordinator && isActionAvailable('invite', null, resource.data, now)
      ? resource.data
      : undefined;

  const cancelSlot = async (scope: SeriesScope): Promise<void> => {
    await sendWrite(SLOT_ROUTES.cancelSlot, { params: { id: slotId }, query: { scope } });
    navigation.goBack();
    showToast(scope === 'one' ? 'Slot cancelled' : 'Slots cancelled');
  };

  const footer = editableSlot && (
    <>
      {editableSlot.remainingCapacity > 0 && (
        <Button
          icon="person-add-outline"
          label="Invite volunteers"
          onPress={() => navigation.navigate('Invite', { slotId })}
        />
      )}
      {editableSlot.isCheckinAvailable && (
        <Button
          variant="outline"
          icon="qr-code-outline"
          label="Show check-in code"
          onPress={() => navigation.navigate('CheckinCode', { slotId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={resource.data?.title}
      action={
        editableSlot && {
          label: 'Edit slot',
          icon: 'create-outline',
          onPress: () => navigation.navigate('SlotForm', { slot: editableSlot }),
        }
      }
      footer={footer}
    >
      <ResourceContent resource={resource}>
        {(slot) => (
          <>
            <SlotOverview slot={slot} />
            <View>
              <SectionTitle>Volunteers</SectionTitle>
              {slot.assignments.map((assignee) => (
                <AssigneeRow key={assignee.id} assignee={assignee} slot={slot} />
              ))}
            </View>
            <AppText color="detail">
              {slot.remainingCapacity === slot.places && 'Nobody is assigned.'}
            </AppText>
            {slot.isCoordinator && (
              <View>
                <SectionTitle>More</SectionTitle>
                <ActionRow
                  icon="time-outline"
                  label="History"
                  onPress={() => navigation.navigate('SlotHistory', { slotId })}
                />
                {editableSlot && (
                  <ActionRow
                    icon="trash-outline"
                    label="Cancel slot"
                    color="error"
                    onPress={() =>
                      confirmSlotChange({
                        slot,
                        verb: 'Cancel',
                        consequence: 'Assignments and reminders are removed. This can’t be undone.',
                        applyChange: cancelSlot,
                      })
                    }
                  />
                )}
              </View>
            )}
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
