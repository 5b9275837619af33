import {
  type Campaign,
  type CAMPAIGN_ROUTES,
  createFieldError,
  type Page,
  type ParsedRequest,
} from '@lucerna/contract';
import { eq, type SQL, sql } from 'drizzle-orm';

import { campaigns } from '../../database/schema/campaigns';
import { getLocalDateSql } from '../../database/sql-fragments';
import { defineStatement, type Placeholders, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { releaseImage, retainImage } from '../media/media';
import { lockActiveMembership } from '../parishes/memberships';

type CampaignInput = ParsedRequest<typeof CAMPAIGN_ROUTES.createCampaign>['body'];

interface Viewer {
  userId: string;
  includesInactive: boolean;
}

function selectCampaignsSql({ userId, includesInactive, now }: Placeholders<Viewer>): SQL {
  return sql`
    select c.id, c.parish_id as "parishId", c.title, c.description, c.goal_text as "goalText",
      c.image_key as "imageKey", c.starts_on::text as "startsOn", c.ends_on::text as "endsOn", c.active,
      c.active and (c.ends_on >= ${getLocalDateSql(now)}) is not false as "isOpen",
      u.id as "coordinatorId", u.display_name as "coordinatorName",
      exists (select from campaign_interests where campaign_id = c.id and user_id = ${userId}) as "isInterested"
    from campaigns c join parishes p on p.id = c.parish_id left join users u on u.id = c.coordinator_id
    where (c.active or ${includesInactive})`;
}

const selectCampaign = defineStatement<Viewer & { campaignId: string }, Campaign>(
  (placeholders) => sql`${selectCampaignsSql(placeholders)} and c.id = ${placeholders.campaignId}`,
);

const selectCampaignPage = defineStatement<
  Viewer & { parishId: string } & PageBounds<'startsOn' | 'id'>,
  Campaign
>(
  (placeholders) => sql`
    ${selectCampaignsSql(placeholders)} and c.parish_id = ${placeholders.parishId}
      and ((c.starts_on, c.id) < (${placeholders.afterStartsOn}, ${placeholders.afterId})) is not false
    order by c.starts_on desc, c.id desc limit ${placeholders.rowLimit}`,
);

async function validateReferences(
  transaction: ResourceContext,
  { coordinatorId, imageKey }: Partial<CampaignInput>,
): Promise<void> {
  if (
    coordinatorId &&
    !(await lockActiveMembership(transaction, transaction.access.parishId, coordinatorId))
  ) {
    throw createFieldError('coordinatorId', 'Choose a member of this parish');
  }
  if (imageKey) await retainImage(transaction, transaction.access.parishId, imageKey);
}

function assertDateOrder({ startsOn, endsOn }: Pick<CampaignInput, 'startsOn' | 'endsOn'>): void {
  if (endsOn && endsOn < startsOn) throw createFieldError('endsOn', 'The end must not be before the start');
}

/** An inactive campaign is visible only to the admins and its coordinator. */
export async function getCampaign(context: ResourceContext, campaignId: string): Promise<Campaign> {
  const { access, userId } = context;
  return requireRow(
    await selectCampaign(context, {
      campaignId,
      userId,
      includesInactive: access.isAdmin || access.ownerId === userId,
    }),
  );
}

export function listCampaigns(
  context: ResourceContext,
  query: ParsedRequest<typeof CAMPAIGN_ROUTES.listCampaigns>['query'],
): Promise<Page<Campaign>> {
  const { access, userId } = context;
  const includesInactive = access.isAdmin && query.includeInactive === true;
  return fetchPage(query, { startsOn: 'date', id: 'id' }, (bounds) =>
    selectCampaignPage(context, { parishId: access.parishId, userId, includesInactive, ...bounds }),
  );
}

export function createCampaign(context: ResourceContext, input: CampaignInput): Promise<Campaign> {
  return runTransaction(context, async (transaction) => {
    assertDateOrder(input);
    await validateReferences(transaction, input);
    const rows = await transaction.database
      .insert(campaigns)
      .values({ ...input, parishId: context.access.parishId })
      .returning({ id: campaigns.id });
    return getCampaign(transaction, requireRow(rows).id);
  });
}

export function updateCampaign(
  context: ResourceContext,
  id: string,
  changes: Partial<CampaignInput>,
): Promise<Campaign> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await validateReferences(transaction, changes);
    const previous = requireRow(
      await database.select().from(campaigns).where(eq(campaigns.id, id)).for('no key update'),
    );
    assertDateOrder({ ...previous, ...changes });

    await database
      .update(campaigns)
      .set({ ...changes, id })
      .where(eq(campaigns.id, id));
    if (previous.imageKey) await releaseImage(transaction, previous.imageKey);
    return getCampaign(transaction, id);
  });
}
