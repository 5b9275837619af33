import type { Book } from './books';
import { LINE_BREAK, PARAGRAPH_BREAK, WORD_BREAK, type Verse } from './translation';

const BREAKS_BY_PRIORITY = ['', WORD_BREAK, LINE_BREAK, PARAGRAPH_BREAK] as const;

type TextBreak = (typeof BREAKS_BY_PRIORITY)[number];

/** Assembles a book's verses from a stream of verse numbers, text fragments and breaks. */
export class VerseCollector {
  private readonly verses: Verse[] = [];
  private pendingBreak: TextBreak = '';

  startVerse(chapter: number, firstNumber: number, lastNumber = firstNumber): void {
    const currentVerse = this.verses.at(-1);
    if (currentVerse?.chapter === chapter && currentVerse.lastNumber === firstNumber) {
      currentVerse.lastNumber = lastNumber;
    } else {
      this.verses.push({ chapter, firstNumber, lastNumber, text: '' });
    }
    this.addBreak(WORD_BREAK);
  }

  /** Consecutive breaks collapse into the one of highest priority. */
  addBreak(textBreak: TextBreak): void {
    if (BREAKS_BY_PRIORITY.indexOf(textBreak) > BREAKS_BY_PRIORITY.indexOf(this.pendingBreak)) {
      this.pendingBreak = textBreak;
    }
  }

  addText(fragment: string): void {
    const currentVerse = this.verses.at(-1);
    const words = fragment.trim().replaceAll(/\s+/g, WORD_BREAK);
    if (/^\s/.test(fragment)) this.addBreak(WORD_BREAK);
    if (!currentVerse || words === '') return;
    currentVerse.text += this.pendingBreak + words;
    this.pendingBreak = /\s$/.test(fragment) ? WORD_BREAK : '';
  }

  getVerses(book: Book): Verse[] {
    return book.code === 'ROM' ? this.verses.map(relocateRomansDoxology) : this.verses;
  }
}

/** Translations of the Byzantine text, the World English Bible among them, print 16:25-27 as 14:24-26. */
function relocateRomansDoxology(verse: Verse): Verse {
  if (verse.chapter !== 14 || verse.firstNumber < 24) return verse;
  return { ...verse, chapter: 16, firstNumber: verse.firstNumber + 1, lastNumber: verse.lastNumber + 1 };
}
