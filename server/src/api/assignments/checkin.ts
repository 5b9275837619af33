import {
  ApiError,
  type ASSIGNMENT_ROUTES,
  type AssignmentStatus,
  type CheckinCode,
  formatCheckinCode,
  isModuleEnabled,
  isOccupyingStatus,
  type Modules,
  parseCheckinCode,
  type RouteResponse,
  type Slot,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { defineStatement, requireRow } from '../../database/statement';
import { hashText } from '../../secrets';
import { slotColumns, slotJoins } from '../slots/slot-sql';
import { transitionAssignment } from './transition-assignment';

const selectCheckinSlot = defineStatement<
  { slotId: string; userId: string },
  Slot & { qrSecret: string; modules: Modules; status: AssignmentStatus | null }
>(
  ({ slotId, userId }) => sql`
    select ${slotColumns}, s.qr_secret as "qrSecret", p.modules,
      (select status from assignments where slot_id = s.id and user_id = ${userId}) as status
    from slots s ${slotJoins} where s.id = ${slotId}`,
);

export async function getCheckinPayload(context: UserContext, slotId: string): Promise<{ payload: string }> {
  const slot = requireRow(await selectCheckinSlot(context, { slotId, userId: context.userId }));
  if (slot.cancelledAt) throw new ApiError('slotCancelled');
  if (!slot.checkinEnabled) throw new ApiError('checkinDisabled');
  return { payload: formatCheckinCode({ slotId, secret: slot.qrSecret }) };
}

/** Only an assignee with the right code learns why a scan failed; everyone else gets "Invalid code". */
export async function checkIn(
  context: UserContext,
  input: CheckinCode,
): Promise<RouteResponse<typeof ASSIGNMENT_ROUTES.checkIn>> {
  const { userId } = context;
  const code = parseCheckinCode(formatCheckinCode(input));
  const [slot] = code ? await selectCheckinSlot(context, { slotId: code.slotId, userId }) : [];
  // Comparing hashes keeps the comparison time independent of the secret.
  if (!code || !slot || hashText(code.secret) !== hashText(slot.qrSecret) || !isOccupyingStatus(slot.status))
    throw new ApiError('invalidCode');
  if (!isModuleEnabled(slot.modules, 'checkin')) throw new ApiError('moduleDisabled');
  if (!slot.checkinEnabled) throw new ApiError('checkinDisabled');

  const result = await transitionAssignment(context, 'checkIn', { slotId: slot.id, assigneeId: userId });
  return { ...result, slot, earnedMilestones: slot.modules.points ? result.earnedMilestones : [] };
}
