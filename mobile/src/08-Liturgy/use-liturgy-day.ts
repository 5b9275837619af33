import { LITURGY_ROUTES, type LiturgyDay } from '@lucerna/contract';

import { useMembership } from '../store/store-hooks';
import { type Resource, useResource } from '../store/use-resource';

/** Each viewed day is kept on the device. */
export function useLiturgyDay(date: string): Resource<LiturgyDay> {
  const { parishId } = useMembership();
  return useResource(
    LITURGY_ROUTES.getLiturgyDay,
    { params: { date }, query: { parishId } },
    { offlineKey: `liturgy/${date}` },
  );
}
