import type { FilePreview, MediaFileContent } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRuntime } from '@/runtime/runtimeHooks';
import type { LoadedPage } from '../pageMessages';
import { PreviewPage } from './PreviewPage';
import { TransferOverlay } from './TransferOverlay';

interface MediaPreviewProps {
    preview: FilePreview;
    content: MediaFileContent;
    onRefresh: () => void;
}

export function MediaPreview({ preview, content, onRefresh }: MediaPreviewProps): ReactNode {
    const { openWebLink } = useRuntime().services;
    const [page, setPage] = useState<LoadedPage>();
    const pageName = content.kind === 'pdf' ? 'pdf' : 'document';
    return (
        <View style={styles.container}>
            <PreviewPage pageName={pageName} onPageChange={setPage} onOpenLink={openWebLink} />
            {page && (
                <TransferOverlay page={page} preview={preview} mimeType={content.mimeType} onRefresh={onRefresh} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
