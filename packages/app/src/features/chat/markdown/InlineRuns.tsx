import { useNavigation } from '@react-navigation/native';
import type { InlineRun } from '@sidedesk/protocol';
import { type ReactNode, use } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRuntime } from '@/runtime/runtimeHooks';
import { ChatContext } from '../chatContext';
import { resolveFileReference } from '../chatPaths';

const WEB_LINK_PATTERN = /^https?:\/\//i;

function StyledRun({ run: { text, href, isBold, isItalic, isDeleted, isCode } }: { run: InlineRun }): ReactNode {
    const navigation = useNavigation();
    const { openWebLink } = useRuntime().services;
    const chat = use(ChatContext);

    function findPressHandler(): (() => void) | undefined {
        if (href && WEB_LINK_PATTERN.test(href)) {
            return () => openWebLink(href);
        }
        const reference = href ?? (isCode && text);
        const path = chat && reference && resolveFileReference(reference, chat.workingDirectory);
        return path ? () => navigation.navigate('File', { path }) : undefined;
    }

    const onPress = findPressHandler();
    return (
        <Text
            role={onPress && 'link'}
            onPress={onPress}
            style={[
                isItalic && styles.italic,
                isBold && styles.bold,
                isCode && styles.code,
                onPress && styles.link,
                isDeleted && styles.deleted,
            ]}
        >
            {text}
        </Text>
    );
}

/** Render it inside an `AppText`. */
export function InlineRuns({ runs }: { runs: InlineRun[] }): ReactNode {
    return runs.map((run, index) => {
        const isPlain = Object.keys(run).length === 1;
        return isPlain ? run.text : <StyledRun key={index} run={run} />;
    });
}

const styles = StyleSheet.create((theme) => ({
    bold: { fontFamily: theme.fonts.sansSemibold },
    italic: { fontFamily: theme.fonts.sansItalic },
    deleted: { textDecorationLine: 'line-through' },
    code: { fontFamily: theme.fonts.mono, fontSize: 14, backgroundColor: theme.colors.cardHeader },
    link: { color: theme.colors.information, textDecorationLine: 'underline' },
}));
