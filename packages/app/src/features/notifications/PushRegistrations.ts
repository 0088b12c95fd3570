import type { ServerClient } from '@sidedesk/client';
import { z } from 'zod';
import type { CoreRuntime } from '@/runtime/coreRuntime';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { TaskQueue } from './TaskQueue';

const CACHE_KEY = 'pushRegistration';
/** Well within the lifetime that the server gives a registration. */
const RENEWAL_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const pushRegistrationSchema = z.object({
    registrationId: z.string(),
    handle: z.string(),
    pushToken: z.string(),
    createdAt: z.number(),
});
type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export function readPushRegistration(computer: PairedComputer): PushRegistration | undefined {
    return computer.cache.readValue(CACHE_KEY, pushRegistrationSchema);
}

/**
 * While the preferences hold a push token, gives each computer its own handle for it. Without a token or a leftover
 * handle the server is never contacted. A failed update is repeated when that computer next connects.
 */
export class PushRegistrations {
    private readonly queue = new TaskQueue();

    constructor(
        private readonly runtime: CoreRuntime,
        private readonly server: ServerClient,
    ) {
        const { computers } = runtime;
        computers.onComputerAdded(({ connection, fingerprint }) => {
            connection.onStatusChange(() => void this.updateComputer(fingerprint));
        });
        // If this fails, the handle expires on the server.
        computers.onComputerRemoved((computer) => void this.disablePush(computer).catch(() => undefined));
        this.refreshToken().catch(() => undefined);
    }

    async turnOn(): Promise<void> {
        const pushToken = await this.runtime.services.push.registerDevice();
        try {
            await this.saveToken(pushToken);
        } catch (error) {
            await this.turnOff();
            throw error;
        }
    }

    turnOff(): Promise<void> {
        return this.saveToken(undefined);
    }

    /** Applies the current preferences to every computer. */
    async updateComputers(): Promise<void> {
        const computers = this.runtime.computers.listComputers();
        await Promise.all(computers.map(({ fingerprint }) => this.updateComputer(fingerprint)));
    }

    /** A vendor may replace the token between launches. */
    private async refreshToken(): Promise<void> {
        await this.runtime.computers.waitUntilLoaded();
        if (this.getToken() === undefined) {
            return;
        }
        const pushToken = await this.runtime.services.push.registerDevice();
        // The user may have turned push off meanwhile.
        if (this.getToken() !== undefined) {
            await this.saveToken(pushToken);
        }
    }

    private getToken(): string | undefined {
        return this.runtime.preferences.store.getState().pushToken;
    }

    private async saveToken(pushToken: string | undefined): Promise<void> {
        await this.runtime.preferences.updateValues({ pushToken });
        await this.updateComputers();
    }

    private updateComputer(fingerprint: string): Promise<void> {
        const { computers, preferences, services } = this.runtime;
        const { serverUrl } = services;
        return this.queue.runTask(async () => {
            const computer = computers.findComputer(fingerprint);
            if (!computer || serverUrl === undefined) {
                return;
            }
            const { pushToken, alertKinds } = preferences.store.getState();
            const status = computer.connection.getStatus();
            if (pushToken === undefined || status === 'unpaired') {
                await this.disablePush(computer);
            } else if (status === 'connected') {
                const { handle } = await this.ensureRegistration(computer, pushToken);
                await computer.connection.sendRequest('push.enable', { serverUrl, handle, alertKinds });
            }
        });
    }

    private async ensureRegistration(computer: PairedComputer, pushToken: string): Promise<PushRegistration> {
        const storedRegistration = readPushRegistration(computer);
        if (storedRegistration?.pushToken === pushToken && Date.now() - storedRegistration.createdAt < RENEWAL_AGE_MS) {
            return storedRegistration;
        }
        const { handle, registrationId } = await this.server.sendRequest('registerPush', { pushToken });
        const registration = { handle, registrationId, pushToken, createdAt: Date.now() };
        computer.cache.writeValue(CACHE_KEY, registration);
        if (storedRegistration) {
            // The daemon forgets the old handle even if this fails.
            this.server.sendRequest('unregisterPush', { handle: storedRegistration.handle }).catch(() => undefined);
        }
        return registration;
    }

    /** Tells both the daemon and the server, since either one is enough to stop the pushes. */
    private async disablePush(computer: PairedComputer): Promise<void> {
        const registration = readPushRegistration(computer);
        if (!registration) {
            return;
        }
        if (computer.connection.getStatus() === 'connected') {
            await computer.connection.sendRequest('push.disable', {});
        }
        await this.server.sendRequest('unregisterPush', { handle: registration.handle });
        computer.cache.writeValue(CACHE_KEY, undefined);
    }
}
