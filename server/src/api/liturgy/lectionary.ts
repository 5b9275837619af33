import * as z from 'zod';

import { listDataFiles, readDataFile } from './data-files';
import type { Celebration } from './liturgical-calendar';

const citationsSchema = z.strictObject({
  firstReading: z.string(),
  psalm: z.string(),
  secondReading: z.string().optional(),
  gospel: z.string(),
});

type Citations = z.infer<typeof citationsSchema>;

/** Keyed by a romcal id, or by `id/cycle` for the readings that depend on the year. */
const LECTIONARY = new Map(
  listDataFiles('lectionary').flatMap((path) =>
    Object.entries(readDataFile(path, z.record(z.string(), citationsSchema.partial()))),
  ),
);

export function getCitations({ id, lectionaryIds, sundayCycle, weekdayCycle }: Celebration): Citations {
  const keys = lectionaryIds.flatMap((key) => [key, `${key}/${sundayCycle}`, `${key}/${weekdayCycle}`]);
  const result = citationsSchema.safeParse(Object.assign({}, ...keys.map((key) => LECTIONARY.get(key))));
  if (!result.success) {
    throw new Error(`Lectionary keys ${keys.join(', ')} do not give every reading of celebration ${id}`);
  }
  return result.data;
}
