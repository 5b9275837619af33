import { REMINDER_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { deleteEventReminder, setEventReminder } from './event-reminders';
import { listReminders } from './reminder-queries';

const EVENT_POLICY = { scope: 'event', roles: ['member'], module: 'calendar' } as const;

export const reminderEndpoints = [
  defineEndpoint(REMINDER_ROUTES.listReminders, { scope: 'query', roles: ['member'] }, (context, { query }) =>
    listReminders(context, query),
  ),
  defineEndpoint(REMINDER_ROUTES.setEventReminder, EVENT_POLICY, (context, { params, body }) =>
    setEventReminder(context, params.id, body.leadMinutes),
  ),
  defineEndpoint(REMINDER_ROUTES.deleteEventReminder, EVENT_POLICY, (context, { params }) =>
    deleteEventReminder(context, params.id),
  ),
];
