import type { Readable } from 'node:stream';
import type { Logger } from 'pino';
import splitLines from 'split2';
import type { z } from 'zod';

/**
 * Calls `handleMessage` for each line that matches `schema`, and logs the others without their content.
 * `node:readline` is unsuitable: it also splits at U+2028, which JSON strings may contain.
 */
export function readJsonLines<Schema extends z.ZodType>(
    input: Readable,
    schema: Schema,
    logger: Logger,
    handleMessage: (message: z.infer<Schema>) => void,
): void {
    function parseLine(line: string): z.infer<Schema> | undefined {
        try {
            return schema.parse(JSON.parse(line));
        } catch {
            logger.warn({ messageType: /"type":"(\w{1,40})"/.exec(line)?.[1] }, 'Skipped an unknown agent message');
            return undefined;
        }
    }
    input.pipe(splitLines(parseLine)).on('data', handleMessage);
}
