import DataLoader from 'dataloader';
import type { Database } from './connect.ts';

/**
 * Gathers the calls made in one turn of the event loop, so that requests that arrive together share a round trip.
 * `work` gives a result for each item, in their order. Nothing is remembered afterwards.
 */
export function batched<Item, Result>(
  work: (db: Database, items: readonly Item[]) => Promise<Result[]>,
): (db: Database, item: Item) => Promise<Result> {
  const loaders = new WeakMap<Database, DataLoader<Item, Result>>();

  return (db, item) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((items) => work(db, items), {
        cache: false,
        batchScheduleFn: (run) => setImmediate(run),
      });
    loaders.set(db, loader);
    return loader.load(item);
  };
}
