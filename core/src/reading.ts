/** What a reader makes of text that a person wrote: a value, or a sentence that says what is wrong. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: string };

export const read = <Value>(value: Value): Reading<Value> => ({ ok: true, value });

export const refuse = (problem: string): Reading<never> => ({ ok: false, problem });
