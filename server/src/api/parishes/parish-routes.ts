import { PARISH_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { issueMemberPasswordLink } from '../auth/password-links';
import { createCommunity, deleteCommunity, updateCommunity } from './communities';
import { appointAdmin, demoteAdmin, joinParish, leaveParish, listParishMembers } from './memberships';
import { updateParish } from './parish-profile';
import { getParish, searchParishes } from './parish-queries';
import { listTimeZones } from './time-zones';

const ADMIN_POLICY = { scope: 'parish', roles: ['admin'] } as const;
const COMMUNITY_POLICY = { scope: 'community', roles: ['admin'] } as const;

export const parishEndpoints = [
  defineEndpoint(PARISH_ROUTES.searchParishes, { scope: 'account' }, (context, { query }) =>
    searchParishes(context, query),
  ),
  defineEndpoint(PARISH_ROUTES.getParish, { scope: 'account' }, (context, { params }) =>
    getParish(context, params.id),
  ),
  defineEndpoint(PARISH_ROUTES.listTimeZones, { scope: 'account' }, async (context) => ({
    items: await listTimeZones(context),
  })),
  defineEndpoint(PARISH_ROUTES.joinParish, { scope: 'account' }, (context, { params, body }) =>
    joinParish(context, params.id, body.communityId),
  ),
  defineEndpoint(PARISH_ROUTES.leaveParish, { scope: 'account' }, (context, { params }) =>
    leaveParish(context, params.id),
  ),
  defineEndpoint(PARISH_ROUTES.updateParish, ADMIN_POLICY, (context, { params, body }) =>
    updateParish(context, params.id, body),
  ),
  defineEndpoint(PARISH_ROUTES.createCommunity, ADMIN_POLICY, (context, { params, body }) =>
    createCommunity(context, params.id, body),
  ),
  defineEndpoint(PARISH_ROUTES.updateCommunity, COMMUNITY_POLICY, (context, { params, body }) =>
    updateCommunity(context, params.id, body),
  ),
  defineEndpoint(PARISH_ROUTES.deleteCommunity, COMMUNITY_POLICY, (context, { params }) =>
    deleteCommunity(context, params.id),
  ),
  defineEndpoint(PARISH_ROUTES.listParishMembers, ADMIN_POLICY, (context, { params, query }) =>
    listParishMembers(context, params.id, query),
  ),
  defineEndpoint(PARISH_ROUTES.appointAdmin, ADMIN_POLICY, (context, { params }) =>
    appointAdmin(context, params.id, params.userId),
  ),
  defineEndpoint(PARISH_ROUTES.demoteAdmin, ADMIN_POLICY, (context, { params }) =>
    demoteAdmin(context, params.id, params.userId),
  ),
  defineEndpoint(PARISH_ROUTES.issuePasswordLink, ADMIN_POLICY, (context, { params }) =>
    issueMemberPasswordLink(context, params.id, params.userId),
  ),
];
