import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, pathSchema, timestampSchema } from '../methodDefinition';
import { hunkLineSchema } from './syntax';

export const INITIAL_CHANGED_FILE_LIMIT = 200;
export const MAX_CHANGED_FILE_LIMIT = 10_000;
export const MAX_DIFF_FILE_MIB = 8;
export const MAX_COMMIT_MESSAGE_LENGTH = 20_000;

export const gitErrorCodes = [
    'git_conflict',
    'git_conflict_markers',
    'git_failed',
    'git_locked',
    'git_message_required',
    'git_not_installed',
    'git_not_repository',
    'git_nothing_staged',
    'git_outdated',
    'git_staged_outside_share',
    'git_whole_file_only',
] as const;

const indexSchema = z.number().int().nonnegative();
const commitIdSchema = z.string().regex(/^[0-9a-f]{40,64}$/);
const fileLimitSchema = indexSchema.max(MAX_CHANGED_FILE_LIMIT);
/** `repositoryPath` is any shared directory in the working tree. */
const repositoryParamsSchema = z.object({ repositoryPath: pathSchema });

const branchStatusSchema = z.object({
    /** Null on a detached HEAD. */
    name: z.string().nullable(),
    /** Null before the first commit. */
    commitId: z.string().nullable(),
    /** Null when none is configured, or when the remote has deleted it. */
    upstream: z.string().nullable(),
    ahead: z.number(),
    behind: z.number(),
});
export type BranchStatus = z.infer<typeof branchStatusSchema>;

const repositorySummarySchema = z.object({
    path: z.string(),
    /** Null when git cannot read the repository. */
    branch: branchStatusSchema.nullable(),
    changedFileCount: z.number(),
});
export type RepositorySummary = z.infer<typeof repositorySummarySchema>;

/** `unstaged` compares the working tree with the index, and `staged` the index with HEAD. */
const changeAreaSchema = z.enum(['unstaged', 'staged']);
export type ChangeArea = z.infer<typeof changeAreaSchema>;

/** A commit is compared with its first parent. */
const diffSourceSchema = z.union([changeAreaSchema, z.object({ commitId: commitIdSchema })]);
export type DiffSource = z.infer<typeof diffSourceSchema>;

export function isChangeArea(source: DiffSource): source is ChangeArea {
    return typeof source === 'string';
}

const fileChangeSchema = z.object({
    /** From the root of the working tree, with forward slashes. */
    relativePath: z.string(),
    renamedFrom: z.string().optional(),
    status: z.enum(['untracked', 'added', 'modified', 'deleted', 'renamed', 'typeChanged', 'conflicted']),
    /** Absent for a file whose lines are not compared, such as a binary one. */
    lineCounts: z.object({ added: z.number(), removed: z.number() }).optional(),
});
export type FileChange = z.infer<typeof fileChangeSchema>;
export type ChangedLineCounts = NonNullable<FileChange['lineCounts']>;

const fileChangeListSchema = z.object({
    /** The first `fileLimit` of `totalCount` shared files. */
    files: z.array(fileChangeSchema),
    totalCount: z.number(),
});
export type FileChangeList = z.infer<typeof fileChangeListSchema>;

const repositoryStatusSchema = z.object({
    rootPath: z.string(),
    branch: branchStatusSchema,
    staged: fileChangeListSchema,
    unstaged: fileChangeListSchema,
    conflictCount: z.number(),
    unsharedStagedCount: z.number(),
});
export type RepositoryStatus = z.infer<typeof repositoryStatusSchema>;

/** The added and deleted lines of a diff are numbered from 0. A selection is a set of these change indexes. */
const diffHunkRowSchema = z.object({
    kind: z.literal('hunk'),
    oldStart: z.number(),
    newStart: z.number(),
    firstChangeIndex: z.number(),
    changeCount: z.number(),
});
export type DiffHunkRow = z.infer<typeof diffHunkRowSchema>;

const diffLineRowSchema = hunkLineSchema.extend({
    /** In the old file for a deleted line, otherwise in the new file. */
    lineNumber: z.number(),
    changeIndex: z.number().optional(),
    /** `crlf` is set only in a diff that has both kinds of line ending. */
    note: z.enum(['truncated', 'noNewline', 'crlf']).optional(),
});
export type DiffLineRow = z.infer<typeof diffLineRowSchema>;

const diffRowsSchema = z.array(z.discriminatedUnion('kind', [diffHunkRowSchema, diffLineRowSchema]));
export type DiffRow = DiffHunkRow | DiffLineRow;

const gitDiffSchema = fileChangeSchema.extend({
    /** A digest of the ids and contents of both blobs. */
    diffId: z.string(),
    contentKind: z.enum(['text', 'binary', 'tooLarge', 'filtered', 'symlink', 'submodule']),
    modeChange: z.object({ oldMode: z.string(), newMode: z.string() }).optional(),
    canSelectLines: z.boolean(),
    rowCount: z.number(),
    /** The first page. `git.diffRows` returns the others. */
    rows: diffRowsSchema,
});
export type GitDiff = z.infer<typeof gitDiffSchema>;

