import { NOTICE_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { usePagedResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import { Button } from '../widgets/Button';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { NoticeCard, PushPermissionBanner } from './notice-widgets';

export const NoticesScreen = (): ReactElement => {
  const sendWrite = useSendWrite();
  const notices = usePagedResource(NOTICE_ROUTES.listNotices, { query: {} });
  const hasUnread = notices.data?.items.some(({ readAt }) => !readAt);

  return (
    <Screen title="Notices">
      <SectionedList
        resource={notices}
        getItemKey={({ id }) => id}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        header={
          <>
            <PushPermissionBanner />
            {hasUnread && (
              <Button
                variant="link"
                icon="checkmark-done-outline"
                label="Mark all as read"
                onPress={() => sendWrite(NOTICE_ROUTES.markAllNoticesRead, {}, { shiftsLayout: true })}
              />
            )}
          </>
        }
        emptyState={{
          icon: 'notifications-outline',
          title: 'No notices yet',
          message: 'Reminders and announcements will appear here.',
        }}
      />
    </Screen>
  );
};
