import {
  type Assignment,
  type AssignmentAction,
  type AssignmentStatus,
  createLink,
  DAY_MS,
  formatLocalDateTime,
  type NoticeKind,
  type Slot,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { getLocalDateSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { ACTOR_NAME, createPersonalNotices, type NoticeContent } from '../notices/create-notices';
import { listManagerIds } from '../notices/recipients';
import { selectOverlapsSql } from './assignment-sql';

const VACANCY_NOTICE_WINDOW_MS = 7 * DAY_MS;

interface TransitionEvent {
  action: AssignmentAction;
  actorId: string | undefined;
  assignment: Assignment;
  oldStatus: AssignmentStatus | null;
  slot: Slot;
}

interface NoticeTemplate {
  kind: NoticeKind;
  heading: string;
  message: string;
}

const REVOKED_TEMPLATE: NoticeTemplate = {
  kind: 'revoked',
  heading: 'Not serving',
  message: 'You have been taken off this slot.',
};

const ASSIGNEE_TEMPLATES: Partial<Record<AssignmentAction, NoticeTemplate>> = {
  invite: {
    kind: 'invited',
    heading: 'Invitation',
    message: 'You are invited to serve. Please confirm or decline.',
  },
  approve: { kind: 'approved', heading: 'Confirmed', message: 'Your request to serve was approved.' },
  revoke: REVOKED_TEMPLATE,
  endMembership: REVOKED_TEMPLATE,
  cancelSlot: {
    kind: 'slot_cancelled',
    heading: 'Cancelled',
    message: 'This slot was cancelled, so you are not needed.',
  },
};

// The update uses up the ministry's vacancy notice for the day, but only if someone would receive it.
const claimVacancyRecipients = defineStatement<{ slotId: string; excludedIds: string[] }, { userId: string }>(
  ({ slotId, excludedIds, now }) => sql`
    with recipients as (
      select mm.user_id from slots s join ministry_members mm on mm.ministry_id = s.ministry_id
      where s.id = ${slotId} and mm.status = 'active' and mm.user_id <> all(${excludedIds})
        and not exists (select from assignments where slot_id = s.id and user_id = mm.user_id)
        and not exists (${selectOverlapsSql(sql`mm.user_id`)})
    ), claimed as (
      update ministries m set last_vacancy_notice_on = ${getLocalDateSql(now)}
      from parishes p, slots s
      where s.id = ${slotId} and m.id = s.ministry_id and p.id = m.parish_id
        and m.last_vacancy_notice_on is distinct from ${getLocalDateSql(now)} and exists (select from recipients)
      returning m.id
    )
    select user_id as "userId" from recipients, claimed`,
);

/** A notice about `slot`, whose body starts with its date, time, ministry and community. */
export function createSlotNotice(
  slot: Slot,
  { kind, heading, message }: NoticeTemplate,
  link: string,
): NoticeContent {
  const summary = [formatLocalDateTime(slot.localStartsAt), slot.ministryName, slot.communityName]
    .filter(Boolean)
    .join(' · ');
  return {
    kind,
    link,
    parishId: slot.parishId,
    ministryId: slot.ministryId,
    title: `${heading}: ${slot.title}`,
    body: `${summary}\n${message}`,
    relevantUntil: slot.endsAt,
  };
}

function getManagerTemplate({
  action,
  actorId,
  assignment,
  oldStatus,
}: TransitionEvent): NoticeTemplate | null {
  if (assignment.status === 'open-taken-pending')
    return { kind: 'approval_requested', heading: 'To approve', message: `${ACTOR_NAME} asked to serve.` };
  if (action === 'endMembership') {
    const message = `${ACTOR_NAME} ${actorId === assignment.userId ? 'left' : 'removed a volunteer from'} the ministry.`;
    return { kind: 'declined', heading: 'Place open', message };
  }
  if (action !== 'decline') return null;
  const message = `${ACTOR_NAME} ${oldStatus === 'open-taken-pending' ? 'withdrew their request' : 'declined'}.`;
  return { kind: 'declined', heading: 'Declined', message };
}

export async function notifyAssignee(
  transaction: OperationContext,
  {
    action,
    actorId,
    assignment,
    slot,
  }: Pick<TransitionEvent, 'action' | 'actorId' | 'slot'> & { assignment: Pick<Assignment, 'id' | 'userId'> },
): Promise<void> {
  const template = ASSIGNEE_TEMPLATES[action];
  if (!template) return;
  const content = createSlotNotice(slot, template, createLink('assignment', assignment.id));
  await createPersonalNotices(transaction, [assignment.userId], { ...content, actorId });
}

export async function notifyTransition(transaction: OperationContext, event: TransitionEvent): Promise<void> {
  const { action, actorId, assignment, oldStatus, slot } = event;
  const notifyUsers = (userIds: string[], template: NoticeTemplate, link: string): Promise<void> =>
    createPersonalNotices(transaction, userIds, { ...createSlotNotice(slot, template, link), actorId });

  await notifyAssignee(transaction, event);

  const managerTemplate = getManagerTemplate(event);
  if (!managerTemplate) return;
  const managerIds = (await listManagerIds(transaction, slot)).filter(
    (userId) => userId !== assignment.userId,
  );
  await notifyUsers(managerIds, managerTemplate, createLink('slot', slot.id));

  const isImminent = Date.parse(slot.startsAt) - transaction.now.getTime() <= VACANCY_NOTICE_WINDOW_MS;
  if (action === 'decline' && oldStatus === 'confirmed' && isImminent) {
    const recipients = await claimVacancyRecipients(transaction, {
      slotId: slot.id,
      excludedIds: managerIds,
    });
    const template: NoticeTemplate = {
      kind: 'vacancy',
      heading: 'Help needed',
      message: 'A place has just opened.',
    };
    await notifyUsers(
      recipients.map(({ userId }) => userId),
      template,
      createLink('openPositions'),
    );
  }
}
