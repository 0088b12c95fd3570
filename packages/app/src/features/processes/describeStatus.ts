import type { DevServerInfo, DevServerStoppedStatus } from '@sidedesk/protocol';
import { joinDetails } from '@/formatting/joinDetails';
import { processStrings } from '@/strings/processes';
import type { Tone } from '@/theme/appTheme';

const STOP_CAUSE_TEXTS: Record<DevServerStoppedStatus['cause'], string | undefined> = {
    never_started: processStrings.neverStarted,
    requested: processStrings.stoppedByUser,
    daemon_stopped: processStrings.stoppedWithDaemon,
    exited: undefined,
};

interface StatusDescription {
    label: string;
    tone: Tone;
    details?: string;
    changedAt?: number;
}

function formatExitStatus({ exitCode, signal }: DevServerStoppedStatus): string | undefined {
    if (signal !== undefined) {
        return processStrings.formatSignal(signal);
    }
    return exitCode === undefined ? undefined : processStrings.formatExitCode(exitCode);
}

export function describeStatus({ status, cpuPercent }: DevServerInfo): StatusDescription {
    if (status.state === 'running') {
        const details = processStrings.formatUsage(status.pid, cpuPercent);
        return { label: processStrings.running, tone: 'success', details, changedAt: status.startedAt };
    }
    const hasCrashed = status.cause === 'exited' && status.exitCode !== 0;
    return {
        label: hasCrashed ? processStrings.crashed : processStrings.stopped,
        tone: hasCrashed ? 'error' : 'neutral',
        details: joinDetails(STOP_CAUSE_TEXTS[status.cause], formatExitStatus(status)),
        changedAt: status.stoppedAt,
    };
}
