import { ASSIGNMENT_ROUTES, formatLocalDateTime, type OwnAssignment, type Slot } from '@lucerna/contract';

import { getRequestFailure } from '../store/request-error';
import { useSendWrite } from '../store/use-send-write';
import { formatCount } from '../utilities/text';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { formatConflicts, formatSlotName } from './assignment-text';

type CommitmentRoute = (typeof ASSIGNMENT_ROUTES)['takeSlot' | 'confirmAssignment'];

interface AssignmentActions {
  takeSlot: (slot: Slot) => Promise<void>;
  confirmInvitation: (assignment: OwnAssignment) => Promise<void>;
  confirmInvitations: (assignments: OwnAssignment[]) => Promise<void>;
  /** Asks for confirmation, then declines the assignment or withdraws the request. */
  declineAssignment: (assignment: OwnAssignment) => void;
}

export function useAssignmentActions(): AssignmentActions {
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();

  const commitToSlot = async (
    route: CommitmentRoute,
    id: string,
    slot: Slot,
    overrideLabel: string,
  ): Promise<void> => {
    const sendCommitment = async (allowOverlap: boolean): Promise<void> => {
      const { status } = await sendWrite(
        route,
        { params: { id }, body: { allowOverlap, expectedStartsAt: slot.startsAt } },
        { shiftsLayout: true },
      );
      showToast(
        status === 'open-taken-pending'
          ? 'Request sent. It is under Pending until the coordinator approves it'
          : `You’re serving: ${formatSlotName(slot)}`,
      );
    };

    await sendCommitment(false).catch((error: unknown) => {
      const { status, conflicts, message } = getRequestFailure(error);
      // The server may have committed, and the refetch then removes the card from its list.
      if (status === 'timeout') {
        showToast(
          message,
          'error',
          'Your answer may still have been saved. Look under My roster and Pending.',
        );
        return;
      }
      if (!conflicts) throw error;
      showSheet({
        title: message,
        subtitle: formatSlotName(slot),
        message: `This overlaps ${formatConflicts(conflicts)}.`,
        buttons: [{ label: overrideLabel, onPress: () => sendCommitment(true) }],
      });
    });
  };

  return {
    takeSlot: (slot) => commitToSlot(ASSIGNMENT_ROUTES.takeSlot, slot.id, slot, 'Take anyway'),
    confirmInvitation: ({ id, slot }) =>
      commitToSlot(ASSIGNMENT_ROUTES.confirmAssignment, id, slot, 'Confirm anyway'),

    async confirmInvitations(assignments) {
      let confirmedCount = 0;
      for (const { id, slot } of assignments) {
        try {
          await sendWrite(ASSIGNMENT_ROUTES.confirmAssignment, {
            params: { id },
            body: { expectedStartsAt: slot.startsAt },
          });
          confirmedCount += 1;
        } catch (error) {
          // An overlapping, moved or withdrawn invitation does not stop the others.
          if (getRequestFailure(error).status !== 409) throw error;
        }
      }
      if (confirmedCount === assignments.length)
        showToast(`${formatCount(confirmedCount, 'invitation')} confirmed`);
      else
        showToast(
          `${confirmedCount} of ${assignments.length} confirmed`,
          'error',
          'The rest overlap or have changed, so please answer them one by one.',
        );
    },

    declineAssignment({ id, status, slot }) {
      const isRequest = status === 'open-taken-pending';
      const sendDecline = async (comment: string): Promise<void> => {
        await sendWrite(ASSIGNMENT_ROUTES.declineAssignment, { params: { id }, body: { comment } });
        showToast(isRequest ? 'Request withdrawn' : 'Declined. Thank you for letting us know');
      };
      showSheet({
        title: isRequest ? `Withdraw from ${slot.title}?` : `Decline ${slot.title}?`,
        subtitle: formatLocalDateTime(slot.localStartsAt),
        message: 'Your coordinator will be told and the place will open to others.',
        commentLabel: 'Reason (optional, only coordinators see it)',
        buttons: [{ label: isRequest ? 'Withdraw' : 'Decline', onPress: sendDecline }],
      });
    },
  };
}
