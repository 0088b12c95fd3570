import { Command } from 'commander';
import type { CliContext } from './cliContext';
import { formatAddressList, printTable } from './output';

export function createStatusCommand({ control }: CliContext): Command {
    return new Command('status').description('show whether Sidedesk is running, and where').action(async () => {
        const status = await control.sendRequest('status.get');
        const devices = await control.sendRequest('devices.list');
        const directories = await control.sendRequest('share.list');
        const relays = status.relays.map(
            ({ serverUrl, isConnected }) => `${isConnected ? 'connected' : 'connecting'} to ${serverUrl}`,
        );
        printTable([
            ['Sidedesk', `${status.version}, running as process ${status.pid}`],
            ['Name', status.computerName],
            ['Address', formatAddressList(status.addresses)],
            ['Remote access', relays.join(', ') || 'off'],
            ['Fingerprint', status.fingerprint],
            ['Data', status.stateDirectory],
            ['Devices', `${devices.length} paired, ${devices.filter((device) => device.isConnected).length} connected`],
            ['Shared folders', directories.map(({ path }) => path).join(', ') || 'none'],
        ]);
    });
}
