import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { useOpenTerminal } from '@/features/terminal/useOpenTerminal';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { pushStrings } from '@/strings/git';
import { GitQueryContent } from '../GitQueryContent';
import type { GitRoutes } from '../routes';
import { OutgoingCommitList } from './OutgoingCommitList';
import { PushActions } from './PushActions';
import { usePush } from './usePush';

function PushContent({ repositoryPath }: GitRoutes['Push']): ReactNode {
    const openTerminal = useOpenTerminal();
    const push = usePush(repositoryPath);
    const terminalAction = {
        label: pushStrings.openTerminal,
        isDisabled: useIsOffline(),
        onPress: (): void => openTerminal({ type: 'shell', workingDirectory: repositoryPath }),
    };
    return (
        <GitQueryContent query={push.previewQuery}>
            {(preview) =>
                preview.state === 'ready' ? (
                    <>
                        <OutgoingCommitList repositoryPath={repositoryPath} preview={preview} push={push} />
                        <PushActions repositoryPath={repositoryPath} preview={preview} push={push} />
                    </>
                ) : (
                    <EmptyState
                        icon="cloud-upload-outline"
                        title={pushStrings.unavailableTitles[preview.state]}
                        description={pushStrings.unavailableDescriptions[preview.state]}
                        action={preview.state === 'noCommits' ? undefined : terminalAction}
                    />
                )
            }
        </GitQueryContent>
    );
}

export function PushScreen({ route }: ScreenProps<GitRoutes['Push']>): ReactNode {
    const { repositoryPath } = route.params;
    return (
        <StackScreen title={pushStrings.push} subtitle={getBaseName(repositoryPath)}>
            <PushContent key={repositoryPath} repositoryPath={repositoryPath} />
        </StackScreen>
    );
}
