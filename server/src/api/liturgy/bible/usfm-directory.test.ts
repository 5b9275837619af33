import { describe, expect, test } from 'vitest';

import { createUsfmChapter, createUsfmDirectory } from '../../../../tests/support/usfm-files';
import { readPassage } from './passage';
import { readUsfmDirectory } from './usfm-directory';

const BARUCH = String.raw`\id BAR Test Bible
\h Baruch
\mt1 Baruch
\ip An introduction.
\c 5
\s1 A heading
\p
\v 1 First verse.
\v 2 Second verse, saying,
\q1 “One line,
\q2 another line.”
\b
\q1
\v 3-4 Two verses as one.
\p
\v 5-9 The rest.
`;
const EXPECTED_TEXT =
  'First verse. Second verse, saying,\n\n“One line,\nanother line.”\n\nTwo verses as one.\n\nThe rest.';

async function readFiles(contentsByFileName: Record<string, string | Buffer>) {
  const progressMessages: string[] = [];
  const directory = await createUsfmDirectory(contentsByFileName);
  const books = await readUsfmDirectory(directory, (message) => progressMessages.push(message));
  const readText = async (citation: string) =>
    (await readPassage(citation, [{ name: 'Test Bible', loadVerses: async () => books[0]?.verses ?? [] }]))
      ?.text;
  return { books, progressMessages, readText };
}

describe('valid files', () => {
  test.each([
    ['a clean file', BARUCH],
    ['a byte order mark', `\uFEFF${BARUCH}`],
    ['CRLF line endings', BARUCH.replaceAll('\n', '\r\n')],
    ['blank lines and trailing spaces', BARUCH.replaceAll('\n', '  \n\n')],
    ['a wrapped line', BARUCH.replace('First verse', 'First\nverse')],
    ['a footnote', BARUCH.replace('First verse', String.raw`First verse\f + \fr 5:1 \ft A note.\f*`)],
    ['a cross reference', BARUCH.replace('First', String.raw`First \x - \xo 5:1 \xt Isaiah 52:1\x*`)],
    ['word attributes', BARUCH.replace('First verse', String.raw`\wj First \+w verse|strong="G1"\+w*\wj*`)],
    ['a title and Selah', BARUCH.replace('\\b', '\\qs Selah.\\qs*\n\\d A title')],
    ['a verse in two parts', BARUCH.replace('\\v 1 First', '\\v 1a First\n\\v 1b')],
    ['a lower-case book code', BARUCH.replace('BAR', 'bar')],
  ])('%s gives the verse text with its paragraphs and lines', async (_, usfm) => {
    const { readText } = await readFiles({ 'baruch.usfm': usfm });
    expect(await readText('Baruch 5:1-9')).toBe(EXPECTED_TEXT);
  });

  test.each(['47BARTEST.SFM', 'Baruch copy.USFM', 'genesis.usfm'])(
    'the book in %s is identified by its content',
    async (fileName) => {
      const { books } = await readFiles({ [fileName]: BARUCH });
      expect(books).toMatchObject([{ book: { code: 'BAR' }, description: 'Test Bible' }]);
    },
  );

  test('progress names each USFM file, and other files are ignored', async () => {
    const { progressMessages } = await readFiles({
      '00-front.usfm': '\\id FRT\n\\ip A preface.',
      '47-baruch.usfm': BARUCH,
      '._47-baruch.usfm': Buffer.from([0, 5, 22, 7, 255]),
      'copyright.htm': '<p>Public domain</p>',
    });
    expect(progressMessages).toEqual([
      '[1/2] 00-front.usfm: skipped, not a book of the Catholic canon',
      '[2/2] 47-baruch.usfm: Baruch, 4 verses',
    ]);
  });
});

describe('broken files', () => {
  test.each([
    ['expected one \\id marker, found 0', ''],
    ['expected one \\id marker, found 0', 'Plain text.'],
    ['expected one \\id marker, found 2', BARUCH + BARUCH],
    ['\\id must be a USFM book code, received "Baruch"', BARUCH.replace('BAR', 'Baruch')],
    ['book BAR has no verse text', '\\id BAR\n\\c 1\n'],
    ['line 5: \\c must be a number above 0, received "five"', BARUCH.replace('\\c 5', '\\c five')],
    ['line 7: verse 1 precedes the first \\c marker', BARUCH.replace('\\c 5\n', '')],
    [
      'line 9: \\v must be a verse number or an ascending range, received "Second"',
      BARUCH.replace('\\v 2', '\\v'),
    ],
    ['line 9: verse 5:1 occurs twice', BARUCH.replace('\\v 2', '\\v 1')],
    ['line 9: unknown marker \\v2', BARUCH.replace('\\v 2', '\\v2')],
    ['line 9: the preceding \\f has no closing \\f*', BARUCH.replace('First', 'First\\f + \\ft A note.')],
    ['The encoded data was not valid for encoding utf-8', Buffer.from('\\id BAR Bíblia', 'latin1')],
  ])('the error names the file and says: %s', async (expectedMessage, contents) => {
    await expect(readFiles({ 'broken.usfm': contents })).rejects.toThrow(`broken.usfm: ${expectedMessage}`);
  });

  test('a book in two files names both', async () => {
    await expect(readFiles({ 'a.usfm': BARUCH, 'b.usfm': BARUCH })).rejects.toThrow(
      'b.usfm: book BAR is also in a.usfm',
    );
  });

  test('a directory without USFM files is rejected', async () => {
    await expect(readFiles({ 'bible.zip': '' })).rejects.toThrow('has no .usfm or .sfm file');
  });
});

describe('other verse numberings', () => {
  test('a chapter with another verse count is skipped and reported', async () => {
    const chapters = [createUsfmChapter(2, 25), createUsfmChapter(3, 36), createUsfmChapter(6, 72)];
    const { progressMessages, readText } = await readFiles({ 'john.usfm': `\\id JHN\n${chapters.join('')}` });
    expect(progressMessages[0]).toContain('chapters skipped for their verse numbering: 6');
    expect(await readText('John 3:16')).toBe('Verse 16.');
    expect(await readText('John 6:51-58')).toBeUndefined();
  });

  test('a Vulgate Psalter is skipped whole, although its Psalm 129 has the English verse count', async () => {
    const chapters = [createUsfmChapter(22, 6), createUsfmChapter(23, 10), createUsfmChapter(129, 8)];
    await expect(readFiles({ 'psalms.usfm': `\\id PSA\n${chapters.join('')}` })).rejects.toThrow(
      'was skipped',
    );
  });

  test.each([
    ['In the firmament', ['BAR', 'DAG']],
    ['All you works', ['BAR']],
  ])('Greek Daniel 3 with "%s" as verse 57 leaves books %j', async (wording, expectedCodes) => {
    const { books } = await readFiles({
      'baruch.usfm': BARUCH,
      'daniel.usfm': `\\id DAG\n${createUsfmChapter(3, 97).replace('Verse 57', wording)}`,
    });
    expect(books.map(({ book }) => book.code)).toEqual(expectedCodes);
  });
});
