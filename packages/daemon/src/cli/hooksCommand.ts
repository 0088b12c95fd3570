import { homedir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { Command } from 'commander';
import { getClaudeDirectory } from '../agents/claude/claudeDirectory';
import { saveHookChange } from '../agents/claude/claudeHookSettings';
import { quoteShellWord } from '../agents/quoteShellWord';
import { ControlClient } from '../control/ControlClient';
import type { CliContext } from './cliContext';

const FORWARD_COMMAND_NAME = 'forward-question';

async function forwardQuestion(stateDirectory: string): Promise<void> {
    try {
        const output = await new ControlClient(stateDirectory).sendRequest(
            'hooks.answer',
            { agentId: 'claude', inputText: await readText(process.stdin) },
            { signal: new AbortController().signal, reportProgress: () => undefined },
        );
        process.stdout.write(output ?? '');
    } catch {
        // Without the daemon, Claude Code's own dialog is all that is needed, and any output would disturb it.
    }
}

export function createHooksCommand({ environment, stateDirectory }: CliContext): Command {
    const settingsPath = join(getClaudeDirectory(environment, homedir()), 'settings.json');
    const commandMarker = `hooks ${FORWARD_COMMAND_NAME} ${quoteShellWord(stateDirectory)} `;
    const command = new Command('hooks').description(
        'send the questions of Claude Code in your terminal to your phone',
    );
    command
        .command('enable')
        .description("add Sidedesk's hook to Claude Code's settings")
        .action(async () => {
            const program = process.argv.slice(0, 2).map(quoteShellWord).join(' ');
            // The hook also stays silent after Node.js or Sidedesk has been moved.
            await saveHookChange({
                settingsPath,
                commandMarker,
                command: `${program} ${commandMarker}2>/dev/null || true`,
            });
            console.log(`Added the hook to ${settingsPath}. Questions in shared folders now also reach your phone.`);
        });
    command
        .command('disable')
        .description("remove Sidedesk's hook from Claude Code's settings")
        .action(async () => {
            await saveHookChange({ settingsPath, commandMarker });
            console.log(`${settingsPath} no longer has Sidedesk's hook.`);
        });
    command.command(`${FORWARD_COMMAND_NAME} <stateDirectory>`, { hidden: true }).action(forwardQuestion);
    return command;
}
