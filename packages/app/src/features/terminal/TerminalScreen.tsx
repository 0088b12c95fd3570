import type { TerminalSummary } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PendingState } from '@/components/PendingState';
import { QueryContent } from '@/components/QueryContent';
import { TabScreen } from '@/components/TabScreen';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { terminalStrings } from '@/strings/terminal';
import { FontMeasurer } from './FontMeasurer';
import { computeGridSize } from './gridGeometry';
import { NewTerminalSheet } from './NewTerminalSheet';
import { FailureBanner } from './TerminalBanners';
import { TerminalPane } from './TerminalPane';
import { TerminalTabs } from './TerminalTabs';
import { useTerminalFont } from './useTerminalFont';
import { useTerminalList } from './useTerminalList';
import { useTerminalSelection } from './useTerminalSelection';

const FILL_STYLE = { flex: 1 };

export function TerminalScreen(): ReactNode {
    const windowDimensions = useWindowDimensions();
    const font = useTerminalFont(windowDimensions.fontScale);
    const list = useTerminalList();
    const { selectedId, selectTerminal, openTerminal, opening } = useTerminalSelection(
        computeGridSize(windowDimensions, font.cell),
    );
    const closing = useDaemonMutation('term.close');
    const [idToClose, setIdToClose] = useState<string>();
    const [isChoosingDirectory, setIsChoosingDirectory] = useState(false);

    const terminals = list.data?.terminals ?? [];
    const selectedTerminal = terminals.find(({ id }) => id === selectedId) ?? terminals.at(-1);
    const newTerminalAction = {
        icon: 'add',
        label: terminalStrings.newTerminal,
        isDisabled: useIsOffline(),
        isPending: opening.isPending,
        onPress: (): void => setIsChoosingDirectory(true),
    } as const;

    function closeTerminal(terminalId: string): void {
        closing.mutate({ terminalId }, { onError: () => setIdToClose(undefined) });
    }

    function requestClosing({ id, exit }: TerminalSummary): void {
        if (exit) {
            closeTerminal(id);
        } else {
            setIdToClose(id);
        }
    }

    function renderPane(): ReactNode {
        if (opening.isPending) {
            return <PendingState />;
        }
        if (!selectedTerminal) {
            return (
                <EmptyState
                    icon="terminal-outline"
                    title={terminalStrings.emptyTitle}
                    description={terminalStrings.emptyDescription}
                    action={newTerminalAction}
                />
            );
        }
        return (
            <TerminalPane
                key={selectedTerminal.id}
                summary={selectedTerminal}
                font={font}
                onClose={() => requestClosing(selectedTerminal)}
            />
        );
    }

    return (
        <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
            <FontMeasurer font={font} />
            <TabScreen
                title={terminalStrings.title}
                headerAction={selectedTerminal && <IconButton {...newTerminalAction} />}
            >
                <FailureBanner title={terminalStrings.openFailed} mutation={opening} />
                <FailureBanner title={terminalStrings.closeFailed} mutation={closing} />
                {selectedTerminal && (
                    <TerminalTabs
                        terminals={terminals}
                        selectedId={opening.isPending ? undefined : selectedTerminal.id}
                        onSelect={selectTerminal}
                        onClose={requestClosing}
                    />
                )}
                <QueryContent query={list}>{renderPane}</QueryContent>
            </TabScreen>
            <NewTerminalSheet
                isOpen={isChoosingDirectory}
                onClose={() => setIsChoosingDirectory(false)}
                onSelect={(workingDirectory) => openTerminal({ type: 'shell', workingDirectory })}
            />
            <ConfirmSheet
                isOpen={terminals.some(({ id }) => id === idToClose)}
                onClose={() => setIdToClose(undefined)}
                title={terminalStrings.closeTitle}
                description={terminalStrings.closeDescription}
                action={{
                    label: terminalStrings.closeTerminal,
                    isPending: closing.isPending && closing.variables.terminalId === idToClose,
                    onPress: () => idToClose && closeTerminal(idToClose),
                }}
                isDestructive
            />
        </KeyboardAvoidingView>
    );
}
