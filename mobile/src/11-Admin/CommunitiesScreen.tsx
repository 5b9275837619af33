import { PARISH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useMembership } from '../store/store-hooks';
import { useResource } from '../store/use-resource';
import type { StackScreenProps } from '../types/routes';
import { FloatingAddButton } from '../widgets/icon-buttons';
import { LinkCard } from '../widgets/LinkCard';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';

export const CommunitiesScreen = ({ navigation }: StackScreenProps<'Communities'>): ReactElement => {
  const parish = useResource(PARISH_ROUTES.getParish, { params: { id: useMembership().parishId } });

  return (
    <Screen title="Communities">
      <SectionedList
        resource={{ ...parish, data: parish.data && { items: parish.data.communities } }}
        getItemKey={({ id }) => id}
        renderItem={(community) => (
          <LinkCard
            title={community.name}
            detail={community.address}
            onPress={() => navigation.navigate('CommunityForm', { community })}
          />
        )}
        emptyState={{
          icon: 'home-outline',
          title: 'No communities yet',
          message: 'If the parish has several churches or chapels, tap + to add each one.',
        }}
      />
      <FloatingAddButton label="Add community" onPress={() => navigation.navigate('CommunityForm', {})} />
    </Screen>
  );
};
