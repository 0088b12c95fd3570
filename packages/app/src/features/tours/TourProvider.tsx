import { type ReactNode, use, useCallback, useState } from 'react';
import { ComputerContext } from '@/runtime/runtimeHooks';
import { Tour } from './Tour';
import { RegisterTourTargetContext, type TourTargetEntry } from './tourTargets';

export function TourProvider({ children }: { children: ReactNode }): ReactNode {
    const [targets, setTargets] = useState<TourTargetEntry[]>([]);
    const registerTarget = useCallback((entry: TourTargetEntry) => {
        setTargets((entries) => [...entries, entry]);
        return () => setTargets((entries) => entries.filter((other) => other !== entry));
    }, []);
    return (
        <RegisterTourTargetContext value={registerTarget}>
            {children}
            {use(ComputerContext) && <Tour targets={targets} />}
        </RegisterTourTargetContext>
    );
}
