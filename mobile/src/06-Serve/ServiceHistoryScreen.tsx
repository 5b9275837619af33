import { ASSIGNMENT_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { usePagedResource } from '../store/use-resource';
import { formatMonth } from '../utilities/dates';
import { Card } from '../widgets/Card';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { formatTeammates } from './assignment-text';
import { AssignmentStatusLine, SlotSummary } from './serve-widgets';

export const ServiceHistoryScreen = (): ReactElement => (
  <Screen title="Past service">
    <SectionedList
      resource={usePagedResource(ASSIGNMENT_ROUTES.listAssignments, { query: { view: 'history' } })}
      getItemKey={({ id }) => id}
      getSectionTitle={({ slot }) => formatMonth(slot.localStartsAt)}
      renderItem={(assignment) => (
        <Card>
          <SlotSummary slot={assignment.slot} note={formatTeammates(assignment.teammateNames)} />
          <AssignmentStatusLine assignment={assignment} />
        </Card>
      )}
      emptyState={{
        icon: 'time-outline',
        title: 'No past service yet',
        message: 'Your slots will appear here after they end.',
      }}
    />
  </Screen>
);
