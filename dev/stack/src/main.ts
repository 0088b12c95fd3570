/** `npm run dev` */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { pairDevice } from '@sidedesk/daemon/cli/pairCommand';
import type { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { getErrorMessage } from '@sidedesk/protocol';
import { startDevDaemon } from './devDaemon';
import { type MetroServer, startMetro } from './metroServer';
import { startSampleCiProviders } from './sampleCiProviders';
import { addSampleDevServer } from './sampleDevServer';
import { DEV_PORTS, DEV_STATE_DIRECTORY, REPOSITORY_DIRECTORY } from './stackLayout';
import { startSidedeskServer } from './startSidedeskServer';

const runningServices: { stop: () => unknown }[] = [];
let shutdown: Promise<never> | undefined;

function stopStack(exitCode: number): Promise<never> {
    shutdown ??= Promise.allSettled(runningServices.map((service) => service.stop())).then(() =>
        process.exit(exitCode),
    );
    return shutdown;
}

function registerService<Service extends { stop: () => unknown }>(service: Service): Service {
    runningServices.push(service);
    return service;
}

/** The first bundle takes up to a minute, which would use up half of a pairing code's lifetime. */
async function buildPreviewBundle(preview: MetroServer): Promise<void> {
    const bundlePath = /<script src="([^"]+)"/.exec(await preview.fetchWhenReady('/'))?.[1];
    await preview.fetchWhenReady(bundlePath ?? '/');
}

function offerPairingCodes(control: ControlClient): void {
    let currentPairing: AbortController | undefined;
    function printNewCode(): void {
        currentPairing?.abort();
        currentPairing = new AbortController();
        const { signal } = currentPairing;
        pairDevice(control, signal).catch(() => {
            if (!signal.aborted && !shutdown) {
                console.log('That code is no longer valid. Press Enter for a new one.');
            }
        });
    }
    printNewCode();
    createInterface({ input: process.stdin }).on('line', printNewCode);
}

async function startStack(isOnLan: boolean): Promise<void> {
    mkdirSync(DEV_STATE_DIRECTORY, { recursive: true });
    const { control, stopRequested } = registerService(await startDevDaemon(isOnLan));
    void stopRequested.then(() => stopStack(0));
    await addSampleDevServer(control);
    registerService(await startSampleCiProviders(control));
    const { computerName, fingerprint, addresses: daemonAddresses } = await control.sendRequest('status.get');
    // With --lan this is an address on the local network, where a phone can reach it.
    const server = registerService(await startSidedeskServer(daemonAddresses[0]?.host ?? LOOPBACK_HOST));
    const addresses = [{ host: LOOPBACK_HOST, port: DEV_PORTS.daemon }];

    const deviceMetro = registerService(
        startMetro({
            projectDirectory: join(REPOSITORY_DIRECTORY, 'dev/device'),
            port: DEV_PORTS.deviceMetro,
            expoArguments: ['--dev-client', isOnLan ? '--lan' : '--localhost'],
            environment: { EXPO_PUBLIC_SERVER_URL: server.url },
            logPath: join(DEV_STATE_DIRECTORY, 'metro-device.log'),
        }),
    );
    const preview = registerService(
        startMetro({
            projectDirectory: join(REPOSITORY_DIRECTORY, 'dev/preview'),
            port: DEV_PORTS.preview,
            expoArguments: ['--localhost'],
            environment: {
                EXPO_PUBLIC_SERVER_URL: server.url,
                EXPO_PUBLIC_DISCOVERED_COMPUTER: JSON.stringify({
                    name: computerName,
                    fingerprint,
                    addresses,
                    isPairing: true,
                }),
            },
            logPath: join(DEV_STATE_DIRECTORY, 'metro-preview.log'),
        }),
    );

    console.log('Building the preview. The first time takes about a minute.');
    await Promise.all([buildPreviewBundle(preview), deviceMetro.fetchWhenReady('/status')]);
    console.log(`\nPreview in a browser           ${preview.url}`);
    console.log(`With watch and notifications   ${preview.url}/?panel`);
    console.log(`Metro for a development build  ${deviceMetro.url}`);
    console.log(`Server                         ${server.url} (sign-in codes are printed here)`);
    console.log(`State and logs                 ${DEV_STATE_DIRECTORY}`);
    console.log('\nEnter prints a new pairing code. Ctrl-C stops everything.');
    offerPairingCodes(control);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopStack(0));
}
try {
    await startStack(parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ?? false);
} catch (error) {
    console.error(getErrorMessage(error));
    await stopStack(1);
}
