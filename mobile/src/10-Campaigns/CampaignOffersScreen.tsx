import { CAMPAIGN_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { usePagedResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { formatEmail } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { IconButton } from '../widgets/icon-buttons';
import { PersonRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { useShowSheet } from '../widgets/sheet-context';
import { useContactItems } from '../widgets/use-contact-items';

export const CampaignOffersScreen = ({ route }: StackScreenProps<'CampaignOffers'>): ReactElement => {
  const showSheet = useShowSheet();
  const listContactItems = useContactItems();
  const offers = usePagedResource(CAMPAIGN_ROUTES.listCampaignInterests, {
    params: { id: route.params.campaignId },
    query: {},
  });

  return (
    <Screen title="Offers to help">
      <SectionedList
        resource={offers}
        itemLayout="rows"
        getItemKey={({ id }) => id}
        renderItem={(offer) => (
          <PersonRow
            displayName={offer.displayName}
            accessory={
              <IconButton
                label={`Contact ${offer.displayName}`}
                icon="chatbubble-outline"
                onPress={() => showSheet({ title: offer.displayName, menuItems: listContactItems(offer) })}
              />
            }
          >
            <AppText variant="detail">{formatEmail(offer.email)}</AppText>
            <AppText variant="detail">{offer.phone}</AppText>
          </PersonRow>
        )}
        emptyState={{
          icon: 'people-outline',
          title: 'No offers yet',
          message: 'You will get a notice when someone wants to help.',
        }}
      />
    </Screen>
  );
};
