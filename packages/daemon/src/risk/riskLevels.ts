import type { Risk, RiskLevel, RiskReason } from '@sidedesk/protocol';

/** In descending order of importance. Of the reasons that apply, the user is shown the first. */
const LEVELS_BY_REASON: Record<RiskReason, RiskLevel> = {
    destroys_data: 'high',
    rewrites_history: 'high',
    raises_privilege: 'high',
    reads_credentials: 'high',
    publishes: 'high',
    changes_infrastructure: 'high',
    changes_agent_settings: 'high',
    changes_system: 'high',
    writes_outside_project: 'high',
    runs_inline_code: 'high',
    unresolved: 'high',
    uses_network: 'medium',
    reads_outside_project: 'medium',
    runs_program: 'medium',
    edits_project: 'medium',
    approves_plan: 'medium',
    read_only: 'low',
    asks_question: 'low',
};

export function selectHighestRisk(reasons: RiskReason[]): Risk {
    const orderedReasons = Object.keys(LEVELS_BY_REASON) as RiskReason[];
    const reason = orderedReasons.find((candidate) => reasons.includes(candidate)) ?? 'unresolved';
    return { level: LEVELS_BY_REASON[reason], reason };
}
