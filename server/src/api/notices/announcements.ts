import { ApiError, type Notice, type NOTICE_ROUTES, type ParsedRequest } from '@lucerna/contract';
import { eq } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { notices } from '../../database/schema/notices';
import { requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { insertNotices } from './create-notices';
import { markNoticeRead } from './inbox';

/** Writes one row, whatever the size of the audience. */
export function postAnnouncement(
  context: ResourceContext,
  input: ParsedRequest<typeof NOTICE_ROUTES.postNotice>['body'],
): Promise<Notice> {
  if (input.parishId !== context.access.parishId) throw new ApiError('notAllowed');

  return runTransaction(context, async (transaction) => {
    const { id } = requireRow(
      await insertNotices(transaction, [null], { ...input, kind: 'announcement', actorId: context.userId }),
    );
    return markNoticeRead(transaction, id);
  });
}

export async function deleteAnnouncement({ database }: OperationContext, noticeId: string): Promise<void> {
  await database.delete(notices).where(eq(notices.id, noticeId));
}
