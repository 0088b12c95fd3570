import type { DriverOptions } from '../agentDriver';
import { CodexConnection } from './CodexConnection';
import { CodexDriver, type ThreadAccess } from './CodexDriver';
import { ASK_MODE_ID, openedThreadSchema } from './codexThreads';

function createProcessAccess(options: DriverOptions): ThreadAccess {
    const { conversationId, workingDirectory, logger } = options;
    const connection = new CodexConnection(options, logger);
    const params = { cwd: workingDirectory, approvalPolicy: ASK_MODE_ID };
    return {
        connection,
        isShared: false,
        openThread: async () =>
            openedThreadSchema.parse(
                conversationId
                    ? await connection.sendRequest('thread/resume', {
                          ...params,
                          threadId: conversationId,
                          excludeTurns: true,
                      })
                    : await connection.sendRequest('thread/start', params),
            ),
    };
}

/** Drives a thread in an app-server that the daemon started for it. */
export class CodexProcessDriver extends CodexDriver {
    constructor(options: DriverOptions) {
        super(createProcessAccess(options), options);
    }
}
