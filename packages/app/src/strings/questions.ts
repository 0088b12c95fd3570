import type { AnswerSource, RiskLevel, RiskReason } from '@sidedesk/protocol';

export const questionStrings = {
    riskLevels: { low: 'Low', medium: 'Medium', high: 'High' } satisfies Record<RiskLevel, string>,
    formatRiskLabel: (level: string): string => `${level} risk`,
    riskReasons: {
        asks_question: 'Asks for your input',
        approves_plan: 'Starts work on this plan',
        read_only: 'Only reads',
        edits_project: 'Changes files in this project',
        reads_outside_project: 'May read outside this project',
        runs_program: 'Runs a program',
        uses_network: 'Uses the network',
        changes_agent_settings: 'Changes git or agent settings',
        changes_infrastructure: 'Changes a remote system',
        changes_system: 'Changes your computer',
        destroys_data: 'Deletes or overwrites data',
        publishes: 'Publishes or uploads',
        raises_privilege: 'Uses extra privileges',
        reads_credentials: 'May read secrets',
        rewrites_history: 'Rewrites git history',
        runs_inline_code: 'Runs code that cannot be checked',
        unresolved: 'Its effect could not be determined',
        writes_outside_project: 'Writes outside this project',
    } satisfies Record<RiskReason, string>,
    formatAnsweredOn: (source: AnswerSource, deviceName: string): string =>
        `Answered on ${source === 'watch' || source === 'computer' ? source : deviceName}`,
    formatPosition: (position: number, count: number): string => `${position} of ${count} ›`,
    submit: 'Submit',
    dismiss: 'Dismiss',
    moreOptions: 'More…',
    moreOptionsTitle: 'More answers',
    ownAnswer: 'Your answer',
    otherAnswer: 'Something else',
    formatOwnAnswerLabel: (prompt: string): string => `Your own answer to: ${prompt}`,
    showPlan: 'Show plan',
    hidePlan: 'Hide plan',
    answeredWithText: 'Replied',
    expired: 'No longer waiting for an answer',
};

export const questionErrorStrings = {
    answer_not_allowed: 'This question cannot be answered that way.',
    question_not_pending: 'This question is no longer waiting for an answer.',
};
