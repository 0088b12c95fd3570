import type { RemoteTerminal } from '@sidedesk/client/terminal';
import { terminalRowSchema, terminalStateSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import type { ComputerCache } from '@/runtime/ComputerCache';

const cachedScreenSchema = terminalStateSchema.extend({ rows: z.array(terminalRowSchema) });

function getCacheKey(terminalId: string): string {
    return `terminal/screen/${terminalId}`;
}

export function writeCachedScreen(cache: ComputerCache, { terminalId, buffer }: RemoteTerminal): void {
    cache.writeSnapshot(getCacheKey(terminalId), { ...buffer.getState(), rows: buffer.listScreenRows() });
}

export function restoreCachedScreen(cache: ComputerCache, { terminalId, buffer }: RemoteTerminal): void {
    const screen = cache.readValue(getCacheKey(terminalId), cachedScreenSchema);
    if (screen) {
        buffer.applyFrame(screen);
    }
}

export function deleteCachedScreen(cache: ComputerCache, terminalId: string): void {
    cache.writeSnapshot(getCacheKey(terminalId), undefined);
}
