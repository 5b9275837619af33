// Who may call each route. Written from the product's rules, not derived from the declared policies.
import type { ModuleName } from '@lucerna/contract';

import type { ActorName } from './route-fixture';

const ADMIN: ActorName[] = ['admin'];
const ASSIGNEE: ActorName[] = ['assignee'];
const COORDINATOR: ActorName[] = ['coordinator'];
const MANAGERS: ActorName[] = ['coordinator', 'admin'];
const VOLUNTEERS: ActorName[] = ['assignee', 'volunteer', 'coordinator'];
const MEMBERS: ActorName[] = [
  ...VOLUNTEERS,
  'parishioner',
  'campaignCoordinator',
  'otherCoordinator',
  'admin',
];
const ACCOUNTS: ActorName[] = [...MEMBERS, 'nonMember', 'formerMember', 'otherParishAdmin'];
const PUBLIC: ActorName[] = [...ACCOUNTS, 'anonymous', 'deletedAccount'];

/** The permitted actors, of whom the first is a member of the parish, then the modules that must be on. */
export const EXPECTED_ACCESS: Record<string, [ActorName[], ...ModuleName[]]> = {
  'POST /auth/signup': [PUBLIC],
  'POST /auth/login': [PUBLIC],
  'POST /auth/exchange': [PUBLIC],
  'POST /auth/refresh': [PUBLIC],
  'POST /auth/logout': [PUBLIC],

  'GET /me': [ACCOUNTS],
  'PATCH /me': [ACCOUNTS],
  'DELETE /me': [ACCOUNTS],
  'POST /me/password': [ACCOUNTS],
  'POST /me/push-tokens': [ACCOUNTS],
  'DELETE /me/push-tokens': [ACCOUNTS],
  'GET /me/push-messages': [ACCOUNTS],
  'POST /me/push-messages/acknowledge': [ACCOUNTS],
  'GET /me/milestones': [MEMBERS, 'points'],

  'GET /time-zones': [ACCOUNTS],
  'GET /parishes': [ACCOUNTS],
  'GET /parishes/:id': [ACCOUNTS],
  'PATCH /parishes/:id': [ADMIN],
  'POST /parishes/:id/join': [ACCOUNTS],
  'POST /parishes/:id/leave': [[...MEMBERS, 'formerMember']],
  'GET /parishes/:id/home': [MEMBERS],
  'GET /parishes/:id/members': [ADMIN],
  'POST /parishes/:id/members/:userId/password-link': [ADMIN],
  'PUT /parishes/:id/admins/:userId': [ADMIN],
  'DELETE /parishes/:id/admins/:userId': [ADMIN],
  'POST /parishes/:id/communities': [ADMIN],
  'PATCH /communities/:id': [ADMIN],
  'DELETE /communities/:id': [ADMIN],

  'GET /parishes/:id/ministries': [MEMBERS],
  'POST /parishes/:id/ministries': [ADMIN],
  'GET /ministries/:id': [MEMBERS],
  'PATCH /ministries/:id': [MANAGERS],
  'DELETE /ministries/:id': [ADMIN],
  'PUT /ministries/:id/coordinators/:userId': [ADMIN],
  'DELETE /ministries/:id/coordinators/:userId': [ADMIN],
  'POST /ministries/:id/join': [MEMBERS],
  'GET /ministries/:id/members': [MANAGERS],
  'POST /ministries/:id/members/:userId/approve': [MANAGERS],
  'DELETE /ministries/:id/members/:userId': [MANAGERS],

  'POST /ministries/:id/slots': [COORDINATOR, 'serve'],
  'GET /slots': [MEMBERS, 'serve'],
  'GET /slots/:id': [MEMBERS, 'serve'],
  'PATCH /slots/:id': [COORDINATOR, 'serve'],
  'DELETE /slots/:id': [COORDINATOR, 'serve'],
  'GET /slots/:id/impact': [COORDINATOR, 'serve'],
  'GET /slots/:id/history': [COORDINATOR, 'serve'],
  'GET /slots/:id/candidates': [COORDINATOR, 'serve'],
  'GET /slots/:id/qr': [COORDINATOR, 'serve', 'checkin'],
  'POST /slots/:id/take': [VOLUNTEERS, 'serve'],
  'POST /slots/:id/invitations': [COORDINATOR, 'serve'],

  'GET /assignments': [MEMBERS, 'serve'],
  'GET /assignments/:id': [ASSIGNEE, 'serve'],
  'POST /assignments/:id/confirm': [ASSIGNEE, 'serve'],
  'POST /assignments/:id/decline': [ASSIGNEE, 'serve'],
  'POST /assignments/:id/approve': [COORDINATOR, 'serve'],
  'POST /assignments/:id/revoke': [COORDINATOR, 'serve'],
  'POST /assignments/:id/record-attendance': [COORDINATOR, 'serve'],
  'POST /checkin': [ASSIGNEE, 'serve', 'checkin'],
  'GET /reminders': [MEMBERS],

  // The fixture's notice is an announcement to the ministry.
  'GET /notices': [MEMBERS],
  'POST /notices': [COORDINATOR],
  'POST /notices/read-all': [ACCOUNTS],
  'GET /notices/:id': [VOLUNTEERS],
  'POST /notices/:id/read': [VOLUNTEERS],
  'DELETE /notices/:id': [COORDINATOR],

  'GET /parishes/:id/events': [MEMBERS, 'calendar'],
  'POST /parishes/:id/events': [ADMIN, 'calendar'],
  'GET /events/:id': [MEMBERS, 'calendar'],
  'PATCH /events/:id': [ADMIN, 'calendar'],
  'DELETE /events/:id': [ADMIN, 'calendar'],
  'PUT /events/:id/reminder': [MEMBERS, 'calendar'],
  'DELETE /events/:id/reminder': [MEMBERS, 'calendar'],

  'GET /parishes/:id/campaigns': [MEMBERS, 'campaigns'],
  'POST /parishes/:id/campaigns': [ADMIN, 'campaigns'],
  'GET /campaigns/:id': [MEMBERS, 'campaigns'],
  'PATCH /campaigns/:id': [ADMIN, 'campaigns'],
  'POST /campaigns/:id/interest': [MEMBERS, 'campaigns'],
  'GET /campaigns/:id/interests': [['campaignCoordinator'], 'campaigns'],
  'POST /media': [['admin', 'otherParishAdmin'], 'campaigns'],
  'GET /media/:key': [PUBLIC],

  'GET /liturgy/:date': [MEMBERS, 'liturgy'],
};
