import pino, { type DestinationStream, type Logger } from 'pino';
import { serializeError } from './serializeError';

/** Callers pass an error as `err`, with a fixed message, and put no content in the other fields. */
export function createLogger(destination: DestinationStream): Logger {
    return pino(
        {
            base: undefined,
            formatters: { level: (level) => ({ level }) },
            serializers: { err: serializeError },
            hooks: {
                // Without a message, pino would log that of the error.
                logMethod([fields, message = ''], writeEntry) {
                    writeEntry.call(this, fields, message);
                },
            },
        },
        destination,
    );
}
