import { PARISH_ROUTES, type ParishMember } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';

import { ROLE_LABELS } from '../02-Parishes/role-labels';
import { usePagedResource } from '../store/use-resource';
import { formatEmail } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { PersonRow } from '../widgets/rows';
import { SectionedList } from '../widgets/SectionedList';
import { SearchField } from '../widgets/TextField';

interface ParishMemberListProps {
  parishId: string;
  renderAction: (member: ParishMember) => ReactElement;
}

export const ParishMemberList = ({ parishId, renderAction }: ParishMemberListProps): ReactElement => {
  const [searchText, setSearchText] = useState('');
  const members = usePagedResource(
    PARISH_ROUTES.listParishMembers,
    { params: { id: parishId }, query: { q: searchText } },
    { keepsPreviousData: true },
  );

  return (
    <SectionedList
      resource={members}
      itemLayout="rows"
      getItemKey={({ userId }) => userId}
      renderItem={(member) => (
        <PersonRow displayName={member.displayName} accessory={renderAction(member)}>
          <AppText variant="detail">{formatEmail(member.email)}</AppText>
          <AppText variant="detail" color="accent">
            {member.role !== 'parishioner' && ROLE_LABELS[member.role]}
          </AppText>
        </PersonRow>
      )}
      header={<SearchField label="Search by name or email" onSearch={setSearchText} />}
      emptyState={{
        icon: 'search-outline',
        title: 'No member found',
        message: 'Check the spelling. People appear here once they have joined the parish in the app.',
      }}
    />
  );
};
