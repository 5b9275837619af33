import type { ReactElement } from 'react';

import { formatUpcomingPeriod } from '../utilities/dates';
import { useParishToday } from '../utilities/use-current-time';
import { Button } from '../widgets/Button';
import { SectionedList } from '../widgets/SectionedList';
import { listInvitations, useAssignments } from './assignment-queries';
import { AssignmentCard } from './serve-widgets';
import { useAssignmentActions } from './use-assignment-actions';

export const RosterList = ({ onBrowse }: { onBrowse: () => void }): ReactElement => {
  const today = useParishToday();

  return (
    <SectionedList
      resource={useAssignments('roster')}
      getItemKey={({ id }) => id}
      getSectionTitle={({ slot }) => formatUpcomingPeriod(slot.localStartsAt, today)}
      renderItem={(assignment) => <AssignmentCard assignment={assignment} />}
      emptyState={{
        icon: 'calendar-clear-outline',
        title: 'Nothing on your roster',
        message: 'Slots that you take or confirm will appear here.',
        action: { label: 'See open positions', onPress: onBrowse },
      }}
    />
  );
};

export const PendingList = (): ReactElement => {
  const { confirmInvitations } = useAssignmentActions();
  const pending = useAssignments('pending');
  const invitations = listInvitations(pending.data);

  return (
    <SectionedList
      resource={pending}
      getItemKey={({ id }) => id}
      getSectionTitle={({ status }) => (status === 'invited' ? 'Invitations' : 'Waiting for approval')}
      renderSectionAction={({ status }) =>
        status === 'invited' &&
        invitations.length > 1 && (
          <Button variant="link" label="Confirm all" onPress={() => confirmInvitations(invitations)} />
        )
      }
      renderItem={(assignment) => <AssignmentCard assignment={assignment} />}
      emptyState={{
        icon: 'mail-open-outline',
        title: 'Nothing to answer',
        message: 'Invitations from your coordinator will appear here.',
      }}
    />
  );
};
