import type { UserMembership } from '@lucerna/contract';
import { useState } from 'react';

import { useMembership } from '../store/store-hooks';

/**
 * The membership in `parishId`, or else in the parish that was active on mount. A pressed notification can
 * change the active parish while a form is open.
 */
export function useFormMembership(parishId?: string): UserMembership {
  const [initialParishId] = useState(useMembership(parishId).parishId);
  return useMembership(initialParishId);
}
