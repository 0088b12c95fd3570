import { type CompletedPairing, type PairingKeys, revokePairing } from '@sidedesk/client';
import { isTurnInProgress, type NetworkAddress } from '@sidedesk/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { AppServices, CacheStorage } from '@/services';
import type { Account } from './Account';
import { ComputerCache } from './ComputerCache';
import { PairedComputer } from './PairedComputer';
import { type ComputerRecord, PairingStorage } from './PairingStorage';
import type { Preferences } from './Preferences';

export interface ComputerRegistryState {
    loadState: 'loading' | 'ready' | 'failed';
    /** In order of pairing. */
    computers: PairedComputer[];
    /** The most recently used one. Undefined only when none is paired. */
    selectedComputer?: PairedComputer;
}

/** The paired computers. With an entitlement all of them are connected, and otherwise only the selected one. */
export class ComputerRegistry {
    readonly store = createStore<ComputerRegistryState>(() => ({ loadState: 'loading', computers: [] }));
    private readonly storage: PairingStorage;
    private readonly readyPromise = new Promise<void>((resolve) => {
        this.store.subscribe(({ loadState }) => loadState === 'ready' && resolve());
    });
    private cacheStorage?: CacheStorage;
    private loadPromise?: Promise<void>;

    constructor(
        private readonly services: AppServices,
        private readonly queryClient: QueryClient,
        private readonly preferences: Preferences,
        private readonly account: Account,
    ) {
        this.storage = new PairingStorage(services);
        account.store.subscribe((state, previousState) => {
            if (state.isEntitled !== previousState.isEntitled) {
                this.applyEntitlement();
            }
        });
    }

    listComputers(): PairedComputer[] {
        return this.store.getState().computers;
    }

    findComputer(fingerprint: string): PairedComputer | undefined {
        return this.listComputers().find((computer) => computer.fingerprint === fingerprint);
    }

    /** Whether an agent is working, or waiting for an answer, on a connected computer. */
    hasTurnInProgress(): boolean {
        return this.listComputers().some(
            ({ connection, overview }) =>
                connection.getStatus() === 'connected' && overview.getState().sessions.some(isTurnInProgress),
        );
    }

    /** Called for each computer that is loaded or paired from now on, before it connects. */
    onComputerAdded(listener: (computer: PairedComputer) => void): void {
        this.store.subscribe(({ computers }, previousState) => {
            computers.filter((computer) => !previousState.computers.includes(computer)).forEach(listener);
        });
    }

    /** Called before the computer's cache is deleted. */
    onComputerRemoved(listener: (computer: PairedComputer) => void): void {
        this.store.subscribe((_state, previousState) => {
            previousState.computers.filter(({ fingerprint }) => !this.findComputer(fingerprint)).forEach(listener);
        });
    }

    /** Called when the computers, or the status, sessions or questions of one, change. Subscribe before `load`. */
    onActivityChange(listener: () => void): void {
        this.store.subscribe(listener);
        this.onComputerAdded(({ connection, overview }) => {
            connection.onStatusChange(listener);
            overview.subscribe(listener);
        });
    }

    /** Loads the pairings once and connects. After a failure, as with a locked keychain, the next call tries again. */
    load(): Promise<void> {
        this.loadPromise ??= this.restoreComputers().catch(() => {
            this.loadPromise = undefined;
            this.store.setState({ loadState: 'failed' });
        });
        return this.loadPromise;
    }

    /** Unlike `load`, keeps waiting after a failure until a later `load` succeeds. */
    waitUntilLoaded(): Promise<void> {
        return this.readyPromise;
    }

    /** Whether the plan permits pairing with the computer of `fingerprint`, or with a new one when it is omitted. */
    canPairComputer(fingerprint?: string): boolean {
        const { selectedComputer } = this.store.getState();
        return (
            !selectedComputer ||
            selectedComputer.fingerprint === fingerprint ||
            this.account.store.getState().isEntitled
        );
    }

