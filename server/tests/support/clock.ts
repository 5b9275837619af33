import type { TestServer } from '../../../dev/testing/test-server';

export function advanceClock({ clock }: TestServer, durationMs: number) {
  clock.setCurrentTime(clock.getCurrentTime().getTime() + durationMs);
}
