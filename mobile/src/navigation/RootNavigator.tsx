import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { HostedSignInScreen } from '../01-Auth/HostedSignInScreen';
import { SignInScreen } from '../01-Auth/SignInScreen';
import { SignUpScreen } from '../01-Auth/SignUpScreen';
import { ParishDetailScreen } from '../02-Parishes/ParishDetailScreen';
import { ParishFinderScreen } from '../02-Parishes/ParishFinderScreen';
import { NoticeDetailScreen } from '../03-Notices/NoticeDetailScreen';
import { NoticeFormScreen } from '../03-Notices/NoticeFormScreen';
import { NoticesScreen } from '../03-Notices/NoticesScreen';
import { MinistriesScreen } from '../04-Ministries/MinistriesScreen';
import { MinistryDetailScreen } from '../04-Ministries/MinistryDetailScreen';
import { MilestonesScreen } from '../05-Milestones/MilestonesScreen';
import { AssignmentDetailScreen } from '../06-Serve/AssignmentDetailScreen';
import { CheckinScannerScreen } from '../06-Serve/CheckinScannerScreen';
import { ServiceHistoryScreen } from '../06-Serve/ServiceHistoryScreen';
import { CheckinCodeScreen } from '../07-Coordinator/CheckinCodeScreen';
import { CoordinatorScreen } from '../07-Coordinator/CoordinatorScreen';
import { InviteScreen } from '../07-Coordinator/InviteScreen';
import { SlotDetailScreen } from '../07-Coordinator/SlotDetailScreen';
import { SlotFormScreen } from '../07-Coordinator/SlotFormScreen';
import { SlotHistoryScreen } from '../07-Coordinator/SlotHistoryScreen';
import { SaintScreen } from '../08-Liturgy/SaintScreen';
import { CalendarScreen } from '../09-Calendar/CalendarScreen';
import { EventDetailScreen } from '../09-Calendar/EventDetailScreen';
import { CampaignDetailScreen } from '../10-Campaigns/CampaignDetailScreen';
import { CampaignOffersScreen } from '../10-Campaigns/CampaignOffersScreen';
import { CampaignsScreen } from '../10-Campaigns/CampaignsScreen';
import { AdminScreen } from '../11-Admin/AdminScreen';
import { CampaignFormScreen } from '../11-Admin/CampaignFormScreen';
import { CommunitiesScreen } from '../11-Admin/CommunitiesScreen';
import { CommunityFormScreen } from '../11-Admin/CommunityFormScreen';
import { CoordinatorPickerScreen } from '../11-Admin/CoordinatorPickerScreen';
import { EventFormScreen } from '../11-Admin/EventFormScreen';
import { MinistryFormScreen } from '../11-Admin/MinistryFormScreen';
import { MinistryMembersScreen } from '../11-Admin/MinistryMembersScreen';
import { ParishFormScreen } from '../11-Admin/ParishFormScreen';
import { ParishMembersScreen } from '../11-Admin/ParishMembersScreen';
import { PasswordFormScreen } from '../12-Account/PasswordFormScreen';
import { ProfileScreen } from '../12-Account/ProfileScreen';
import { ProfileFormScreen } from '../12-Account/ProfileFormScreen';
import { useStoreSelector } from '../store/store-hooks';
import { colors } from '../theme';
import type { StackRoutes } from '../types/routes';
import { SheetProvider } from '../widgets/SheetProvider';
import { MainTabs } from './MainTabs';
import { ModuleUnavailableScreen } from './ModuleUnavailableScreen';

const Stack = createNativeStackNavigator<StackRoutes>();
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.screen } };

const SIGNED_OUT_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="HostedSignIn" component={HostedSignInScreen} />
  </>
);

const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="ParishFinder" component={ParishFinderScreen} />
    <Stack.Screen name="ParishDetail" component={ParishDetailScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
  </>
);

const MEMBER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="ModuleUnavailable" component={ModuleUnavailableScreen} />
    <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
    <Stack.Screen name="NoticeForm" component={NoticeFormScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="Ministries" component={MinistriesScreen} />
    <Stack.Screen name="MinistryDetail" component={MinistryDetailScreen} />
    <Stack.Screen name="Milestones" component={MilestonesScreen} />
    <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
    <Stack.Screen name="CheckinScanner" component={CheckinScannerScreen} />
    <Stack.Screen name="ServiceHistory" component={ServiceHistoryScreen} />
    <Stack.Screen name="CheckinCode" component={CheckinCodeScreen} />
    <Stack.Screen name="Coordinator" component={CoordinatorScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="SlotDetail" component={SlotDetailScreen} />
    <Stack.Screen name="SlotForm" component={SlotFormScreen} />
    <Stack.Screen name="SlotHistory" component={SlotHistoryScreen} />
    <Stack.Screen name="Saint" component={SaintScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
    <Stack.Screen name="CampaignOffers" component={CampaignOffersScreen} />
    <Stack.Screen name="Campaigns" component={CampaignsScreen} />
  </>
);

const ADMIN_SCREENS = (
  <>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="CampaignForm" component={CampaignFormScreen} />
    <Stack.Screen name="Communities" component={CommunitiesScreen} />
    <Stack.Screen name="CommunityForm" component={CommunityFormScreen} />
    <Stack.Screen name="CoordinatorPicker" component={CoordinatorPickerScreen} />
    <Stack.Screen name="EventForm" component={EventFormScreen} />
    <Stack.Screen name="MinistryForm" component={MinistryFormScreen} />
    <Stack.Screen name="MinistryMembers" component={MinistryMembersScreen} />
    <Stack.Screen name="ParishForm" component={ParishFormScreen} />
    <Stack.Screen name="ParishMembers" component={ParishMembersScreen} />
    <Stack.Screen name="ParishEvents" component={CalendarScreen} />
  </>
);

/** The account determines which screens exist. The first of them opens. */
export const RootNavigator = (): ReactElement => {
  const memberships = useStoreSelector(({ account }) => account.user?.memberships);
  const hasParish = memberships !== undefined && memberships.length > 0;

  // The key discards the navigation state and any open sheet when the user signs in or out, or gains a first parish.
  return (
    <SheetProvider key={memberships ? String(hasParish) : 'signed-out'}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasParish && MEMBER_SCREENS}
          {memberships ? ACCOUNT_SCREENS : SIGNED_OUT_SCREENS}
          {memberships?.some(({ role }) => role === 'admin') && ADMIN_SCREENS}
        </Stack.Navigator>
      </NavigationContainer>
    </SheetProvider>
  );
};
