import { getVerseCount, isOptionalVerse, type Book } from './books';
import type { Verse } from './translation';

/** Above this share of mismatched chapters, the others match by coincidence, as in the Vulgate Psalter. */
const MAX_MISMATCHED_SHARE = 1 / 3;

/** Editions divide the canticle in Greek Daniel 3 differently within the same verse count. */
const EXPECTED_WORDING = [{ code: 'DAG', chapter: 3, verse: 57, pattern: /firmament|dome|expanse/i }];

/** Returns the chapters of `verses` that do not follow English numbering, in ascending order. */
export function findMisnumberedChapters(book: Book, verses: Verse[]): number[] {
  const chapters = [...new Set(verses.map(({ chapter }) => chapter))].sort((left, right) => left - right);
  const mismatchedChapters = chapters.filter((chapter) => {
    const chapterVerses = verses.filter((verse) => verse.chapter === chapter);
    return (
      !hasExpectedVerseCount(book, chapter, chapterVerses) ||
      !hasExpectedWording(book, chapter, chapterVerses)
    );
  });
  return mismatchedChapters.length > chapters.length * MAX_MISMATCHED_SHARE ? chapters : mismatchedChapters;
}

function hasExpectedVerseCount(book: Book, chapter: number, verses: Verse[]): boolean {
  const expectedCount = getVerseCount(book, chapter);
  const actualCount = Math.max(...verses.map(({ lastNumber }) => lastNumber));
  const isLastVerseOptional = isOptionalVerse(book, { chapter, verse: expectedCount });
  return actualCount === expectedCount || (isLastVerseOptional && actualCount === expectedCount - 1);
}

function hasExpectedWording(book: Book, chapter: number, verses: Verse[]): boolean {
  return EXPECTED_WORDING.filter((entry) => entry.code === book.code && entry.chapter === chapter).every(
    ({ verse, pattern }) =>
      verses.some(({ firstNumber, text }) => firstNumber === verse && pattern.test(text)),
  );
}
