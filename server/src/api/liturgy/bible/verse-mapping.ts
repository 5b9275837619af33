import * as z from 'zod';

import { readDataFile } from '../data-files';
import { comparePositions, type Book, type VersePosition } from './books';
import { parseCitation, parseRange, type Citation, type VerseRange } from './citation';

const MAPPING = readDataFile(
  'versification/verse-mapping.json',
  z.strictObject({
    psalmsWithOneTitleVerse: z.array(z.int()),
    psalmsWithTwoTitleVerses: z.array(z.int()),
    /** Book name to lectionary range to English range. `null` marks verses with no certain equivalent. */
    ranges: z.record(z.string(), z.record(z.string(), z.string().nullable())),
    /** Editions number these books too differently for a rule, so only their `passages` are mapped. */
    booksMappedByPassage: z.array(z.string()),
    /** Whole lectionary citation to English citation. */
    passages: z.record(z.string(), z.string()),
  }),
);

/** Converts a lectionary citation to English numbering, or returns null if it has no certain equivalent. */
export function mapCitation(lectionaryCitation: string): Citation | null {
  const englishCitation = MAPPING.passages[lectionaryCitation];
  if (englishCitation !== undefined) return parseCitation(englishCitation);

  const { book, ranges } = parseCitation(lectionaryCitation);
  if (MAPPING.booksMappedByPassage.includes(book.name)) return null;

  // The rules preserve verse order, so the ends of a range determine all of it.
  const mappedRanges: VerseRange[] = [];
  for (const range of ranges) {
    const start = mapVerse(book, range.start)?.start;
    const end = mapVerse(book, range.end)?.end;
    if (!start || !end) return null;
    mappedRanges.push({ start, end });
  }
  return { book, ranges: mappedRanges };
}

/** The result is a range because a few lectionary verses are two English ones. */
function mapVerse(book: Book, position: VersePosition): VerseRange | null {
  for (const [sourceText, targetText] of Object.entries(MAPPING.ranges[book.name] ?? {})) {
    const source = parseRange(sourceText);
    if (comparePositions(position, source.start) < 0 || comparePositions(position, source.end) > 0) continue;
    if (targetText === null) return null;
    const target = parseRange(targetText);
    return {
      start: addVerses(target.start, position.verse - source.start.verse),
      end: addVerses(target.end, position.verse - source.end.verse),
    };
  }
  const mapped = book.code === 'PSA' ? addVerses(position, -countTitleVerses(position.chapter)) : position;
  return mapped.verse < 1 ? null : { start: mapped, end: mapped };
}

function countTitleVerses(psalmNumber: number): number {
  if (MAPPING.psalmsWithTwoTitleVerses.includes(psalmNumber)) return 2;
  return MAPPING.psalmsWithOneTitleVerse.includes(psalmNumber) ? 1 : 0;
}

function addVerses({ chapter, verse }: VersePosition, verseCount: number): VersePosition {
  return { chapter, verse: verse + verseCount };
}
