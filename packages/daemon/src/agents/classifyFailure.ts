import { stripVTControlCharacters } from 'node:util';
import type { AgentFailure } from '@sidedesk/protocol';

const SIGNED_OUT_PATTERN =
    /\b401\b|unauthori[sz]ed|authenticat|api key|not (logged|signed) in|\/login\b|(login|token|session) (has )?expired/i;
const QUOTA_PATTERN =
    /\b429\b|quota|(rate|usage|session|weekly) limit|hit your limit|credit balance|resource.exhausted/i;
const OPEN_ON_COMPUTER_PATTERN = /already has an active writer/;
const STACK_FRAME_PATTERN = /^\s+at .*$/gm;
const MAX_FAILURE_TEXT_LENGTH = 4000;

/** Derives the cause from an agent's error text, since the vendors share no error codes. */
export function classifyFailure(
    errorText: string,
    defaultCause: AgentFailure['cause'],
    quotaResetsAt?: number,
): AgentFailure {
    const text = stripVTControlCharacters(errorText).trim().slice(-MAX_FAILURE_TEXT_LENGTH);
    // A line number or function name in a stack trace says nothing about the cause.
    const message = text.replace(STACK_FRAME_PATTERN, '');
    if (OPEN_ON_COMPUTER_PATTERN.test(message)) {
        return { cause: 'open_on_computer', text };
    }
    if (QUOTA_PATTERN.test(message)) {
        return { cause: 'quota', text, resetsAt: quotaResetsAt };
    }
    return { cause: SIGNED_OUT_PATTERN.test(message) ? 'signed_out' : defaultCause, text };
}
