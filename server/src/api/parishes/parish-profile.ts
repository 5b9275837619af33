import {
  createFieldError,
  DEFAULT_MODULES,
  type PARISH_ROUTES,
  type ParishDetail,
  type ParishProfile,
  type ParsedRequest,
} from '@lucerna/contract';
import { eq } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { parishes } from '../../database/schema/parishes';
import { requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import { enrollAdmin } from './memberships';
import { getParish, lockParish, roundCoordinate } from './parish-queries';
import { moveToTimeZone, resolveTimeZone } from './time-zones';

async function normalizeProfile(
  context: OperationContext,
  { name, city, timeZone, lat = null, lng = null }: ParishProfile,
): Promise<ParishProfile> {
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(
      lat === null ? 'lat' : 'lng',
      'Enter both the latitude and the longitude, or neither',
    );
  }
  return {
    name,
    city,
    timeZone: await resolveTimeZone(context, timeZone),
    lat: roundCoordinate(lat),
    lng: roundCoordinate(lng),
  };
}

/** Creates a parish with every module on, and returns its id. */
export function createParish(
  context: OperationContext,
  profile: ParishProfile,
  adminId: string,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const values = {
      ...(await normalizeProfile(transaction, profile)),
      modules: DEFAULT_MODULES,
      createdAt: context.now,
    };
    const { id } = requireRow(
      await transaction.database.insert(parishes).values(values).returning({ id: parishes.id }),
    );
    await enrollAdmin(transaction, id, adminId);
    return id;
  });
}

export function updateParish(
  context: OperationContext,
  parishId: string,
  changes: ParsedRequest<typeof PARISH_ROUTES.updateParish>['body'],
): Promise<ParishDetail> {
  return runTransaction(context, async (transaction) => {
    const parish = await lockParish(transaction, parishId, 'no key update');
    const profile = await normalizeProfile(transaction, { ...parish, ...changes });

    if (profile.timeZone !== parish.timeZone) await moveToTimeZone(transaction, parishId, profile.timeZone);
    await transaction.database
      .update(parishes)
      .set({ ...profile, modules: { ...parish.modules, ...changes.modules } })
      .where(eq(parishes.id, parishId));
    return getParish(transaction, parishId);
  });
}
