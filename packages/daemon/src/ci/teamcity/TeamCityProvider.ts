import {
    type GateApproval,
    type JobReference,
    type MethodResult,
    type PipelineDetail,
    type PipelineReference,
    ProtocolError,
} from '@sidedesk/protocol';
import { z } from 'zod';
import { type CiProvider, hasEnded, type LogDownload, PIPELINE_PAGE_SIZE } from '../ciProvider';
import type { ConnectionSettings } from '../connectionSettings';
import { CiHttpClient, type HttpEnvironment } from '../http/CiHttpClient';
import { appendQuery } from '../http/requestHelpers';
import { type AnsiStyle, applyAnsiStyle } from '../logs/ansiStyles';
import {
    approvalSchema,
    BUILD_DETAIL_FIELDS,
    BUILD_SUMMARY_FIELDS,
    buildSchema,
    getStatus,
    listCustomProperties,
    type TeamCityBuild,
    toGate,
    toJob,
    toPipeline,
} from './teamcityResources';

const MAX_DEPENDENCY_COUNT = 2000;
const LOG_PREFIX_PATTERN = /^\[\d\d:\d\d:\d\d\](.): ?/;
const SEVERITY_STYLES = new Map<string, AnsiStyle>([
    ['E', 'red'],
    ['F', 'red'],
    ['W', 'yellow'],
]);

const buildListSchema = z.object({ build: z.array(buildSchema).default([]) });

export class TeamCityProvider implements CiProvider {
    private readonly http: CiHttpClient;

    constructor({ address, token }: ConnectionSettings, environment: HttpEnvironment) {
        this.http = new CiHttpClient(address, { authorization: `Bearer ${token}` }, environment);
    }

    async getAccountName(): Promise<string> {
        const path = '/app/rest/users/current?fields=username';
        return (await this.http.getJson(path, z.object({ username: z.string() }))).username;
    }

    async listPipelines(project: string, pageIndex: number): Promise<MethodResult<'ci.pipelines'>> {
        // One build more than a page shows whether another page follows.
        const range = `start:${pageIndex * PIPELINE_PAGE_SIZE},count:${PIPELINE_PAGE_SIZE + 1}`;
        const builds = await this.listBuilds(`buildType:(id:${project}),personal:false,${range}`);
        return {
            pipelines: builds.slice(0, PIPELINE_PAGE_SIZE).map(toPipeline),
            hasNextPage: builds.length > PIPELINE_PAGE_SIZE,
        };
    }

    async getPipeline(reference: PipelineReference): Promise<PipelineDetail> {
        const [lastBuild, dependencies] = await Promise.all([
            this.getBuild(reference),
            this.listBuilds(`snapshotDependency:(to:(id:${reference.pipelineId})),count:${MAX_DEPENDENCY_COUNT}`),
        ]);
        const builds = [...dependencies.toSorted((first, second) => first.id - second.id), lastBuild];
        return {
            pipeline: toPipeline(lastBuild),
            jobs: builds.map((build) => toJob(build, lastBuild)),
            gates: builds.filter((build) => getStatus(build).status === 'awaiting_approval').map(toGate),
        };
    }

    async downloadLog(reference: JobReference): Promise<LogDownload | undefined> {
        const { pipelineId, jobId } = reference;
        const job = (await this.getPipeline(reference)).jobs.find(({ id }) => id === jobId);
        if (!job) {
            throw new ProtocolError('ci_not_found', `Build ${jobId} is not in the chain of build ${pipelineId}`);
        }
        if (job.status === 'queued' || job.status === 'awaiting_approval') {
            return undefined;
        }
        const download = await this.http.startDownload(`/downloadBuildLog.html?buildId=${jobId}`);
        return { ...download, isComplete: hasEnded(job.status) };
    }

    normalizeLogLine(line: string): string {
        const [prefix = '', severity = ''] = LOG_PREFIX_PATTERN.exec(line) ?? [];
        return applyAnsiStyle(SEVERITY_STYLES.get(severity), line.slice(prefix.length));
    }

    async rerunJob(reference: JobReference): Promise<MethodResult<'ci.rerun'>> {
        const build = await this.getBuild(reference);
        const { id } = await this.http.sendPost('/app/rest/buildQueue', {
            body: {
                buildType: { id: build.buildType.id },
                branchName: build.branchName,
                revisions: build.revisions?.revision.length ? build.revisions : undefined,
                properties: { property: listCustomProperties(build) },
            },
            schema: z.object({ id: z.number() }),
        });
        return { pipelineId: String(id) };
    }

    async approveGate({ gateId }: GateApproval): Promise<MethodResult<'ci.approve'>> {
        const path = `/app/rest/buildQueue/id:${gateId}/approve`;
        const { status } = await this.http.sendPost(path, { schema: approvalSchema });
        return { isReleased: status !== 'waitingForApproval' };
    }

    /** The default filter would hide queued, running and cancelled builds, and those of other branches. */
    private async listBuilds(locator: string): Promise<TeamCityBuild[]> {
        const query = { locator: `${locator},state:any,defaultFilter:false`, fields: `build(${BUILD_SUMMARY_FIELDS})` };
        return (await this.http.getJson(appendQuery('/app/rest/builds', query), buildListSchema)).build;
    }

    /** Build ids are global, so the build is checked against the configuration that the user selected. */
    private async getBuild({ project, pipelineId }: PipelineReference): Promise<TeamCityBuild> {
        const path = appendQuery(`/app/rest/builds/id:${pipelineId}`, { fields: BUILD_DETAIL_FIELDS });
        const build = await this.http.getJson(path, buildSchema);
        if (build.buildType.id.toLowerCase() !== project.toLowerCase()) {
            throw new ProtocolError('ci_not_found', `Build ${pipelineId} does not belong to "${project}"`);
        }
        return build;
    }
}
