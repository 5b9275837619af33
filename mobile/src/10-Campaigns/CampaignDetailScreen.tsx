import { CAMPAIGN_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMembership } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { ResourceContent } from '../widgets/resource-views';
import { ActionRow, InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { showToast } from '../widgets/toasts';
import { CampaignSummary } from './campaign-widgets';

export const CampaignDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'CampaignDetail'>): ReactElement => {
  const params = { id: route.params.campaignId };
  const sendWrite = useSendWrite();
  const isTextLarge = useIsTextLarge();
  const resource = useResource(CAMPAIGN_ROUTES.getCampaign, { params });
  const { role, userId } = useMembership(resource.data?.parishId);
  const contactName = resource.data?.coordinatorName ?? 'the parish office';
  const receivesOffers = resource.data?.coordinatorId
    ? resource.data.coordinatorId === userId
    : role === 'admin';

  const offerHelp = async (): Promise<void> => {
    await sendWrite(CAMPAIGN_ROUTES.recordCampaignInterest, { params });
    showToast(`Thank you. We have told ${contactName}`);
  };

  // With large text, the consent sentence is too high for a fixed footer.
  const offerControls = resource.data?.isOpen && !resource.data.isInterested && !receivesOffers && (
    <>
      <AppText
        variant="detail"
        isCentered
      >{`This shares your name, email and phone number with ${contactName}.`}</AppText>
      <Button icon="heart-outline" label="I want to help" onPress={offerHelp} />
    </>
  );

  return (
    <Screen
      title="Campaign"
      action={
        role === 'admin' &&
        resource.data && {
          label: 'Edit campaign',
          icon: 'create-outline',
          onPress: () => navigation.navigate('CampaignForm', { campaign: resource.data }),
        }
      }
      footer={!isTextLarge && offerControls}
    >
      <ResourceContent resource={resource}>
        {(campaign) => (
          <>
            <CampaignSummary campaign={campaign} />
            <View>
              <InfoRow icon="document-text-outline" label="About" value={campaign.description} />
              <InfoRow icon="person-outline" label="Coordinator" value={campaign.coordinatorName} />
              {receivesOffers && (
                <ActionRow
                  icon="people-outline"
                  label="See who offered to help"
                  onPress={() => navigation.navigate('CampaignOffers', route.params)}
                />
              )}
            </View>
            {isTextLarge && offerControls}
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
