import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Writes `contentsByFileName` to a temporary directory that is removed after the current test. */
export async function createUsfmDirectory(
  contentsByFileName: Record<string, string | Buffer>,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'lucerna-usfm-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    await writeFile(join(directory, fileName), contents);
  }
  return directory;
}

/** Returns a USFM chapter whose verses read "`label` 1.", "`label` 2." and so on. */
export function createUsfmChapter(chapter: number, verseCount: number, label = 'Verse'): string {
  const verses = Array.from(
    { length: verseCount },
    (_, index) => `\\v ${index + 1} ${label} ${index + 1}.\n`,
  );
  return `\\c ${chapter}\n\\p\n${verses.join('')}`;
}
