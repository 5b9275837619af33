import { formatLocalDate, type Milestone, MILESTONE_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMembership } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import { convertToDeviceTime } from '../utilities/dates';
import { formatCount, joinDetails } from '../utilities/text';
import { AppText, SectionTitle } from '../widgets/AppText';
import { Card } from '../widgets/Card';
import { ProgressBar } from '../widgets/ProgressBar';
import { ResourceContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { EarnedMilestoneCard } from './milestone-widgets';

const KIND_TEXTS: Record<Milestone['kind'], { name: string; singular: string; plural: string }> = {
  presence: { name: 'Presence', singular: 'time served', plural: 'times served' },
  collaboration: { name: 'Collaboration', singular: 'ministry joined', plural: 'ministries joined' },
  care: { name: 'Care', singular: 'offer to help', plural: 'offers to help' },
};

function describeMilestone({ kind, threshold }: Milestone, progressPrefix = ''): string {
  const { name, singular, plural } = KIND_TEXTS[kind];
  return joinDetails(name, progressPrefix + formatCount(threshold, singular, plural));
}

export const MilestonesScreen = (): ReactElement => {
  const { parishId } = useMembership();
  const milestones = useResource(MILESTONE_ROUTES.listMilestones, { query: { parishId } });

  return (
    <Screen title="Points of Light">
      <ResourceContent resource={milestones}>
        {({ earned, upcoming }) => (
          <>
            <AppText color="detail" isCentered>
              Milestones on your own path of service. Only you see them.
            </AppText>
            <SectionTitle>Your journey</SectionTitle>
            <AppText>
              {earned.length === 0 &&
                'Your first light is lit when you join a ministry, serve or offer to help.'}
            </AppText>
            {earned.map((milestone) => (
              <EarnedMilestoneCard
                key={milestone.id}
                caption={formatLocalDate(convertToDeviceTime(milestone.earnedAt), 'MMMM d, yyyy')}
                title={milestone.title}
                detail={describeMilestone(milestone)}
              />
            ))}
            {upcoming.length > 0 && <SectionTitle>Still ahead</SectionTitle>}
            {upcoming.map((milestone) => (
              <Card key={milestone.id}>
                <View>
                  <AppText variant="title">{milestone.title}</AppText>
                  <AppText variant="detail">{describeMilestone(milestone, `${milestone.count} of `)}</AppText>
                </View>
                <ProgressBar fraction={milestone.count / milestone.threshold} color="accent" />
              </Card>
            ))}
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
