import {
  ApiError,
  countLocalDays,
  formatLocalDate,
  getDatePart,
  HOME_ROUTES,
  LITURGY_ROUTES,
  type LiturgyDay,
} from '@lucerna/contract';

import { listOwnAssignments } from './assignment-operations';
import { defineHandler, requireMembership } from './route-handler';

const LITURGY_RANGE_DAYS = 5 * 366;

/** Sample text that names its date. */
function createLiturgyDay(date: string): LiturgyDay {
  const dateText = formatLocalDate(date, 'MMMM d');
  return {
    date,
    title: 'Weekday in Ordinary Time',
    color: 'green',
    firstReadingRef: 'Jonah 1:1-17',
    firstReading: `The first reading of ${dateText}.`,
    psalmRef: 'Psalm 23',
    psalm: `The psalm of ${dateText}.`,
    secondReadingRef: null,
    secondReading: null,
    gospelRef: 'Luke 10:25-37',
    gospel: `The Gospel of ${dateText}.`,
    translationCredit: 'Sample text',
    saintName: 'Saint Francis of Assisi',
    saintBio: 'Founder of the Friars Minor.',
    saintPrayer: 'Saint Francis, pray for us.',
  };
}

export const homeHandlers = [
  defineHandler(LITURGY_ROUTES.getLiturgyDay, ({ user, now }, { params, query }) => {
    requireMembership(user, query.parishId, 'liturgy');
    if (Math.abs(countLocalDays(now.toISOString(), params.date)) > LITURGY_RANGE_DAYS)
      throw new ApiError('liturgyUnavailable');
    return createLiturgyDay(params.date);
  }),

  defineHandler(HOME_ROUTES.getHome, (context, { params, query }) => {
    const { records, user, now } = context;
    const { parish } = requireMembership(user, params.id);
    const liturgyDay = createLiturgyDay(query.date ?? getDatePart(now.toISOString()));
    return {
      user,
      parish,
      nextAssignment:
        listOwnAssignments(context, 'roster').find(({ slot }) => slot.parishId === parish.id) ?? null,
      invitationCount: listOwnAssignments(context, 'pending').filter(({ status }) => status === 'invited')
        .length,
      unreadNoticeCount: user.notices.filter(({ readAt }) => !readAt).length,
      coordinatedMinistries: records.ministries
        .filter((ministry) => ministry.parish === parish && ministry.coordinators.includes(user))
        .map(({ id, name }) => ({ id, name, joinRequestCount: 0 })),
      notices: user.notices.filter(({ parishId }) => parishId === parish.id).slice(0, 3),
      events: [],
      liturgy: parish.modules.liturgy ? { ...liturgyDay, gospelSnippet: liturgyDay.gospel } : null,
    };
  }),
];
