import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/ListGroup';
import { ComputerContext, useRuntime } from '@/runtime/runtimeHooks';

/** Renders `row` once for each paired computer, with that computer as the value of `useComputer`. */
export function ComputerList({ caption, row }: { caption?: string; row: ReactNode }): ReactNode {
    const computers = useStore(useRuntime().computers.store, (state) => state.computers);
    return (
        <ListGroup caption={caption}>
            {computers.map((computer) => (
                <ComputerContext key={computer.fingerprint} value={computer}>
                    {row}
                </ComputerContext>
            ))}
        </ListGroup>
    );
}
