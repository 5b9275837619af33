import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createUsfmStylesheet, type UsfmStylesheet } from '@sillsdev/machine/corpora';

import { OperatorError } from '../../../operator-error';
import { findMisnumberedChapters } from './numbering-check';
import { parseUsfmBook, type UsfmBook } from './usfm-book';

/** Excludes hidden files, such as the `._` metadata that macOS adds to archives. */
const USFM_FILE_PATTERN = /^[^.].*\.u?sfm$/i;

/**
 * Reads the books of the Catholic canon in `directory`, without the chapters that do not follow English
 * numbering. Calls `reportProgress` once per file. Throws an error that names every broken file.
 */
export async function readUsfmDirectory(
  directory: string,
  reportProgress: (message: string) => void,
): Promise<UsfmBook[]> {
  const fileNames = await listUsfmFiles(directory);
  const stylesheet = await createUsfmStylesheet();
  const books: UsfmBook[] = [];
  const fileNamesByBookCode = new Map<string, string>();

  const addBook = async (fileName: string): Promise<string> => {
    const usfmBook = await readUsfmFile(join(directory, fileName), stylesheet);
    if (!usfmBook) return 'skipped, not a book of the Catholic canon';
    const { book } = usfmBook;
    const otherFileName = fileNamesByBookCode.get(book.code);
    if (otherFileName !== undefined) throw new Error(`book ${book.code} is also in ${otherFileName}`);
    fileNamesByBookCode.set(book.code, fileName);

    const skippedChapters = findMisnumberedChapters(book, usfmBook.verses);
    const verses = usfmBook.verses.filter(({ chapter }) => !skippedChapters.includes(chapter));
    if (verses.length === 0) return `${book.name} skipped, its verse numbering is not the English one`;
    books.push({ ...usfmBook, verses });
    const summary = `${book.name}, ${verses.length} verses`;
    return skippedChapters.length === 0
      ? summary
      : `${summary}; chapters skipped for their verse numbering: ${skippedChapters.join(', ')}`;
  };

  const failures: string[] = [];
  for (const [index, fileName] of fileNames.entries()) {
    const outcome = await addBook(fileName).catch((error: unknown) => {
      failures.push(`${fileName}: ${error instanceof Error ? error.message : String(error)}`);
      return 'failed';
    });
    reportProgress(`[${index + 1}/${fileNames.length}] ${fileName}: ${outcome}`);
  }

  if (failures.length > 0)
    throw new OperatorError(`Nothing was imported. Invalid USFM in ${directory}:\n${failures.join('\n')}`);
  if (books.length === 0) throw new OperatorError(`Every file in directory ${directory} was skipped`);
  return books;
}

/** Returns the description that most `\id` lines share. One that occurs once usually names only its book. */
export function findTranslationName(books: UsfmBook[]): string | undefined {
  const bookCounts = new Map<string, number>();
  for (const { description } of books) bookCounts.set(description, (bookCounts.get(description) ?? 0) + 1);
  const candidates = [...bookCounts].filter(
    ([description, bookCount]) => description !== '' && bookCount > 1,
  );
  return candidates.sort(([, leftCount], [, rightCount]) => rightCount - leftCount)[0]?.[0];
}

async function listUsfmFiles(directory: string): Promise<string[]> {
  const entryNames = await readdir(directory).catch((error: unknown) => {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot read directory ${directory}: ${String(code)}`, { cause: error });
  });
  const fileNames = entryNames.filter((name) => USFM_FILE_PATTERN.test(name)).sort();
  if (fileNames.length === 0) throw new OperatorError(`Directory ${directory} has no .usfm or .sfm file`);
  return fileNames;
}

async function readUsfmFile(path: string, stylesheet: UsfmStylesheet): Promise<UsfmBook | null> {
  return parseUsfmBook(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)), stylesheet);
}
