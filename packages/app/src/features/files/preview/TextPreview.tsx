import { type FilePreview, type FileTextPart, MAX_TEXT_PREVIEW_BYTES, type TextFileContent } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { ChoiceBar } from '@/components/ChoiceBar';
import { EmptyState } from '@/components/EmptyState';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';
import { formatByteCount } from '../formatByteCount';
import { CodePage } from './CodePage';
import { MarkdownPage } from './MarkdownPage';

type MarkdownMode = 'preview' | 'source';

const MARKDOWN_MODES: { value: MarkdownMode; label: string }[] = [
    { value: 'preview', label: fileStrings.preview },
    { value: 'source', label: fileStrings.source },
];
const NOTICE_PROPS = { tone: 'information', icon: 'information-circle-outline', isFullWidth: true } as const;

interface TextPreviewProps {
    preview: FilePreview;
    content: TextFileContent;
    onSelectPart: (part: FileTextPart) => void;
}

export function TextPreview({ preview, content, onSelectPart }: TextPreviewProps): ReactNode {
    const [markdownMode, setMarkdownMode] = useState<MarkdownMode>('preview');
    const isOffline = useIsOffline();
    const { text, part, markdownRootPath } = content;
    const otherPart = part === 'head' ? 'tail' : 'head';

    if (text === '') {
        return <EmptyState icon="document-outline" title={fileStrings.emptyFileTitle} />;
    }
    return (
        <>
            {markdownRootPath !== undefined && (
                <View style={styles.toolbar}>
                    <ChoiceBar choices={MARKDOWN_MODES} selectedValue={markdownMode} onSelect={setMarkdownMode} />
                </View>
            )}
            {part && (
                <Banner
                    {...NOTICE_PROPS}
                    message={fileStrings.formatTruncation[part](
                        formatByteCount(MAX_TEXT_PREVIEW_BYTES),
                        formatByteCount(preview.byteCount),
                    )}
                    action={{
                        label: fileStrings.showPart[otherPart],
                        isDisabled: isOffline,
                        onPress: () => onSelectPart(otherPart),
                    }}
                />
            )}
            {text.includes('\uFFFD') && <Banner {...NOTICE_PROPS} message={fileStrings.notUtf8} />}
            {markdownRootPath !== undefined && markdownMode === 'preview' ? (
                <MarkdownPage text={text} documentPath={preview.realPath} rootPath={markdownRootPath} />
            ) : (
                <CodePage content={content} />
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    toolbar: {
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.sm,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
    },
}));
