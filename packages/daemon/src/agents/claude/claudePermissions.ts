import type { Answer, QuestionOption } from '@sidedesk/protocol';
import type { ClaudePermissionRequest } from './claudeMessages';

const ALLOW: QuestionOption = { id: 'allow', kind: 'allow', label: 'Allow' };
const ALWAYS_ALLOW: QuestionOption = { id: 'always_allow', kind: 'always_allow', label: 'Always allow' };
const DENY: QuestionOption = { id: 'deny', kind: 'deny', label: 'Deny' };

/** The other suggestions switch the permission mode or add directories, which is more than the button says. */
function listRuleSuggestions(request: ClaudePermissionRequest): object[] {
    return (request.permission_suggestions ?? []).filter(({ type }) => type === 'addRules');
}

export function listPermissionOptions(request: ClaudePermissionRequest): QuestionOption[] {
    return listRuleSuggestions(request).length > 0 ? [ALLOW, ALWAYS_ALLOW, DENY] : [ALLOW, DENY];
}

export function createPermissionDecision(request: ClaudePermissionRequest, answer: Answer): object {
    if (answer.type === 'text') {
        return { behavior: 'deny', message: 'The user declined this action and sent a message instead.' };
    }
    switch (answer.optionId) {
        case ALLOW.id:
            return { behavior: 'allow', updatedInput: request.input };
        case ALWAYS_ALLOW.id:
            return { behavior: 'allow', updatedInput: request.input, updatedPermissions: listRuleSuggestions(request) };
        default:
            return { behavior: 'deny', message: 'The user declined this action.' };
    }
}
