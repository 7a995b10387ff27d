import DataLoader from 'dataloader';

/**
 * A look-up that shares one query with all those of the same turn of the event loop, since a round
 * trip costs more than a row. `lookUpAll` answers in the order of its keys. Nothing is remembered.
 */
export function gathered<Key, Value>(
  lookUpAll: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(lookUpAll, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
