import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ComputerConnection } from '@sidedesk/client';
import {
    type ChangeArea,
    type DiffRow,
    type DiffSource,
    type GitDiff,
    INITIAL_CHANGED_FILE_LIMIT,
    type RepositoryStatus,
} from '@sidedesk/protocol';
import { type PairedDaemon, startPairedDaemon } from './testClient';
import type { TestDaemonOptions } from './testDaemon';
import { createTemporaryDirectory, writeFileWithParents } from './testHome';

/** Keeps the developer's own git configuration out of the tests. */
const GIT_ENVIRONMENT = { PATH: process.env.PATH, GIT_CONFIG_NOSYSTEM: '1', GIT_CONFIG_GLOBAL: '/dev/null' };
const IDENTITY_CONFIG = '[user]\n\tname = Ada\n\temail = ada@example.com\n';
const PREFIXES_BY_KIND = { add: '+', del: '-' };

type FileContents = Record<string, string | Uint8Array>;

/** Real git in one directory, as a developer uses it on the computer. */
export class TestRepository {
    constructor(readonly path: string) {}

    runGit(...args: string[]): string {
        return this.runGitForBytes(args).toString().trimEnd();
    }

    getPath(relativePath: string): string {
        return join(this.path, relativePath);
    }

    writeFiles(files: FileContents): void {
        Object.entries(files).forEach(([path, content]) => writeFileWithParents(this.getPath(path), content));
    }

    /** Returns the id of the commit. */
    commitFiles(files: FileContents, message = 'Add files'): string {
        this.writeFiles(files);
        this.runGit('add', '--all');
        this.runGit('commit', '--quiet', `--message=${message}`);
        return this.runGit('rev-parse', 'HEAD');
    }

    /** Writes an executable shell script and returns its path. */
    writeScript(relativePath: string, script: string): string {
        writeFileWithParents(this.getPath(relativePath), `#!/bin/sh\n${script}\n`, 0o755);
        return this.getPath(relativePath);
    }

    /** One character for each byte. */
    readIndexedFile(relativePath: string): string {
        return this.runGitForBytes(['cat-file', 'blob', `:0:${relativePath}`]).toString('latin1');
    }

    /** Creates a bare repository, makes it `origin` and pushes `main` to it. */
    addRemote(): TestRepository {
        const remote = new TestRepository(createTemporaryDirectory());
        remote.runGit('init', '--bare', '--initial-branch=main');
        this.runGit('remote', 'add', 'origin', remote.path);
        this.runGit('push', '--set-upstream', 'origin', 'main');
        return remote;
    }

    private runGitForBytes(args: string[]): Buffer {
        return execFileSync('git', args, { cwd: this.path, env: GIT_ENVIRONMENT, stdio: 'pipe', maxBuffer: Infinity });
    }
}

export function createTestRepository(path: string): TestRepository {
    mkdirSync(path, { recursive: true });
    const repository = new TestRepository(path);
    repository.runGit('init', '--initial-branch=main');
    appendFileSync(repository.getPath('.git/config'), IDENTITY_CONFIG);
    return repository;
}

/** Adds a commit to `main` of `remote`, as a teammate's push does. */
export function advanceRemote(remote: TestRepository): void {
    const clone = createTestRepository(createTemporaryDirectory());
    clone.runGit('pull', remote.path, 'main');
    clone.commitFiles({ 'teammate.txt': 'teammate\n' });
    clone.runGit('push', remote.path, 'main');
}

/** Leaves a merge in progress in which both sides changed `relativePath`. */
export function createConflict(repository: TestRepository, relativePath: string): void {
    repository.commitFiles({ [relativePath]: 'base\n' });
    repository.runGit('switch', '--create', 'other');
    repository.commitFiles({ [relativePath]: 'theirs\n' });
    repository.runGit('switch', 'main');
    repository.commitFiles({ [relativePath]: 'ours\n' });
    try {
        repository.runGit('merge', 'other');
    } catch {
        // A merge with a conflict exits with 1.
    }
}

/** The added and deleted lines, such as `+a` and `-b`. In a first page, a line's index is its change index. */
export function formatChangedLines({ rows }: { rows: DiffRow[] }): string[] {
    return rows.flatMap((row) =>
        row.kind === 'add' || row.kind === 'del' ? PREFIXES_BY_KIND[row.kind] + row.text : [],
    );
}

/** The requests that the app makes for one repository. */
export class RepositoryClient {
    constructor(
        private readonly client: ComputerConnection,
        private readonly repository: TestRepository,
    ) {}

    readStatus(fileLimit = INITIAL_CHANGED_FILE_LIMIT): Promise<RepositoryStatus> {
        return this.client.sendRequest('git.status', { repositoryPath: this.repository.path, fileLimit });
    }

    async readDiff(relativePath: string, source?: DiffSource): Promise<GitDiff> {
        const { diff } = await this.client.sendRequest('git.diff', {
            path: this.repository.getPath(relativePath),
            source,
        });
        if (!diff) {
            throw new Error(`relativePath "${relativePath}" has no diff in source ${JSON.stringify(source)}`);
        }
        return diff;
    }

    stageLines(relativePath: string, lines: string[]): Promise<void> {
        return this.moveLines(relativePath, 'unstaged', lines);
    }

    unstageLines(relativePath: string, lines: string[]): Promise<void> {
        return this.moveLines(relativePath, 'staged', lines);
    }

    async moveFile(relativePath: string, from: ChangeArea): Promise<void> {
        await this.client.sendRequest('git.moveFile', { path: this.repository.getPath(relativePath), from });
    }

    async moveAllFiles(from: ChangeArea): Promise<void> {
        await this.client.sendRequest('git.moveAllFiles', { repositoryPath: this.repository.path, from });
    }

    /** `lines` are written as `formatChangedLines` returns them. */
    private async moveLines(relativePath: string, from: ChangeArea, lines: string[]): Promise<void> {
        const diff = await this.readDiff(relativePath, from);
        await this.client.sendRequest('git.moveLines', {
            path: this.repository.getPath(relativePath),
            from,
            diffId: diff.diffId,
            changeIndexes: lines.map((line) => formatChangedLines(diff).indexOf(line)),
        });
    }
}

export interface SharedRepository extends PairedDaemon {
    repository: TestRepository;
    repositoryClient: RepositoryClient;
}

/** A paired daemon that shares a new repository without commits. */
export async function startWithRepository(options?: TestDaemonOptions): Promise<SharedRepository> {
    const pairedDaemon = await startPairedDaemon(options);
    const repository = createTestRepository(join(pairedDaemon.daemon.home.homeDirectory, 'repository'));
    await pairedDaemon.daemon.control.sendRequest('share.add', { path: repository.path });
    return { ...pairedDaemon, repository, repositoryClient: new RepositoryClient(pairedDaemon.client, repository) };
}
