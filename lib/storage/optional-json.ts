import type * as z from 'zod';

/** Resolves to null when text is null or fails to load, parse or match schema. For optional data. */
export async function readOptionalJson<Value>(
  schema: z.ZodType<Value>,
  text: Promise<string | null>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await text) ?? 'null'));
  } catch {
    return null;
  }
}
