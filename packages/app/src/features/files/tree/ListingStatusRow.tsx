import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Spinner } from '@/components/Spinner';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { fileStrings } from '@/strings/files';
import type { ListingStatus } from './buildTreeRows';
import { IndentedRow } from './IndentedRow';

interface ListingStatusRowProps {
    status: ListingStatus;
    depth: number;
    onLoadMore: () => void;
    onRetry: () => void;
}

export function ListingStatusRow({ status, depth, onLoadMore, onRetry }: ListingStatusRowProps): ReactNode {
    const isOffline = useIsOffline();
    switch (status.kind) {
        case 'pending':
            return (
                <IndentedRow depth={depth}>
                    {isOffline ? <AppText color="tertiaryText">{commonStrings.offlineTitle}</AppText> : <Spinner />}
                </IndentedRow>
            );
        case 'empty':
            return (
                <IndentedRow depth={depth}>
                    <AppText color="tertiaryText">{fileStrings.emptyFolder}</AppText>
                </IndentedRow>
            );
        case 'partial':
            return (
                <IndentedRow depth={depth} onPress={onLoadMore}>
                    <AppText variant="control" color="accent" style={styles.message}>
                        {fileStrings.formatShowMore(status.remainingCount)}
                    </AppText>
                </IndentedRow>
            );
        case 'failed':
            return (
                <IndentedRow depth={depth} onPress={onRetry}>
                    <AppText color="error" style={styles.message}>
                        {describeError(status.error)}
                    </AppText>
                    <AppText variant="control" color="accent">
                        {commonStrings.retry}
                    </AppText>
                </IndentedRow>
            );
    }
}

const styles = StyleSheet.create({ message: { flex: 1 } });
