import { HOME_ROUTES } from '@lucerna/contract';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { NoticeCard } from '../03-Notices/notice-widgets';
import { refreshStoredAssignments, useInvitationCount } from '../06-Serve/assignment-queries';
import { EventCard } from '../09-Calendar/calendar-widgets';
import { ignoreRequestError } from '../store/request-error';
import { useMembership, useStoreDispatch } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import type { TabScreenProps } from '../types/routes';
import { formatCount } from '../utilities/text';
import { useCurrentTime, useParishToday } from '../utilities/use-current-time';
import { AppText, SectionTitle } from '../widgets/AppText';
import { LinkCard } from '../widgets/LinkCard';
import { ResourceContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { FeatureTiles, GospelCard, InvitationBanner, NextAssignmentCard } from './home-widgets';
import { HomeHeader } from './HomeHeader';

export const HomeScreen = ({ navigation }: TabScreenProps<'Home'>): ReactElement => {
  const dispatch = useStoreDispatch();
  const { id, modules } = useMembership().parish;
  const now = useCurrentTime();
  const today = useParishToday();
  const storedInvitationCount = useInvitationCount();
  const home = useResource(HOME_ROUTES.getHome, { params: { id }, query: {} }, { offlineKey: `home/${id}` });
  const serverInvitationCount = home.data?.invitationCount;
  // A copy that could not be refreshed may be from an earlier day.
  const isFresh = !home.failure;

  // Without push, Home is the first to learn of a new invitation.
  const syncInvitations = useEffectEvent((count: number | undefined) => {
    if (count !== undefined && count !== storedInvitationCount)
      dispatch(refreshStoredAssignments()).catch(ignoreRequestError);
  });
  useEffect(() => syncInvitations(serverInvitationCount), [serverInvitationCount]);

  return (
    <Screen header={<HomeHeader unreadCount={home.data?.unreadNoticeCount ?? 0} />}>
      <ResourceContent key={id} resource={home}>
        {({ nextAssignment, invitationCount, coordinatedMinistries, liturgy, notices, events }) => (
          <>
            {nextAssignment && (isFresh || Date.parse(nextAssignment.slot.endsAt) >= now) && (
              <>
                <SectionTitle>You serve next</SectionTitle>
                <NextAssignmentCard assignment={nextAssignment} />
              </>
            )}
            {modules.serve && invitationCount > 0 && <InvitationBanner count={invitationCount} />}
            {coordinatedMinistries.length > 0 && <SectionTitle>You coordinate</SectionTitle>}
            {coordinatedMinistries.map(({ id: ministryId, name, joinRequestCount }) => (
              <LinkCard
                key={ministryId}
                title={name}
                detail={joinRequestCount > 0 ? `${formatCount(joinRequestCount, 'request')} to join` : null}
                onPress={() => navigation.navigate('Coordinator', { ministryId })}
              />
            ))}
            {liturgy && (isFresh || liturgy.date === today) && (
              <>
                <SectionTitle>Today’s Gospel</SectionTitle>
                <GospelCard liturgy={liturgy} />
              </>
            )}
            <FeatureTiles />
            {notices.length > 0 && <SectionTitle>Notices</SectionTitle>}
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} />
            ))}
            {modules.calendar && <SectionTitle>Coming up</SectionTitle>}
            {events.map((event) => (
              <EventCard key={event.id} event={event} />
            ))}
            <AppText color="detail">{modules.calendar && events.length === 0 && 'Nothing scheduled'}</AppText>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
};
