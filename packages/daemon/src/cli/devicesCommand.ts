import { Command } from 'commander';
import type { CliContext } from './cliContext';
import { printTable } from './output';

export function createDevicesCommand({ control }: CliContext): Command {
    const command = new Command('devices').description('manage paired phones and tablets');
    command
        .command('list')
        .description('list the paired devices')
        .action(async () => {
            const rows = (await control.sendRequest('devices.list')).map((device) => [
                device.id,
                device.name,
                device.isConnected ? 'connected' : 'not connected',
                `paired ${new Date(device.pairedAt).toLocaleString()}`,
            ]);
            printTable(rows, 'No device is paired.');
        });
    command
        .command('revoke <id>')
        .description('unpair a device and disconnect it')
        .action(async (deviceId: string) => {
            await control.sendRequest('devices.revoke', { deviceId });
            console.log(`Revoked ${deviceId}`);
        });
    return command;
}
