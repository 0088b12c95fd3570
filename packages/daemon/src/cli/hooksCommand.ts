import { Command } from 'commander';
import type { CliContext } from './cliContext';

export function createHooksCommand(_context: CliContext): Command {
    return new Command('hooks');
}
