import type {
    CiStatus,
    GateApproval,
    JobReference,
    MethodParams,
    MethodResult,
    PipelineDetail,
    PipelineReference,
} from '@sidedesk/protocol';
import type { Download } from './http/CiHttpClient';

export const PIPELINE_PAGE_SIZE = 20;

export interface LogDownload extends Download {
    /** The job had ended before the download began. */
    isComplete: boolean;
    /** Set by a provider that can send only the new output: the value to pass to the next `downloadLog`. */
    resumeOffset?: number;
    /** `chunks` continues the previous download instead of replacing it. */
    isResumed?: boolean;
}

/** One vendor's API. The actions do not check the current state, because `CiActions` has just done so. */
export interface CiProvider {
    /** The name of the user who owns the credential. */
    getAccountName(): Promise<string>;
    listPipelines(project: string, pageIndex: number): Promise<MethodResult<'ci.pipelines'>>;
    getPipeline(reference: PipelineReference): Promise<PipelineDetail>;
    /** Resolves with undefined while the provider has no log for the job. */
    downloadLog(reference: JobReference, resumeOffset?: number): Promise<LogDownload | undefined>;
    /** Replaces the vendor's markup with ANSI colours. Returns undefined for a line that holds only markup. */
    normalizeLogLine(line: string): string | undefined;
    rerunJob(request: MethodParams<'ci.rerun'>): Promise<MethodResult<'ci.rerun'>>;
    approveGate(approval: GateApproval): Promise<MethodResult<'ci.approve'>>;
}

/** The vendor's values for each status. */
export type StatusTable = Partial<Record<CiStatus, string[]>>;

export interface MappedStatus {
    status: CiStatus;
    rawStatus: string;
}

export function mapStatus(table: StatusTable, rawStatus: string): MappedStatus {
    const statuses = Object.keys(table) as CiStatus[];
    return { status: statuses.find((status) => table[status]?.includes(rawStatus)) ?? 'unknown', rawStatus };
}

export function hasEnded(status: CiStatus): boolean {
    return ['success', 'failed', 'cancelled', 'skipped'].includes(status);
}

export function getDurationMs(startedAt?: number | null, endedAt?: number | null): number | null {
    return startedAt && endedAt ? Math.max(0, endedAt - startedAt) : null;
}
