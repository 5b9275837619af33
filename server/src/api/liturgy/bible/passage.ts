import { getVerseCount, isOptionalVerse, type Book, type VersePosition } from './books';
import type { Citation, VerseRange } from './citation';
import { adaptForLiturgy } from './liturgical-adaptation';
import { PARAGRAPH_BREAK, type Translation, type Verse } from './translation';
import { mapCitation } from './verse-mapping';

interface Passage {
  text: string;
  translationName: string;
}

/** Reads a lectionary citation from the first of `translations` that has every verse of it. */
export async function readPassage(
  lectionaryCitation: string,
  translations: Translation[],
): Promise<Passage | null> {
  const citation = mapCitation(lectionaryCitation);
  if (!citation) return null;
  for (const translation of translations) {
    const text = extractText(citation, await translation.loadVerses(citation.book));
    if (text) return { text: adaptForLiturgy(text), translationName: translation.name };
  }
  return null;
}

/** Each range starts a paragraph or stanza, with a capital. A verse that two ranges share appears in the first. */
function extractText({ book, ranges }: Citation, verses: Verse[]): string | null {
  const includedVerses = new Set<Verse>();
  const paragraphs: string[] = [];
  for (const range of ranges) {
    let rangeText = '';
    for (const position of listPositions(book, range)) {
      const verse = findVerse(verses, position);
      if (!verse && !isOptionalVerse(book, position)) return null;
      if (!verse || includedVerses.has(verse)) continue;
      includedVerses.add(verse);
      rangeText += verse.text;
    }
    if (rangeText !== '')
      paragraphs.push(rangeText.trim().replace(/^\p{Ll}/u, (letter) => letter.toUpperCase()));
  }
  return paragraphs.join(PARAGRAPH_BREAK);
}

function findVerse(verses: Verse[], position: VersePosition): Verse | undefined {
  return verses.find(
    ({ chapter, firstNumber, lastNumber, text }) =>
      chapter === position.chapter &&
      firstNumber <= position.verse &&
      position.verse <= lastNumber &&
      text !== '',
  );
}

function* listPositions(book: Book, { start, end }: VerseRange): Generator<VersePosition> {
  for (let chapter = start.chapter; chapter <= end.chapter; chapter += 1) {
    const lastVerse = chapter === end.chapter ? end.verse : getVerseCount(book, chapter);
    for (let verse = chapter === start.chapter ? start.verse : 1; verse <= lastVerse; verse += 1) {
      yield { chapter, verse };
    }
  }
}
