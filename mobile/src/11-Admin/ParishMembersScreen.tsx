import { PARISH_ROUTES, type ParishMember } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useDeviceServices } from '../services/services-context';
import { getRequestFailure } from '../store/request-error';
import { useMembership } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import { IconButton } from '../widgets/icon-buttons';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { ParishMemberList } from './ParishMemberList';

const MemberOptionsButton = ({
  parishId,
  member: { userId, displayName, email, role },
}: {
  parishId: string;
  member: ParishMember;
}): ReactElement => {
  const { shareSheet } = useDeviceServices();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const params = { id: parishId, userId };
  const isAdmin = role === 'admin';
  const roleLabel = isAdmin ? 'End administrator role' : 'Make administrator';

  const confirmRoleChange = (): void =>
    showSheet({
      title: isAdmin ? `End ${displayName}’s role?` : `Appoint ${displayName}?`,
      subtitle: email,
      message: isAdmin
        ? 'They stay a member, but can no longer edit the parish.'
        : 'An administrator can edit everything in the parish, and appoint others.',
      buttons: [
        {
          label: roleLabel,
          onPress: () => sendWrite(PARISH_ROUTES[isAdmin ? 'demoteAdmin' : 'appointAdmin'], { params }),
        },
      ],
    });

  const issuePasswordLink = async (): Promise<void> => {
    try {
      const { url } = await sendWrite(PARISH_ROUTES.issuePasswordLink, { params });
      showSheet({
        title: 'Password link',
        subtitle: url,
        message: `Give it only to ${displayName}. It works once, for 24 hours.`,
        buttons: [{ label: 'Share the link', onPress: () => shareSheet.shareText(url) }],
        dismissLabel: 'Close',
      });
    } catch (error) {
      const { status, message } = getRequestFailure(error);
      if (status !== 403) throw error;
      showSheet({
        title: message,
        message:
          'For someone who also belongs to another parish, ask the person who runs your Lucerna server.',
      });
    }
  };

  const confirmPasswordLink = (): void =>
    showSheet({
      title: `Reset ${displayName}’s password?`,
      subtitle: email,
      message:
        'Whoever opens the link can choose a new password for this account. The account gets a notice with your name.',
      buttons: [{ label: 'Create the link', onPress: issuePasswordLink }],
    });

  const showOptions = (): void =>
    showSheet({
      title: displayName,
      subtitle: email,
      menuItems: [
        { icon: 'ribbon-outline', label: roleLabel, onPress: confirmRoleChange },
        !isAdmin && { icon: 'key-outline', label: 'Create a password link', onPress: confirmPasswordLink },
      ],
    });

  return <IconButton label={`Options for ${displayName}`} icon="ellipsis-horizontal" onPress={showOptions} />;
};

export const ParishMembersScreen = (): ReactElement => {
  const { parishId } = useMembership();

  return (
    <Screen title="Members">
      <ParishMemberList
        parishId={parishId}
        renderAction={(member) => <MemberOptionsButton parishId={parishId} member={member} />}
      />
    </Screen>
  );
};
