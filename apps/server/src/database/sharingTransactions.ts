import type { Database, Tx } from './connect.ts';

const MOST_AT_ONCE = 100;

interface Waiting<Item, Result> extends PromiseWithResolvers<Result> {
  item: Item;
}

/**
 * For writes that take turns on one row's lock, which `key` names. Those that arrive during a turn wait here, where
 * they hold no connection, and then share the next transaction. `write` gives a result for each item, in order.
 */
export function sharingTransactions<Item, Result>(
  write: (tx: Tx, key: string, items: Item[]) => Promise<Result[]>,
): (db: Database, key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, Waiting<Item, Result>[]>();

  async function settle(db: Database, key: string, turn: Waiting<Item, Result>[]): Promise<void> {
    const items = turn.map((waiting) => waiting.item);

    try {
      const results = await db.transaction().execute((tx) => write(tx, key, items));
      for (const [index, result] of results.entries()) turn[index]?.resolve(result);
    } catch (error) {
      if (turn.length === 1) return turn[0]?.reject(error);

      // One refusal must not fail the others, so each is tried again by itself.
      for (const waiting of turn) await settle(db, key, [waiting]);
    }
  }

  async function workThrough(db: Database, key: string, queue: Waiting<Item, Result>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) await settle(db, key, queue.splice(0, MOST_AT_ONCE));
    queues.delete(key);
  }

  return (db, key, item) => {
    const waiting = { item, ...Promise.withResolvers<Result>() };
    const queue = queues.get(key);

    if (queue) queue.push(waiting);
    else void workThrough(db, key, [waiting]);
    return waiting.promise;
  };
}
