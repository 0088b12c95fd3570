const SHORT_COMMIT_ID_LENGTH = 7;

/** Shortens a git hash. Another version control system's revision, such as a number, stays whole. */
export function abbreviateCommitId(commitId: string): string {
    return /^[\da-f]{40,}$/.test(commitId) ? commitId.slice(0, SHORT_COMMIT_ID_LENGTH) : commitId;
}
