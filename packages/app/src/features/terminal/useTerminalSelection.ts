import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { TerminalPurpose, TerminalSize } from '@sidedesk/protocol';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { TabRoutes } from '@/navigation/routes';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useSavedText } from '@/runtime/useSavedText';

export interface TerminalSelection {
    /** May name a terminal that has since been closed. */
    selectedId: string;
    selectTerminal: (terminalId: string) => void;
    /** Opens a terminal and selects it. */
    openTerminal: (purpose: TerminalPurpose) => void;
    opening: { isPending: boolean; error: Error | null; reset: () => void };
}

/** Also acts on the Terminal tab's route parameters, once each, and clears them. A new terminal starts at `size`. */
export function useTerminalSelection(size: TerminalSize): TerminalSelection {
    const navigation = useNavigation<NavigationProp<TabRoutes, 'Terminal'>>();
    const { params } = useRoute<RouteProp<TabRoutes, 'Terminal'>>();
    const handledParamsRef = useRef<TabRoutes['Terminal']>(undefined);
    const [selectedId, selectTerminal] = useSavedText('terminal/selectedId');
    const opening = useDaemonMutation('term.open');

    function openTerminal(purpose: TerminalPurpose): void {
        opening.mutate({ purpose, size }, { onSuccess: ({ terminalId }) => selectTerminal(terminalId) });
    }

    const handleParams = useEffectEvent(({ purpose, terminalId }: NonNullable<TabRoutes['Terminal']>) => {
        if (purpose) {
            openTerminal(purpose);
        } else if (terminalId) {
            selectTerminal(terminalId);
        }
        navigation.setParams({ purpose: undefined, terminalId: undefined });
    });
    useEffect(() => {
        // React may run an effect again with the same parameters.
        if ((params?.purpose ?? params?.terminalId) && params !== handledParamsRef.current) {
            handledParamsRef.current = params;
            handleParams(params);
        }
    }, [params]);

    return { selectedId, selectTerminal, openTerminal, opening };
}
