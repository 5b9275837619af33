import { PARISH_ROUTES, type ParishDetail } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { selectParish } from '../store/account-slice';
import { reloadUser } from '../store/session-thunks';
import { useCurrentUser, useStoreDispatch } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { AppText, SectionTitle } from '../widgets/AppText';
import { StatusBadge } from '../widgets/badges';
import { Button } from '../widgets/Button';
import { createCommunityOptions } from '../widgets/form/schedule-fields';
import { ResourceContent } from '../widgets/resource-views';
import { InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { ChipRow, ChoiceChips } from '../widgets/selectors';
import { showToast } from '../widgets/toasts';
import { useLeaveParish } from './use-leave-parish';

export const ParishDetailScreen = ({ navigation, route }: StackScreenProps<'ParishDetail'>): ReactElement => {
  const params = { id: route.params.parishId };
  const dispatch = useStoreDispatch();
  const sendWrite = useSendWrite();
  const confirmLeaving = useLeaveParish();
  const { memberships } = useCurrentUser();
  const parish = useResource(PARISH_ROUTES.getParish, { params });
  const membership = memberships.find(({ parishId }) => parishId === params.id);
  const [communityId, setCommunityId] = useState(membership?.communityId ?? null);

  const saveMembership = async (): Promise<void> => {
    await sendWrite(PARISH_ROUTES.joinParish, { params, body: { communityId } });
    await dispatch(reloadUser());
  };

  const joinParish = async (): Promise<void> => {
    await saveMembership();
    dispatch(selectParish(params.id));
    // The first membership replaces the whole stack by itself.
    if (memberships.length > 0) navigation.popTo('Tabs', { screen: 'Home' });
  };

  const renderAction = (parishDetail: ParishDetail): ReactElement => {
    if (!membership) return <Button label="Join" onPress={joinParish} />;
    if (communityId === membership.communityId)
      return <Button variant="outline" label="Leave parish" onPress={() => confirmLeaving(parishDetail)} />;
    return (
      <Button
        label="Save community"
        onPress={() => saveMembership().then(() => showToast('Your community is saved'))}
      />
    );
  };

  return (
    <Screen title={parish.data?.name} footer={parish.data && renderAction(parish.data)}>
      <ResourceContent resource={parish}>
        {({ city, communities }) => (
          <>
            {membership && <StatusBadge label="You’re a member" color="success" icon="checkmark" />}
            <View>
              <InfoRow icon="location-outline" label="City" value={city} />
              {communities.map(({ id, name, address }) => (
                <InfoRow key={id} icon="home-outline" label={name} value={address} />
              ))}
            </View>
            {communities.length > 0 && (
              <View role="radiogroup" aria-label="Your community">
                <SectionTitle>Where do you usually go to Mass?</SectionTitle>
                <ChipRow>
                  <ChoiceChips
                    options={createCommunityOptions(communities, 'No preference')}
                    value={communityId}
                    onChange={setCommunityId}
                  />
                </ChipRow>
              </View>
            )}
            <AppText color="detail">
              {!membership &&
                'Join to follow this parish’s notices and to serve in its ministries. You can leave at any time.'}
            </AppText>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
