import type { ReactNode } from 'react';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
    isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={commonStrings.loadFailedTitle}
            description={describeError(error)}
            action={{ label: commonStrings.tryAgain, onPress: onRetry, isPending: isRetrying }}
        />
    );
}
