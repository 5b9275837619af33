import { MILESTONE_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { listMilestones } from './milestones';

export const milestoneEndpoints = [
  defineEndpoint(
    MILESTONE_ROUTES.listMilestones,
    { scope: 'query', roles: ['member'], module: 'points' },
    listMilestones,
  ),
];
