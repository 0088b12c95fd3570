import type { DaemonContext } from '../../daemonContext';
import type { DeviceConnection } from '../../transport/DeviceConnections';
import { openRepository } from '../repository/openRepository';
import { type StopWatching, watchRepository } from './watchRepository';

const MAX_WATCHES_PER_CONNECTION = 16;

interface Watch {
    connection: DeviceConnection;
    watchId: string;
    repositoryPath: string;
}

/** Keeps one file watcher for each repository that some device is displaying. */
export class RepositoryWatches {
    private watches: Watch[] = [];
    private readonly watchersByPath = new Map<string, StopWatching>();
    private readonly knownConnections = new WeakSet<DeviceConnection>();
    /** Watchers start and stop asynchronously, so updates run in sequence. */
    private lastUpdate = Promise.resolve();

    constructor(private readonly context: DaemonContext) {
        context.sharedDirectories.on('change', () => this.restartWatchers());
    }

    addWatch(watch: Watch): void {
        const { connection } = watch;
        if (!this.knownConnections.has(connection)) {
            this.knownConnections.add(connection);
            connection.onClose(() => this.setWatches(this.watches.filter((other) => other.connection !== connection)));
        }
        if (this.watches.filter((other) => other.connection === connection).length < MAX_WATCHES_PER_CONNECTION) {
            this.setWatches([...this.watches, watch]);
        }
    }

    removeWatch(connection: DeviceConnection, watchId: string): void {
        this.setWatches(this.watches.filter((watch) => watch.connection !== connection || watch.watchId !== watchId));
    }

    stop(): Promise<void> {
        this.setWatches([]);
        return this.lastUpdate;
    }

    private setWatches(watches: Watch[]): void {
        this.watches = watches;
        const repositoryPaths = new Set(watches.map(({ repositoryPath }) => repositoryPath));
        this.lastUpdate = this.lastUpdate.then(() => this.updateWatchers(repositoryPaths));
    }

    private restartWatchers(): void {
        const { watches } = this;
        this.setWatches([]);
        this.setWatches(watches);
    }

    private async updateWatchers(repositoryPaths: Set<string>): Promise<void> {
        for (const [repositoryPath, stopWatching] of this.watchersByPath) {
            if (!repositoryPaths.has(repositoryPath)) {
                this.watchersByPath.delete(repositoryPath);
                await stopWatching();
            }
        }
        for (const repositoryPath of repositoryPaths) {
            if (!this.watchersByPath.has(repositoryPath)) {
                await this.startWatcher(repositoryPath);
            }
        }
    }

    private async startWatcher(repositoryPath: string): Promise<void> {
        // The device's own queries report why a repository cannot be opened.
        const repository = await openRepository(this.context, repositoryPath).catch(() => undefined);
        if (repository) {
            const handleChange = (): void => this.sendChange(repositoryPath);
            const stopWatching = await watchRepository(repository, this.context.logger, handleChange);
            this.watchersByPath.set(repositoryPath, stopWatching);
        }
    }

    private sendChange(repositoryPath: string): void {
        this.watches
            .filter((watch) => watch.repositoryPath === repositoryPath)
            .forEach(({ connection, watchId }) => connection.sendEvent('git.change', { watchId }));
    }
}