const fileReviewSchema = z.object({
    repositoryPath: z.string(),
    source: diffSourceSchema,
    changedAreas: z.array(changeAreaSchema),
    /** Null when the file has no change in `source`. */
    diff: gitDiffSchema.nullable(),
});
export type FileReview = z.infer<typeof fileReviewSchema>;

const commitSummarySchema = z.object({
    commitId: z.string(),
    subject: z.string(),
    authorName: z.string(),
    committedAt: timestampSchema,
});
export type CommitSummary = z.infer<typeof commitSummarySchema>;

const commitDetailsSchema = commitSummarySchema.extend({
    body: z.string(),
    rootPath: z.string(),
    changes: fileChangeListSchema,
    unsharedFileCount: z.number(),
});
export type CommitDetails = z.infer<typeof commitDetailsSchema>;

/** `output` is the end of what git and its hooks printed. */
const commitResultSchema = z.discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('committed'), output: z.string(), commitId: z.string(), wasAltered: z.boolean() }),
    z.object({ outcome: z.enum(['failed', 'timedOut']), output: z.string() }),
]);
export type CommitResult = z.infer<typeof commitResultSchema>;

const pushDestinationSchema = z.object({ remote: z.string(), branchName: z.string() });
export type PushDestination = z.infer<typeof pushDestinationSchema>;

const pushPreviewSchema = z.discriminatedUnion('state', [
    z.object({ state: z.enum(['detached', 'noCommits', 'noRemote']) }),
    z.object({
        state: z.literal('ready'),
        branchName: z.string(),
        commitId: z.string(),
        destination: pushDestinationSchema,
        destinationChoices: z.array(pushDestinationSchema),
        isNewBranch: z.boolean(),
        commitCount: z.number(),
        /** Commits that change no shared file. They are pushed, but not listed. */
        unsharedCommitCount: z.number(),
        newestCommits: z.array(commitSummarySchema),
    }),
]);
export type GitPushPreview = z.infer<typeof pushPreviewSchema>;

const pushResultSchema = z.object({
    outcome: z.enum(['pushed', 'rejected', 'authenticationFailed', 'timedOut', 'failed']),
    output: z.string(),
});
export type GitPushResult = z.infer<typeof pushResultSchema>;

export const gitMethods = {
    'git.repositories': defineQuery(
        emptySchema,
        z.object({ repositories: z.array(repositorySummarySchema), isTruncated: z.boolean() }),
    ),
    'git.status': defineQuery(repositoryParamsSchema.extend({ fileLimit: fileLimitSchema }), repositoryStatusSchema),
    /** Without `source`, the unstaged changes are returned, or the staged ones if there are no others. */
    'git.diff': defineQuery(z.object({ path: pathSchema, source: diffSourceSchema.optional() }), fileReviewSchema),
    'git.diffRows': defineQuery(
        z.object({ path: pathSchema, source: diffSourceSchema, diffId: idSchema, offset: indexSchema }),
        z.object({ rows: diffRowsSchema }),
    ),
    /** Stages lines of the `unstaged` area or unstages lines of the `staged` area, and returns what remains in it. */
    'git.moveLines': defineMutation(
        z.object({
            path: pathSchema,
            from: changeAreaSchema,
            diffId: idSchema,
            changeIndexes: z.array(indexSchema).min(1),
        }),
        fileReviewSchema,
    ),
    /** Stages or unstages a whole file. With `diffId`, only if it still has that diff. */
    'git.moveFile': defineMutation(
        z.object({ path: pathSchema, from: changeAreaSchema, diffId: idSchema.optional() }),
        emptySchema,
    ),
    /** Stages or unstages every shared file that has no conflict. */
    'git.moveAllFiles': defineMutation(repositoryParamsSchema.extend({ from: changeAreaSchema }), emptySchema),
    'git.commit': defineMutation(
        repositoryParamsSchema.extend({ message: z.string().max(MAX_COMMIT_MESSAGE_LENGTH) }),
        commitResultSchema,
    ),
    'git.commitDetails': defineQuery(
        repositoryParamsSchema.extend({ commitId: commitIdSchema, fileLimit: fileLimitSchema }),
        commitDetailsSchema,
    ),
    'git.pushPreview': defineQuery(
        repositoryParamsSchema.extend({ destination: pushDestinationSchema.optional() }),
        pushPreviewSchema,
    ),
    /** `commitId` is the HEAD that the user reviewed. */
    'git.push': defineMutation(
        repositoryParamsSchema.extend({ destination: pushDestinationSchema, commitId: commitIdSchema }),
        pushResultSchema,
    ),
};

export const gitEvents = {
    /** The watched repository may have changed. */
    'git.change': z.object({ watchId: idSchema }),
};

export const gitDeviceEvents = {
    /** Lasts until `git.unwatch` or the end of the connection. */
    'git.watch': repositoryParamsSchema.extend({ watchId: idSchema }),
    'git.unwatch': z.object({ watchId: idSchema }),
};
