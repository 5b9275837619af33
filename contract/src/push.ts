import * as z from 'zod';

import { idSchema, MAX_PAGE_SIZE } from './fields';
import type { RouteTable } from './route';

const pushMessageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  noticeId: z.string().nullable(),
  link: z.string().nullable(),
  reminderId: z.string().nullable().describe('Set if the device may have scheduled the same alert locally'),
});
export type PushMessage = z.output<typeof pushMessageSchema>;

export const PUSH_ROUTES = {
  registerPushToken: {
    method: 'POST',
    path: '/me/push-tokens',
    summary: 'Get this device’s push token, and issue it on first use',
    response: z.object({ token: z.string() }),
  },
  deletePushToken: {
    method: 'DELETE',
    path: '/me/push-tokens',
    summary: 'Stop push delivery to this device',
  },
  listPushMessages: {
    method: 'GET',
    path: '/me/push-messages',
    summary: 'List this device’s oldest unacknowledged push messages',
    response: z.object({ items: z.array(pushMessageSchema) }),
  },
  acknowledgePushMessages: {
    method: 'POST',
    path: '/me/push-messages/acknowledge',
    summary: 'Acknowledge push messages that the device has handled',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) }),
  },
} as const satisfies RouteTable;
