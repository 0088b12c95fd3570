import type { CompletedPairing, PairingKeys } from '@sidedesk/client';
import type { NetworkAddress } from '@sidedesk/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { AppServices, CacheStorage } from '@/services';
import { ComputerCache } from './ComputerCache';
import { PairedComputer } from './PairedComputer';
import { type ComputerRecord, PairingStorage } from './PairingStorage';

export interface ComputerRegistryState {
    loadState: 'loading' | 'ready' | 'failed';
    /** The selected computer comes first. */
    computers: PairedComputer[];
}

/** The paired computers. */
export class ComputerRegistry {
    readonly store = createStore<ComputerRegistryState>(() => ({ loadState: 'loading', computers: [] }));
    private readonly storage: PairingStorage;
    private cacheStorage?: CacheStorage;
    private loadPromise?: Promise<void>;

    constructor(
        private readonly services: AppServices,
        private readonly queryClient: QueryClient,
    ) {
        this.storage = new PairingStorage(services);
    }

    listComputers(): PairedComputer[] {
        return this.store.getState().computers;
    }

    /** Loads the pairings once and connects. After a failure, as with a locked keychain, the next call tries again. */
    load(): Promise<void> {
        this.loadPromise ??= this.restoreComputers().catch(() => {
            this.loadPromise = undefined;
            this.store.setState({ loadState: 'failed' });
        });
        return this.loadPromise;
    }

    /** Stores and selects a new pairing. It replaces an earlier pairing with the same computer. */
    async addComputer(pairing: CompletedPairing, addresses: NetworkAddress[]): Promise<void> {
        const { fingerprint, computerId, computerName, daemonVersion, keys } = pairing;
        const record = { fingerprint, computerId, name: computerName, daemonVersion, addresses, pairedAt: Date.now() };
        await this.storage.writeKeys(fingerprint, keys);
        const computer = await this.createComputer(record, keys);
        const replacedComputer = this.listComputers().find((candidate) => candidate.fingerprint === fingerprint);
        replacedComputer?.connection.stop();
        computer.connection.connect();
        await this.saveComputers([computer, ...this.listComputers().filter((other) => other !== replacedComputer)]);
    }

    /** Deletes the computer's record, keys and cache from this device. */
    async removeComputer(computer: PairedComputer): Promise<void> {
        await this.saveComputers(this.listComputers().filter((other) => other !== computer));
        computer.connection.stop();
        computer.cache.deleteCache();
        this.queryClient.removeQueries({ queryKey: [computer.fingerprint] });
        await this.storage.deleteKeys(computer.fingerprint);
    }

    private async restoreComputers(): Promise<void> {
        const computers: PairedComputer[] = [];
        for (const record of await this.storage.readRecords()) {
            // A record restored from another device's backup has no keys.
            const keys = await this.storage.readKeys(record.fingerprint);
            if (keys) {
                computers.push(await this.createComputer(record, keys));
            }
        }
        computers.forEach(({ connection }) => connection.connect());
        this.store.setState({ loadState: 'ready', computers });
    }

    private async createComputer(record: ComputerRecord, keys: PairingKeys): Promise<PairedComputer> {
        this.cacheStorage ??= this.services.openCacheStorage(await this.storage.loadCacheKey());
        const cache = new ComputerCache(this.cacheStorage, record.fingerprint);
        const computer = new PairedComputer(this.services, record, keys, cache);
        // A failed write loses only what the next `hello` supplies again.
        computer.record.subscribe(() => void this.writeRecords(this.listComputers()).catch(() => undefined));
        computer.connection.onEvent('share.update', () => {
            void this.queryClient.invalidateQueries({ queryKey: [record.fingerprint] });
        });
        return computer;
    }

    private async saveComputers(computers: PairedComputer[]): Promise<void> {
        this.store.setState({ computers });
        await this.writeRecords(computers);
    }

    private writeRecords(computers: PairedComputer[]): Promise<void> {
        return this.storage.writeRecords(computers.map(({ record }) => record.getState()));
    }
}
