import { RequestError } from '@agentclientprotocol/sdk';
import type { FakeAgentTurn } from './FakeAgentTurn';

type Scenario = (turn: FakeAgentTurn, argument: string) => Promise<void>;

const DISCOUNT_FUNCTION = `
export function applyDiscount(totalCents, percent) {
    return Math.round(totalCents * (1 - percent / 100));
}
`;

/** Asks one low, one medium and one high question, and edits the sample repository. */
async function runDemonstration(turn: FakeAgentTurn): Promise<void> {
    await turn.streamText("I'll start by checking the recent history of this project.");
    await turn.simulateCommand('git log --oneline -3', 'a41f09c Add the shopping cart');
    await turn.streamText('The cart has no discounts yet. A small helper next to the total will do.');
    await turn.editFile('src/cart.js', (oldText) => oldText.replace(DISCOUNT_FUNCTION, '') + DISCOUNT_FUNCTION);
    await turn.streamText("The build output is stale, so I'd like to remove it and build again.");
    const isAllowed = await turn.simulateCommand('rm -rf dist && npm run build', 'Built in 412 ms');
    await turn.waitForMs(1500);
    await turn.streamText(isAllowed ? 'All done. The build is up to date.' : 'All right, I left the build as it was.');
}

/** Selected by a prompt of the form `/name argument`. */
const SCENARIOS: Record<string, Scenario> = {
    demo: runDemonstration,
    ask: async (turn, command) => {
        const isAllowed = await turn.simulateCommand(command, 'ok');
        await turn.streamText(isAllowed ? 'The command ran.' : 'The command was denied.');
    },
    'ask-and-continue': async (turn, command) => {
        await turn.simulateCommand(command, 'ok');
        await turn.waitForMs(600_000);
    },
    'ask-with-time': async (turn) => {
        await turn.waitForMs(200);
        await turn.simulateCommand(`git push origin release-${performance.timeOrigin + performance.now()}`, 'ok');
    },
    say: (turn, text) => turn.streamText(text),
    work: (turn, durationMs) => turn.waitForMs(Number(durationMs)),
    pid: (turn) => turn.streamText(String(process.pid)),
    'signed-out': () => Promise.reject(RequestError.authRequired(undefined, 'Your login has expired.')),
    quota: () => Promise.reject(new RequestError(429, 'Quota exceeded. Your quota resets at 17:00.')),
    crash: async () => {
        process.stderr.write("error: unknown option '--fake-flag'\n");
        process.exit(1);
    },
};

export function runScenario(turn: FakeAgentTurn, prompt: string, isFirstPrompt: boolean): Promise<void> {
    const [, name = '', argument = ''] = /^\/([\w-]+) ?(.*)$/s.exec(prompt) ?? [];
    const scenario = SCENARIOS[name];
    if (scenario) {
        return scenario(turn, argument);
    }
    return isFirstPrompt ? runDemonstration(turn) : turn.streamText(`Understood: ${prompt}`);
}
