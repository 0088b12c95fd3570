import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { sharingStrings } from '@/strings/sharing';

export function NothingSharedState(): ReactNode {
    return (
        <EmptyState
            icon="folder-open-outline"
            title={sharingStrings.noFolderTitle}
            description={sharingStrings.noFolderDescription}
        />
    );
}
