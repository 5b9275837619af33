import * as z from 'zod';

import { createPageSchema, idParamsSchema, instantSchema, parishPageQuerySchema } from './fields';
import type { RouteTable } from './route';

export const ASSIGNMENT_REMINDER_LEAD_MINUTES: readonly number[] = [24 * 60, 2 * 60];

const reminderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  targetType: z.enum(['event', 'assignment']),
  targetId: z.string(),
  remindAt: instantSchema,
  title: z.string(),
  body: z.string(),
  link: z.string(),
  isAlertEnabled: z.boolean().describe('False if the user’s notifyPrefs suppress the notification'),
});
export type Reminder = z.output<typeof reminderSchema>;

export const REMINDER_ROUTES = {
  listReminders: {
    method: 'GET',
    path: '/reminders',
    summary: 'List the user’s unsent reminders in enabled modules, earliest first',
    query: parishPageQuerySchema,
    response: createPageSchema(reminderSchema),
  },
  setEventReminder: {
    method: 'PUT',
    path: '/events/:id/reminder',
    summary: 'Set the user’s reminder for an event',
    params: idParamsSchema,
    body: z.object({
      leadMinutes: z
        .int()
        .min(5)
        .max(7 * 24 * 60)
        .default(60),
    }),
  },
  deleteEventReminder: {
    method: 'DELETE',
    path: '/events/:id/reminder',
    summary: 'Remove the user’s reminder for an event',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
