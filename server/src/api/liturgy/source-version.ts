import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { resolveServerPath } from '../../server-path';
import { listDataFiles } from './data-files';
import type { CalendarName } from './liturgical-calendar';

const SOURCE_FILES = [
  ...['lectionary', 'saints', 'versification']
    .flatMap(listDataFiles)
    .map((path) => resolveServerPath(`data/${path}`)),
  // Pins the versions of the calendars and of the default text.
  resolveServerPath('package.json'),
  // In production this is the bundle, and so covers all code that generates a day.
  new URL(import.meta.url),
];

const SOURCE_DIGEST = SOURCE_FILES.reduce(
  (hash, path) => hash.update(readFileSync(path)),
  createHash('sha256'),
).digest('hex');

/** Identifies every input of a generated day except its date and the imported Bible. */
export function getSourceVersion(calendarName: CalendarName): string {
  return `${calendarName}/${SOURCE_DIGEST}`;
}
