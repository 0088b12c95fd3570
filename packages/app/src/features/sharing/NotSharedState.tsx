import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { errorStrings } from '@/strings/errors';
import { sharingStrings } from '@/strings/sharing';

export function NotSharedState(): ReactNode {
    return (
        <EmptyState
            icon="lock-closed-outline"
            title={errorStrings.not_shared}
            description={sharingStrings.notSharedDescription}
        />
    );
}
