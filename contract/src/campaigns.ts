import * as z from 'zod';

import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  flagSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  pageQuerySchema,
} from './fields';
import type { RouteTable } from './route';

const campaignSchema = z.object({
  id: z.string(),
  parishId: z.string(),
  title: z.string(),
  description: z.string(),
  goalText: z.string(),
  imageKey: z.string().nullable(),
  startsOn: z.string(),
  endsOn: z.string().nullable(),
  active: z.boolean(),
  isOpen: z.boolean().describe('Active, and endsOn has not passed in the parish’s zone'),
  coordinatorId: z.string().nullable(),
  coordinatorName: z.string().nullable(),
  isInterested: z.boolean().describe('Whether the caller has offered to help'),
});
export type Campaign = z.output<typeof campaignSchema>;

const campaignInterestSchema = z.object({
  id: z.string(),
  campaignId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  createdAt: instantSchema,
});

const campaignInputSchema = z.object({
  title: createLineSchema(120, 'Enter a title'),
  description: createTextSchema(2000).optional(),
  goalText: createLineSchema(200).optional(),
  imageKey: idSchema.nullish(),
  startsOn: localDateSchema,
  endsOn: localDateSchema.nullish(),
  active: z.boolean().optional(),
  coordinatorId: idSchema.nullish(),
});

export const CAMPAIGN_ROUTES = {
  listCampaigns: {
    method: 'GET',
    path: '/parishes/:id/campaigns',
    summary: 'List active campaigns, latest start first. An admin can add the others with includeInactive=1',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ includeInactive: flagSchema.optional() }),
    response: createPageSchema(campaignSchema),
  },
  createCampaign: {
    method: 'POST',
    path: '/parishes/:id/campaigns',
    summary: 'Create a campaign. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    params: idParamsSchema,
    body: campaignInputSchema,
    response: campaignSchema,
  },
  getCampaign: {
    method: 'GET',
    path: '/campaigns/:id',
    summary: 'Get a campaign',
    params: idParamsSchema,
    response: campaignSchema,
  },
  updateCampaign: {
    method: 'PATCH',
    path: '/campaigns/:id',
    summary: 'Edit a campaign',
    params: idParamsSchema,
    body: campaignInputSchema.partial(),
    response: campaignSchema,
  },
  recordCampaignInterest: {
    method: 'POST',
    path: '/campaigns/:id/interest',
    summary: 'Offer to help, and share contact details with the campaign’s coordinator',
    params: idParamsSchema,
    response: campaignSchema,
  },
  listCampaignInterests: {
    method: 'GET',
    path: '/campaigns/:id/interests',
    summary: 'List who offered to help, for the campaign’s coordinator, or the admins if it has none',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(campaignInterestSchema),
  },
} as const satisfies RouteTable;
