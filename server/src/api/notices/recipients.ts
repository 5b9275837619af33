import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { defineStatement } from '../../database/statement';

interface NoticeSource {
  parishId: string;
  ministryId?: string;
}

const selectManagers = defineStatement<NoticeSource, { userId: string }>(
  ({ parishId, ministryId }) => sql`
    with coordinators as (
      select user_id from ministry_members where ministry_id = ${ministryId} and status = 'active' and is_coordinator
    )
    select user_id as "userId" from coordinators
    union all
    select user_id from memberships
    where parish_id = ${parishId} and is_admin and not exists (select from coordinators)`,
);

/** The ministry's coordinators, or the parish's admins if there are none. */
export async function listManagerIds(context: OperationContext, source: NoticeSource): Promise<string[]> {
  return (await selectManagers(context, source)).map(({ userId }) => userId);
}
