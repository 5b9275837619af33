import * as z from 'zod';

import { userSchema } from './accounts';
import { ownAssignmentSchema } from './assignments';
import { eventSchema } from './events';
import { idParamsSchema, localDateSchema } from './fields';
import { liturgyDaySchema } from './liturgy';
import { noticeSchema } from './notices';
import { parishSchema } from './parishes';
import type { RouteTable } from './route';

const homeSchema = z.object({
  user: userSchema,
  parish: parishSchema,
  nextAssignment: ownAssignmentSchema.nullable(),
  invitationCount: z.number().describe('Unanswered invitations in all of the user’s parishes'),
  unreadNoticeCount: z.number().describe('Among the 100 newest notices of all of the user’s parishes'),
  coordinatedMinistries: z.array(
    z.object({ id: z.string(), name: z.string(), joinRequestCount: z.number() }),
  ),
  notices: z.array(noticeSchema),
  events: z.array(eventSchema),
  liturgy: liturgyDaySchema
    .pick({ date: true, title: true, gospelRef: true, saintName: true })
    .extend({ gospelSnippet: z.string().nullable() })
    .nullable(),
});
export type Home = z.output<typeof homeSchema>;

export const HOME_ROUTES = {
  getHome: {
    method: 'GET',
    path: '/parishes/:id/home',
    summary:
      'Get everything on Home. A disabled module contributes nothing; date defaults to the parish’s today',
    params: idParamsSchema,
    query: z.object({ date: localDateSchema.optional() }),
    response: homeSchema,
  },
} as const satisfies RouteTable;
