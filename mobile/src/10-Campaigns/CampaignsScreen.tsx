import { CAMPAIGN_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useMembership } from '../store/store-hooks';
import { usePagedResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { Card } from '../widgets/Card';
import { FloatingAddButton } from '../widgets/icon-buttons';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { CampaignSummary } from './campaign-widgets';

export const CampaignsScreen = ({ navigation }: StackScreenProps<'Campaigns'>): ReactElement => {
  const { parishId, role } = useMembership();
  const campaigns = usePagedResource(CAMPAIGN_ROUTES.listCampaigns, {
    params: { id: parishId },
    query: { includeInactive: String(role === 'admin') },
  });

  return (
    <Screen title="Campaigns">
      <SectionedList
        resource={campaigns}
        getItemKey={({ id }) => id}
        renderItem={(campaign) => (
          <Card onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}>
            <CampaignSummary campaign={campaign} />
          </Card>
        )}
        emptyState={{
          icon: 'heart-outline',
          title: 'No campaigns right now',
          message: 'The parish’s works and appeals will appear here.',
        }}
      />
      {role === 'admin' && (
        <FloatingAddButton label="Add campaign" onPress={() => navigation.navigate('CampaignForm', {})} />
      )}
    </Screen>
  );
};
