import { createLink, type Ministry, MINISTRY_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoticeCard } from '../03-Notices/notice-widgets';
import { useMembership } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useOpenLink } from '../utilities/use-open-link';
import { AppText, SectionTitle } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { ResourceContent } from '../widgets/resource-views';
import { ActionRow, InfoRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { MinistryStatusBadge } from './ministry-widgets';

const MembershipActions = ({
  ministry: { id, parishId, name, memberStatus, isCoordinator },
}: {
  ministry: Ministry;
}): ReactElement => {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const { userId, parish } = useMembership(parishId);

  const requestToJoin = async (): Promise<void> => {
    await sendWrite(MINISTRY_ROUTES.joinMinistry, { params: { id } }, { shiftsLayout: true });
    showToast('We’ll tell you when the coordinator answers');
  };

  const confirmLeaving = (label: string, title: string, message: string): void =>
    showSheet({
      title,
      message,
      buttons: [
        { label, onPress: () => sendWrite(MINISTRY_ROUTES.removeMinistryMember, { params: { id, userId } }) },
      ],
    });

  if (memberStatus === 'requested') {
    return (
      <Button
        variant="outline"
        label="Withdraw request"
        onPress={() =>
          confirmLeaving(
            'Withdraw request',
            'Withdraw your request?',
            `You can ask to join ${name} again later.`,
          )
        }
      />
    );
  }
  if (memberStatus !== 'active') return <Button label="Request to join" onPress={requestToJoin} />;

  return (
    <>
      {isCoordinator && (
        <Button
          label="Manage ministry"
          onPress={() => navigation.navigate('Coordinator', { ministryId: id })}
        />
      )}
      {!isCoordinator && parish.modules.serve && (
        <Button label="See open positions" onPress={() => openLink(createLink('openPositions'), parishId)} />
      )}
      <Button
        variant="outline"
        label="Leave ministry"
        onPress={() =>
          confirmLeaving(
            'Leave ministry',
            `Leave ${name}?`,
            `Your future assignments in this ministry will be declined, and their places will open to others.${isCoordinator ? ' You will no longer be its coordinator.' : ''}`,
          )
        }
      />
    </>
  );
};

const AdminActions = ({ ministry }: { ministry: Ministry }): ReactElement => {
  const navigation = useAppNavigation();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();

  const deleteMinistry = async (): Promise<void> => {
    await sendWrite(MINISTRY_ROUTES.deleteMinistry, { params: { id: ministry.id } });
    navigation.goBack();
    showToast(`${ministry.name} was deleted`);
  };

  const confirmDeletion = (): void =>
    showSheet({
      title: `Delete ${ministry.name}?`,
      message: 'Its member list and notices will be deleted for good.',
      buttons: [{ label: 'Delete ministry', onPress: deleteMinistry }],
    });

  return (
    <View>
      <SectionTitle>Administration</SectionTitle>
      <ActionRow
        icon="person-add-outline"
        label="Appoint a coordinator"
        onPress={() => navigation.navigate('CoordinatorPicker', { ministry })}
      />
      <ActionRow
        icon="people-outline"
        label="Members and coordinators"
        onPress={() => navigation.navigate('MinistryMembers', { ministry })}
      />
      <ActionRow
        icon="create-outline"
        label="Edit ministry"
        onPress={() => navigation.navigate('MinistryForm', { ministry })}
      />
      <ActionRow icon="trash-outline" label="Delete ministry" color="error" onPress={confirmDeletion} />
    </View>
  );
};

export const MinistryDetailScreen = ({ route }: StackScreenProps<'MinistryDetail'>): ReactElement => {
  const resource = useResource(MINISTRY_ROUTES.getMinistry, { params: { id: route.params.ministryId } });
  const { role } = useMembership(resource.data?.parishId);

  return (
    <Screen
      title={resource.data?.name}
      footer={resource.data && <MembershipActions ministry={resource.data} />}
    >
      <ResourceContent resource={resource}>
        {({ notices, ...ministry }) => (
          <>
            <MinistryStatusBadge ministry={ministry} />
            <AppText>{ministry.description}</AppText>
            <View>
              <InfoRow
                icon="person-outline"
                label="Coordinated by"
                value={ministry.coordinatorNames.join(', ') || 'The parish office'}
              />
              <InfoRow icon="location-outline" label="Community" value={ministry.communityName} />
            </View>
            {role === 'admin' && <AdminActions ministry={ministry} />}
            <SectionTitle>Notices</SectionTitle>
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} />
            ))}
            <AppText color="detail">
              {notices.length === 0 &&
                (ministry.memberStatus === 'active'
                  ? 'No notices yet.'
                  : 'Members see the ministry’s notices here.')}
            </AppText>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
