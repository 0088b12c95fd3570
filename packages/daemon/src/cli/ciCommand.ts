import { Command } from 'commander';
import type { CliContext } from './cliContext';

export function createCiCommand(_context: CliContext): Command {
    return new Command('ci');
}
