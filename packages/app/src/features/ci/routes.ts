import type { CiProjectReference, CiProviderKind, PipelineReference } from '@sidedesk/protocol';

export type CiRoutes = {
    Pipelines: undefined;
    ProjectPipelines: { provider: CiProviderKind; reference: CiProjectReference };
    Pipeline: { provider: CiProviderKind; reference: PipelineReference };
    JobLog: { provider: CiProviderKind; reference: PipelineReference; jobId: string; jobName: string };
};
