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
  /** Equal values, and only those, must have equal keys. */
  add(key: string, value: Value): void;
}

export function columnWriter<Value>(): ColumnWriter<Value> {
  const column: Column<Value> = { values: [], refs: [] };
  const refs = new Map<string, number>();
  return {
    column,
    add(key, value) {
      const ref = refs.get(key);
      if (ref === undefined) refs.set(key, column.values.push(value));
      column.refs.push(ref ?? 0);
    },
  };
}

/** A column ready to read: the value of row n is `values[at[n]]`. */
export interface OpenColumn<Value> {
  values: Value[];
  at: Uint32Array;
}

/** Each distinct value is revived once, and its repeats share the result. */
export function openColumn<Stored, Value>(
  { values, refs }: Column<Stored>,
  revive: (stored: Stored) => Value,
): OpenColumn<Value> {
  const at = new Uint32Array(refs);
  for (let row = 0, unused = 0; row < refs.length; row++) at[row] = (at[row] || ++unused) - 1;
  return { values: values.map(revive), at };
}
