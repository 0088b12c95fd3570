import type { AsyncSubscription, BackendType } from '@parcel/watcher';
import type { Logger } from 'pino';
import type { Repository } from '../repository/Repository';
import { splitRecords } from '../repository/runGit';

const CHANGE_DELAY_MS = 250;
const POLL_INTERVAL_MS = 5000;
const MAX_IGNORED_PATH_COUNT = 1000;
const IGNORED_GIT_DIRECTORIES = ['objects', 'logs', 'lfs'];
/** Without an explicit backend, the library first tries to start Watchman. */
const BACKENDS_BY_PLATFORM: Partial<Record<NodeJS.Platform, BackendType>> = {
    linux: 'inotify',
    darwin: 'fs-events',
    win32: 'windows',
};

export type StopWatching = () => Promise<void>;

async function listWatchTargets(repository: Repository): Promise<{ directory: string; ignore: string[] }[]> {
    const sharedPaths = repository.listSharedPaths();
    const ignoredOptions = ['--others', '--ignored', '--exclude-standard', '--directory'];
    // The common directory holds the refs, and also the index and HEAD of each linked worktree.
    const [gitDirectory, ignoredOutput] = await Promise.all([
        repository.queryText(['rev-parse', '--path-format=absolute', '--git-common-dir']),
        repository.runQuery(['ls-files', '-z', ...ignoredOptions, '--', ...sharedPaths]),
    ]);
    const ignore = ['.git', ...splitRecords(ignoredOutput).slice(0, MAX_IGNORED_PATH_COUNT)].map((path) =>
        repository.getAbsolutePath(path),
    );
    return [
        { directory: gitDirectory, ignore: IGNORED_GIT_DIRECTORIES },
        ...sharedPaths.map((path) => ({ directory: repository.getAbsolutePath(path), ignore })),
    ];
}

/** Calls `onChange` shortly after a shared file, the index or a ref changes. Never rejects. */
export async function watchRepository(
    repository: Repository,
    logger: Logger,
    onChange: () => void,
): Promise<StopWatching> {
    const subscriptions: AsyncSubscription[] = [];
    let changeTimer: NodeJS.Timeout | undefined;
    let pollTimer: NodeJS.Timeout | undefined;

    function scheduleChange(): void {
        changeTimer ??= setTimeout(() => {
            changeTimer = undefined;
            onChange();
        }, CHANGE_DELAY_MS);
    }

    try {
        const { subscribe } = await import('@parcel/watcher');
        const backend = BACKENDS_BY_PLATFORM[process.platform];
        for (const { directory, ignore } of await listWatchTargets(repository)) {
            subscriptions.push(await subscribe(directory, scheduleChange, { ignore, backend }));
        }
    } catch (error) {
        // The usual cause is the system's limit on inotify watches.
        logger.warn({ err: error }, 'A repository cannot be watched, so it is polled');
        pollTimer = setInterval(scheduleChange, POLL_INTERVAL_MS);
    }
    // A change between the device's last read and this moment produced no event.
    scheduleChange();

    return async () => {
        clearInterval(pollTimer);
        await Promise.allSettled(subscriptions.map((subscription) => subscription.unsubscribe()));
        clearTimeout(changeTimer);
    };
}
