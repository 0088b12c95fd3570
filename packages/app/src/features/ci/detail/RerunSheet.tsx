import type { Job, Pipeline, RerunScope } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ciStrings } from '@/strings/ci';
import { ActionSheet } from './ActionSheet';
import { listActionProperties } from './pipelineProperties';
import type { PipelineActions } from './usePipelineActions';

interface RerunSheetProps {
    actions: PipelineActions;
    project: string;
    pipeline: Pipeline;
    job: Job;
    scope: RerunScope;
}

export function RerunSheet({ actions, project, pipeline, job, scope }: RerunSheetProps): ReactNode {
    const commit = scope === 'branch' ? ciStrings.latestCommit : pipeline.commit;
    return (
        <ActionSheet
            actions={actions}
            title={scope === 'job' ? ciStrings.rerunJobTitle : ciStrings.rerunPipelineTitle}
            description={ciStrings.rerunDescriptions[scope](job.name)}
            properties={listActionProperties(project, { ...pipeline, commit }, job.environment)}
            confirmLabel={ciStrings.rerunConfirm}
            onConfirm={() => actions.rerunJob(job.id, scope)}
        />
    );
}
