import type { Clock } from '@lucerna/server/clock';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  setCurrentTime(time: Date | string | number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
