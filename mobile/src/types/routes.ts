import type { Campaign, Community, Ministry, ParishEvent, Slot } from '@lucerna/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ServeSegment = 'open' | 'roster' | 'pending';
export type CoordinatorSegment = 'slots' | 'members' | 'notices';

export type TabRoutes = {
  Home: undefined;
  Pray: { date?: string } | undefined;
  Calendar: undefined;
  Serve: { segment: ServeSegment } | undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  HostedSignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ModuleUnavailable: undefined;
  ParishFinder: undefined;
  ParishDetail: { parishId: string };
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NoticeForm: { parishId: string; ministryId?: string };
  Ministries: undefined;
  MinistryDetail: { ministryId: string };
  Milestones: undefined;
  AssignmentDetail: { assignmentId: string };
  ServiceHistory: undefined;
  CheckinScanner: undefined;
  Coordinator: { ministryId: string; segment?: CoordinatorSegment; month?: string };
  SlotDetail: { slotId: string };
  SlotForm: { parishId: string; ministryId: string; initialDate: string } | { slot: Slot };
  SlotHistory: { slotId: string };
  Invite: { slotId: string };
  CheckinCode: { slotId: string };
  Saint: { date: string };
  EventDetail: { eventId: string };
  Campaigns: undefined;
  CampaignDetail: { campaignId: string };
  CampaignOffers: { campaignId: string };
  Admin: undefined;
  ParishForm: undefined;
  ParishMembers: undefined;
  ParishEvents: undefined;
  Communities: undefined;
  CommunityForm: { community?: Community };
  MinistryForm: { ministry?: Ministry };
  MinistryMembers: { ministry: Ministry };
  CoordinatorPicker: { ministry: Ministry };
  EventForm: { event?: ParishEvent; initialDate?: string };
  CampaignForm: { campaign?: Campaign };
  Profile: undefined;
  ProfileForm: undefined;
  PasswordForm: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
