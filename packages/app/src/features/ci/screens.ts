import type { ScreenTable } from '@/navigation/screenTable';
import { PipelineScreen } from './detail/PipelineScreen';
import { PipelinesScreen } from './list/PipelinesScreen';
import { ProjectPipelinesScreen } from './list/ProjectPipelinesScreen';
import { JobLogScreen } from './log/JobLogScreen';
import type { CiRoutes } from './routes';

export const ciScreens: ScreenTable<CiRoutes> = {
    Pipelines: PipelinesScreen,
    ProjectPipelines: ProjectPipelinesScreen,
    Pipeline: PipelineScreen,
    JobLog: JobLogScreen,
};
