import { ApiError, isModuleEnabled, type ModuleName, type Modules } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext } from '../context';
import { defineStatement, type Statement } from '../database/statement';
import type { Identity } from './access-tokens';

/** The caller's relation to the resource that a request addresses. */
export interface ResourceAccess {
  parishId: string;
  ministryId: string | null;
  /** An assignment's assignee, a notice's recipient or a campaign's coordinator. */
  ownerId: string | null;
  modules: Modules;
  isAdmin: boolean;
  isVolunteer: boolean;
  isCoordinator: boolean;
}

export interface AddressedRequest {
  params?: { id?: string; userId?: string };
  query?: { parishId?: string; ministryId?: string };
  body?: { parishId?: string; ministryId?: string | null } | null;
}

type RoleCheck = (access: ResourceAccess, userId: string, request: AddressedRequest) => boolean;

/** Each role also requires an active membership in the resource's parish. */
const ROLE_CHECKS = {
  member: () => true,
  volunteer: ({ isVolunteer }) => isVolunteer,
  coordinator: ({ isCoordinator }) => isCoordinator,
  admin: ({ isAdmin }) => isAdmin,
  assignee: ({ ownerId }, userId) => ownerId === userId,
  self: (_access, userId, { params }) => params?.userId === userId,
  announcer: ({ ownerId, ministryId, isCoordinator, isAdmin }) =>
    ownerId === null && (ministryId ? isCoordinator : isAdmin),
  campaignCoordinator: ({ ownerId, isAdmin }, userId) => (ownerId ? ownerId === userId : isAdmin),
} satisfies Record<string, RoleCheck>;

type ResourceRole = keyof typeof ROLE_CHECKS;
type ResourceRow = ResourceAccess & { exists: boolean; isMember: boolean };

/** `selectResource` yields the columns id, parish_id, ministry_id and owner_id. */
function defineAccessStatement(
  selectResource: SQL,
): Statement<{ sessionId: string; resourceId: string }, ResourceRow> {
  return defineStatement(
    ({ sessionId, resourceId }) => sql`
      select r.id is not null as "exists", r.parish_id as "parishId", r.ministry_id as "ministryId",
        r.owner_id as "ownerId", p.modules, ms.id is not null as "isMember", ms.is_admin is true as "isAdmin",
        mm.id is not null as "isVolunteer", mm.is_coordinator is true as "isCoordinator"
      from sessions
      left join (${selectResource}) r (id, parish_id, ministry_id, owner_id) on r.id = ${resourceId}
      left join parishes p on p.id = r.parish_id
      left join memberships ms
        on ms.user_id = sessions.user_id and ms.parish_id = r.parish_id and ms.status = 'active'
      left join ministry_members mm
        on mm.user_id = sessions.user_id and mm.ministry_id = r.ministry_id and mm.status = 'active'
      where sessions.id = ${sessionId}`,
  );
}

const ACCESS_STATEMENTS = {
  parish: defineAccessStatement(sql`select id, id, null::uuid, null::uuid from parishes`),
  community: defineAccessStatement(sql`select id, parish_id, null::uuid, null::uuid from communities`),
  event: defineAccessStatement(sql`select id, parish_id, null::uuid, null::uuid from events`),
  campaign: defineAccessStatement(sql`select id, parish_id, null::uuid, coordinator_id from campaigns`),
  notice: defineAccessStatement(sql`select id, parish_id, ministry_id, recipient_id from notices`),
  ministry: defineAccessStatement(sql`select id, parish_id, id, null::uuid from ministries`),
  slot: defineAccessStatement(sql`
    select s.id, m.parish_id, m.id, null::uuid from slots s join ministries m on m.id = s.ministry_id`),
  assignment: defineAccessStatement(sql`
    select a.id, m.parish_id, m.id, a.user_id
    from assignments a join slots s on s.id = a.slot_id join ministries m on m.id = s.ministry_id`),
};

type ResourceType = keyof typeof ACCESS_STATEMENTS;

const selectMemberships = defineStatement<
  { sessionId: string },
  { modules: Modules | null; isAdmin: boolean | null }
>(
  ({ sessionId }) => sql`
    select p.modules, ms.is_admin as "isAdmin"
    from sessions
    left join memberships ms on ms.user_id = sessions.user_id and ms.status = 'active'
    left join parishes p on p.id = ms.parish_id
    where sessions.id = ${sessionId}`,
);

export interface PublicPolicy {
  scope: 'public';
}

/** Any signed-in user. `module` and `roles` must hold in at least one of the user's parishes. */
interface AccountPolicy {
  scope: 'account';
  roles?: readonly ['admin'];
  module?: ModuleName;
}

/** The resource is the `ministryId`, or else the `parishId`, of the query or body. A query with neither is as `account`. */
interface FilterPolicy {
  scope: 'query' | 'body';
  roles: readonly ResourceRole[];
  module?: ModuleName;
}

/** The resource is the path's `:id`. The caller needs any one of `roles`. */
export interface ResourcePolicy {
  scope: ResourceType;
  roles: readonly ResourceRole[];
  module?: ModuleName;
}

type ProtectedPolicy = AccountPolicy | FilterPolicy | ResourcePolicy;
export type AccessPolicy = PublicPolicy | ProtectedPolicy;

type CallerContext = OperationContext & Identity;

async function authorizeAccount(
  context: CallerContext,
  { roles, module }: Omit<AccountPolicy, 'scope'>,
): Promise<null> {
  const rows = await selectMemberships(context, context);
  if (rows.length === 0) throw new ApiError('signInRequired');

  const eligibleRows = rows.filter(({ isAdmin }) => !roles || isAdmin);
  if (eligibleRows.length === 0) throw new ApiError('notAllowed');
  // `modules` is null for a user with no parish, whose lists are empty.
  if (module && !eligibleRows.some(({ modules }) => !modules || isModuleEnabled(modules, module))) {
    throw new ApiError('moduleDisabled');
  }
  return null;
}

async function authorizeResource(
  context: CallerContext,
  { scope, roles, module }: ResourcePolicy,
  resourceId: string,
  request: AddressedRequest,
): Promise<ResourceAccess> {
  const [access] = await ACCESS_STATEMENTS[scope](context, { sessionId: context.sessionId, resourceId });
  if (!access) throw new ApiError('signInRequired');
  if (!access.exists) throw new ApiError('notFound');
  if (!access.isMember) throw new ApiError('notAllowed');
  if (module && !isModuleEnabled(access.modules, module)) throw new ApiError('moduleDisabled');
  if (!roles.some((role) => ROLE_CHECKS[role](access, context.userId, request)))
    throw new ApiError('notAllowed');
  return access;
}

/** Reads the session, roles and module toggles in one statement, so that a change takes effect at once. */
export function authorizeRequest(
  context: CallerContext,
  policy: ProtectedPolicy,
  request: AddressedRequest,
): Promise<ResourceAccess | null> {
  switch (policy.scope) {
    case 'account':
      return authorizeAccount(context, policy);
    case 'query':
    case 'body': {
      const { ministryId, parishId } = request[policy.scope] ?? {};
      const resourceId = ministryId ?? parishId;
      return resourceId
        ? authorizeResource(
            context,
            { ...policy, scope: ministryId ? 'ministry' : 'parish' },
            resourceId,
            request,
          )
        : authorizeAccount(context, { module: policy.module });
    }
    default:
      return authorizeResource(context, policy, String(request.params?.id), request);
  }
}
