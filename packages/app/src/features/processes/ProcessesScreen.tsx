import { useNavigation } from '@react-navigation/native';
import type { ProcessInfo } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { SearchField } from '@/components/SearchField';
import { SearchHeader } from '@/components/SearchHeader';
import { StackScreen } from '@/components/StackScreen';
import { TourTarget } from '@/features/tours/TourTarget';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { processStrings } from '@/strings/processes';
import { REFRESH_INTERVAL_MS } from './processHooks';
import { ProcessListView } from './ProcessListView';
import { StopProcessSheet } from './StopProcessSheet';

interface StopPrompt {
    /** Differs for each prompt, so that no result of an earlier one carries over. */
    key: number;
    /** The process as the user saw it. A refresh of the list does not replace it. */
    processInfo: ProcessInfo;
    state: 'open' | 'dismissed' | 'stopped';
}

export function ProcessesScreen(): ReactNode {
    const navigation = useNavigation();
    const listQuery = usePolledQuery('proc.list', {}, REFRESH_INTERVAL_MS);
    const isOffline = useIsOffline();
    const [searchText, setSearchText] = useState('');
    const [prompt, setPrompt] = useState<StopPrompt>();

    function openPrompt(processInfo: ProcessInfo): void {
        setPrompt((previous) => ({ key: (previous?.key ?? 0) + 1, processInfo, state: 'open' }));
    }

    function closePrompt({ key }: StopPrompt, state: 'dismissed' | 'stopped'): void {
        setPrompt((current) => (current?.key === key ? { ...current, state } : current));
    }

    return (
        <StackScreen
            title={processStrings.title}
            headerActions={
                <TourTarget hintId="addDevServer">
                    <IconButton
                        icon="add"
                        label={processStrings.addDevServer}
                        isDisabled={isOffline}
                        onPress={() => navigation.navigate('AddDevServer')}
                    />
                </TourTarget>
            }
        >
            <SearchHeader>
                <SearchField label={processStrings.search} text={searchText} onChangeText={setSearchText} />
                {prompt?.state === 'stopped' && (
                    <Banner
                        tone="success"
                        icon="checkmark-circle-outline"
                        message={processStrings.formatProcessStopped(prompt.processInfo.name, prompt.processInfo.pid)}
                        action={{ label: commonStrings.close, onPress: () => closePrompt(prompt, 'dismissed') }}
                    />
                )}
            </SearchHeader>
            <QueryContent query={listQuery}>
                {(processList) => (
                    <ProcessListView processList={processList} searchText={searchText} onSelectProcess={openPrompt} />
                )}
            </QueryContent>
            {prompt && (
                <StopProcessSheet
                    key={prompt.key}
                    processInfo={prompt.processInfo}
                    isOpen={prompt.state === 'open'}
                    onClose={() => closePrompt(prompt, 'dismissed')}
                    onStopped={() => closePrompt(prompt, 'stopped')}
                />
            )}
        </StackScreen>
    );
}
