import {
    type CiErrorCode,
    type CiProviderKind,
    type CiStatus,
    type CiUnavailableReason,
    MAX_CI_LOG_MEGABYTES,
    type RerunScope,
} from '@sidedesk/protocol';

export const ciStrings = {
    title: 'CI/CD',
    providers: {
        github: 'GitHub Actions',
        gitlab: 'GitLab',
        jenkins: 'Jenkins',
        teamcity: 'TeamCity',
    } satisfies Record<CiProviderKind, string>,
    statuses: {
        queued: 'Queued',
        running: 'Running',
        success: 'Passed',
        failed: 'Failed',
        awaiting_approval: 'Awaiting approval',
        cancelled: 'Cancelled',
        skipped: 'Skipped',
        unknown: 'Unknown',
    } satisfies Record<CiStatus, string>,
    formatUnknownStatus: (providerName: string, rawStatus: string): string =>
        `${providerName} reports the status “${rawStatus}”, which Sidedesk does not know.`,
    formatNumber: (number: string): string => `#${number}`,
    formatSeconds: (count: number): string => `${count}s`,
    formatOpenIn: (providerName: string): string => `Open in ${providerName}`,

    refresh: 'Refresh',
    checkAgain: 'Check again',
    noProviderTitle: 'No provider connected',
    noProviderDescription:
        'Run “sidedesk ci add” on your computer to connect GitHub Actions, GitLab, Jenkins or TeamCity. The token stays there.',
    noProjectDescription:
        'No project yet. On your computer, share a folder cloned from there, or run “sidedesk ci add” with --project.',
    noPipelineTitle: 'No pipelines yet',
    noPipelineDescription: 'They appear here as soon as one starts.',

    branch: 'Branch',
    commit: 'Commit',
    project: 'Project',
    environment: 'Environment',
    notReported: 'Not reported',
    latestCommit: 'Latest on the branch',
    pipeline: 'Pipeline',
    jobs: 'Jobs',
    noJobs: 'This pipeline has no jobs yet.',

    formatGateTarget: (environment: string): string => `Waiting to deploy to ${environment}`,
    approve: 'Approve deploy',
    approveFork: 'Allow this run',
    approveTitle: 'Approve this deploy?',
    approveConfirm: 'Approve',
    formatApproveDescription: (label: string): string =>
        `“${label}” continues once it is approved, and so does everything that waits for it.`,
    approved: 'Deploy approved.',
    approvedPartly: 'You approved. The deploy still needs other approvers.',

    rerun: 'Rerun',
    rerunJobTitle: 'Rerun this job?',
    rerunPipelineTitle: 'Rerun this pipeline?',
    rerunConfirm: 'Rerun now',
    rerunDescriptions: {
        job: (name) => `“${name}” runs again, followed by the jobs that depend on it.`,
        stage: (name) => `A new build starts at the stage of “${name}” and runs every stage after it.`,
        pipeline: (name) => `The whole pipeline starts again, not only “${name}”.`,
        branch: (name) => `The whole pipeline starts again on the latest commit, not only “${name}”.`,
    } satisfies Record<RerunScope, (jobName: string) => string>,
    rerunStarted: 'Rerun started.',
    rerunStartedElsewhere: 'Rerun started as a new pipeline.',
    show: 'Show',
    actionPending: 'Sent. Waiting for the provider to confirm…',

    unavailableReasons: {
        pipeline_active: 'You can rerun this job when the pipeline has finished.',
        expired: 'This pipeline is too old to run again.',
        not_approver: 'Your account cannot approve this deploy, or has already approved it.',
        fork_pull_request: 'This would run code from a fork. Review the pull request and allow it in your browser.',
        needs_parameters: 'This needs values that you have to enter in your browser.',
        other: 'This is only possible in your browser.',
    } satisfies Record<CiUnavailableReason, string>,

    jumpToStart: 'Jump to start',
    jumpToEnd: 'Jump to end',
    following: 'Following new output',
    emptyLogTitle: 'This job printed nothing',
    logPendingTitle: 'No log yet',
    logPendingDescription: 'It appears here as soon as the provider has it.',
    formatLogAfterJob: (providerName: string): string => `${providerName} provides the log when the job finishes.`,
    steps: 'Steps',
};

/** The screens show these under the provider's name. */
export const ciErrorStrings = {
    ci_unauthorized:
        'The token was rejected. It may have expired. Run “sidedesk ci add” on your computer with a new one.',
    ci_forbidden: 'The token is not allowed to do this. Check its permissions and your role in the project.',
    ci_not_found: 'Not found. It was deleted or renamed, or the token cannot see it.',
    ci_rate_limited: 'Too many requests. Sidedesk waits for as long as the provider asks, then continues.',
    ci_server_error: 'The server reported an error. Try again in a moment.',
    ci_timeout: 'The server took too long to answer.',
    ci_unreachable: 'Your computer could not reach the server. Check its network or VPN.',
    ci_untrusted_certificate: 'Your computer does not trust the server’s certificate.',
    ci_login_page: 'The server answered with a sign-in page. Check the address, token and VPN on your computer.',
    ci_invalid_response: 'The server sent an answer that Sidedesk does not understand. Check its address.',
    ci_refused: 'The request was refused. Open the pipeline in your browser to see why.',
    ci_action_unavailable: 'The pipeline has changed, so this is no longer possible. Nothing was started.',
    ci_already_requested: 'This was requested less than a minute ago, so it was not sent again.',
    ci_outcome_unknown: 'The server did not confirm. It may have started, so check the pipeline before trying again.',
    ci_log_too_large: `This log is larger than ${MAX_CI_LOG_MEGABYTES} MB. Open it in your browser.`,
} satisfies Record<CiErrorCode, string>;
