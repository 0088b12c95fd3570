import type { FileEdit, HunkLine } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CodeSpans } from '@/components/CodeSpans';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { useSyntaxSpans } from '../useSyntaxSpans';

const LINE_MARKERS: Record<HunkLine['kind'], string> = { add: '+', del: '−', ctx: '' };

export function FileEditLines({ edit, maxLineCount }: { edit: FileEdit; maxLineCount?: number }): ReactNode {
    const lines = edit.hunks.flat();
    const spansByLine = useSyntaxSpans(lines.map(({ text }) => text).join('\n'), edit.language);
    const laterHunkStarts = edit.hunks.slice(1).map(([firstLine]) => firstLine);
    return (
        <View style={styles.lines}>
            {lines.slice(0, maxLineCount).map((line, index) => {
                const revealedText = revealHiddenCharacters(line.text);
                return (
                    <View
                        key={index}
                        style={[styles.line(line.kind), laterHunkStarts.includes(line) && styles.hunkStart]}
                    >
                        <AppText variant="code" color="secondaryText" style={styles.marker}>
                            {LINE_MARKERS[line.kind]}
                        </AppText>
                        <AppText variant="code" style={styles.text}>
                            {revealedText === line.text ? (
                                <CodeSpans {...line} syntaxSpans={spansByLine[index]} />
                            ) : (
                                revealedText
                            )}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    lines: { backgroundColor: theme.colors.code },
    line: (kind: HunkLine['kind']) => ({
        minHeight: theme.textVariants.code.lineHeight,
        flexDirection: 'row',
        backgroundColor: theme.diff[kind].line,
    }),
    hunkStart: { marginTop: theme.spacing.sm, borderTopWidth: 1, borderColor: theme.colors.border },
    marker: { width: theme.spacing.xl, textAlign: 'center' },
    text: { flex: 1, paddingRight: theme.spacing.sm },
}));
