import type { ProcessInfo } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError, errorStrings } from '@/strings/errors';
import { processStrings } from '@/strings/processes';
import { CommandCard } from './CommandCard';
import { PortBadges } from './PortBadges';
import { useProcessMutation } from './processHooks';

interface StopProcessSheetProps {
    processInfo: ProcessInfo;
    isOpen: boolean;
    onClose: () => void;
    onStopped: () => void;
}

/** Confirms a stop, and offers a forced stop if the process is still running afterwards. */
export function StopProcessSheet({ processInfo, isOpen, onClose, onStopped }: StopProcessSheetProps): ReactNode {
    const { pid, startTime, name, command, cpuPercent, ports, isProtected } = processInfo;
    const isOffline = useIsOffline();
    const stopMutation = useProcessMutation('proc.stop');
    const isForced = stopMutation.data?.hasExited === false || stopMutation.variables?.isForced === true;

    function requestStop(): void {
        stopMutation.mutate({ pid, startTime, isForced }, { onSuccess: ({ hasExited }) => hasExited && onStopped() });
    }

    const details = (
        <>
            <CommandCard command={command} />
            <AppText color="secondaryText">{processStrings.formatUsage(pid, cpuPercent)}</AppText>
            <PortBadges ports={ports} maxCount={ports.length} />
        </>
    );
    if (isProtected) {
        return (
            <Sheet title={name} isOpen={isOpen} onClose={onClose}>
                {details}
                <Banner tone="neutral" icon="lock-closed-outline" message={errorStrings.process_protected} />
            </Sheet>
        );
    }
    return (
        <ConfirmSheet
            title={processStrings.formatStopTitle(name)}
            description={isForced ? processStrings.forceStopDescription : processStrings.stopProcessDescription}
            isOpen={isOpen}
            onClose={onClose}
            isDestructive
            action={{
                label: isForced ? processStrings.forceStop : processStrings.stopProcess,
                isPending: stopMutation.isPending,
                isDisabled: isOffline,
                onPress: requestStop,
            }}
        >
            {details}
            {stopMutation.error && <Banner message={describeError(stopMutation.error)} />}
        </ConfirmSheet>
    );
}
