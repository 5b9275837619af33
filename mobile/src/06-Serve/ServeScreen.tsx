import type { ReactElement } from 'react';

import { useMembership } from '../store/store-hooks';
import type { ServeSegment, TabScreenProps } from '../types/routes';
import { appendCount } from '../utilities/text';
import { Screen } from '../widgets/Screen';
import { SegmentedControl } from '../widgets/selectors';
import { PendingList, RosterList } from './assignment-lists';
import { useInvitationCount } from './assignment-queries';
import { OpenPositionList } from './OpenPositionList';

export const ServeScreen = ({ navigation, route }: TabScreenProps<'Serve'>): ReactElement => {
  const { parishId } = useMembership();
  const invitationCount = useInvitationCount();
  const activeSegment = route.params?.segment ?? 'open';

  const selectSegment = (segment: ServeSegment): void => navigation.setParams({ segment });

  return (
    <Screen
      title="Serve"
      action={{
        label: 'Past service',
        icon: 'time-outline',
        onPress: () => navigation.navigate('ServiceHistory'),
      }}
      toolbar={
        <SegmentedControl
          options={[
            { value: 'open', label: 'Open positions' },
            { value: 'roster', label: 'My roster' },
            { value: 'pending', label: appendCount('Pending', invitationCount) },
          ]}
          value={activeSegment}
          onChange={selectSegment}
        />
      }
    >
      {activeSegment === 'open' && <OpenPositionList key={parishId} parishId={parishId} />}
      {activeSegment === 'roster' && <RosterList onBrowse={() => selectSegment('open')} />}
      {activeSegment === 'pending' && <PendingList />}
    </Screen>
  );
};
