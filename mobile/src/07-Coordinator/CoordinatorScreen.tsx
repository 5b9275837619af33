import {
  getErrorMessage,
  MAX_PAGE_SIZE,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import type { ReactElement } from 'react';

import { NoticeCard } from '../03-Notices/notice-widgets';
import { useDeviceServices } from '../services/services-context';
import { isAccessFailure } from '../store/request-error';
import { useMembership } from '../store/store-hooks';
import { usePagedResource, useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import type { CoordinatorSegment, StackScreenProps } from '../types/routes';
import { formatMonth, getAdjacentMonth, getMonth, getMonthRange } from '../utilities/dates';
import { appendCount } from '../utilities/text';
import { useParishToday } from '../utilities/use-current-time';
import { useLastValue } from '../utilities/use-last-value';
import { EmptyState } from '../widgets/EmptyState';
import { FloatingAddButton } from '../widgets/icon-buttons';
import { ResourcePlaceholder, ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { PeriodStepper, SegmentedControl, type SelectOption } from '../widgets/selectors';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';
import { MemberList } from './MemberList';
import { MonthSlotList } from './MonthSlotList';
import { formatMonthRoster } from './staffing';

const AnnouncementList = ({ ministryId }: { ministryId: string }): ReactElement => (
  <SectionedList
    resource={usePagedResource(NOTICE_ROUTES.listNotices, { query: { ministryId } })}
    getItemKey={({ id }) => id}
    getSectionTitle={({ localSentAt }) => formatMonth(localSentAt)}
    renderItem={(notice) => <NoticeCard notice={notice} />}
    emptyState={{
      icon: 'megaphone-outline',
      title: 'No notices yet',
      message: 'Tap + to write to the whole ministry.',
    }}
  />
);

export const CoordinatorScreen = ({ navigation, route }: StackScreenProps<'Coordinator'>): ReactElement => {
  const { shareSheet } = useDeviceServices();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const today = useParishToday();
  const { ministryId, month = getMonth(today) } = route.params;
  const params = { id: ministryId };
  const monthRange = getMonthRange(month);

  const slots = usePagedResource(
    SLOT_ROUTES.listSlots,
    { query: { ministryId, ...monthRange, limit: MAX_PAGE_SIZE } },
    { loadsAllPages: true },
  );
  // The slot list also describes the ministry. With the serve module off, only members and notices remain.
  const hasSlots = !isAccessFailure(slots.failure);
  const ministryDetail = useResource(MINISTRY_ROUTES.getMinistry, { params }, { isSkipped: hasSlots });
  const ministrySummary = useLastValue(slots.data?.ministries)?.find(({ id }) => id === ministryId);
  const ministry = hasSlots ? ministrySummary : ministryDetail.data;
  const { role } = useMembership(ministry?.parishId);

  if (!ministry?.isCoordinator) {
    const resource = hasSlots ? slots : ministryDetail;
    return (
      <Screen>
        <ScrollContent>
          {resource.data ? (
            <EmptyState
              icon="lock-closed-outline"
              title={getErrorMessage('notAllowed')}
              message="Only the ministry’s coordinators can open this."
            />
          ) : (
            <ResourcePlaceholder resource={resource} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const { name, parishId, autoApprove } = ministry;
  const requestedSegment = route.params.segment ?? 'slots';
  const segment = requestedSegment === 'slots' && !hasSlots ? 'members' : requestedSegment;
  const segments: SelectOption<CoordinatorSegment>[] = [
    { value: 'slots', label: 'Slots' },
    { value: 'members', label: appendCount('Members', ministrySummary?.joinRequestCount ?? 0) },
    { value: 'notices', label: 'Notices' },
  ];
  const completeSlots = slots.hasNextPage ? undefined : slots.data?.items;

  const toggleAutoApprove = async (): Promise<void> => {
    await sendWrite(MINISTRY_ROUTES.updateMinistry, { params, body: { autoApprove: !autoApprove } });
    showToast(autoApprove ? 'Volunteers now wait for your approval' : 'Volunteers are now confirmed at once');
  };

  const showOptions = (): void =>
    showSheet({
      title: name,
      menuItems: [
        completeSlots !== undefined && {
          icon: 'share-outline',
          label: 'Share the roster',
          detail: `${formatMonth(month)}, as plain text`,
          onPress: () => shareSheet.shareText(formatMonthRoster(name, month, completeSlots)),
        },
        {
          icon: 'checkmark-done-outline',
          label: autoApprove ? 'Turn off automatic approval' : 'Turn on automatic approval',
          detail: `At present, a volunteer who takes a slot ${autoApprove ? 'is confirmed at once' : 'waits for your approval'}.`,
          onPress: toggleAutoApprove,
        },
      ],
    });

  return (
    <Screen
      title={name}
      action={hasSlots && { label: 'Ministry options', icon: 'ellipsis-horizontal', onPress: showOptions }}
      toolbar={
        <>
          <SegmentedControl
            options={segments.slice(hasSlots ? 0 : 1)}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
          {segment === 'slots' && (
            <PeriodStepper
              title={formatMonth(month)}
              unitName="month"
              onStep={(direction) => navigation.setParams({ month: getAdjacentMonth(month, direction) })}
            />
          )}
        </>
      }
    >
      {segment === 'slots' && (
        <>
          <MonthSlotList slots={slots} month={month} today={today} />
          <FloatingAddButton
            label="Add slot"
            onPress={() =>
              navigation.navigate('SlotForm', {
                parishId,
                ministryId,
                initialDate: monthRange.from > today ? monthRange.from : today,
              })
            }
          />
        </>
      )}
      {segment === 'members' && <MemberList ministryId={ministryId} isAdmin={role === 'admin'} />}
      {segment === 'notices' && (
        <>
          <AnnouncementList ministryId={ministryId} />
          <FloatingAddButton
            label="Post a notice"
            onPress={() => navigation.navigate('NoticeForm', { parishId, ministryId })}
          />
        </>
      )}
    </Screen>
  );
};
