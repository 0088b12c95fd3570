import {
    type ChangeArea,
    type ChangedLineCounts,
    type DiffLineRow,
    type FileChange,
    type GitDiff,
    type GitPushResult,
    MAX_DIFF_FILE_MIB,
} from '@sidedesk/protocol';
import { formatCount, formatInteger } from '@/formatting/formatCount';

export const gitStrings = {
    title: 'Git',
    done: 'Done',
    emptyTitle: 'No repositories',
    emptyDescription: 'None of your shared folders holds a Git repository. Share one with “sidedesk share add”.',
    checkAgain: 'Check again',
    repositoryLimit: 'Your shared folders are too large to search fully. Share a repository directly to see it here.',
    unreadable: 'Git cannot read this repository',
    formatChangedFiles: (count: number): string => `${formatInteger(count)} changed`,
    clean: 'Clean',
    formatDetached: (commitId: string): string => `Detached at ${commitId}`,
    noCommits: 'No commits yet',
    notOnBranch: 'Not on a branch',
    notPublished: 'Not published',
    formatUpstream: (upstream: string): string => `Tracks ${upstream}`,
    formatAhead: (count: number): string => `${count} ahead`,
    formatBehind: (count: number): string => `${count} behind`,
    all: 'All',
    areas: { staged: 'Staged', unstaged: 'Unstaged' } satisfies Record<ChangeArea, string>,
    emptyAreaTitles: { all: 'No changes', staged: 'Nothing staged', unstaged: 'No unstaged changes' },
    emptyAreaDescriptions: {
        all: 'Files appear here as soon as they change on your computer.',
        staged: 'Stage whole files or single lines under Unstaged.',
        unstaged: 'Everything that changed is under Staged.',
    },
    moveVerbs: { staged: 'Unstage', unstaged: 'Stage' } satisfies Record<ChangeArea, string>,
    moveAll: { staged: 'Unstage all', unstaged: 'Stage all' } satisfies Record<ChangeArea, string>,
    statuses: {
        untracked: 'Untracked',
        added: 'New',
        modified: 'Modified',
        deleted: 'Deleted',
        renamed: 'Renamed',
        typeChanged: 'Type changed',
        conflicted: 'Conflict',
    } satisfies Record<FileChange['status'], string>,
    formatLineCounts: ({ added, removed }: ChangedLineCounts): string => `${added} added, ${removed} removed`,
    formatShowMore: (count: number): string => `Show more (${formatCount(count, 'file')} left)`,
    formatUnlistedFiles: (count: number): string => `${formatCount(count, 'more file')} cannot be listed here.`,
    formatConflicts: (count: number): string =>
        `Conflicts in ${formatCount(count, 'file')}. Edit ${count === 1 ? 'it' : 'each one'}, then mark it resolved.`,
    formatUnsharedStaged: (count: number): string =>
        `${formatCount(count, 'file')} outside your shared folders ${count === 1 ? 'is' : 'are'} staged. ` +
        'Commit or unstage on your computer first.',
};

export const diffStrings = {
    openFile: 'Open file',
    showWholeFile: 'Show whole file',
    openRepository: 'See all changes',
    unchangedDescription: 'This file has no uncommitted changes.',
    noRepositoryTitle: 'Not in a repository',
    noRepositoryDescription: 'Git does not track this folder, so there is nothing to compare the file with.',
    moveFile: { staged: 'Unstage file', unstaged: 'Stage file' } satisfies Record<ChangeArea, string>,
    markResolved: 'Mark resolved',
    formatMoveLines: (from: ChangeArea, count: number): string =>
        `${gitStrings.moveVerbs[from]} ${count === 0 ? 'lines' : formatCount(count, 'line')}`,
    selectionCleared: 'The file changed on your computer. Select the lines again.',
    formatHunk: (lineNumber: number): string => `Hunk at line ${lineNumber}`,
    formatHunkSize: (count: number): string => formatCount(count, 'change'),
    formatLine: ({ kind, lineNumber, text }: DiffLineRow): string =>
        `${kind === 'add' ? 'Added' : 'Removed'} line ${lineNumber}: ${text.trim()}`,
    notLoaded: 'Not loaded',
    lineNotes: {
        truncated: 'The rest of this long line is not shown',
        noNewline: 'No newline at end of file',
        crlf: 'CRLF',
    } satisfies Record<NonNullable<DiffLineRow['note']>, string>,
    formatRenamedFrom: (path: string): string => `Renamed from ${path}`,
    formatModeChange: (oldMode: string, newMode: string): string => `Mode changed from ${oldMode} to ${newMode}`,
    conflictNotice: 'Compared with your side of the conflict. Edit the file, then mark it resolved.',
    conflictWithoutLinesNotice:
        'One side may have deleted or replaced this file. Marking it resolved keeps what is on your computer now.',
    contentTitles: {
        text: 'No changed lines',
        binary: 'Binary file',
        tooLarge: 'Too large to compare',
        filtered: 'Stored through a filter',
        symlink: 'Symbolic link',
        submodule: 'Submodule',
    } satisfies Record<GitDiff['contentKind'], string>,
    contentDescriptions: {
        text: 'There is no added or removed text to show.',
        binary: 'Git does not compare this file line by line.',
        tooLarge: `Files over ${MAX_DIFF_FILE_MIB} MB or 250,000 lines are staged whole.`,
        filtered: 'A filter such as Git LFS converts this file, so it is staged whole.',
        symlink: 'This is a link. The line is the path that it points to.',
        submodule: 'This is a submodule. Its own changes are in its own repository.',
    } satisfies Record<GitDiff['contentKind'], string>,
};

