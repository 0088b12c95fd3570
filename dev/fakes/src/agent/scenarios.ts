import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { type AvailableCommand, RequestError } from '@agentclientprotocol/sdk';
import type { FakeAgentTurn } from './FakeAgentTurn';
import { createSamplePlan, SAMPLE_FORM, SAMPLE_MARKDOWN } from './sampleContent';
import { SAMPLE_PHOTO_BASE64 } from './samplePhoto';

type Scenario = (turn: FakeAgentTurn, argument: string) => Promise<void>;

const DISCOUNT_FUNCTION = `
export function applyDiscount(totalCents, percent) {
    return Math.round(totalCents * (1 - percent / 100));
}
`;

export const SLASH_COMMANDS: AvailableCommand[] = [
    { name: 'demo', description: 'Ask a low, a medium and a high question' },
    { name: 'edit', description: 'Add a discount to the cart' },
    { name: 'explain', description: 'Reply with markdown and code' },
    { name: 'form', description: 'Ask two multiple-choice questions' },
    { name: 'image', description: 'Reply with an image' },
    { name: 'plan', description: 'Propose a plan' },
];

function addDiscountFunction(oldText: string): string {
    return oldText.replace(DISCOUNT_FUNCTION, '') + DISCOUNT_FUNCTION;
}

/** Asks one low, one medium and one high question, and edits the sample repository. */
async function runDemonstration(turn: FakeAgentTurn): Promise<void> {
    await turn.streamText("I'll start by checking the recent history of this project.");
    await turn.simulateCommand('git log --oneline -3', 'a41f09c Add the shopping cart');
    await turn.streamText('The cart has no discounts yet. A small helper next to the total will do.');
    await turn.editFile('src/cart.js', addDiscountFunction);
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
    'ask-twice': async (turn, commandArgument) => {
        const commands = ['npm test', 'npm run lint'].map((command) => `${command} ${commandArgument}`.trim());
        await Promise.all(commands.map((command) => turn.simulateCommand(command, 'ok')));
    },
    'ask-unknown': (turn) => turn.requestInput({ mode: 'signature', message: 'Sign the release' }),
    form: (turn) => turn.requestInput(SAMPLE_FORM),
    plan: async (turn, stepCount) => {
        const plan = createSamplePlan(Number(stepCount) || 4);
        await turn.requestToolCall({ kind: 'switch_mode', title: 'Plan', rawInput: { plan } }, async () => []);
    },
    explain: async (turn) => {
        await turn.reportToolCall({ kind: 'search', title: 'totalCents' }, 'src/cart.js:3');
        await turn.reportToolCall(
            { kind: 'read', title: 'src/cart.js', locations: [{ path: resolve('src/cart.js') }] },
            '7 lines',
        );
        await turn.streamText(SAMPLE_MARKDOWN);
    },
    edit: async (turn) => {
        await turn.editFile('src/cart.js', addDiscountFunction);
    },
    image: (turn) =>
        turn.sendUpdate({
            sessionUpdate: 'agent_message_chunk',
            content: { type: 'image', mimeType: 'image/jpeg', data: SAMPLE_PHOTO_BASE64 },
        }),
    output: (turn, lineCount) =>
        turn.reportToolCall({ kind: 'execute', title: 'cat build.log' }, 'line of output\n'.repeat(Number(lineCount))),
    title: (turn, title) => turn.sendUpdate({ sessionUpdate: 'session_info_update', title }),
    'child-pid': (turn) => turn.streamText(String(spawn('sleep', ['600'], { detached: true }).pid)),
    say: (turn, text) => turn.streamText(text),
    'say-and-keep-running': (turn, text) => {
        // The timer keeps the process alive after its standard input has closed.
        setTimeout(() => undefined, 600_000);
        return turn.streamText(text);
    },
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
