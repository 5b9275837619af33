import {
  UsfmParser,
  UsfmParserHandlerBase,
  type UsfmParserState,
  type UsfmStylesheet,
} from '@sillsdev/machine/corpora';

import { BOOKS, type Book } from './books';
import { LINE_BREAK, PARAGRAPH_BREAK, WORD_BREAK, type Verse } from './translation';
import { VerseCollector } from './verse-collector';

export interface UsfmBook {
  book: Book;
  /** The text after the book code on the `\id` line, usually the translation's name. */
  description: string;
  verses: Verse[];
}

const LINE_MARKER_PATTERN = /^(q[mrc]?|lim?)\d?$/;
const VERSE_NUMBER_PATTERN = /^(\d+)[a-z]?(?:-(\d+)[a-z]?)?$/;
/** The stylesheet classes psalm titles, Selah and inline references as verse text, but they are not read. */
const EXCLUDED_MARKERS = new Set(['d', 'qd', 'qs', 'rq', 'va', 'vp']);

/**
 * Parses one USFM file. Returns null for front matter and for books outside the Catholic canon.
 * Throws on malformed input, with the line number where there is one.
 */
export function parseUsfmBook(usfm: string, stylesheet: UsfmStylesheet): UsfmBook | null {
  const handler = new BookHandler();
  const parser = new UsfmParser(usfm, handler, stylesheet);
  const bookCodes = parser.tokens.filter(({ marker }) => marker === 'id').map(({ data }) => data);
  if (bookCodes.length !== 1) throw new Error(`expected one \\id marker, found ${bookCodes.length}`);
  const [bookCode = ''] = bookCodes;
  if (!/^\w{3}$/.test(bookCode)) throw new Error(`\\id must be a USFM book code, received "${bookCode}"`);
  const book = BOOKS.find(({ code }) => code === bookCode.toUpperCase());
  if (!book) return null;

  parser.processTokens();
  const verses = handler.collector.getVerses(book);
  if (verses.every(({ text }) => text === '')) throw new Error(`book ${book.code} has no verse text`);
  return { book, description: handler.description.trim(), verses };
}

class BookHandler extends UsfmParserHandlerBase {
  readonly collector = new VerseCollector();
  description = '';
  private chapterNumber = 0;
  private readonly verseLabelsInChapter = new Set<string>();
  private isInPoetry = false;

  override chapter(state: UsfmParserState, number: string): void {
    if (!/^\d+$/.test(number) || Number(number) <= this.chapterNumber) {
      throwSyntaxError(state, `\\c must be a number above ${this.chapterNumber}, received "${number}"`);
    }
    this.chapterNumber = Number(number);
    this.verseLabelsInChapter.clear();
  }

  override verse(state: UsfmParserState, label: string): void {
    const [, firstNumber, lastNumber = firstNumber] = VERSE_NUMBER_PATTERN.exec(label) ?? [];
    if (firstNumber === undefined || Number(lastNumber) < Number(firstNumber)) {
      throwSyntaxError(state, `\\v must be a verse number or an ascending range, received "${label}"`);
    }
    if (this.chapterNumber === 0) throwSyntaxError(state, `verse ${label} precedes the first \\c marker`);
    if (this.verseLabelsInChapter.has(label)) {
      throwSyntaxError(state, `verse ${this.chapterNumber}:${label} occurs twice`);
    }
    this.verseLabelsInChapter.add(label);
    this.collector.startVerse(this.chapterNumber, Number(firstNumber), Number(lastNumber));
  }

  override startPara(state: UsfmParserState, marker: string, isUnknown: boolean): void {
    if (isUnknown) rejectUnknownMarker(state, marker);
    if (isUnknown || marker === 'nb') return;
    const isLine = LINE_MARKER_PATTERN.test(marker);
    this.collector.addBreak(isLine && this.isInPoetry ? LINE_BREAK : PARAGRAPH_BREAK);
    this.isInPoetry = isLine;
  }

  override startChar(state: UsfmParserState, marker: string, isUnknown: boolean): void {
    if (isUnknown) rejectUnknownMarker(state, marker);
  }

  override endPara(): void {
    this.collector.addBreak(WORD_BREAK);
  }

  override startRow(): void {
    this.collector.addBreak(LINE_BREAK);
  }

  override endNote(state: UsfmParserState, marker: string, isClosed: boolean): void {
    // An unclosed note would absorb the rest of its verse.
    if (!isClosed) throwSyntaxError(state, `the preceding \\${marker} has no closing \\${marker}*`);
  }

  override text(state: UsfmParserState, text: string): void {
    if (state.paraTag?.marker === 'id') this.description += text;
    const isExcluded = [state.paraTag, ...state.charTags].some(
      (tag) => tag !== undefined && EXCLUDED_MARKERS.has(tag.marker),
    );
    if (state.isVerseText && !isExcluded && this.verseLabelsInChapter.size > 0) this.collector.addText(text);
  }
}

/** USFM reserves the prefix `z` for a publisher's own markers. Any other unknown one, such as `\v12`, is a typo. */
function rejectUnknownMarker(state: UsfmParserState, marker: string): void {
  if (!/^[z+]/.test(marker)) throwSyntaxError(state, `unknown marker \\${marker}`);
}

function throwSyntaxError(state: UsfmParserState, message: string): never {
  throw new Error(`line ${state.lineNumber}: ${message}`);
}
