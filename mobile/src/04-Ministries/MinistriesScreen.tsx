import { MINISTRY_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useMembership } from '../store/store-hooks';
import { usePagedResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { FloatingAddButton } from '../widgets/icon-buttons';
import { LinkCard } from '../widgets/LinkCard';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { MinistryStatusBadge } from './ministry-widgets';

export const MinistriesScreen = ({ navigation }: StackScreenProps<'Ministries'>): ReactElement => {
  const { parishId, role } = useMembership();
  const ministries = usePagedResource(MINISTRY_ROUTES.listMinistries, {
    params: { id: parishId },
    query: {},
  });

  return (
    <Screen title="Groups & Ministries">
      <SectionedList
        resource={ministries}
        getItemKey={({ id }) => id}
        renderItem={(ministry) => (
          <LinkCard
            title={ministry.name}
            detail={joinDetails(ministry.communityName, ministry.description)}
            onPress={() => navigation.navigate('MinistryDetail', { ministryId: ministry.id })}
          >
            <MinistryStatusBadge ministry={ministry} />
          </LinkCard>
        )}
        emptyState={{
          icon: 'people-outline',
          title: 'No ministries yet',
          message:
            role === 'admin'
              ? 'Tap + to add the first one.'
              : 'They will appear here when the parish office adds them.',
        }}
      />
      {role === 'admin' && (
        <FloatingAddButton label="Add ministry" onPress={() => navigation.navigate('MinistryForm', {})} />
      )}
    </Screen>
  );
};
