import type { User, UserMembership } from '@lucerna/contract';
import { useDispatch, useSelector } from 'react-redux';

import { useLastValue } from '../utilities/use-last-value';
import type { StoreDispatch, StoreState } from './create-store';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

/** The membership in `parishId`, or else in the active parish. */
export function findMembership({ account }: StoreState, parishId?: string): UserMembership | undefined {
  const memberships = account.user?.memberships ?? [];
  return (
    memberships.find((membership) => membership.parishId === (parishId ?? account.activeParishId)) ??
    memberships[0]
  );
}

// Both hooks keep the last value, because a screen can render once more before the navigator unmounts it.

export function useCurrentUser(): User {
  const user = useLastValue(useStoreSelector(({ account }) => account.user));
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}

export function useMembership(parishId?: string): UserMembership {
  const membership = useLastValue(useStoreSelector((state) => findMembership(state, parishId)));
  if (!membership) throw new Error('useMembership requires a user with at least one parish');
  return membership;
}

export function useIsOnline(): boolean {
  return useStoreSelector(({ sync }) => sync.isOnline);
}
