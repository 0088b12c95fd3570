import type { Question } from '@sidedesk/protocol';
import { toRelativePath } from '@/features/chat/chatPaths';
import type { ComputerRegistryState } from '@/runtime/ComputerRegistry';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { questionStrings } from '@/strings/questions';
import { watchStrings } from '@/strings/watch';
import type { WatchQuestion, WatchSnapshot } from './watchMessages';
import { describeContent, listWatchOptions } from './watchRules';

/** With the limits on each question, keeps a snapshot below the 65 kB that WatchConnectivity accepts in a message. */
export const MAX_QUESTION_COUNT = 10;

function isReachable({ connection }: PairedComputer): boolean {
    return connection.getStatus() === 'connected' || connection.getStatus() === 'connecting';
}

function createWatchQuestion({ overview, record }: PairedComputer, question: Question): WatchQuestion {
    const session = overview.getState().sessions.find(({ id }) => id === question.sessionId);
    const filePath =
        session && question.filePath ? toRelativePath(question.filePath, session.workingDirectory) : question.filePath;
    return {
        id: question.id,
        topic: session?.topic ?? '',
        computerName: record.getState().name,
        ...describeContent({ ...question, filePath }),
        riskLevel: question.risk.level,
        riskReason: questionStrings.riskReasons[question.risk.reason],
        actions: listWatchOptions(question).map(({ action }) => action),
    };
}

/** The pending questions of the reachable computers that the plan covers. */
export function createWatchSnapshot({ loadState, computers }: ComputerRegistryState): WatchSnapshot {
    if (loadState === 'ready' && computers.length === 0) {
        return { status: 'unpaired', questions: [] };
    }
    if (!computers.some(isReachable)) {
        return { status: 'unreachable', questions: [] };
    }
    const entries = computers
        .filter(isReachable)
        .flatMap((computer) =>
            computer.overview.getState().pendingQuestions.map((question) => ({ computer, question })),
        )
        .sort((first, second) => first.question.createdAt - second.question.createdAt);
    const notices = computers
        .filter((computer) => !isReachable(computer) && computer.connection.getStatus() !== 'stopped')
        .map(({ record }) => watchStrings.formatUnreachable(record.getState().name));
    if (entries.length > MAX_QUESTION_COUNT) {
        notices.push(watchStrings.formatMoreOnPhone(entries.length - MAX_QUESTION_COUNT));
    }
    return {
        status: 'ready',
        questions: entries
            .slice(0, MAX_QUESTION_COUNT)
            .map(({ computer, question }) => createWatchQuestion(computer, question)),
        notice: notices.join(' ') || undefined,
    };
}
