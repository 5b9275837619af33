import type { Endpoint } from '../http/endpoint';
import { accountEndpoints } from './accounts/account-routes';
import { assignmentEndpoints } from './assignments/assignment-routes';
import { authEndpoints } from './auth/auth-routes';
import { campaignEndpoints } from './campaigns/campaign-routes';
import { eventEndpoints } from './events/event-routes';
import { homeEndpoints } from './home/home-routes';
import { liturgyEndpoints } from './liturgy/liturgy-routes';
import { mediaEndpoints } from './media/media-routes';
import { milestoneEndpoints } from './milestones/milestone-routes';
import { ministryEndpoints } from './ministries/ministry-routes';
import { noticeEndpoints } from './notices/notice-routes';
import { parishEndpoints } from './parishes/parish-routes';
import { pushEndpoints } from './push/push-routes';
import { reminderEndpoints } from './reminders/reminder-routes';
import { slotEndpoints } from './slots/slot-routes';

export const ENDPOINTS: readonly Endpoint[] = [
  authEndpoints,
  accountEndpoints,
  parishEndpoints,
  homeEndpoints,
  ministryEndpoints,
  slotEndpoints,
  assignmentEndpoints,
  reminderEndpoints,
  noticeEndpoints,
  pushEndpoints,
  eventEndpoints,
  campaignEndpoints,
  mediaEndpoints,
  milestoneEndpoints,
  liturgyEndpoints,
].flat();
