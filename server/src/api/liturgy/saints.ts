import * as z from 'zod';

import { readDataFile } from './data-files';

const saintSchema = z.object({
  day: z.int(),
  name: z.string().min(1),
  biography: z.string().min(1),
  prayer: z.string().min(1),
});

/** Returns the saint kept on the month and day of `date` (YYYY-MM-DD), whichever Mass is celebrated. */
export function getSaint(date: string): z.infer<typeof saintSchema> {
  const path = `saints/${date.slice(5, 7)}.json`;
  const day = Number(date.slice(8));
  const saint = readDataFile(path, z.array(saintSchema)).find((entry) => entry.day === day);
  if (!saint) throw new Error(`Data file ${path} has no entry for day ${day}`);
  return saint;
}
