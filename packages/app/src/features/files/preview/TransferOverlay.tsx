import type { FilePreview } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { ProgressBar } from '@/components/ProgressBar';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { fileStrings } from '@/strings/files';
import { formatByteCount } from '../formatByteCount';
import type { LoadedPage } from '../pageMessages';
import { useMediaTransfer } from './useMediaTransfer';

interface TransferOverlayProps {
    page: LoadedPage;
    preview: FilePreview;
    mimeType: string;
    onRefresh: () => void;
}

/** Covers `page` until the file has reached it. */
export function TransferOverlay({ page, preview, mimeType, onRefresh }: TransferOverlayProps): ReactNode {
    const { state, percent, cancelTransfer, resumeTransfer } = useMediaTransfer(page, preview, mimeType);
    const runningTitle = useIsOffline() ? fileStrings.downloadWaiting : fileStrings.downloading;

    function retryTransfer(): void {
        onRefresh();
        resumeTransfer();
    }

    if (state.status === 'complete') {
        return null;
    }
    const isRunning = state.status === 'running';
    return (
        <View style={styles.overlay}>
            {state.status === 'failed' ? (
                <ErrorState error={state.error} onRetry={retryTransfer} />
            ) : (
                <Card style={styles.card}>
                    <AppText variant="title">{isRunning ? runningTitle : fileStrings.downloadCancelled}</AppText>
                    <ProgressBar label={fileStrings.downloading} fraction={percent / 100} />
                    <AppText variant="metadata" color="tertiaryText">
                        {fileStrings.formatProgress(percent, formatByteCount(preview.byteCount))}
                    </AppText>
                    {isRunning ? (
                        <Button variant="secondary" label={commonStrings.cancel} onPress={cancelTransfer} />
                    ) : (
                        <Button label={fileStrings.resume} onPress={resumeTransfer} />
                    )}
                </Card>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    overlay: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', backgroundColor: theme.colors.background },
    card: { width: '85%', maxWidth: 360, alignSelf: 'center', gap: theme.spacing.md, padding: theme.spacing.lg },
}));
