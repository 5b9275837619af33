import { getErrorMessage } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { EmptyState } from '../widgets/EmptyState';
import { ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';

export const ModuleUnavailableScreen = (): ReactElement => (
  <Screen>
    <ScrollContent>
      <EmptyState
        icon="information-circle-outline"
        title={getErrorMessage('moduleDisabled')}
        message="Your parish has turned off this part of Lucerna."
      />
    </ScrollContent>
  </Screen>
);
