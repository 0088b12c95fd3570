import { type CommitDetails, type CommitSummary, MAX_COMMIT_MESSAGE_LENGTH, ProtocolError } from '@sidedesk/protocol';
import { buildChangeList } from '../changes/buildChangeList';
import { readStoredChanges } from '../changes/storedChanges';
import type { Repository } from '../repository/Repository';

const MAX_SUBJECT_LENGTH = 300;
const SUMMARY_FORMAT = '%ct%x00%an%x00%s%x00';
/** `rev-list` prints a "commit" line before each `SUMMARY_FORMAT`. */
const SUMMARY_PATTERN = /commit (\w+)\n(\d+)\0([^\0]*)\0([^\0]*)\0/g;

/** Uses `rev-list`, since the configuration can make `git log` run a program to verify signatures. */
function formatCommits(repository: Repository, format: string, revisionArguments: string[]): Promise<string> {
    return repository.queryText(['rev-list', '--encoding=UTF-8', `--format=${format}`, ...revisionArguments]);
}

export async function listCommits(repository: Repository, revisionArguments: string[]): Promise<CommitSummary[]> {
    const output = await formatCommits(repository, SUMMARY_FORMAT, revisionArguments);
    return [...output.matchAll(SUMMARY_PATTERN)].map(([, commitId = '', seconds, authorName = '', subject = '']) => ({
        commitId,
        subject: subject.slice(0, MAX_SUBJECT_LENGTH),
        authorName,
        committedAt: Number(seconds) * 1000,
    }));
}

export async function countCommits(repository: Repository, revisionArguments: string[]): Promise<number> {
    return Number(await repository.queryText(['rev-list', '--count', ...revisionArguments]));
}

export async function readCommitDetails(
    repository: Repository,
    commitId: string,
    fileLimit: number,
): Promise<CommitDetails> {
    const revisionArguments = ['--max-count=1', commitId, '--'];
    const [[summary], bodyOutput, { sharedChanges, unsharedCount }] = await Promise.all([
        listCommits(repository, revisionArguments),
        formatCommits(repository, '%b', revisionArguments),
        readStoredChanges(repository, { commitId }),
    ]);
    if (!summary) {
        throw new ProtocolError('not_found', `commitId "${commitId}" is not a commit`);
    }
    if (sharedChanges.length === 0 && unsharedCount > 0) {
        throw new ProtocolError('not_shared', `commitId "${commitId}" changes no shared file`);
    }
    return {
        ...summary,
        body: bodyOutput.replace(/^commit \w+\n?/, '').slice(0, MAX_COMMIT_MESSAGE_LENGTH),
        rootPath: repository.rootPath,
        changes: await buildChangeList(repository, { commitId }, sharedChanges, fileLimit),
        unsharedFileCount: unsharedCount,
    };
}
