import type { RemoteTerminal } from '@sidedesk/client/terminal';
import type { TerminalExit } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { terminalStrings } from '@/strings/terminal';
import { getProgramState } from './terminalSummary';
import { useTerminalValue } from './useRemoteTerminal';

export function ExitBanner({ exit, onClose }: { exit: TerminalExit; onClose: () => void }): ReactNode {
    const isOffline = useIsOffline();
    const hasFailed = getProgramState(exit) === 'failed';
    return (
        <Banner
            tone={hasFailed ? 'error' : 'neutral'}
            icon={hasFailed ? 'alert-circle-outline' : 'checkmark-circle-outline'}
            title={terminalStrings.exitTitle}
            message={terminalStrings.formatExit(exit)}
            action={{ label: commonStrings.close, onPress: onClose, isDisabled: isOffline }}
            isFullWidth
        />
    );
}

export function SizeBanner({ terminal }: { terminal: RemoteTerminal }): ReactNode {
    if (!useTerminalValue(terminal, () => terminal.isAttached && terminal.buffer.getState()?.isSizedByOtherDevice)) {
        return null;
    }
    return (
        <Banner
            tone="information"
            icon="resize-outline"
            message={terminalStrings.sizedByOtherDevice}
            action={{ label: terminalStrings.fitToScreen, onPress: () => terminal.claimSize() }}
            isFullWidth
        />
    );
}

interface FailureBannerProps {
    title: string;
    mutation: { error: Error | null; reset: () => void };
}

export function FailureBanner({ title, mutation: { error, reset } }: FailureBannerProps): ReactNode {
    const action = { label: terminalStrings.dismiss, onPress: reset };
    return error && <Banner title={title} message={describeError(error)} action={action} isFullWidth />;
}
