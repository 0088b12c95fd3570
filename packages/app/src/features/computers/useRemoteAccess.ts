import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useComputer } from '@/runtime/runtimeHooks';

export interface RemoteAccessControl {
    isOn: boolean;
    /** Takes the new value of `isOn`. */
    change: UseMutationResult<void, Error, boolean>;
}

export function useRemoteAccess(): RemoteAccessControl {
    const { remoteAccess } = useComputer();
    return {
        isOn: useStore(remoteAccess.store, ({ grant }) => grant !== undefined),
        change: useMutation({ mutationFn: (isOn: boolean) => (isOn ? remoteAccess.turnOn() : remoteAccess.turnOff()) }),
    };
}
