import { expect, test } from 'vitest';

import { parseCitation } from './citation';

test.each([
  ['Matthew 4:12-17, 23-25', 'MAT', ['4:12-4:17', '4:23-4:25']],
  ['Psalm 72:14, 15bc, 17', 'PSA', ['72:14-72:14', '72:15-72:15', '72:17-72:17']],
  ['Malachi 1:14b-2:2b, 8-10', 'MAL', ['1:14-2:2', '2:8-2:10']],
  ['1 Samuel 18:6-9; 19:1-7', '1SA', ['18:6-18:9', '19:1-19:7']],
  ['Song of Songs 2:8-14', 'SNG', ['2:8-2:14']],
  ['Jude 17, 20b-25', 'JUD', ['1:17-1:17', '1:20-1:25']],
])('parses %s', (text, expectedCode, expectedRanges) => {
  const { book, ranges } = parseCitation(text);
  expect(book.code).toBe(expectedCode);
  expect(
    ranges.map(({ start, end }) => `${start.chapter}:${start.verse}-${end.chapter}:${end.verse}`),
  ).toEqual(expectedRanges);
});

test.each([
  ['Mt 4:12', 'must be a book name'],
  ['Psalm 23', 'must have the form'],
  ['Psalm 23:1 and 3', 'must have the form'],
  ['Mark 2:9-3', 'must ascend'],
])('rejects %s', (text, expectedMessage) => {
  expect(() => parseCitation(text)).toThrow(expectedMessage);
});
