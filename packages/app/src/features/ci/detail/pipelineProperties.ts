import type { Pipeline } from '@sidedesk/protocol';
import { abbreviateCommitId } from '@/formatting/abbreviateCommitId';
import { ciStrings } from '@/strings/ci';
import type { Property } from './PropertyList';

export function listSourceProperties({ branch, commit }: Pipeline): Property[] {
    return [
        { label: ciStrings.branch, value: branch },
        { label: ciStrings.commit, value: commit && abbreviateCommitId(commit) },
    ];
}

/** What a confirmation states about the run that it starts. */
export function listActionProperties(project: string, pipeline: Pipeline, environment: string | null): Property[] {
    return [
        { label: ciStrings.project, value: project },
        ...listSourceProperties(pipeline),
        { label: ciStrings.environment, value: environment },
    ];
}
