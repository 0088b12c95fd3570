import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useOpenTerminal } from '@/features/terminal/useOpenTerminal';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { gitStrings, pushStrings } from '@/strings/git';
import { GitErrorBanner } from '../GitErrorBanner';
import { formatDestination } from '../gitNames';
import type { PushController, ReadyPushPreview } from './usePush';

interface PushActionsProps {
    repositoryPath: string;
    preview: ReadyPushPreview;
    push: PushController;
}

/** A pull helps only after a rejection. After any other failure, the same push in a terminal can show its prompts. */
function TerminalButton({ repositoryPath, preview, push }: PushActionsProps): ReactNode {
    const openTerminal = useOpenTerminal();
    const isRejected = push.result?.outcome === 'rejected';
    const { remote, branchName } = preview.destination;
    const refspec = `refs/heads/${preview.branchName}:refs/heads/${branchName}`;
    return (
        <Button
            label={isRejected ? pushStrings.pullInTerminal : pushStrings.pushInTerminal}
            isDisabled={useIsOffline()}
            onPress={() =>
                openTerminal(
                    isRejected ? { type: 'pull', repositoryPath } : { type: 'push', repositoryPath, remote, refspec },
                )
            }
        />
    );
}

export function PushActions(props: PushActionsProps): ReactNode {
    const { preview, push } = props;
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const [isConfirming, setIsConfirming] = useState(false);
    const { branchName, destination, isNewBranch, commitCount } = preview;
    const destinationName = formatDestination(destination);
    const pushLabel = isNewBranch
        ? pushStrings.formatPublish(destinationName)
        : pushStrings.formatPush(destinationName);
    const hasFailed = push.result !== undefined && push.result.outcome !== 'pushed';

    function submitPush(): void {
        setIsConfirming(false);
        push.submitPush(preview);
    }

    if (push.result?.outcome === 'pushed') {
        return (
            <ActionBar>
                <Button label={gitStrings.done} onPress={() => navigation.goBack()} />
            </ActionBar>
        );
    }
    return (
        <>
            <ActionBar notice={<GitErrorBanner error={push.error} />}>
                <Button
                    variant={hasFailed ? 'secondary' : 'primary'}
                    label={hasFailed ? commonStrings.tryAgain : pushLabel}
                    isPending={push.isPending}
                    isDisabled={isOffline || (commitCount === 0 && !isNewBranch)}
                    onPress={destination.branchName === branchName ? submitPush : () => setIsConfirming(true)}
                />
                {hasFailed && <TerminalButton {...props} />}
            </ActionBar>
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={pushStrings.otherBranchTitle}
                description={pushStrings.formatOtherBranch(branchName, destinationName)}
                action={{ label: pushStrings.pushAnyway, isDisabled: isOffline, onPress: submitPush }}
            />
        </>
    );
}
