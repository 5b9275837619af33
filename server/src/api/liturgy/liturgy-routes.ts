import { LITURGY_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { getLiturgyDay } from './liturgy-days';

export const liturgyEndpoints = [
  defineEndpoint(
    LITURGY_ROUTES.getLiturgyDay,
    { scope: 'query', roles: ['member'], module: 'liturgy' },
    (context, { params }) => getLiturgyDay(context, params.date),
  ),
];
