import {
  ASSIGNMENT_ROUTES,
  type Candidate,
  countLocalDays,
  formatLocalDate,
  formatLocalDateTime,
  isOccupyingStatus,
  MAX_PAGE_SIZE,
  type RouteResponse,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SlotSummary } from '../06-Serve/serve-widgets';
import { usePagedResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import { layoutStyles } from '../theme';
import type { StackScreenProps } from '../types/routes';
import { formatCount, joinDetails } from '../utilities/text';
import { useLastValue } from '../utilities/use-last-value';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card } from '../widgets/Card';
import { Icon } from '../widgets/Icon';
import { PressTarget } from '../widgets/PressTarget';
import { PersonRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { SearchField } from '../widgets/TextField';
import { showToast } from '../widgets/toasts';

function isAvailable({ isBusy, assignmentStatus }: Candidate): boolean {
  return !isBusy && assignmentStatus === null;
}

/**
 * Free members first, then those whose next assignment is over a day from `localStartsAt`, then by
 * fewest upcoming assignments, then by longest time since they served.
 */
function compareCandidates(first: Candidate, second: Candidate, localStartsAt: string): number {
  const hasAdjacentAssignment = ({ nextServesOn }: Candidate): boolean =>
    nextServesOn !== null && Math.abs(countLocalDays(nextServesOn, localStartsAt)) <= 1;
  return (
    Number(isAvailable(second)) - Number(isAvailable(first)) ||
    Number(hasAdjacentAssignment(first)) - Number(hasAdjacentAssignment(second)) ||
    first.upcomingCount - second.upcomingCount ||
    Date.parse(first.lastServedOn ?? '1970-01-01') - Date.parse(second.lastServedOn ?? '1970-01-01')
  );
}

function rankCandidates(
  page: RouteResponse<typeof SLOT_ROUTES.listCandidates> | null | undefined,
): Candidate[] {
  return (
    page?.items
      .filter(({ assignmentStatus }) => !isOccupyingStatus(assignmentStatus))
      .sort((first, second) => compareCandidates(first, second, page.slot.localStartsAt)) ?? []
  );
}

interface CandidateRowProps {
  candidate: Candidate;
  /** Whether another member has the same name. */
  isAmbiguous: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

const CandidateRow = ({ candidate, isAmbiguous, isSelected, onToggle }: CandidateRowProps): ReactElement => {
  const { displayName, email, lastServedOn, nextServesOn, isBusy, assignmentStatus } = candidate;

  return (
    <PressTarget role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <PersonRow
        displayName={displayName}
        accessory={<Icon name={isSelected ? 'checkbox' : 'square-outline'} size={28} />}
      >
        <AppText variant="detail">{isAmbiguous && email}</AppText>
        <AppText variant="detail">
          {joinDetails(
            lastServedOn ? `Last served ${formatLocalDate(lastServedOn, 'MMM d')}` : 'Has not served yet',
            nextServesOn && `next ${formatLocalDate(nextServesOn, 'MMM d')}`,
          )}
        </AppText>
        <AppText variant="detail" color="warning">
          {joinDetails(
            isBusy && 'Busy at this time',
            assignmentStatus === 'declined' && 'Came off this slot earlier',
          )}
        </AppText>
      </PersonRow>
    </PressTarget>
  );
};

/** User ids, or the first members in turn, whoever they are for the slot. */
type Selection = string[] | 'suggested';

interface CandidatePickerProps {
  slotId: string;
  initialSelection: Selection;
  onFinish: (nextSlotId: string | null, selection: Selection) => void;
}

const CandidatePicker = ({ slotId, initialSelection, onFinish }: CandidatePickerProps): ReactElement => {
  const sendWrite = useSendWrite();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const params = { id: slotId };
  const resource = usePagedResource(
    SLOT_ROUTES.listCandidates,
    { params, query: { q: searchText, limit: MAX_PAGE_SIZE } },
    { keepsPreviousData: true, loadsAllPages: true },
  );
  const { slot, nextUnfilledSlotId = null, items: members = [] } = resource.data ?? {};
  const remainingCapacity = slot?.remainingCapacity ?? 0;
  // A search narrows the list, and must not change the suggestion.
  const suggestedIds = rankCandidates(useLastValue(searchText || resource.isFetching ? null : resource.data))
    .filter(isAvailable)
    .slice(0, remainingCapacity)
    .map(({ userId }) => userId);
  const selectedIds = selection === 'suggested' ? suggestedIds : selection;

  const toggleCandidate = (userId: string): void => {
    if (selectedIds.includes(userId)) setSelection(selectedIds.filter((id) => id !== userId));
    else if (selectedIds.length < remainingCapacity) setSelection([...selectedIds, userId]);
    else showToast(`This slot has ${formatCount(remainingCapacity, 'open place')}`, 'error');
  };

  const sendInvitations = async (nextSlotId: string | null): Promise<void> => {
    await sendWrite(
      ASSIGNMENT_ROUTES.inviteVolunteers,
      { params, body: { userIds: selectedIds } },
      { shiftsLayout: true },
    );
    showToast(
      joinDetails(
        `${formatCount(selectedIds.length, 'invitation')} sent`,
        slot && formatLocalDateTime(slot.localStartsAt),
      ),
    );
    onFinish(nextSlotId, selection);
  };

  const hasSelection = selectedIds.length > 0;
  const footer = slot && (
    <>
      <Button
        label={
          hasSelection ? `Invite ${formatCount(selectedIds.length, 'volunteer')}` : 'Choose whom to invite'
        }
        isDisabled={!hasSelection}
        onPress={() => sendInvitations(null)}
      />
      {nextUnfilledSlotId !== null && (
        <Button
          variant="outline"
          label={hasSelection ? 'Invite and go to next slot' : 'Skip to next slot'}
          onPress={() =>
            hasSelection ? sendInvitations(nextUnfilledSlotId) : onFinish(nextUnfilledSlotId, selection)
          }
        />
      )}
    </>
  );

  return (
    <Screen title="Invite" footer={footer}>
      <SectionedList
        resource={resource}
        items={rankCandidates(resource.data)}
        itemLayout="rows"
        getItemKey={({ userId }) => userId}
        getSectionTitle={(candidate) => (isAvailable(candidate) ? 'Next in turn' : 'May not be free')}
        renderSectionAction={(candidate) =>
          isAvailable(candidate) &&
          !searchText &&
          suggestedIds.length > 0 && (
            <Button
              variant="link"
              label={`Select first ${suggestedIds.length}`}
              onPress={() => setSelection('suggested')}
            />
          )
        }
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isAmbiguous={members.some(
              (member) => member !== candidate && member.displayName === candidate.displayName,
            )}
            isSelected={selectedIds.includes(candidate.userId)}
            onToggle={() => toggleCandidate(candidate.userId)}
          />
        )}
        header={
          <View style={layoutStyles.stack}>
            {slot && (
              <Card>
                <SlotSummary slot={slot} note={formatCount(remainingCapacity, 'open place')} />
              </Card>
            )}
            <SearchField label="Search members" onSearch={setSearchText} />
          </View>
        }
        emptyState={{
          icon: 'people-outline',
          title: 'Nobody to invite',
          message: searchText ? 'No free member has that name.' : 'Every member is already on this slot.',
        }}
      />
    </Screen>
  );
};

export const InviteScreen = ({ navigation, route }: StackScreenProps<'Invite'>): ReactElement => {
  const { slotId } = route.params;
  const [initialSelection, setInitialSelection] = useState<Selection>([]);

  // After an unchanged suggestion is sent, the next slot opens with its own suggestion selected.
  const finishSlot = (nextSlotId: string | null, selection: Selection): void => {
    setInitialSelection(selection === 'suggested' ? selection : []);
    if (nextSlotId) navigation.setParams({ slotId: nextSlotId });
    else navigation.goBack();
  };

  return (
    <CandidatePicker key={slotId} slotId={slotId} initialSelection={initialSelection} onFinish={finishSlot} />
  );
};
