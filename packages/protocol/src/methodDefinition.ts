import { z } from 'zod';

export interface MethodDefinition<Params extends z.ZodType, Result extends z.ZodType> {
    kind: 'query' | 'mutation';
    params: Params;
    result: Result;
}

export const emptySchema = z.object({});
export const idSchema = z.string().min(1).max(128);
export const pathSchema = z.string().min(1).max(4096);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number();

export const TRANSFER_CHUNK_BYTES = 16 * 1024;
/** For a body field named `bytes`, which a frame carries raw. Not `instanceof`, which fails across JavaScript realms. */
export const chunkBytesSchema = z.custom<Uint8Array>(
    (value) => ArrayBuffer.isView(value) && value.byteLength <= TRANSFER_CHUNK_BYTES,
);

/** A query is never resent: it fails when its connection drops. */
export function defineQuery<Params extends z.ZodType, Result extends z.ZodType>(
    params: Params,
    result: Result,
): MethodDefinition<Params, Result> {
    return { kind: 'query', params, result };
}

/** A mutation is resent after a reconnection with the same request id, and the daemon applies it once. */
export function defineMutation<Params extends z.ZodType, Result extends z.ZodType>(
    params: Params,
    result: Result,
): MethodDefinition<Params, Result> {
    return { kind: 'mutation', params, result };
}
