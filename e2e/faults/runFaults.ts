import { getErrorMessage } from '@sidedesk/protocol';
import { generateActions, runAction } from './actions';
import { checkProcesses } from './checks';
import { startFaultSystem } from './FaultSystem';
import { settleSystem } from './settleSystem';

/** The checks run after each round. */
const ROUND_ACTION_COUNT = 50;

function assertNoViolations(violations) {
    if (violations.length > 0) {
        throw new Error(violations.join('\n'));
    }
}

function summarizeRun({ mutations, clients, killCount }, actionCount) {
    const acknowledgedMutations = mutations.filter(({ result }) => result);
    const countConnections = (mode) => clients.reduce((sum, client) => sum + client.connectionCounts[mode], 0);
    return {
        actionCount,
        messageCount: acknowledgedMutations.filter(({ params }) => params.text).length,
        answerCount: acknowledgedMutations.filter(({ params }) => params.questionId).length,
        directConnectionCount: countConnections('local'),
        relayConnectionCount: countConnections('relay'),
        killCount,
    };
}

/** Runs `count` random actions, and rejects when a check fails. `seed` determines the actions, but not their timing. */
export async function runFaults({ seed, count, onRoundEnd }) {
    const actions = generateActions(seed, count);
    const system = await startFaultSystem();
    let actionCount = 0;
    try {
        while (actions.length > 0) {
            for (const action of actions.splice(0, ROUND_ACTION_COUNT)) {
                actionCount += 1;
                await runAction(system, action);
            }
            assertNoViolations(await settleSystem(system));
            onRoundEnd?.(summarizeRun(system, actionCount));
        }
        await system.daemon.stop();
        assertNoViolations([...checkProcesses(system)]);
    } catch (error) {
        const replayCommand = `npm run test:faults -- --seed ${seed} --count ${actionCount}`;
        throw new Error(`${getErrorMessage(error)}\nReplay the same actions with: ${replayCommand}`, { cause: error });
    }
    return summarizeRun(system, actionCount);
}
