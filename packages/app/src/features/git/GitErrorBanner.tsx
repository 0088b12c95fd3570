import { hasErrorCode } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { describeError } from '@/strings/errors';

const MAX_MESSAGE_LENGTH = 400;

export function GitErrorBanner({ error }: { error: Error | null }): ReactNode {
    if (!error) {
        return null;
    }
    return hasErrorCode(error, 'git_failed') ? (
        <Banner title={describeError(error)} message={error.message.slice(-MAX_MESSAGE_LENGTH)} />
    ) : (
        <Banner message={describeError(error)} />
    );
}
