import { MINISTRY_ROUTES, type MinistryMemberDetail } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';

import { usePagedResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import { formatEmail, joinDetails } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { IconButton } from '../widgets/icon-buttons';
import { PersonRow } from '../widgets/rows';
import { SectionedList } from '../widgets/SectionedList';
import { useShowSheet } from '../widgets/sheet-context';
import { SearchField } from '../widgets/TextField';
import { showToast } from '../widgets/toasts';
import { useContactItems } from '../widgets/use-contact-items';

const MemberRow = ({ member, isAdmin }: { member: MinistryMemberDetail; isAdmin: boolean }): ReactElement => {
  const { displayName, email, isCoordinator } = member;
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const listContactItems = useContactItems();
  const params = { id: member.ministryId, userId: member.userId };
  const isRequest = member.status === 'requested';
  const removalLabel = isRequest ? 'Decline request' : 'Remove from ministry';

  const approveRequest = async (): Promise<void> => {
    await sendWrite(MINISTRY_ROUTES.approveMinistryMember, { params }, { shiftsLayout: true });
    showToast(`${displayName} is now a member`);
  };

  const confirmRemoval = (): void =>
    showSheet({
      title: isRequest ? `Decline ${displayName}’s request?` : `Remove ${displayName}?`,
      message: isRequest
        ? 'They will be told, and can ask again later.'
        : 'Their future places in this ministry will open to others. Their past service is kept.',
      buttons: [
        { label: removalLabel, onPress: () => sendWrite(MINISTRY_ROUTES.removeMinistryMember, { params }) },
      ],
    });

  const confirmDemotion = (): void =>
    showSheet({
      title: `End ${displayName}’s role?`,
      message: 'They stay a member, but can no longer manage the ministry.',
      buttons: [
        {
          label: 'End coordinator role',
          onPress: () => sendWrite(MINISTRY_ROUTES.demoteCoordinator, { params }),
        },
      ],
    });

  const showOptions = (): void =>
    showSheet({
      title: displayName,
      menuItems: [
        ...listContactItems(member),
        isAdmin &&
          isCoordinator && {
            icon: 'ribbon-outline',
            label: 'End coordinator role',
            onPress: confirmDemotion,
          },
        (isAdmin || !isCoordinator) && {
          icon: 'person-remove-outline',
          label: removalLabel,
          color: 'error',
          onPress: confirmRemoval,
        },
      ],
    });

  return (
    <PersonRow
      displayName={displayName}
      accessory={
        <>
          {isRequest && (
            <Button variant="accent" label="Approve" objectName={displayName} onPress={approveRequest} />
          )}
          <IconButton label={`Options for ${displayName}`} icon="ellipsis-horizontal" onPress={showOptions} />
        </>
      }
    >
      <AppText variant="detail">{joinDetails(isCoordinator && 'Coordinator', formatEmail(email))}</AppText>
    </PersonRow>
  );
};

export const MemberList = ({
  ministryId,
  isAdmin,
}: {
  ministryId: string;
  isAdmin: boolean;
}): ReactElement => {
  const [searchText, setSearchText] = useState('');
  const members = usePagedResource(
    MINISTRY_ROUTES.listMinistryMembers,
    { params: { id: ministryId }, query: { q: searchText } },
    { keepsPreviousData: true },
  );

  return (
    <SectionedList
      resource={members}
      itemLayout="rows"
      getItemKey={({ id }) => id}
      getSectionTitle={({ status }) => (status === 'requested' ? 'Asking to join' : 'Members')}
      renderItem={(member) => <MemberRow member={member} isAdmin={isAdmin} />}
      header={<SearchField label="Search members" onSearch={setSearchText} />}
      emptyState={{
        icon: 'people-outline',
        title: 'No members found',
        message: searchText
          ? 'Check the spelling, or try part of the name.'
          : 'Parishioners ask to join under Groups & Ministries.',
      }}
    />
  );
};
