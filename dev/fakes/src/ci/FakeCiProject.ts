import { createHash } from 'node:crypto';

/** In order of precedence: a pipeline has the first of these that one of its jobs has. */
const FAKE_STATUSES = ['unrecognized', 'running', 'waiting', 'queued', 'failed', 'cancelled', 'success'] as const;
export type FakeStatus = (typeof FAKE_STATUSES)[number];

/** What every fake reports for the status `unrecognized`. */
export const UNRECOGNIZED_STATUS = 'hibernating';
export const FAKE_JOB_DURATION_MS = 94_000;

export interface FakeJob {
    id: number;
    name: string;
    status: FakeStatus;
    /** With ANSI colours but without the vendor's markup, which each fake adds around it. */
    log: Buffer;
    environment?: string;
    missingApprovalCount: number;
    canApprove: boolean;
    /** The parameter definitions of a Jenkins input step. */
    inputParameters?: object[];
}

export interface FakePipeline {
    id: number;
    title: string;
    branch: string;
    commit: string;
    createdAt: number;
    jobs: FakeJob[];
}

export type FakeJobOptions = Pick<FakeJob, 'name' | 'status'> &
    Partial<Omit<FakeJob, 'log'>> & { log?: string | Buffer };

export function getPipelineStatus({ jobs }: FakePipeline): FakeStatus {
    return FAKE_STATUSES.find((status) => jobs.some((job) => job.status === status)) ?? 'success';
}

export function hasStarted(status: FakeStatus): boolean {
    return status !== 'queued' && status !== 'waiting';
}

export function hasFinished(status: FakeStatus): boolean {
    return hasStarted(status) && status !== 'running';
}

export function appendLog(job: FakeJob, text: string): void {
    job.log = Buffer.concat([job.log, Buffer.from(text)]);
}

/** The state behind a fake provider, in no vendor's terms. */
export class FakeCiProject {
    /** Newest first. */
    readonly pipelines: FakePipeline[] = [];
    /** The name of every job that a request has started, in order. */
    readonly startedJobNames: string[] = [];
    private lastId = 100;

    /** A pipeline has the id of its last job, as a TeamCity build chain does. */
    addPipeline(jobOptions: FakeJobOptions[], options: Partial<FakePipeline> = {}): FakePipeline {
        const jobs = jobOptions.map((job) => this.createJob(job));
        const commit = createHash('sha1').update(`${this.lastId}${options.title}`).digest('hex');
        const defaults = { title: 'Add a discount code', branch: 'main', commit, createdAt: Date.now() };
        const pipeline = { ...defaults, ...options, id: this.lastId, jobs };
        this.pipelines.unshift(pipeline);
        return pipeline;
    }

    findPipeline(id?: string): FakePipeline | undefined {
        return this.pipelines.find((pipeline) => pipeline.id === Number(id));
    }

    findJob(id?: string | null): { pipeline: FakePipeline; job: FakeJob } | undefined {
        return this.listJobs().find(({ job }) => job.id === Number(id));
    }

    listJobs(): { pipeline: FakePipeline; job: FakeJob }[] {
        return this.pipelines.flatMap((pipeline) => pipeline.jobs.map((job) => ({ pipeline, job })));
    }

    startJob(job: FakeJob): void {
        job.status = 'running';
        this.startedJobNames.push(job.name);
    }

    /** Replaces `job` with a new attempt in the same pipeline. */
    retryJob(pipeline: FakePipeline, job: FakeJob): FakeJob {
        const attempt = this.createJob({ ...job, log: '' });
        pipeline.jobs[pipeline.jobs.indexOf(job)] = attempt;
        this.startJob(attempt);
        return attempt;
    }

    /** Adds a pipeline in which the failed jobs of `pipeline` run again. */
    repeatPipeline(pipeline: FakePipeline, commit = pipeline.commit): FakePipeline {
        const repetition = this.addPipeline(pipeline.jobs, { ...pipeline, commit, createdAt: Date.now() });
        for (const job of repetition.jobs.filter(({ status }) => status === 'failed')) {
            job.log = Buffer.alloc(0);
            this.startJob(job);
        }
        return repetition;
    }

    private createJob({ log = '', ...options }: FakeJobOptions): FakeJob {
        this.lastId += 1;
        const logBytes = typeof log === 'string' ? Buffer.from(log) : log;
        return { missingApprovalCount: 1, canApprove: true, ...options, id: this.lastId, log: logBytes };
    }
}
