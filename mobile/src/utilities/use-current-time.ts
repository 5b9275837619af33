import { convertToLocalDateTime, getDatePart } from '@lucerna/contract';
import { useSyncExternalStore } from 'react';

import { useMembership } from '../store/store-hooks';

const RESOLUTION_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, RESOLUTION_MS);
  return () => clearInterval(timer);
}

/** The device's time in epoch milliseconds. It chooses wording and emphasis; the server decides what is allowed. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.ceil(Date.now() / RESOLUTION_MS) * RESOLUTION_MS);
}

/** Today's date in the zone of `parishId`, or else of the active parish. */
export function useParishToday(parishId?: string): string {
  const { utcOffsetMinutes } = useMembership(parishId).parish;
  return useSyncExternalStore(subscribeToClock, () =>
    getDatePart(convertToLocalDateTime(Date.now(), utcOffsetMinutes)),
  );
}