    /** Stores and selects a new pairing. It replaces an earlier pairing with the same computer. */
    async addComputer(pairing: CompletedPairing, addresses: NetworkAddress[]): Promise<void> {
        const { fingerprint, computerId, computerName, daemonVersion, keys } = pairing;
        const record = { fingerprint, computerId, name: computerName, daemonVersion, addresses, pairedAt: Date.now() };
        await this.storage.writeKeys(fingerprint, keys);
        await this.storage.writeRelayGrant(fingerprint, undefined);
        const computer = await this.createComputer(record, keys);
        const replacedComputer = this.findComputer(fingerprint);
        if (replacedComputer) {
            void revokePairing(replacedComputer.connection);
        }
        await this.saveComputers(
            [...this.listComputers().filter((other) => other !== replacedComputer), computer],
            fingerprint,
        );
    }

    selectComputer(computer: PairedComputer): Promise<void> {
        return this.saveComputers(this.listComputers(), computer.fingerprint);
    }

    /** Revokes this device on the computer if it is reachable, and deletes the computer's record, keys and cache. */
    async removeComputer(computer: PairedComputer): Promise<void> {
        await revokePairing(computer.connection);
        const otherComputers = this.listComputers().filter((other) => other !== computer);
        await this.saveComputers(otherComputers, this.store.getState().selectedComputer?.fingerprint);
        computer.cache.deleteCache();
        this.queryClient.removeQueries({ queryKey: [computer.fingerprint] });
        await this.storage.deleteKeys(computer.fingerprint);
        await this.storage.writeRelayGrant(computer.fingerprint, undefined);
    }

    private async restoreComputers(): Promise<void> {
        // The selection and the entitlement decide which computers connect.
        await Promise.all([this.preferences.load(), this.account.load()]);
        const computers: PairedComputer[] = [];
        for (const record of await this.storage.readRecords()) {
            // A record restored from another device's backup has no keys.
            const keys = await this.storage.readKeys(record.fingerprint);
            if (keys) {
                computers.push(await this.createComputer(record, keys));
            }
        }
        this.setComputers(computers, this.preferences.store.getState().activeComputerId);
        this.store.setState({ loadState: 'ready' });
    }

    private async createComputer(record: ComputerRecord, keys: PairingKeys): Promise<PairedComputer> {
        this.cacheStorage ??= this.services.openCacheStorage(await this.storage.loadCacheKey());
        const cache = new ComputerCache(this.cacheStorage, record.fingerprint);
        const { services, storage, account } = this;
        const computer = new PairedComputer(services, { record, keys, cache, storage, account });
        await computer.remoteAccess.load();
        // A failed write loses only what the next `hello` supplies again.
        computer.record.subscribe(() => void this.writeRecords(this.listComputers()).catch(() => undefined));
        computer.connection.onEvent('share.update', () => {
            void this.queryClient.invalidateQueries({ queryKey: [record.fingerprint] });
        });
        return computer;
    }

    private setComputers(computers: PairedComputer[], selectedFingerprint?: string): void {
        const selectedComputer = computers.find(({ fingerprint }) => fingerprint === selectedFingerprint);
        this.store.setState({ computers, selectedComputer: selectedComputer ?? computers.at(-1) });
        this.applyEntitlement();
    }

    private applyEntitlement(): void {
        const { isEntitled } = this.account.store.getState();
        const { computers, selectedComputer } = this.store.getState();
        for (const computer of computers) {
            const { connection } = computer;
            if (!isEntitled && computer !== selectedComputer) {
                connection.stop();
            } else if (!isEntitled && connection.getMode() === 'relay') {
                connection.reconnect();
            } else if (connection.getStatus() !== 'connecting') {
                connection.connect();
            }
        }
    }

    private async saveComputers(computers: PairedComputer[], selectedFingerprint?: string): Promise<void> {
        this.setComputers(computers, selectedFingerprint);
        await this.writeRecords(computers);
        await this.preferences.updateValues({ activeComputerId: this.store.getState().selectedComputer?.fingerprint });
    }

    private writeRecords(computers: PairedComputer[]): Promise<void> {
        return this.storage.writeRecords(computers.map(({ record }) => record.getState()));
    }
}
