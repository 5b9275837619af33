import type { ReactElement } from 'react';

import type { StackScreenProps } from '../types/routes';
import { ResourceContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { SaintCard } from './liturgy-widgets';
import { useLiturgyDay } from './use-liturgy-day';

export const SaintScreen = ({ route }: StackScreenProps<'Saint'>): ReactElement => (
  <Screen title="Saint of the day">
    <ResourceContent resource={useLiturgyDay(route.params.date)}>
      {(day) => <SaintCard day={day} />}
    </ResourceContent>
  </Screen>
);
