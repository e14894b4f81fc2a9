import type * as z from 'zod';

/** Returns null when text is null, is not JSON or does not match schema. */
export function parseOptionalJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
