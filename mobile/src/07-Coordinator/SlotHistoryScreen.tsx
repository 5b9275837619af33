import {
  type AssignmentAction,
  formatLocalDate,
  formatLocalTime,
  SLOT_ROUTES,
  type SlotHistoryEntry,
} from '@lucerna/contract';
import type { ReactElement } from 'react';

import { usePagedResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { PersonRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';

const ACTION_LABELS: Record<AssignmentAction, string> = {
  take: 'Took a place',
  invite: 'Invited',
  confirm: 'Confirmed',
  approve: 'Approved',
  decline: 'Declined',
  revoke: 'Removed',
  cancelSlot: 'Slot cancelled',
  endMembership: 'Membership ended',
  checkIn: 'Checked in',
  expire: 'Not answered in time',
  markMissed: 'No check-in recorded',
  recordAttendance: 'Attendance recorded',
};

function describeEntry({ action, newStatus, actorName, displayName }: SlotHistoryEntry): string {
  const label = newStatus === 'open-taken-pending' ? 'Asked to serve' : ACTION_LABELS[action];
  return actorName && actorName !== displayName ? `${label} by ${actorName}` : label;
}

export const SlotHistoryScreen = ({ route }: StackScreenProps<'SlotHistory'>): ReactElement => (
  <Screen title="History">
    <SectionedList
      resource={usePagedResource(SLOT_ROUTES.listSlotHistory, {
        params: { id: route.params.slotId },
        query: {},
      })}
      itemLayout="rows"
      getItemKey={({ id }) => String(id)}
      getSectionTitle={({ localCreatedAt }) => formatLocalDate(localCreatedAt)}
      renderItem={(entry) => (
        <PersonRow displayName={entry.displayName}>
          <AppText variant="detail">
            {joinDetails(describeEntry(entry), formatLocalTime(entry.localCreatedAt))}
          </AppText>
        </PersonRow>
      )}
      emptyState={{
        icon: 'time-outline',
        title: 'Nothing has happened yet',
        message: 'Invitations, answers and check-ins will appear here.',
      }}
    />
  </Screen>
);
