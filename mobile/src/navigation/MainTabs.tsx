import { createLink, NOTICE_ROUTES } from '@lucerna/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { ServeScreen } from '../06-Serve/ServeScreen';
import { PrayScreen } from '../08-Liturgy/PrayScreen';
import { CalendarScreen } from '../09-Calendar/CalendarScreen';
import { HomeScreen } from '../13-Home/HomeScreen';
import { selectParish } from '../store/account-slice';
import { ignoreRequestError } from '../store/request-error';
import { useMembership, useStoreDispatch, useStoreSelector } from '../store/store-hooks';
import { setPendingLink } from '../store/sync-slice';
import { useSendWrite } from '../store/use-send-write';
import type { TabRoutes } from '../types/routes';
import { useOpenLink } from '../utilities/use-open-link';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A link waits until the user is signed in and has a parish, which is when the tabs mount. */
function usePendingLink(): void {
  const dispatch = useStoreDispatch();
  const openLink = useOpenLink();
  const sendWrite = useSendWrite();
  const pendingLink = useStoreSelector(({ sync }) => sync.pendingLink);

  useEffect(() => {
    if (!pendingLink) return;
    dispatch(setPendingLink(null));

    const noticeId = /\?noticeId=([\w-]+)$/.exec(pendingLink)?.[1];
    // This link has no record id, so it opens only once the notice's parish is active.
    const requiresParish = noticeId !== undefined && pendingLink.startsWith(createLink('openPositions'));
    if (!requiresParish) openLink(pendingLink);
    if (noticeId)
      void sendWrite(NOTICE_ROUTES.markNoticeRead, { params: { id: noticeId } })
        .then(({ parishId }) => dispatch(selectParish(parishId)), ignoreRequestError)
        .then(() => requiresParish && openLink(pendingLink));
  }, [pendingLink, dispatch, openLink, sendWrite]);
}

export const MainTabs = (): ReactElement => {
  const { modules } = useMembership().parish;
  usePendingLink();

  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      {modules.liturgy && <Tabs.Screen name="Pray" component={PrayScreen} />}
      {modules.calendar && <Tabs.Screen name="Calendar" component={CalendarScreen} />}
      {modules.serve && <Tabs.Screen name="Serve" component={ServeScreen} />}
    </Tabs.Navigator>
  );
};
