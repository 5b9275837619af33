import { idSchema, isModuleEnabled, LINK_PATHS, LINK_PREFIX, type ModuleName } from '@lucerna/contract';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { selectParish } from '../store/account-slice';
import type { StoreState } from '../store/create-store';
import { findMembership } from '../store/store-hooks';
import type { ServeSegment } from '../types/routes';
import { type AppNavigation, useAppNavigation } from './use-app-navigation';

interface LinkTarget {
  moduleName?: ModuleName;
  openScreen: (navigation: AppNavigation, id: string) => void;
}

function createServeTarget(segment: ServeSegment): LinkTarget {
  return {
    moduleName: 'serve',
    openScreen: (navigation) =>
      navigation.navigate('Tabs', { screen: 'Serve', params: { segment } }, { pop: true }),
  };
}

const LINK_TARGETS = new Map<string, LinkTarget>([
  [
    LINK_PATHS.assignment,
    {
      moduleName: 'serve',
      openScreen: (navigation, assignmentId) => navigation.navigate('AssignmentDetail', { assignmentId }),
    },
  ],
  [
    LINK_PATHS.slot,
    {
      moduleName: 'serve',
      openScreen: (navigation, slotId) => navigation.navigate('SlotDetail', { slotId }),
    },
  ],
  [
    LINK_PATHS.ministry,
    { openScreen: (navigation, ministryId) => navigation.navigate('MinistryDetail', { ministryId }) },
  ],
  [
    LINK_PATHS.ministrySlots,
    {
      moduleName: 'serve',
      openScreen: (navigation, ministryId) => navigation.navigate('Coordinator', { ministryId }),
    },
  ],
  [
    LINK_PATHS.ministryMembers,
    {
      openScreen: (navigation, ministryId) =>
        navigation.navigate('Coordinator', { ministryId, segment: 'members' }),
    },
  ],
  [LINK_PATHS.openPositions, createServeTarget('open')],
  [
    LINK_PATHS.event,
    {
      moduleName: 'calendar',
      openScreen: (navigation, eventId) => navigation.navigate('EventDetail', { eventId }),
    },
  ],
  [
    LINK_PATHS.campaign,
    {
      moduleName: 'campaigns',
      openScreen: (navigation, campaignId) => navigation.navigate('CampaignDetail', { campaignId }),
    },
  ],
  [
    LINK_PATHS.notice,
    { openScreen: (navigation, noticeId) => navigation.navigate('NoticeDetail', { noticeId }) },
  ],
  ['serve', createServeTarget('open')],
  ['serve/roster', createServeTarget('roster')],
  ['serve/pending', createServeTarget('pending')],
  [
    'pray',
    {
      moduleName: 'liturgy',
      openScreen: (navigation) =>
        navigation.navigate('Tabs', { screen: 'Pray', params: { date: undefined } }, { pop: true }),
    },
  ],
  [
    'calendar',
    {
      moduleName: 'calendar',
      openScreen: (navigation) => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true }),
    },
  ],
  ['campaigns', { moduleName: 'campaigns', openScreen: (navigation) => navigation.navigate('Campaigns') }],
  ['points', { moduleName: 'points', openScreen: (navigation) => navigation.navigate('Milestones') }],
  ['checkin', { moduleName: 'checkin', openScreen: (navigation) => navigation.navigate('CheckinScanner') }],
  ['notices', { openScreen: (navigation) => navigation.navigate('Notices') }],
]);

/**
 * Returns a function that opens a `lucerna://` link, and returns false if the link is unknown.
 * A link with no record id opens in `parishId`, or else in the active parish.
 */
export function useOpenLink(): (link: string, parishId?: string) => boolean {
  const navigation = useAppNavigation();
  const store = useStore<StoreState>();

  return useCallback(
    (link, parishId) => {
      const segments = link
        .toLowerCase()
        .replace(LINK_PREFIX, '')
        .replace(/[?#].*/, '')
        .split('/')
        .filter(Boolean);
      const id = idSchema.safeParse(segments[1]).data;
      const target = LINK_TARGETS.get(
        segments.map((segment) => (segment === id ? ':id' : segment)).join('/'),
      );
      if (!target) return false;
      if (!id && parishId) store.dispatch(selectParish(parishId));

      // A record can belong to any of the user's parishes; the server checks that parish's toggles.
      const state = store.getState();
      const memberships = id ? (state.account.user?.memberships ?? []) : [findMembership(state)];
      const { moduleName, openScreen } = target;
      const isAvailable =
        !moduleName ||
        memberships.some(
          (membership) => membership && isModuleEnabled(membership.parish.modules, moduleName),
        );

      if (isAvailable) openScreen(navigation, id ?? '');
      else navigation.navigate('ModuleUnavailable');
      return true;
    },
    [navigation, store],
  );
}