export const commitStrings = {
    commit: 'Commit',
    formatTitle: (commitId: string): string => `Commit ${commitId}`,
    messageLabel: 'Commit message',
    messagePlaceholder: 'What changed, and why?',
    stagedFiles: 'Staged files',
    formatCommitFiles: (count: number, branchName: string | null): string =>
        `Commit ${formatCount(count, 'file')}${branchName === null ? '' : ` to ${branchName}`}`,
    formatFiles: (count: number): string => formatCount(count, 'file'),
    formatMoreFiles: (count: number): string => `and ${formatCount(count, 'more file')}`,
    detachedNotice: 'You are not on a branch. This commit is easy to lose unless you create a branch for it.',
    committedTitle: 'Committed',
    committedDescription: 'The commit is on your computer until you push it.',
    alteredDescription: 'A hook changed what you had staged. Below is what was really committed.',
    failureTitles: { failed: 'Commit failed', timedOut: 'Commit timed out' },
    failureDescriptions: {
        failed: 'Nothing was committed. Your message is kept.',
        timedOut: 'A hook or a signing prompt on your computer did not finish. Your message is kept.',
    },
    formatUnsharedFiles: (count: number): string =>
        `It also changes ${formatCount(count, 'file')} outside your shared folders.`,
};

export const pushStrings = {
    push: 'Push',
    publish: 'Publish',
    destination: 'Destination',
    formatSource: (branchName: string): string => `From ${branchName}`,
    formatNewBranch: (branchName: string): string => `New branch, from ${branchName}`,
    formatPush: (destination: string): string => `Push to ${destination}`,
    formatPublish: (destination: string): string => `Publish as ${destination}`,
    formatOutgoing: (count: number): string => formatCount(count, 'outgoing commit'),
    formatOlderCommits: (count: number): string => `and ${formatCount(count, 'older commit')}`,
    formatUnsharedCommits: (count: number): string =>
        `This also pushes ${formatCount(count, 'commit')} with no changes in your shared folders.`,
    nothingToPush: 'Nothing to push',
    formatUpToDate: (destination: string): string => `${destination} has all your commits.`,
    otherBranchTitle: 'Push to a different branch?',
    formatOtherBranch: (branchName: string, destination: string): string =>
        `You are on ${branchName}, but this updates ${destination}.`,
    pushAnyway: 'Push anyway',
    pullInTerminal: 'Pull in terminal',
    pushInTerminal: 'Push in terminal',
    openTerminal: 'Open terminal',
    unavailableTitles: { detached: 'Not on a branch', noCommits: 'No commits yet', noRemote: 'No remote' },
    unavailableDescriptions: {
        detached: 'Create or switch to a branch before you push.',
        noCommits: 'Make the first commit before you push.',
        noRemote: 'Add one with “git remote add” before you push.',
    },
    outcomeTitles: {
        pushed: 'Pushed',
        rejected: 'Push rejected',
        authenticationFailed: 'Could not sign in to the remote',
        timedOut: 'Push timed out',
        failed: 'Push failed',
    } satisfies Record<GitPushResult['outcome'], string>,
    outcomeDescriptions: {
        pushed: 'The remote has your commits.',
        rejected: 'The remote refused your commits. If it has newer ones, pull first.',
        authenticationFailed: 'In a terminal you can enter your password or passphrase.',
        timedOut: 'It may have been waiting for a passphrase. In a terminal you can enter it.',
        failed: 'Git stopped with this message.',
    } satisfies Record<GitPushResult['outcome'], string>,
};

export const gitErrorStrings = {
    git_conflict: 'Resolve the conflicts before you commit.',
    git_conflict_markers: 'This file still has conflict markers. Remove them, then mark it resolved.',
    git_failed: 'Git reported an error',
    git_locked: 'Another Git command is running in this repository. If none is, delete .git/index.lock.',
    git_message_required: 'Enter a commit message.',
    git_not_installed: 'Git is not installed on your computer.',
    git_not_repository: 'This folder is not a Git repository.',
    git_nothing_staged: 'Stage at least one change before you commit.',
    git_outdated: 'This changed on your computer in the meantime, so nothing was done. Review it and try again.',
    git_staged_outside_share: 'Files outside your shared folders are staged. Commit or unstage them on your computer.',
    git_whole_file_only: 'This file can only be staged or unstaged whole.',
};
