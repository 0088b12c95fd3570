import { ProtocolError } from '@sidedesk/protocol';
import type { ComputerRegistry } from '@/runtime/ComputerRegistry';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { describeWatchError } from '@/strings/watch';
import { createWatchSnapshot } from './createWatchSnapshot';
import type { WatchBridge } from './watchBridge';
import { type WatchAnswer, type WatchReply, watchSchemas } from './watchMessages';
import { convertWatchAnswer } from './watchRules';

/** A suspended app has lost its sockets. The snapshot reports the computers that stay unreachable. */
async function connectComputers(computers: ComputerRegistry): Promise<void> {
    await Promise.allSettled(computers.listComputers().map((computer) => computer.ensureConnected()));
}

async function findAskingComputer(computers: ComputerRegistry, questionId: string): Promise<PairedComputer> {
    const isAsking = ({ overview }: PairedComputer): boolean =>
        overview.getState().pendingQuestions.some(({ id }) => id === questionId);
    // After a launch, the cache can be older than the watch's snapshot.
    if (!computers.listComputers().some(isAsking)) {
        await connectComputers(computers);
    }
    const computer = computers.listComputers().find(isAsking);
    if (!computer) {
        throw new ProtocolError('question_not_pending', `No computer has the pending questionId "${questionId}"`);
    }
    return computer;
}

async function sendWatchAnswer(computers: ComputerRegistry, watchAnswer: WatchAnswer): Promise<void> {
    const { questionId } = watchAnswer;
    const computer = await findAskingComputer(computers, questionId);
    const answer = convertWatchAnswer(await computer.fetchPendingQuestion(questionId), watchAnswer);
    await computer.connection.sendRequest('answer', { questionId, answer, source: 'watch' });
}

async function handleRequest(computers: ComputerRegistry, requestJson: string): Promise<Omit<WatchReply, 'snapshot'>> {
    try {
        const { answer } = watchSchemas.WatchRequest.parse(JSON.parse(requestJson));
        await computers.load();
        await (answer ? sendWatchAnswer(computers, answer) : connectComputers(computers));
        return { isAnswered: answer !== undefined };
    } catch (error) {
        return { isAnswered: false, errorText: describeWatchError(error) };
    }
}

/** Keeps the watch's snapshot current and handles its requests. It needs no screen. */
export function serveWatch(bridge: WatchBridge, computers: ComputerRegistry): void {
    let publishedJson: string | undefined;
    computers.onActivityChange(() => {
        const state = computers.store.getState();
        const snapshotJson = JSON.stringify(createWatchSnapshot(state));
        if (state.loadState !== 'loading' && snapshotJson !== publishedJson) {
            publishedJson = snapshotJson;
            bridge.publishSnapshot(snapshotJson);
        }
    });
    bridge.onRequest(async (requestJson) => {
        const outcome = await handleRequest(computers, requestJson);
        const reply: WatchReply = { ...outcome, snapshot: createWatchSnapshot(computers.store.getState()) };
        return JSON.stringify(reply);
    });
}
