import type { ComputerConnection, ConnectionMode, ConnectionStatus } from '@sidedesk/client';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { AccountState } from './Account';
import type { AppRuntime } from './appRuntime';
import type { PairedComputer } from './PairedComputer';
import type { ComputerRecord } from './PairingStorage';

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);
export const ComputerContext = createContext<PairedComputer | undefined>(undefined);

export function useRuntime(): AppRuntime {
    const runtime = use(RuntimeContext);
    if (!runtime) {
        throw new Error('useRuntime requires a RuntimeContext provider');
    }
    return runtime;
}

export function useAccountState(): AccountState {
    return useStore(useRuntime().account.store);
}

/** The selected computer, unless a nearer `ComputerContext` provides another. */
export function useComputer(): PairedComputer {
    const computer = use(ComputerContext);
    if (!computer) {
        throw new Error('useComputer requires a ComputerContext provider with a paired computer');
    }
    return computer;
}

export function useComputerRecord(): ComputerRecord {
    return useStore(useComputer().record);
}

function useConnectionValue<Value>(readValue: (connection: ComputerConnection) => Value): Value {
    const { connection } = useComputer();
    const subscribeToStatus = useCallback((onChange: () => void) => connection.onStatusChange(onChange), [connection]);
    return useSyncExternalStore(subscribeToStatus, () => readValue(connection));
}

export function useConnectionStatus(): ConnectionStatus {
    return useConnectionValue((connection) => connection.getStatus());
}

export function useConnectionMode(): ConnectionMode | undefined {
    return useConnectionValue((connection) => connection.getMode());
}

/** Whether screens are read-only. While the status is `connecting` they are not, because requests wait for it. */
export function useIsOffline(): boolean {
    const status = useConnectionStatus();
    return status !== 'connected' && status !== 'connecting';
}
