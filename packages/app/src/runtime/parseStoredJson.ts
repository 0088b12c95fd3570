import type { z } from 'zod';

/** Undefined when `json` is missing, damaged or does not match `schema`. */
export function parseStoredJson<Schema extends z.ZodType>(
    json: string | null | undefined,
    schema: Schema,
): z.infer<Schema> | undefined {
    try {
        return json ? schema.parse(JSON.parse(json)) : undefined;
    } catch {
        return undefined;
    }
}
