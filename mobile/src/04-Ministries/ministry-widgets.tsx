import type { Ministry } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { StatusBadge } from '../widgets/badges';

export const MinistryStatusBadge = ({
  ministry: { memberStatus, isCoordinator },
}: {
  ministry: Ministry;
}): ReactElement | null => {
  if (memberStatus === 'requested')
    return <StatusBadge label="Request sent" color="warning" icon="hourglass-outline" />;
  return memberStatus === 'active' ? (
    <StatusBadge
      label={isCoordinator ? 'You coordinate' : 'You’re a member'}
      color="success"
      icon="checkmark"
    />
  ) : null;
};
