import type { JobContext } from '../context';
import { runTransaction } from '../database/transaction';

/** Processes each item in its own transaction, at the current time. A failure does not block the other items. */
export async function processItems<Item>(
  context: JobContext,
  items: Item[],
  processItem: (transaction: JobContext, item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    const itemContext = { ...context, now: context.clock.getCurrentTime() };
    await runTransaction(itemContext, (transaction) => processItem(transaction, item)).catch(
      (error: unknown) => errors.push(error),
    );
  }
  if (errors.length > 0)
    throw new Error(`${errors.length} of ${items.length} items failed`, { cause: errors[0] });
}
