import type { AgentSession } from '@sidedesk/protocol';
import { sessionStrings } from '@/strings/sessions';

/** Why the session failed, or else where it runs. Undefined for an ordinary session. */
export function describeSessionStatus({ failure, externalControl, isExternal }: AgentSession): string | undefined {
    if (failure) {
        const causeText = sessionStrings.failureCauses[failure.cause];
        return failure.resetsAt ? `${causeText} · ${sessionStrings.formatResetTime(failure.resetsAt)}` : causeText;
    }
    if (externalControl) {
        return sessionStrings.openOnComputer;
    }
    return isExternal ? sessionStrings.startedOnComputer : undefined;
}
