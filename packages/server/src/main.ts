import { getErrorMessage } from '@sidedesk/protocol';
import { Command } from 'commander';
import { createBackupCommand } from './cli/backupCommand';
import { createEntitlementCommand } from './cli/entitlementCommand';
import { createStartCommand } from './cli/startCommand';

try {
    await new Command('sidedesk-server')
        .description('Sign-in, subscriptions and the relay for Sidedesk.')
        .addCommand(createStartCommand(process.env))
        .addCommand(createEntitlementCommand(process.env))
        .addCommand(createBackupCommand(process.env))
        .parseAsync();
} catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
}
