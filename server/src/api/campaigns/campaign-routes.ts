import { CAMPAIGN_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { listCampaignInterests, recordCampaignInterest } from './campaign-interests';
import { createCampaign, getCampaign, listCampaigns, updateCampaign } from './campaigns';

const MEMBER_POLICY = { scope: 'campaign', roles: ['member'], module: 'campaigns' } as const;
const ADMIN_POLICY = { scope: 'campaign', roles: ['admin'], module: 'campaigns' } as const;

export const campaignEndpoints = [
  defineEndpoint(CAMPAIGN_ROUTES.listCampaigns, { ...MEMBER_POLICY, scope: 'parish' }, (context, { query }) =>
    listCampaigns(context, query),
  ),
  defineEndpoint(CAMPAIGN_ROUTES.createCampaign, { ...ADMIN_POLICY, scope: 'parish' }, (context, { body }) =>
    createCampaign(context, body),
  ),
  defineEndpoint(CAMPAIGN_ROUTES.getCampaign, MEMBER_POLICY, (context, { params }) =>
    getCampaign(context, params.id),
  ),
  defineEndpoint(CAMPAIGN_ROUTES.updateCampaign, ADMIN_POLICY, (context, { params, body }) =>
    updateCampaign(context, params.id, body),
  ),
  defineEndpoint(CAMPAIGN_ROUTES.recordCampaignInterest, MEMBER_POLICY, (context, { params }) =>
    recordCampaignInterest(context, params.id),
  ),
  defineEndpoint(
    CAMPAIGN_ROUTES.listCampaignInterests,
    { ...MEMBER_POLICY, roles: ['campaignCoordinator'] },
    (context, { params, query }) => listCampaignInterests(context, params.id, query),
  ),
];
