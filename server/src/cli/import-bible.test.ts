import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { LITURGY_ROUTES } from '@lucerna/contract';
import { beforeEach, expect, test } from 'vitest';

import { createTestParish, setUpTestServer } from '../../tests/support/test-server';
import { createUsfmChapter, createUsfmDirectory } from '../../tests/support/usfm-files';
import { bibleImports } from '../database/schema/liturgy';
import { resolveServerPath } from '../server-path';

const server = await setUpTestServer();
const { admin } = await createTestParish(server);

const WISDOM = `\\id WIS Test Bible\n${createUsfmChapter(7, 30, 'Wisdom')}`;
const MARK = `\\id MRK Test Bible\n${createUsfmChapter(10, 52, 'Mark')}`;

/** The readings of this Sunday include Wisdom 7:7-11 and Mark 10:17-30. */
const getSunday = () => admin.callRoute(LITURGY_ROUTES.getLiturgyDay, { params: { date: '2027-10-10' } });

function runImport(...commandArguments: string[]) {
  const env = {
    DATABASE_URL: server.database.$client.options.connectionString,
    JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
    PUBLIC_URL: server.baseUrl,
  };
  const nodeArguments = ['--import', 'tsx', resolveServerPath('src/cli/main.ts'), 'import-bible'];
  return promisify(execFile)(process.execPath, [...nodeArguments, ...commandArguments], { env });
}

beforeEach(async () => {
  await server.database.delete(bibleImports);
});

test('an import shows progress and changes the stored days of a running server', async () => {
  const defaultDay = await getSunday();
  const { stdout } = await runImport(await createUsfmDirectory({ 'mark.usfm': MARK, 'wisdom.usfm': WISDOM }));

  expect(stdout.trim().split('\n')).toEqual([
    '[1/2] mark.usfm: Mark, 52 verses',
    '[2/2] wisdom.usfm: Wisdom, 30 verses',
    'Books imported from "Test Bible": 2',
  ]);
  expect(await getSunday()).toEqual({
    ...defaultDay,
    firstReading: 'Wisdom 7. Wisdom 8. Wisdom 9. Wisdom 10. Wisdom 11.',
    gospel: expect.stringMatching(/^Mark 17\. .* Mark 30\.$/),
    translationCredit: 'Scripture adapted from Test Bible and from the World English Bible (public domain)',
  });
});

test('a second import replaces all of the first, and --name sets its credit', async () => {
  await runImport(await createUsfmDirectory({ 'wisdom.usfm': WISDOM }));
  expect((await getSunday()).firstReading).not.toBeNull();

  await runImport(await createUsfmDirectory({ 'mark.usfm': MARK }), '--name', 'the Second Bible');
  expect(await getSunday()).toMatchObject({
    firstReading: null,
    translationCredit: expect.stringContaining('from the Second Bible'),
  });
});

test('every broken file is named, and nothing changes', async () => {
  await runImport(await createUsfmDirectory({ 'wisdom.usfm': WISDOM }));
  const previousDay = await getSunday();

  const directory = await createUsfmDirectory({
    'mark.usfm': MARK,
    'ruth.usfm': '',
    'tobit.usfm': '\\id TOB',
  });
  await expect(runImport(directory)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /\nruth\.usfm: expected one \\id marker, found 0\ntobit\.usfm: book TOB has no verse text\n$/,
    ),
  });
  expect(await getSunday()).toEqual(previousDay);
});

test('a missing directory is reported in one line', async () => {
  await expect(runImport(`${await createUsfmDirectory({})}/missing`)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot read directory .*missing: ENOENT\n$/),
  });
});
