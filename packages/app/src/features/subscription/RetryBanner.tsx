import { type ErrorCode, toProtocolError } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['billing_unavailable', 'internal', 'server_timeout', 'server_unreachable'];

/** Shows `error`, if there is one, and offers a retry when the same request could succeed. */
export function RetryBanner({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
    if (!error) {
        return null;
    }
    const isTransient = TRANSIENT_ERROR_CODES.includes(toProtocolError(error).code);
    return (
        <Banner
            message={describeError(error)}
            action={isTransient ? { label: commonStrings.retry, onPress: onRetry } : undefined}
        />
    );
}
