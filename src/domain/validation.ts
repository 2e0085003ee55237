import type * as z from 'zod';
import { collapseWhitespace } from './text';

/** A field's value, or the message that tells the user why its text was refused. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export function parseWithSchema<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  return { error: result.error.issues.map((issue) => issue.message).join(' ') };
}

/** Validates a typed name against its field's `schema`, ignoring stray whitespace. */
export function parseName(schema: z.ZodString, text: string): ParseResult<string> {
  return parseWithSchema(schema, collapseWhitespace(text));
}
