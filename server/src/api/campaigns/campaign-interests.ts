import {
  ApiError,
  type Campaign,
  type CAMPAIGN_ROUTES,
  createLink,
  type PageQuery,
  type RouteResponse,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { campaignInterests } from '../../database/schema/campaigns';
import { formatInstantSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { grantMilestones } from '../milestones/milestones';
import { ACTOR_NAME, createPersonalNotices } from '../notices/create-notices';
import { listManagerIds } from '../notices/recipients';
import { lockActiveMembership } from '../parishes/memberships';
import { getCampaign } from './campaigns';

type InterestPage = RouteResponse<typeof CAMPAIGN_ROUTES.listCampaignInterests>;

// The contact details of a user who has left the parish are no longer shared.
const selectInterests = defineStatement<
  { campaignId: string } & PageBounds<'createdAt' | 'id'>,
  InterestPage['items'][number]
>(
  ({ campaignId, afterCreatedAt, afterId, rowLimit }) => sql`
    select i.id, i.campaign_id as "campaignId", u.id as "userId", u.display_name as "displayName", u.email, u.phone,
      ${formatInstantSql(sql`i.created_at`)} as "createdAt"
    from campaign_interests i join campaigns c on c.id = i.campaign_id join users u on u.id = i.user_id
    join memberships ms on ms.user_id = u.id and ms.parish_id = c.parish_id and ms.status = 'active'
    where c.id = ${campaignId} and ((i.created_at, i.id) < (${afterCreatedAt}, ${afterId})) is not false
    order by i.created_at desc, i.id desc limit ${rowLimit}`,
);

export function listCampaignInterests(
  context: OperationContext,
  campaignId: string,
  query: PageQuery,
): Promise<InterestPage> {
  return fetchPage(query, { createdAt: 'instant', id: 'id' }, (bounds) =>
    selectInterests(context, { campaignId, ...bounds }),
  );
}

export function recordCampaignInterest(context: ResourceContext, campaignId: string): Promise<Campaign> {
  const { userId, now } = context;
  const { parishId } = context.access;

  return runTransaction(context, async (transaction) => {
    if (!(await lockActiveMembership(transaction, parishId, userId))) throw new ApiError('notAllowed');
    const campaign = await getCampaign(transaction, campaignId);
    if (campaign.isInterested) return campaign;
    if (!campaign.isOpen) throw new ApiError('campaignClosed');

    await transaction.database.insert(campaignInterests).values({ campaignId, userId, createdAt: now });
    await grantMilestones(transaction, [userId]);
    const recipientIds = campaign.coordinatorId
      ? [campaign.coordinatorId]
      : await listManagerIds(transaction, { parishId });
    await createPersonalNotices(transaction, recipientIds, {
      kind: 'campaign_interest',
      parishId,
      actorId: userId,
      title: `An offer to help: ${campaign.title}`,
      body: `${ACTOR_NAME} wants to help.`,
      link: createLink('campaign', campaignId),
    });
    return { ...campaign, isInterested: true };
  });
}
