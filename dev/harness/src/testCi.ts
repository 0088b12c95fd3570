import { createFakeCiProvider, type FakeCiProvider } from '@sidedesk/fakes/ci/createFakeCiProvider';
import type { FakeJob, FakeJobOptions, FakePipeline } from '@sidedesk/fakes/ci/FakeCiProject';
import type { FakeRequest } from '@sidedesk/fakes/ci/fakeHttpServer';
import type {
    CiProjectReference,
    CiProviderKind,
    LogPage,
    LogPosition,
    MethodResult,
    PipelineDetail,
    PipelineReference,
} from '@sidedesk/protocol';
import { stopAfterTest } from './cleanups';
import { type PairedDaemon, startPairedDaemon } from './testClient';
import type { TestDaemon, TestDaemonOptions } from './testDaemon';

export const PASSED_JOB: FakeJobOptions = { name: 'Build', status: 'success' };
export const FAILED_JOB: FakeJobOptions = { name: 'Test', status: 'failed' };
export const RUNNING_JOB: FakeJobOptions = { name: 'Lint', status: 'running' };
export const WAITING_JOB: FakeJobOptions = { name: 'production', status: 'waiting', environment: 'production' };

export async function connectFakeCiProvider({ control }: TestDaemon, kind: CiProviderKind): Promise<FakeCiProvider> {
    const provider = stopAfterTest(await createFakeCiProvider(kind));
    await control.sendRequest('ci.add', provider.connectionOptions);
    return provider;
}

export function getLogText(page: LogPage | null): string[] {
    return page?.lines.map((spans) => spans.map(({ text }) => text).join('')) ?? [];
}

/** A fake provider's project, as a paired device reaches it. */
export class TestCiProject {
    readonly reference: CiProjectReference;

    constructor(
        readonly setup: PairedDaemon,
        readonly provider: FakeCiProvider,
    ) {
        this.reference = { connectionName: provider.connectionOptions.name, project: provider.projectName };
    }

    addPipeline(jobs: FakeJobOptions[], options?: Partial<FakePipeline>): TestPipeline {
        return new TestPipeline(this, this.provider.project.addPipeline(jobs, options));
    }

    listPipelines(pageIndex = 0): Promise<MethodResult<'ci.pipelines'>> {
        return this.setup.client.sendRequest('ci.pipelines', { ...this.reference, pageIndex });
    }

    /** Overwrites `fields` in the JSON replies to the requests that match `pattern`. */
    overrideFields(pattern: RegExp, fields: object): void {
        this.provider.interceptRequests(pattern, (getDefaultReply) => ({
            json: { ...(getDefaultReply().json as object), ...fields },
        }));
    }

    listPosts(): FakeRequest[] {
        return this.provider.requests.filter(({ method }) => method === 'POST');
    }

    listStartedJobNames(): string[] {
        return this.provider.project.startedJobNames;
    }
}

export class TestPipeline {
    readonly reference: PipelineReference;
    readonly firstJob: FakeJob;

    constructor(
        private readonly project: TestCiProject,
        readonly state: FakePipeline,
    ) {
        this.reference = { ...project.reference, pipelineId: String(state.id) };
        this.firstJob = state.jobs[0] as FakeJob;
    }

    getDetail(): Promise<PipelineDetail> {
        return this.project.setup.client.sendRequest('ci.pipeline', this.reference);
    }

    async readLog(position: LogPosition = { type: 'end' }, jobId = String(this.firstJob.id)): Promise<LogPage | null> {
        return (await this.project.setup.client.sendRequest('ci.log', { ...this.reference, jobId, position })).page;
    }

    /** Reads the first failed job as the app does, and returns the function that confirms its rerun. */
    async prepareRerun(): Promise<() => Promise<MethodResult<'ci.rerun'>>> {
        const job = (await this.getDetail()).jobs.find(({ rerun }) => rerun);
        if (!job?.rerun) {
            throw new Error(`Pipeline ${this.state.id} has no failed job`);
        }
        const request = { ...this.reference, jobId: job.id, scope: job.rerun.scope };
        return () => this.project.setup.client.sendRequest('ci.rerun', request);
    }

    /** Reads the first gate as the app does, and returns the function that confirms its approval. */
    async prepareApproval(parameterValues = {}): Promise<() => Promise<MethodResult<'ci.approve'>>> {
        const [gate] = (await this.getDetail()).gates;
        if (!gate) {
            throw new Error(`Pipeline ${this.state.id} has no gate`);
        }
        const approval = { ...this.reference, gateId: gate.id, parameterValues };
        return () => this.project.setup.client.sendRequest('ci.approve', approval);
    }
}

export async function startCiProject(kind: CiProviderKind, options?: TestDaemonOptions): Promise<TestCiProject> {
    const setup = await startPairedDaemon(options);
    return new TestCiProject(setup, await connectFakeCiProvider(setup.daemon, kind));
}
