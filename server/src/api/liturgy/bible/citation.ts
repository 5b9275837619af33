import { BOOKS, comparePositions, type Book, type VersePosition } from './books';

export interface VerseRange {
  start: VersePosition;
  end: VersePosition;
}

export interface Citation {
  book: Book;
  /** In reading order, which is not always ascending. */
  ranges: VerseRange[];
}

const CITATION_PATTERN = /^((?:\d )?[A-Za-z ]+) (\d.*)$/;
const RANGE_PATTERN = /^(?:(\d+):)?(\d+)[a-z]*(?:-(?:(\d+):)?(\d+)[a-z]*)?$/;

/** Parses a citation such as `Isaiah 63:16b-17, 19b; 64:2-7`. A partial verse counts as the whole verse. */
export function parseCitation(text: string): Citation {
  const [, bookName, rangeList] = CITATION_PATTERN.exec(text) ?? [];
  const book = BOOKS.find(({ name }) => name === bookName);
  if (!book || !rangeList) throw new Error(`Citation must be a book name and verses, received "${text}"`);

  let chapter = book.verseCounts.length === 1 ? 1 : undefined;
  const ranges = rangeList.split(/[,;] /).map((rangeText) => {
    const range = parseRange(rangeText, chapter);
    chapter = range.end.chapter;
    return range;
  });
  return { book, ranges };
}

/** Parses `5:20-6:2`, `5:20-21` or `5:20`. With `defaultChapter`, the leading chapter is optional. */
export function parseRange(text: string, defaultChapter?: number): VerseRange {
  const [, startChapter = defaultChapter, startVerse, endChapter = startChapter, endVerse = startVerse] =
    RANGE_PATTERN.exec(text) ?? [];
  if (startChapter === undefined || startVerse === undefined) {
    throw new Error(`Verse range must have the form chapter:verse[-[chapter:]verse], received "${text}"`);
  }
  const start = { chapter: Number(startChapter), verse: Number(startVerse) };
  const end = { chapter: Number(endChapter), verse: Number(endVerse) };
  if (comparePositions(start, end) > 0) throw new Error(`Verse range must ascend, received "${text}"`);
  return { start, end };
}
