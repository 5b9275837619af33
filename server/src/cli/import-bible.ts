import { basename, resolve } from 'node:path';

import { Command } from 'commander';
import * as z from 'zod';

import { replaceImportedTranslation } from '../api/liturgy/bible/imported-translation';
import { findTranslationName, readUsfmDirectory } from '../api/liturgy/bible/usfm-directory';
import { parseOptions, runCommand } from './command-context';

const optionsSchema = z.object({ name: z.string().trim().min(1, 'must not be empty').optional() });

export const importBibleCommand = new Command('import-bible')
  .description('replace the text of the daily readings with a USFM translation')
  .argument('<directory>', 'directory with one .usfm or .sfm file per book')
  .option('--name <name>', 'name of the translation in the credit (default: from the \\id lines)')
  .action((directory: string, options: unknown) => {
    const { name } = parseOptions(optionsSchema, options);
    // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
    const inputDirectory = resolve(process.env.INIT_CWD ?? '', directory);
    return runCommand(async (context) => {
      const books = await readUsfmDirectory(inputDirectory, console.log);
      const translationName = name ?? findTranslationName(books) ?? basename(inputDirectory);
      await replaceImportedTranslation(context, translationName, books);
      console.log(`Books imported from "${translationName}": ${books.length}`);
    });
  });
