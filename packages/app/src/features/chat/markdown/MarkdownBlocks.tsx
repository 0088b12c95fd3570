import type { MarkdownBlock } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { FencedCode } from './FencedCode';
import { InlineRuns } from './InlineRuns';
import { MarkdownTable } from './MarkdownTable';

const LIST_INDENT_WIDTH = 22;
const MAX_INDENT_COUNT = 4;

interface BlockProps {
    block: MarkdownBlock;
    variant: 'message' | 'body';
}

function BlockContent({ block, variant }: BlockProps): ReactNode {
    switch (block.type) {
        case 'paragraph':
            return (
                <AppText variant={variant} color={block.isQuoted ? 'secondaryText' : 'primaryText'} selectable>
                    <InlineRuns runs={block.runs} />
                </AppText>
            );
        case 'heading':
            return (
                <AppText variant={block.level <= 2 ? 'header' : 'title'} role="heading" selectable>
                    <InlineRuns runs={block.runs} />
                </AppText>
            );
        case 'code':
            return <FencedCode text={block.text} language={block.language} />;
        case 'table':
            return <MarkdownTable rows={block.rows} />;
        case 'rule':
            return <View style={styles.rule} />;
    }
}

/** A block with its list marker or quotation bar. */
export function IndentedBlock({ block, variant }: BlockProps): ReactNode {
    const { listDepth = 0, listMarker, isQuoted } = block;
    const content = <BlockContent block={block} variant={variant} />;
    if (listDepth === 0) {
        return isQuoted ? <View style={styles.quote}>{content}</View> : content;
    }
    return (
        <View style={[styles.listItem, isQuoted && styles.quote]}>
            <AppText variant={variant} color="tertiaryText" style={styles.marker(listDepth)}>
                {listMarker}
            </AppText>
            <View style={styles.listContent}>{content}</View>
        </View>
    );
}

export function MarkdownBlocks({ blocks }: { blocks: MarkdownBlock[] }): ReactNode {
    return (
        <View style={styles.blocks}>
            {blocks.map((block, index) => (
                <IndentedBlock key={index} block={block} variant="body" />
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    blocks: { gap: theme.spacing.sm },
    rule: { height: 1, marginVertical: theme.spacing.sm, backgroundColor: theme.colors.border },
    quote: { paddingLeft: theme.spacing.md, borderLeftWidth: 3, borderColor: theme.colors.border },
    listItem: { flexDirection: 'row' },
    marker: (listDepth: number) => ({
        minWidth: Math.min(listDepth, MAX_INDENT_COUNT) * LIST_INDENT_WIDTH,
        paddingRight: theme.spacing.sm,
        textAlign: 'right',
    }),
    listContent: { flex: 1 },
}));
