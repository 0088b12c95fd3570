import { Command } from 'commander';
import type { CliContext } from './cliContext';

export function createAgentsCommand(_context: CliContext): Command {
    return new Command('agents');
}
