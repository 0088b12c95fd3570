import { Command } from 'commander';
import type { CliContext } from './cliContext';

export function createDevServersCommand(_context: CliContext): Command {
    return new Command('dev-servers');
}
