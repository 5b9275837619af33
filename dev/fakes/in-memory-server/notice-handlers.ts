import { randomUUID } from 'node:crypto';

import {
  convertToLocalDateTime,
  createLink,
  formatLocalDateTime,
  type Notice,
  NOTICE_ROUTES,
  PUSH_ROUTES,
  type Reminder,
  REMINDER_ROUTES,
} from '@lucerna/contract';

import type { AssignmentRecord, MinistryRecord, UserRecord } from './records';
import { assertAllowed, createPage, defineHandler, requireRecord, type ServerContext } from './route-handler';

type NoticeContent = Pick<Notice, 'kind' | 'title' | 'body' | 'link'> &
  Partial<Notice> & { reminderId?: string };

export function deliverNotice(
  { records, now }: ServerContext,
  recipient: UserRecord,
  ministry: MinistryRecord,
  content: NoticeContent,
): Notice {
  const isAnnouncement = content.kind === 'announcement';
  const notice = {
    id: randomUUID(),
    parishId: ministry.parish.id,
    ministryId: ministry.id,
    recipientId: isAnnouncement ? null : recipient.id,
    sourceName: ministry.name,
    sentAt: now.toISOString(),
    localSentAt: convertToLocalDateTime(now.getTime(), 0),
    sendPush: true,
    readAt: null,
    canDelete: false,
    reminderId: null,
    ...content,
  };
  recipient.notices.unshift(notice);

  if (notice.sendPush && recipient.notifyPrefs[isAnnouncement ? 'notices' : 'rosters']) {
    for (const { user, pushToken, pushMessages } of records.sessions)
      if (user === recipient && pushToken)
        pushMessages.push({ ...notice, id: randomUUID(), noticeId: notice.id });
  }
  return notice;
}

function isRemindable({ slot }: AssignmentRecord, now: Date): boolean {
  return slot.ministry.parish.modules.serve && new Date(slot.startsAt) > now;
}

function formatReminderText({ id, slot }: AssignmentRecord): Pick<Reminder, 'title' | 'body' | 'link'> {
  return {
    title: `Reminder: ${slot.title}`,
    body: `${formatLocalDateTime(slot.localStartsAt)} · ${slot.ministryName}`,
    link: createLink('assignment', id),
  };
}

export function sendDueReminders(context: ServerContext): void {
  for (const assignment of context.records.assignments) {
    const dueReminders = assignment.reminders.filter(
      ({ isSent, remindAt }) => !isSent && new Date(remindAt) <= context.now,
    );
    for (const reminder of dueReminders) reminder.isSent = true;
    const reminderId = dueReminders.at(-1)?.id;
    if (!reminderId || !isRemindable(assignment, context.now)) continue;
    deliverNotice(context, assignment.user, assignment.slot.ministry, {
      ...formatReminderText(assignment),
      kind: 'assignment_reminder',
      reminderId,
    });
  }
}

export const noticeHandlers = [
  defineHandler(NOTICE_ROUTES.listNotices, ({ user }, { query }) => createPage(user.notices, query)),

  defineHandler(NOTICE_ROUTES.getNotice, ({ user }, { params }) => requireRecord(user.notices, params.id)),

  defineHandler(NOTICE_ROUTES.markNoticeRead, ({ user, now }, { params }) => {
    const notice = requireRecord(user.notices, params.id);
    notice.readAt ??= now.toISOString();
    return notice;
  }),

  defineHandler(NOTICE_ROUTES.postNotice, (context, { body: { ministryId, ...text } }) => {
    const { records, user, now } = context;
    const ministry = requireRecord(records.ministries, ministryId ?? '');
    assertAllowed(ministry.coordinators.includes(user));
    const content = { ...text, id: randomUUID(), kind: 'announcement', link: null } as const;
    for (const member of ministry.members)
      if (member !== user) deliverNotice(context, member, ministry, content);
    const authorCopy = { ...content, sendPush: false, canDelete: true, readAt: now.toISOString() };
    return Object.assign(deliverNotice(context, user, ministry, authorCopy), content);
  }),

  defineHandler(REMINDER_ROUTES.listReminders, ({ records, user, now }, { query }) => {
    const reminders = records.assignments
      .filter((assignment) => assignment.user === user && isRemindable(assignment, now))
      .flatMap((assignment) =>
        assignment.reminders.map((reminder) => ({
          ...reminder,
          ...formatReminderText(assignment),
          userId: user.id,
          targetType: 'assignment' as const,
          targetId: assignment.id,
          isAlertEnabled: user.notifyPrefs.rosters,
        })),
      )
      .filter(({ isSent }) => !isSent)
      .sort((first, second) => first.remindAt.localeCompare(second.remindAt));
    return createPage(reminders, query);
  }),

  defineHandler(PUSH_ROUTES.registerPushToken, ({ session }) => ({
    token: (session.pushToken ??= randomUUID()),
  })),

  defineHandler(PUSH_ROUTES.deletePushToken, ({ session }) =>
    Object.assign(session, { pushToken: null, pushMessages: [] }),
  ),

  defineHandler(PUSH_ROUTES.listPushMessages, ({ records, session }) => {
    const reminderIds = records.assignments.flatMap(({ reminders }) => reminders.map(({ id }) => id));
    return {
      items: session.pushMessages.filter(({ reminderId }) => !reminderId || reminderIds.includes(reminderId)),
    };
  }),

  defineHandler(PUSH_ROUTES.acknowledgePushMessages, ({ session }, { body }) => {
    session.pushMessages = session.pushMessages.filter(({ id }) => !body.ids.includes(id));
  }),
];
