import { ASSIGNMENT_ROUTES, formatLocalInterval, type OwnAssignment } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isAccessFailure } from '../store/request-error';
import { useMembership } from '../store/store-hooks';
import { type Resource, useResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { Card } from '../widgets/Card';
import { ResourceContent } from '../widgets/resource-views';
import { InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useStoredAssignment } from './assignment-queries';
import { AssignmentButtons, AssignmentStatusLine, OverlapWarning, SlotSummary } from './serve-widgets';

export const AssignmentDetailScreen = ({ route }: StackScreenProps<'AssignmentDetail'>): ReactElement => {
  const { assignmentId } = route.params;
  const detail = useResource(ASSIGNMENT_ROUTES.getAssignment, { params: { id: assignmentId } });
  // A reminder can open this screen with no connection.
  const storedAssignment = useStoredAssignment(assignmentId);
  const resource: Resource<OwnAssignment> =
    detail.data || isAccessFailure(detail.failure) ? detail : { ...detail, ...storedAssignment };
  const { parish } = useMembership(resource.data?.slot.parishId);
  const community = parish.communities.find(({ id }) => id === resource.data?.slot.communityId);

  return (
    <Screen
      title={resource.data?.status === 'invited' ? 'Invitation' : 'Assignment'}
      footer={resource.data && <AssignmentButtons assignment={resource.data} />}
    >
      <ResourceContent resource={resource}>
        {(assignment) => (
          <>
            <Card>
              <SlotSummary slot={assignment.slot} />
              <AssignmentStatusLine assignment={assignment} />
              <OverlapWarning assignment={assignment} />
            </Card>
            <View>
              <InfoRow icon="time-outline" label="When" value={formatLocalInterval(assignment.slot)} />
              <InfoRow
                icon="location-outline"
                label="Where"
                value={joinDetails(community?.name ?? parish.name, community?.address)}
              />
              <InfoRow icon="document-text-outline" label="Details" value={assignment.slot.description} />
              <InfoRow
                icon="people-outline"
                label="Serving with you"
                value={assignment.teammateNames.join(', ')}
              />
              <InfoRow
                icon="person-outline"
                label="Coordinator"
                value={detail.data?.coordinatorNames.join(', ')}
              />
            </View>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
