import { RemoteTerminal } from '@sidedesk/client/terminal';
import { MIN_TERMINAL_SIZE, type TerminalSize } from '@sidedesk/protocol';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useIsScreenActive } from '@/runtime/pollingHooks';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { restoreCachedScreen, writeCachedScreen } from './screenCache';

/** The size changes on every frame of a pinch and of the keyboard's animation. */
const RESIZE_DELAY_MS = 100;

/**
 * Starts from the cached screen, and is attached only while the user can see it. `size` is undefined until the grid has
 * been measured. `terminalId` must not change.
 */
export function useRemoteTerminal(terminalId: string, size: TerminalSize | undefined): RemoteTerminal {
    const { connection, cache } = useComputer();
    const { columnCount, rowCount } = size ?? MIN_TERMINAL_SIZE;
    const [terminal] = useState(() => {
        const newTerminal = new RemoteTerminal(connection, terminalId, { columnCount, rowCount });
        restoreCachedScreen(cache, newTerminal);
        return newTerminal;
    });
    const isVisible = useIsScreenActive() && size !== undefined;
    const isOffline = useIsOffline();
    const applySize = useEffectEvent(() => terminal.setSize({ columnCount, rowCount }));

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        applySize();
        terminal.attach();
        return () => terminal.detach();
    }, [terminal, isVisible]);

    useEffect(() => {
        // The offline layout has another height, which the program should never see.
        const timer = isOffline ? undefined : setTimeout(() => applySize(), RESIZE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [columnCount, rowCount, isOffline]);

    useEffect(
        () => terminal.onChange(() => terminal.isAttached && writeCachedScreen(cache, terminal)),
        [terminal, cache],
    );
    return terminal;
}

/** Renders the component again only when the result of `readValue` changes. */
export function useTerminalValue<Value>(terminal: RemoteTerminal, readValue: () => Value): Value {
    const subscribeToTerminal = useCallback((onChange: () => void) => terminal.onChange(onChange), [terminal]);
    return useSyncExternalStore(subscribeToTerminal, readValue);
}
