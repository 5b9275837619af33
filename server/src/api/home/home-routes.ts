import { HOME_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { getHome } from './home';

export const homeEndpoints = [
  defineEndpoint(HOME_ROUTES.getHome, { scope: 'parish', roles: ['member'] }, (context, { query }) =>
    getHome(context, query.date),
  ),
];
