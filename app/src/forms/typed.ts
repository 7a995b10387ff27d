import type { Reading } from '@pizza/core/reading';
import * as z from 'zod';

// A form holds text. These read it, and then hold the value to the schema that the server uses too.

type Reader<Value> = (text: string) => Reading<Value>;

function reading<Value>(read: Reader<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = read(text.trim());
    if (result.ok) return result.value;
    context.addIssue(result.problem);
    return z.NEVER;
  });
}

export function typed<Value>(
  read: Reader<Value>,
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value, string> {
  return reading(read).pipe(schema);
}

/** As `typed`, for a field that may be left empty. */
export function typedOr<Value, Empty extends null | undefined>(
  empty: Empty,
  read: Reader<Value>,
  schema: z.ZodType<NoInfer<Value | Empty>, NoInfer<Value | Empty>>,
): z.ZodType<Value | Empty, string> {
  return typed<Value | Empty>((text) => (text ? read(text) : { ok: true, value: empty }), schema);
}

/** A value as a form field's text. */
export function shown<Value>(
  value: Value | null | undefined,
  write: (value: Value) => string = String,
): string {
  return value === null || value === undefined ? '' : write(value);
}
