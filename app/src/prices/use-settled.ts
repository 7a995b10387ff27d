import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 700;

/** A value as it was at the last pause in its changes, for work that must never delay a key. */
export function useSettled<Value>(value: Value, initial: Value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
