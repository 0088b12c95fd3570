import { type MethodParams, type MethodResult, ProtocolError } from '@sidedesk/protocol';
import { signalProcess, waitForProcessExit } from '../system/processTree';
import type { ProcessReader } from './platforms/processReader';
import { collectProtectedPids } from './processRelations';

/** Signals one process, never its children or its group, after checking that its PID has not been reused. */
export async function stopProcess(
    reader: ProcessReader,
    { pid, startTime, isForced }: MethodParams<'proc.stop'>,
): Promise<MethodResult<'proc.stop'>> {
    const records = await reader.listProcesses();
    if (collectProtectedPids(records, process.pid).has(pid)) {
        throw new ProtocolError('process_protected', `pid ${pid} is the daemon or one of its ancestors`);
    }
    if (!records.some((record) => record.pid === pid && record.startTime === startTime)) {
        throw new ProtocolError('process_changed', `No process has pid ${pid} and startTime "${startTime}"`);
    }
    const isSignalSent = signalProcess(pid, isForced ? 'SIGKILL' : 'SIGTERM');
    const hasExited = await waitForProcessExit([pid]);
    if (!isSignalSent && !hasExited) {
        throw new ProtocolError('process_signal_denied', `The daemon is not permitted to signal pid ${pid}`);
    }
    return { hasExited };
}
