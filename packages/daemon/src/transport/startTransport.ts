import { PROTOCOL_VERSION } from '@sidedesk/protocol';
import { createStatusControlHandlers, type StatusControlHandlers } from '../control/statusControlHandlers';
import type { DaemonFeatures } from '../createFeatures';
import type { Cleanup, DaemonContext } from '../daemonContext';
import type { DaemonOptions } from '../daemonOptions';
import { DeviceStore } from '../pairing/DeviceStore';
import { loadIdentity } from '../pairing/identity';
import { createPairingControlHandlers, type PairingControlHandlers } from '../pairing/pairingControlHandlers';
import { PairingService } from '../pairing/PairingService';
import { createRelayFeature } from '../relay/relayFeature';
import { RelayLinks } from '../relay/RelayLinks';
import { RelayTokenStore } from '../relay/RelayTokenStore';
import { DAEMON_VERSION } from '../version';
import { startDeviceListener } from './deviceListener';
import { FrameDispatcher } from './FrameDispatcher';
import { HandshakeLimiter } from './HandshakeLimiter';
import { createSessionAcceptor } from './sessionAcceptor';

export interface Transport {
    port: number;
    controlHandlers: PairingControlHandlers & StatusControlHandlers;
}

interface DispatcherParts {
    computerName: string;
    features: DaemonFeatures;
    devices: DeviceStore;
    relayTokens: RelayTokenStore;
}

function createDispatcher(
    context: DaemonContext,
    { computerName, features, devices, relayTokens }: DispatcherParts,
): FrameDispatcher {
    return new FrameDispatcher(
        context,
        {
            hello: (_params, { device }) => ({
                protocolVersion: PROTOCOL_VERSION,
                daemonVersion: DAEMON_VERSION,
                computerName,
                homeDirectory: context.homeDirectory,
                hasRelayToken: relayTokens.hasToken(device.id),
                ...features.getOverview(),
            }),
            ...createRelayFeature(relayTokens).requestHandlers,
            ...features.requestHandlers,
        },
        { unpair: (_body, { device }) => devices.revokeDevice(device.id), ...features.eventHandlers },
    );
}

/** Lets devices pair and reach `features`, directly and through the relay. Appends its cleanups to `cleanups`. */
export async function startTransport(
    context: DaemonContext,
    options: DaemonOptions,
    features: DaemonFeatures,
    cleanups: Cleanup[],
): Promise<Transport> {
    const { database, limits, logger, getTime } = context;
    const { computerName, host, advertiser } = options;
    const identity = await loadIdentity(database);
    const devices = new DeviceStore(context);
    const relayTokens = new RelayTokenStore(database);
    const pairing = new PairingService({ identity, devices, computerName, limits, getTime });
    const dispatcher = createDispatcher(context, { computerName, features, devices, relayTokens });
    const acceptSession = createSessionAcceptor(context, identity, devices, dispatcher);

    const { port, stop } = await startDeviceListener({
        host,
        port: options.port,
        limiter: new HandshakeLimiter(limits, getTime),
        acceptPairing: (socket, remoteAddress) => pairing.acceptSocket(socket, remoteAddress),
        acceptSession,
    });
    cleanups.push(stop);

    const relayLinks = new RelayLinks(relayTokens, {
        identity,
        logger,
        // A limiter of its own, so that the relay cannot use up the handshakes of the local network.
        limiter: new HandshakeLimiter(limits, getTime),
        pingIntervalMs: limits.relayPingIntervalMs,
        acceptSession,
    });
    relayTokens.on('change', () => relayLinks.scheduleUpdate());
    devices.on('revoke', () => relayLinks.scheduleUpdate());
    relayLinks.scheduleUpdate();
    cleanups.push(() => relayLinks.stop());

    const advertisement = { computerName, port, fingerprint: identity.fingerprint };
    if (advertiser) {
        advertiser.publishAdvertisement({ ...advertisement, isPairing: false });
        pairing.on('activeChange', (isPairing) => advertiser.publishAdvertisement({ ...advertisement, isPairing }));
        cleanups.push(() => advertiser.stop());
    }
    return {
        port,
        controlHandlers: {
            ...createStatusControlHandlers(context, { ...advertisement, host, advertiser }, relayLinks),
            ...createPairingControlHandlers(pairing, devices, context.connections),
        },
    };
}
