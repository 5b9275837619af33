// My roster and Pending cover all of the user's parishes, and each has a copy on the device.
import { ASSIGNMENT_ROUTES, MAX_PAGE_SIZE, type OwnAssignment, type Page } from '@lucerna/contract';

import type { StoreThunk } from '../store/create-store';
import { deleteOfflineCopy, saveOfflineCopy } from '../store/offline-copies-slice';
import { useStoreSelector } from '../store/store-hooks';
import { type PagedResource, usePagedResource } from '../store/use-resource';
import { useCurrentTime } from '../utilities/use-current-time';

type AssignmentPage = Page<OwnAssignment>;

const STORED_VIEWS = {
  roster: { key: 'assignments/roster', query: { view: 'roster' } },
  // The tab's badge counts the invitations on the first page.
  pending: { key: 'assignments/pending', query: { view: 'pending', limit: MAX_PAGE_SIZE } },
} as const;

export function useAssignments(view: keyof typeof STORED_VIEWS): PagedResource<AssignmentPage> {
  const { key, query } = STORED_VIEWS[view];
  const resource = usePagedResource(ASSIGNMENT_ROUTES.listAssignments, { query }, { offlineKey: key });
  const now = useCurrentTime();
  if (!resource.data || !resource.failure) return resource;

  // A copy that could not be refreshed may hold slots that have since ended.
  const items = resource.data.items.filter(({ slot }) => Date.parse(slot.endsAt) >= now);
  return { ...resource, data: { ...resource.data, items } };
}

/** Updates both copies, whether or not the user has opened their screens. */
export function refreshStoredAssignments(): StoreThunk<unknown> {
  return (dispatch, getState, apiClient) => {
    const isServeOn = getState().account.user?.memberships.some(({ parish }) => parish.modules.serve);
    return Promise.all(
      Object.values(STORED_VIEWS).map(async ({ key, query }) => {
        const data = isServeOn && (await apiClient.sendRequest(ASSIGNMENT_ROUTES.listAssignments, { query }));
        dispatch(data ? saveOfflineCopy({ key, data, updatedAt: Date.now() }) : deleteOfflineCopy(key));
      }),
    );
  };
}

export function listInvitations(pendingPage: AssignmentPage | undefined): OwnAssignment[] {
  return pendingPage?.items.filter(({ status }) => status === 'invited') ?? [];
}

export function useInvitationCount(): number {
  return useStoreSelector(({ offlineCopies }) => {
    const pendingCopy = offlineCopies.find(({ key }) => key === STORED_VIEWS.pending.key);
    return listInvitations(pendingCopy?.data as AssignmentPage | undefined).length;
  });
}

export function useStoredAssignment(
  assignmentId: string,
): { data: OwnAssignment; updatedAt: number } | undefined {
  return useStoreSelector(({ offlineCopies }) => offlineCopies)
    .filter(({ key }) => key === STORED_VIEWS.roster.key || key === STORED_VIEWS.pending.key)
    .flatMap(({ data, updatedAt }) =>
      (data as AssignmentPage).items.map((assignment) => ({ data: assignment, updatedAt })),
    )
    .find(({ data }) => data.id === assignmentId);
}
