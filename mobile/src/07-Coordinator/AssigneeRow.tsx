import {
  type Assignee,
  type AssignmentAction,
  ASSIGNMENT_ROUTES,
  isActionAvailable,
  type RosteredSlot,
} from '@lucerna/contract';
import type { ReactElement } from 'react';

import { formatCheckinTime, formatSlotName, getStatusLabel } from '../06-Serve/assignment-text';
import { useSendWrite } from '../store/use-send-write';
import { convertToSlotTime, formatRelativeDay } from '../utilities/dates';
import { useCurrentTime, useParishToday } from '../utilities/use-current-time';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { IconButton } from '../widgets/icon-buttons';
import { PersonRow } from '../widgets/rows';
import { type SheetContent, useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { useContactItems } from '../widgets/use-contact-items';

export const AssigneeRow = ({ assignee, slot }: { assignee: Assignee; slot: RosteredSlot }): ReactElement => {
  const { status, displayName, updatedAt, declineComment } = assignee;
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const listContactItems = useContactItems();
  const now = useCurrentTime();
  const today = useParishToday(slot.parishId);
  const params = { id: assignee.id };
  const { label, color } = getStatusLabel(assignee);
  const invitationAge =
    status === 'invited' && updatedAt ? formatRelativeDay(convertToSlotTime(updatedAt, slot), today) : null;
  const note = declineComment ?? formatCheckinTime({ ...assignee, slot }) ?? invitationAge;

  const isOffered = (action: AssignmentAction): boolean =>
    slot.isCoordinator && isActionAvailable(action, status, slot, now);

  const approveRequest = async (): Promise<void> => {
    await sendWrite(ASSIGNMENT_ROUTES.approveAssignment, { params });
    showToast(`${displayName} is confirmed`);
  };

  const confirmRevocation = (): void =>
    showSheet({
      title: `Remove ${displayName}?`,
      subtitle: formatSlotName(slot),
      message: 'They will be told and the place will open to others.',
      buttons: [
        {
          label: 'Remove from slot',
          onPress: () => sendWrite(ASSIGNMENT_ROUTES.revokeAssignment, { params }),
        },
      ],
    });

  const menuItems: SheetContent['menuItems'] = [
    ...listContactItems(assignee),
    isOffered('recordAttendance') && {
      icon: 'checkmark-done-outline',
      label: 'Record attendance',
      detail: 'They served, but did not scan the code.',
      onPress: () => sendWrite(ASSIGNMENT_ROUTES.recordAttendance, { params }),
    },
    isOffered('revoke') && {
      icon: 'person-remove-outline',
      label: 'Remove from slot',
      color: 'error',
      onPress: confirmRevocation,
    },
  ];

  return (
    <PersonRow
      displayName={displayName}
      accessory={
        <>
          {isOffered('approve') && (
            <Button variant="accent" label="Approve" objectName={displayName} onPress={approveRequest} />
          )}
          {menuItems.some(Boolean) && (
            <IconButton
              label={`Options for ${displayName}`}
              icon="ellipsis-horizontal"
              onPress={() =>
                showSheet({
                  title: displayName,
                  subtitle: label,
                  message: assignee.phone ? undefined : 'No phone number on their profile.',
                  menuItems,
                })
              }
            />
          )}
        </>
      }
    >
      <AppText variant="detail">
        <AppText variant="detail" color={color}>
          {label}
        </AppText>
        {note && ` · ${note}`}
      </AppText>
    </PersonRow>
  );
};
