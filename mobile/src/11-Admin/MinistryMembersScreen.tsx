import type { ReactElement } from 'react';

import { MemberList } from '../07-Coordinator/MemberList';
import type { StackScreenProps } from '../types/routes';
import { Screen } from '../widgets/Screen';

export const MinistryMembersScreen = ({ route }: StackScreenProps<'MinistryMembers'>): ReactElement => (
  <Screen title={route.params.ministry.name}>
    <MemberList ministryId={route.params.ministry.id} isAdmin />
  </Screen>
);
