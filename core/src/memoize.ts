/** Remembers a result for each key, for as long as the returned function lives. */
export function memoize<Input, Result>(
  compute: (input: Input) => Result,
  keyOf: (input: Input) => unknown = (input) => input,
): (input: Input) => Result {
  const results = new Map<unknown, Result>();
  return (input) => {
    const key = keyOf(input);
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(input)));
    return result;
  };
}
