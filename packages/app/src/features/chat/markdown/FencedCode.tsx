import { Fragment, memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CodeSpans } from '@/components/CodeSpans';
import { chatStrings } from '@/strings/chat';
import { CopyButton } from '../CopyButton';
import { useSyntaxSpans } from '../useSyntaxSpans';

/** A streamed token changes the last line only. */
const CodeLine = memo(CodeSpans);

interface FencedCodeProps {
    text: string;
    language: string;
    /** Defaults to the language. */
    title?: string;
}

export function FencedCode({ text, language, title = language }: FencedCodeProps): ReactNode {
    const spansByLine = useSyntaxSpans(text, language);
    return (
        <View style={styles.box}>
            <View style={styles.header}>
                <AppText
                    variant="metadata"
                    color="tertiaryText"
                    numberOfLines={1}
                    ellipsizeMode="head"
                    style={styles.title}
                >
                    {title}
                </AppText>
                <CopyButton label={chatStrings.copyCode} text={text} />
            </View>
            <ScrollView horizontal indicatorStyle="white">
                <AppText variant="code" selectable style={styles.code}>
                    {text.split('\n').map((line, index) => (
                        <Fragment key={index}>
                            {index > 0 && '\n'}
                            <CodeLine text={line} syntaxSpans={spansByLine[index]} />
                        </Fragment>
                    ))}
                </AppText>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    box: {
        overflow: 'hidden',
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.code,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingLeft: theme.spacing.md,
        backgroundColor: theme.colors.card,
    },
    title: { flex: 1 },
    code: { padding: theme.spacing.md },
}));
