import {
  ASSIGNMENT_ROUTES,
  type DeclineReasonCode,
  formatLocalInterval,
  type OwnAssignment,
} from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isAccessFailure } from '../store/request-error';
import { useMembership } from '../store/store-hooks';
import { type Resource, useResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { Card } from '../widgets/Card';
import { ResourceContent } from '../widgets/resource-views';
import { InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useStoredAssignment } from './assignment-queries';
import { AssignmentButtons, AssignmentStatusLine, OverlapWarning, SlotSummary } from './serve-widgets';

const DECLINE_EXPLANATIONS: Record<DeclineReasonCode, string> = {
  user: 'You gave up this place, so you are not expected.',
  coordinator: 'The coordinator took you off this slot, so you are not expected.',
  slot_cancelled: 'This slot was cancelled, so you are not expected.',
  membership_ended: 'You are not expected, because your membership of the ministry ended.',
  expired: 'This slot ended before your place was confirmed.',
};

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
            {assignment.declineReasonCode && (
              <Card outlineColor="warning">
                <AppText variant="input">{DECLINE_EXPLANATIONS[assignment.declineReasonCode]}</AppText>
              </Card>
            )}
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
