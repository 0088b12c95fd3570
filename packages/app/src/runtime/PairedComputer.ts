import { ComputerConnection, type PairingKeys, type RelayRoute, type Unsubscribe } from '@sidedesk/client';
import { formatAddress, type HelloResult, type NetworkAddress, ProtocolError, type Question } from '@sidedesk/protocol';
import { createStore, type StoreApi } from 'zustand';
import { Outbox } from '@/features/chat/Outbox';
import { createSessionOverview, type SessionOverview } from '@/features/sessions/sessionOverview';
import type { AppServices, DiscoveredComputer } from '@/services';
import type { Account } from './Account';
import type { ComputerCache } from './ComputerCache';
import type { ComputerRecord, PairingStorage } from './PairingStorage';
import { RemoteAccess } from './RemoteAccess';

const MAX_ADVERTISED_ADDRESS_COUNT = 4;
const MAX_STORED_ADDRESS_COUNT = 8;

interface PairedComputerOptions {
    record: ComputerRecord;
    keys: PairingKeys;
    cache: ComputerCache;
    storage: PairingStorage;
    account: Account;
}

/** One paired computer: its record, its connection and the state that the daemon pushes. */
export class PairedComputer {
    readonly fingerprint: string;
    readonly record: StoreApi<ComputerRecord>;
    readonly cache: ComputerCache;
    readonly connection: ComputerConnection;
    readonly remoteAccess: RemoteAccess;
    readonly overview: StoreApi<SessionOverview>;
    readonly outbox: Outbox;
    /** Only hints: the handshake verifies the computer's key at whichever address answers. */
    private advertisedAddresses: NetworkAddress[] = [];
    private stopScan?: Unsubscribe;

    constructor(
        private readonly services: AppServices,
        { record, keys, cache, storage, account }: PairedComputerOptions,
    ) {
        this.fingerprint = record.fingerprint;
        this.record = createStore(() => record);
        this.cache = cache;
        this.connection = new ComputerConnection({
            environment: services,
            keys,
            getAddresses: () => this.listAddresses(),
            getRelayRoute: () => this.getRelayRoute(account),
            onAccountRefusal: () => account.checkEntitlement(),
        });
        this.remoteAccess = new RemoteAccess(this.connection, storage, record.fingerprint, services.serverUrl);
        this.overview = createSessionOverview(this.connection, cache);
        this.outbox = new Outbox(this.connection, cache, services.crypto);
        this.connection.onHello((hello) => this.updateRecord(hello));
        this.connection.onStatusChange(() => this.updateScan());
    }

    /** Reconnects at once if necessary, unless the connection is stopped because the plan does not cover it. */
    resumeConnection(): void {
        if (this.connection.getStatus() !== 'stopped') {
            this.connection.connect();
        }
    }

    /** Like `resumeConnection`, and rejects unless that attempt succeeds. */
    async ensureConnected(): Promise<void> {
        if (this.connection.getStatus() === 'stopped') {
            throw new ProtocolError('subscription_required', 'The plan does not cover this computer');
        }
        this.connection.connect();
        if (this.connection.getStatus() !== 'connected') {
            await this.connection.waitForAttemptEnd();
        }
        const status = this.connection.getStatus();
        if (status !== 'connected') {
            throw new ProtocolError('unreachable', `The connection attempt ended with the status "${status}"`);
        }
    }

    /** Connects first, so that the result is the daemon's state and not the cache's. */
    async fetchPendingQuestion(questionId: string): Promise<Question> {
        await this.ensureConnected();
        const question = this.overview.getState().pendingQuestions.find(({ id }) => id === questionId);
        if (!question) {
            throw new ProtocolError('question_not_pending', `questionId "${questionId}" is not pending`);
        }
        return question;
    }

    handleForegroundChange(isForeground: boolean): void {
        if (isForeground) {
            this.resumeConnection();
        } else {
            this.cache.flushSnapshots();
        }
        this.updateScan();
    }

    handleNetworkChange(): void {
        if (this.connection.getStatus() !== 'stopped') {
            this.connection.reconnect();
        }
    }

    private listAddresses(): NetworkAddress[] {
        const addresses = [...this.advertisedAddresses, ...this.record.getState().addresses];
        return [...new Map(addresses.map((address) => [formatAddress(address), address])).values()];
    }

    private getRelayRoute(account: Account): RelayRoute | undefined {
        const { grant } = this.remoteAccess.store.getState();
        const { session, isEntitled } = account.store.getState();
        if (!grant || !session || !isEntitled) {
            return undefined;
        }
        return { ...grant, sessionToken: session.token, computerId: this.record.getState().computerId };
    }

    private updateRecord({ computerName, daemonVersion, homeDirectory }: HelloResult): void {
        const addresses = this.listAddresses().slice(0, MAX_STORED_ADDRESS_COUNT);
        this.record.setState({ name: computerName, daemonVersion, homeDirectory, addresses });
    }

    /** Looks for a new address while the known ones fail. */
    private updateScan(): void {
        const isAddressMissing = this.connection.getStatus() === 'unreachable' || this.connection.getMode() === 'relay';
        if (isAddressMissing && this.services.lifecycle.isForeground()) {
            this.stopScan ??= this.services.discovery.startScan({
                onComputersChange: (computers) => this.handleDiscovery(computers),
                // The known addresses are still retried, and the banner already reports the failure.
                onError: () => undefined,
            });
        } else {
            this.stopScan?.();
            this.stopScan = undefined;
        }
    }

    private handleDiscovery(computers: DiscoveredComputer[]): void {
        const addresses = computers
            .filter(({ fingerprint }) => fingerprint === this.fingerprint)
            .flatMap((computer) => computer.addresses)
            .slice(0, MAX_ADVERTISED_ADDRESS_COUNT);
        const knownAddresses = this.listAddresses().map(formatAddress);
        this.advertisedAddresses = addresses;
        if (addresses.some((address) => !knownAddresses.includes(formatAddress(address)))) {
            this.connection.connect();
        }
    }
}
