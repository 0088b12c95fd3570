import { useEffect, useState } from 'react';
import { useRuntime } from '@/runtime/runtimeHooks';
import type { DiscoveredComputer } from '@/services';

/** After this long without a result the screen says so. The scan goes on. */
const SEARCH_NOTICE_DELAY_MS = 4000;

export interface DiscoveryState {
    computers: DiscoveredComputer[];
    phase: 'searching' | 'settled' | 'failed';
}

export function useDiscovery(): DiscoveryState {
    const { discovery, lifecycle } = useRuntime().services;
    const [computers, setComputers] = useState<DiscoveredComputer[]>([]);
    const [hasFailed, setHasFailed] = useState(false);
    const [isSettled, setIsSettled] = useState(false);

    useEffect(() => {
        const listener = { onComputersChange: setComputers, onError: (): void => setHasFailed(true) };
        let stopScan = discovery.startScan(listener);
        const timer = setTimeout(() => setIsSettled(true), SEARCH_NOTICE_DELAY_MS);
        // The user may be returning from Settings with the permission granted.
        const unsubscribe = lifecycle.onForegroundChange((isForeground) => {
            if (isForeground) {
                stopScan();
                setHasFailed(false);
                stopScan = discovery.startScan(listener);
            }
        });
        return () => {
            stopScan();
            clearTimeout(timer);
            unsubscribe();
        };
    }, [discovery, lifecycle]);

    if (hasFailed) {
        return { computers, phase: 'failed' };
    }
    return { computers, phase: isSettled ? 'settled' : 'searching' };
}
