import { EVENT_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { createEvents, deleteEvents, updateEvents } from './event-changes';
import { getEvent, listEvents } from './event-queries';

const MEMBER_POLICY = { scope: 'event', roles: ['member'], module: 'calendar' } as const;
const ADMIN_POLICY = { scope: 'event', roles: ['admin'], module: 'calendar' } as const;

export const eventEndpoints = [
  defineEndpoint(
    EVENT_ROUTES.listEvents,
    { ...MEMBER_POLICY, scope: 'parish' },
    (context, { params, query }) => listEvents(context, params.id, query),
  ),
  defineEndpoint(EVENT_ROUTES.createEvent, { ...ADMIN_POLICY, scope: 'parish' }, (context, { body }) =>
    createEvents(context, body),
  ),
  defineEndpoint(EVENT_ROUTES.getEvent, MEMBER_POLICY, (context, { params }) => getEvent(context, params.id)),
  defineEndpoint(EVENT_ROUTES.updateEvent, ADMIN_POLICY, (context, { params, query, body }) =>
    updateEvents(context, params.id, query.scope, body),
  ),
  defineEndpoint(EVENT_ROUTES.deleteEvent, ADMIN_POLICY, (context, { params, query }) =>
    deleteEvents(context, params.id, query.scope),
  ),
];
