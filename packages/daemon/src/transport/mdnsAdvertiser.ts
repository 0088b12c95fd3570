import type { CiaoService, Responder } from '@homebridge/ciao';
import { MDNS_SERVICE_TYPE } from '@sidedesk/protocol';
import type { Logger } from 'pino';

export interface Advertisement {
    computerName: string;
    port: number;
    fingerprint: string;
    isPairing: boolean;
}

export type AdvertiserState = 'starting' | 'announced' | 'failed';

export interface Advertiser {
    getState(): AdvertiserState;
    /** Starts or updates the announcement, in the background. */
    publishAdvertisement(advertisement: Advertisement): void;
    stop(): Promise<void>;
}

export function createMdnsAdvertiser(logger: Logger): Advertiser {
    let responder: Responder | undefined;
    let service: CiaoService | undefined;
    let state: AdvertiserState = 'starting';
    let updateQueue = Promise.resolve();

    async function applyAdvertisement({ computerName, port, fingerprint, isPairing }: Advertisement): Promise<void> {
        const txt = { name: computerName, fingerprint, pairing: isPairing ? '1' : '0' };
        if (service) {
            service.updateTxt(txt);
            return;
        }
        const { default: ciao } = await import('@homebridge/ciao');
        // A host name of its own avoids a conflict with the system's responder, which would rename the computer.
        const instanceName = `sidedesk-${fingerprint.slice(0, 12)}`;
        responder = ciao.getResponder();
        service = responder.createService({ name: instanceName, type: MDNS_SERVICE_TYPE, port, txt });
        await service.advertise();
        state = 'announced';
    }

    function handleFailure(error: unknown): void {
        state = 'failed';
        logger.warn({ err: error }, 'mDNS advertising failed');
    }

    return {
        getState: () => state,
        publishAdvertisement: (advertisement) => {
            updateQueue = updateQueue.then(() => applyAdvertisement(advertisement)).catch(handleFailure);
        },
        stop: async () => {
            await updateQueue;
            await responder?.shutdown();
        },
    };
}
