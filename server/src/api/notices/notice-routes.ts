import { NOTICE_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { deleteAnnouncement, postAnnouncement } from './announcements';
import { getNotice, listNotices, markAllNoticesRead, markNoticeRead } from './inbox';

const READER_POLICY = { scope: 'notice', roles: ['member'] } as const;

export const noticeEndpoints = [
  defineEndpoint(NOTICE_ROUTES.listNotices, { scope: 'query', roles: ['member'] }, (context, { query }) =>
    listNotices(context, query),
  ),
  defineEndpoint(NOTICE_ROUTES.getNotice, READER_POLICY, (context, { params }) =>
    getNotice(context, params.id),
  ),
  defineEndpoint(NOTICE_ROUTES.markNoticeRead, READER_POLICY, (context, { params }) =>
    markNoticeRead(context, params.id),
  ),
  defineEndpoint(NOTICE_ROUTES.markAllNoticesRead, { scope: 'account' }, markAllNoticesRead),
  defineEndpoint(NOTICE_ROUTES.postNotice, { scope: 'body', roles: ['announcer'] }, (context, { body }) =>
    postAnnouncement(context, body),
  ),
  defineEndpoint(
    NOTICE_ROUTES.deleteNotice,
    { scope: 'notice', roles: ['announcer'] },
    (context, { params }) => deleteAnnouncement(context, params.id),
  ),
];
