import type { Book } from './books';

export const WORD_BREAK = ' ';
export const LINE_BREAK = '\n';
export const PARAGRAPH_BREAK = '\n\n';

export interface Verse {
  chapter: number;
  firstNumber: number;
  /** Greater than `firstNumber` where a translation prints several verses as one. */
  lastNumber: number;
  /** Includes the break that separates it from the preceding verse. Empty for an omitted verse. */
  text: string;
}

/** A source of Scripture in English verse numbering. */
export interface Translation {
  /** Completes the credit "Scripture adapted from …". */
  name: string;
  /** Resolves to an empty array if the translation lacks `book`. */
  loadVerses: (book: Book) => Promise<Verse[]>;
}
