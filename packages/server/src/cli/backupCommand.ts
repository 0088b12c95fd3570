import { writeFileSync } from 'node:fs';
import { Command } from 'commander';
import { runWithDatabase } from './runWithDatabase';

export function createBackupCommand(environment: NodeJS.ProcessEnv): Command {
    return new Command('backup')
        .description('write a consistent copy of the database, also while the server runs')
        .argument('<path>', 'a file that does not exist yet')
        .action((backupPath: string) =>
            runWithDatabase(environment, async (database) => {
                writeFileSync(backupPath, '', { flag: 'wx', mode: 0o600 });
                await database.backup(backupPath);
                console.log(`Wrote ${backupPath}`);
            }),
        );
}
