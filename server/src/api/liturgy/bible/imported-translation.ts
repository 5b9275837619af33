import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { OperationContext } from '../../../context';
import { bibleBooks, bibleImports } from '../../../database/schema/liturgy';
import { runTransaction } from '../../../database/transaction';
import type { Translation, Verse } from './translation';
import type { UsfmBook } from './usfm-book';

export async function findImportedTranslation({
  database,
}: OperationContext): Promise<(Translation & { id: string }) | undefined> {
  const [bibleImport] = await database.select().from(bibleImports);
  if (!bibleImport) return undefined;
  return {
    ...bibleImport,
    async loadVerses({ code }) {
      const [row] = await database
        .select({ verses: bibleBooks.verses })
        .from(bibleBooks)
        .where(and(eq(bibleBooks.importId, bibleImport.id), eq(bibleBooks.code, code)));
      return (row?.verses ?? []) as Verse[];
    },
  };
}

/** The new import id invalidates every stored day, including one that a server is generating concurrently. */
export function replaceImportedTranslation(
  context: OperationContext,
  name: string,
  books: UsfmBook[],
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    // Serializes concurrent imports; reads are not blocked.
    await database.execute(sql`lock table ${bibleImports} in exclusive mode`);
    await database.delete(bibleImports);
    const importId = randomUUID();
    await database.insert(bibleImports).values({ id: importId, name });
    await database
      .insert(bibleBooks)
      .values(books.map(({ book, verses }) => ({ importId, code: book.code, verses })));
  });
}
