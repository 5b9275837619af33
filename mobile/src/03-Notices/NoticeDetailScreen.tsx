import { formatLocalDateTime, NOTICE_ROUTES } from '@lucerna/contract';
import { type ReactElement, useEffect } from 'react';

import { ignoreRequestError } from '../store/request-error';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { Card, Divider } from '../widgets/Card';
import { ResourceContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';

export const NoticeDetailScreen = ({ navigation, route }: StackScreenProps<'NoticeDetail'>): ReactElement => {
  const { noticeId: id } = route.params;
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const resource = useResource(NOTICE_ROUTES.getNotice, { params: { id } });
  const { title, readAt, canDelete } = resource.data ?? {};

  const deleteNotice = async (): Promise<void> => {
    await sendWrite(NOTICE_ROUTES.deleteNotice, { params: { id } });
    navigation.goBack();
    showToast('Notice deleted');
  };

  const confirmDeletion = (): void =>
    showSheet({
      title: 'Delete this notice?',
      subtitle: title,
      message: 'It will be removed from everyone’s inbox.',
      buttons: [{ label: 'Delete notice', onPress: deleteNotice }],
    });

  useEffect(() => {
    if (readAt === null)
      sendWrite(NOTICE_ROUTES.markNoticeRead, { params: { id } }).catch(ignoreRequestError);
  }, [id, readAt, sendWrite]);

  return (
    <Screen
      title="Notice"
      action={canDelete && { label: 'Delete notice', icon: 'trash-outline', onPress: confirmDeletion }}
    >
      <ResourceContent resource={resource}>
        {({ body, sourceName, localSentAt }) => (
          <Card>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="detail">{joinDetails(sourceName, formatLocalDateTime(localSentAt))}</AppText>
            <Divider />
            <AppText variant="input" selectable>
              {body}
            </AppText>
          </Card>
        )}
      </ResourceContent>
    </Screen>
  );
};
