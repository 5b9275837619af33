import { formatLocalDate, type Notice, NOTICE_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '../services/services-context';
import { usePermission } from '../services/use-permission';
import { ignoreRequestError } from '../store/request-error';
import { useStoreDispatch } from '../store/store-hooks';
import { invalidateServerData } from '../store/sync-slice';
import { useSendWrite } from '../store/use-send-write';
import { colors } from '../theme';
import { joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useOpenLink } from '../utilities/use-open-link';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';

/** A notice with a subject is shown whole, and leads to that subject. An announcement opens its own screen. */
export const NoticeCard = ({ notice }: { notice: Notice }): ReactElement => {
  const { id, parishId, link, title, body, sourceName, localSentAt, readAt } = notice;
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const sendWrite = useSendWrite();

  const openNotice = (): void => {
    if (!link || !openLink(link, parishId)) navigation.navigate('NoticeDetail', { noticeId: id });
    else if (!readAt) sendWrite(NOTICE_ROUTES.markNoticeRead, { params: { id } }).catch(ignoreRequestError);
  };

  return (
    <Card onPress={openNotice} style={[styles.notice, !readAt && styles.unread]}>
      <AppText variant="title">{title}</AppText>
      <AppText variant="detail" color="text" numberOfLines={link ? undefined : 2}>
        {body}
      </AppText>
      <AppText variant="label" color={readAt ? 'detail' : 'text'}>
        {joinDetails(!readAt && 'New', sourceName, formatLocalDate(localSentAt, 'MMM d'))}
      </AppText>
    </Card>
  );
};

export const PushPermissionBanner = (): ReactElement | null => {
  const dispatch = useStoreDispatch();
  const { status, requestAccess } = usePermission(useDeviceServices().notificationScheduler.permission);
  if (status === null || status === 'granted') return null;

  const enableNotifications = async (): Promise<void> => {
    await requestAccess();
    dispatch(invalidateServerData());
  };

  return (
    <Card outlineColor="warning" style={styles.banner}>
      <AppText>Notifications are off, so you will see notices and reminders only here.</AppText>
      <Button
        variant="outline"
        icon="notifications-outline"
        label="Enable notifications"
        onPress={enableNotifications}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { gap: 3 },
  unread: { backgroundColor: colors.primary },
  banner: { marginBottom: 10 },
});
