import { MINISTRY_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import {
  createMinistry,
  deleteMinistry,
  getMinistryDetail,
  listMinistries,
  updateMinistry,
} from './ministries';
import {
  appointCoordinator,
  approveMinistryMember,
  demoteCoordinator,
  joinMinistry,
  listMinistryMembers,
  removeMinistryMember,
} from './ministry-members';

const MEMBER_POLICY = { scope: 'ministry', roles: ['member'] } as const;
const MANAGER_POLICY = { scope: 'ministry', roles: ['coordinator', 'admin'] } as const;
const ADMIN_POLICY = { scope: 'ministry', roles: ['admin'] } as const;

export const ministryEndpoints = [
  defineEndpoint(
    MINISTRY_ROUTES.listMinistries,
    { scope: 'parish', roles: ['member'] },
    (context, { params, query }) => listMinistries(context, params.id, query),
  ),
  defineEndpoint(
    MINISTRY_ROUTES.createMinistry,
    { scope: 'parish', roles: ['admin'] },
    (context, { params, body }) => createMinistry(context, params.id, body),
  ),
  defineEndpoint(MINISTRY_ROUTES.getMinistry, MEMBER_POLICY, (context, { params }) =>
    getMinistryDetail(context, params.id),
  ),
  defineEndpoint(MINISTRY_ROUTES.updateMinistry, MANAGER_POLICY, (context, { params, body }) =>
    updateMinistry(context, params.id, body),
  ),
  defineEndpoint(MINISTRY_ROUTES.deleteMinistry, ADMIN_POLICY, (context, { params }) =>
    deleteMinistry(context, params.id),
  ),
  defineEndpoint(MINISTRY_ROUTES.appointCoordinator, ADMIN_POLICY, (context, { params }) =>
    appointCoordinator(context, params.id, params.userId),
  ),
  defineEndpoint(MINISTRY_ROUTES.demoteCoordinator, ADMIN_POLICY, (context, { params }) =>
    demoteCoordinator(context, params.id, params.userId),
  ),
  defineEndpoint(MINISTRY_ROUTES.joinMinistry, MEMBER_POLICY, (context, { params }) =>
    joinMinistry(context, params.id),
  ),
  defineEndpoint(MINISTRY_ROUTES.listMinistryMembers, MANAGER_POLICY, (context, { params, query }) =>
    listMinistryMembers(context, params.id, query),
  ),
  defineEndpoint(MINISTRY_ROUTES.approveMinistryMember, MANAGER_POLICY, (context, { params }) =>
    approveMinistryMember(context, params.id, params.userId),
  ),
  defineEndpoint(
    MINISTRY_ROUTES.removeMinistryMember,
    { scope: 'ministry', roles: ['coordinator', 'admin', 'self'] },
    (context, { params }) => removeMinistryMember(context, params.id, params.userId),
  ),
];
