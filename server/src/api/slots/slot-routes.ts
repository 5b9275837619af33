import { SLOT_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { getCheckinPayload } from '../assignments/checkin';
import { cancelSlots } from './cancel-slots';
import { createSlots } from './create-slots';
import { listCandidates, listSlotHistory } from './slot-planning';
import { getRosteredSlot, listSlots } from './slot-queries';
import { getSlotImpact } from './slot-scope';
import { updateSlots } from './update-slots';

const MEMBER_POLICY = { scope: 'slot', roles: ['member'], module: 'serve' } as const;
const COORDINATOR_POLICY = { scope: 'slot', roles: ['coordinator'], module: 'serve' } as const;

export const slotEndpoints = [
  defineEndpoint(
    SLOT_ROUTES.createSlots,
    { ...COORDINATOR_POLICY, scope: 'ministry' },
    (context, { params, body }) => createSlots(context, params.id, body),
  ),
  defineEndpoint(SLOT_ROUTES.listSlots, { ...MEMBER_POLICY, scope: 'query' }, (context, { query }) =>
    listSlots(context, query),
  ),
  defineEndpoint(SLOT_ROUTES.getSlot, MEMBER_POLICY, (context, { params }) =>
    getRosteredSlot(context, params.id),
  ),
  defineEndpoint(SLOT_ROUTES.updateSlot, COORDINATOR_POLICY, (context, { params, query, body }) =>
    updateSlots(context, params.id, query.scope, body),
  ),
  defineEndpoint(SLOT_ROUTES.cancelSlot, COORDINATOR_POLICY, (context, { params, query }) =>
    cancelSlots(context, params.id, query.scope),
  ),
  defineEndpoint(SLOT_ROUTES.getSlotImpact, COORDINATOR_POLICY, (context, { params, query }) =>
    getSlotImpact(context, params.id, query.scope),
  ),
  defineEndpoint(
    SLOT_ROUTES.getSlotQrCode,
    { ...COORDINATOR_POLICY, module: 'checkin' },
    (context, { params }) => getCheckinPayload(context, params.id),
  ),
  defineEndpoint(SLOT_ROUTES.listSlotHistory, COORDINATOR_POLICY, (context, { params, query }) =>
    listSlotHistory(context, params.id, query),
  ),
  defineEndpoint(SLOT_ROUTES.listCandidates, COORDINATOR_POLICY, (context, { params, query }) =>
    listCandidates(context, params.id, query),
  ),
];
