import type { Home } from '@lucerna/contract';

import { requireRow } from '../../database/statement';
import type { ResourceContext } from '../../http/endpoint';
import { getAccount } from '../accounts/accounts';
import { countInvitations, listAssignments } from '../assignments/assignment-queries';
import { listEvents } from '../events/event-queries';
import { getLiturgyPreview } from '../liturgy/liturgy-preview';
import { listOwnMinistries } from '../ministries/ministries';
import { countUnreadNotices, listNotices } from '../notices/inbox';

const PREVIEW_COUNT = 3;

export async function getHome(context: ResourceContext, date?: string): Promise<Home> {
  const { parishId, modules } = context.access;
  const [user, roster, invitationCount, ministries, notices, unreadNoticeCount, events] = await Promise.all([
    getAccount(context),
    listAssignments(context, { view: 'roster', parishId, limit: 1 }),
    countInvitations(context),
    listOwnMinistries(context, { userId: context.userId, parishId }),
    listNotices(context, { parishId, limit: PREVIEW_COUNT }),
    countUnreadNotices(context),
    modules.calendar ? listEvents(context, parishId, { limit: PREVIEW_COUNT }) : Promise.resolve(null),
  ]);

  return {
    user,
    parish: requireRow(user.memberships.filter((membership) => membership.parishId === parishId)).parish,
    nextAssignment: roster.items[0] ?? null,
    invitationCount,
    unreadNoticeCount,
    coordinatedMinistries: ministries.filter(({ isCoordinator }) => isCoordinator),
    notices: notices.items,
    events: events?.items ?? [],
    liturgy: await getLiturgyPreview(context, date),
  };
}
