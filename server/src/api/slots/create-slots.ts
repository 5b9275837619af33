import { createFieldError, DAY_MS, type ParsedRequest, type Slot, type SLOT_ROUTES } from '@lucerna/contract';

import { slots } from '../../database/schema/slots';
import type { ResourceContext } from '../../http/endpoint';
import { generateSecret } from '../../secrets';
import { expandSeries } from '../series/occurrences';
import { runSchedulingTransaction } from '../series/scheduling-transaction';
import { listSlotsById } from './slot-sql';

const QR_SECRET_BYTE_COUNT = 16;

export const MAX_SLOT_DURATION = { milliseconds: DAY_MS, message: 'A slot lasts at most 24 hours' };

export function createSlots(
  context: ResourceContext,
  ministryId: string,
  input: ParsedRequest<typeof SLOT_ROUTES.createSlots>['body'],
): Promise<{ items: Slot[] }> {
  const { now, userId } = context;

  return runSchedulingTransaction(context, input, async (transaction, timeZone) => {
    const occurrences = await expandSeries(transaction, input, { timeZone, maxDuration: MAX_SLOT_DURATION });
    if (occurrences.some(({ endsAt }) => endsAt <= now))
      throw createFieldError('localStartsAt', 'This time has already passed');

    const rows = await transaction.database
      .insert(slots)
      .values(
        occurrences.map((occurrence) => ({
          ...input,
          ...occurrence,
          ministryId,
          createdBy: userId,
          qrSecret: generateSecret(QR_SECRET_BYTE_COUNT),
        })),
      )
      .returning({ id: slots.id });
    return { items: await listSlotsById(transaction, { slotIds: rows.map(({ id }) => id) }) };
  });
}
