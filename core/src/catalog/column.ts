/**
 * A list that stores each distinct value once. A ref of 0 takes the next value not yet used, and a
 * ref of n repeats the nth value: runs of zeros compress far better than a rising count would.
 */
export interface Column<Value> {
  values: Value[];
  refs: number[];
}

export interface ColumnWriter<Value> {
  column: Column<Value>;
  add(value: Value): void;
}

export function columnWriter<Value>(): ColumnWriter<Value> {
  const column: Column<Value> = { values: [], refs: [] };
  const refs = new Map<string, number>();
  return {
    column,
    add(value) {
      const key = JSON.stringify(value);
      const ref = refs.get(key);
      if (ref === undefined) refs.set(key, column.values.push(value));
      column.refs.push(ref ?? 0);
    },
  };
}

/** The full list again. Each distinct value is revived once, and its repeats share the result. */
export function expandColumn<Stored, Value>(
  column: Column<Stored>,
  revive: (stored: Stored) => Value,
): Value[] {
  const values = column.values.map(revive);
  let unused = 0;
  return column.refs.map((ref) => values[ref === 0 ? unused++ : ref - 1]);
}
