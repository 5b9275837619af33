import { ACCOUNT_ROUTES, type NotifyPrefs, type UserMembership } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROLE_LABELS } from '../02-Parishes/role-labels';
import { useLeaveParish } from '../02-Parishes/use-leave-parish';
import { PushPermissionBanner } from '../03-Notices/notice-widgets';
import { storeUser } from '../store/account-slice';
import { signOut } from '../store/session-thunks';
import { useCurrentUser, useStoreDispatch } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import { layoutStyles } from '../theme';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { formatEmail } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { AppText, SectionTitle } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { ScrollContent } from '../widgets/resource-views';
import { ActionRow, PersonRow, SwitchRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';

const PREFERENCE_OPTIONS: { name: keyof NotifyPrefs; label: string; detail: string }[] = [
  { name: 'rosters', label: 'Rosters', detail: 'Invitations, changes and reminders to serve' },
  { name: 'events', label: 'Events', detail: 'Reminders that you add in the calendar' },
  { name: 'notices', label: 'Announcements', detail: 'From your parish and ministries' },
];

const MembershipCard = ({
  membership: { parish, role, communityId },
}: {
  membership: UserMembership;
}): ReactElement => {
  const navigation = useAppNavigation();
  const confirmLeaving = useLeaveParish();

  return (
    <Card>
      <View>
        <AppText variant="title">{parish.name}</AppText>
        <AppText variant="detail">
          {joinDetails(ROLE_LABELS[role], parish.communities.find(({ id }) => id === communityId)?.name)}
        </AppText>
      </View>
      <View style={layoutStyles.wrappingRow}>
        <Button
          variant="outline"
          label="Details"
          objectName={parish.name}
          isFlexible
          onPress={() => navigation.navigate('ParishDetail', { parishId: parish.id })}
        />
        <Button
          variant="outline"
          label="Leave parish"
          objectName={parish.name}
          isFlexible
          onPress={() => confirmLeaving(parish)}
        />
      </View>
    </Card>
  );
};

export const ProfileScreen = ({ navigation }: StackScreenProps<'Profile'>): ReactElement => {
  const dispatch = useStoreDispatch();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const { displayName, email, phone, memberships, notifyPrefs } = useCurrentUser();

  const savePreference = async (name: keyof NotifyPrefs, isEnabled: boolean): Promise<void> => {
    dispatch(
      storeUser(
        await sendWrite(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { [name]: isEnabled } } }),
      ),
    );
  };

  const deleteAccount = async (): Promise<void> => {
    await sendWrite(ACCOUNT_ROUTES.deleteAccount, {});
    await dispatch(signOut());
    showToast('Your account was deleted');
  };

  const confirmSignOut = (): void =>
    showSheet({
      title: 'Sign out?',
      message: 'This phone will get no reminders until you sign in again.',
      buttons: [{ label: 'Sign out', onPress: () => dispatch(signOut()) }],
    });

  const confirmDeletion = (): void =>
    showSheet({
      title: 'Delete your account?',
      subtitle: email,
      message:
        'Your profile is erased and your future assignments are declined. Past rosters will show “Former volunteer”. This can’t be undone.',
      buttons: [{ label: 'Delete account', onPress: deleteAccount }],
    });

  return (
    <Screen title="Profile">
      <ScrollContent>
        <PersonRow
          displayName={displayName}
          accessory={
            <Button
              variant="link"
              label="Edit"
              objectName="name and phone"
              onPress={() => navigation.navigate('ProfileForm')}
            />
          }
        >
          <AppText variant="detail">{formatEmail(email)}</AppText>
          <AppText variant="detail">{phone}</AppText>
        </PersonRow>
        <SectionTitle>Your parishes</SectionTitle>
        {memberships.map((membership) => (
          <MembershipCard key={membership.id} membership={membership} />
        ))}
        <ActionRow
          icon="add-circle-outline"
          label={memberships.length > 0 ? 'Join another parish' : 'Find your parish'}
          onPress={() => navigation.navigate('ParishFinder', undefined, { pop: true })}
        />
        <SectionTitle>Notifications</SectionTitle>
        <View>
          <PushPermissionBanner />
          {PREFERENCE_OPTIONS.map(({ name, ...text }) => (
            <SwitchRow
              key={name}
              {...text}
              value={notifyPrefs[name]}
              onChange={(isEnabled) => savePreference(name, isEnabled)}
            />
          ))}
        </View>
        <View>
          <SectionTitle>Account</SectionTitle>
          <ActionRow
            icon="key-outline"
            label="Change password"
            onPress={() => navigation.navigate('PasswordForm')}
          />
          <ActionRow icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
          <ActionRow icon="trash-outline" label="Delete account" color="error" onPress={confirmDeletion} />
        </View>
      </ScrollContent>
    </Screen>
  );
};
