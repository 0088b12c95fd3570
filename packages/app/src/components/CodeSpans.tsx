import type { HunkLine } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { splitCodeLine } from '@/formatting/splitCodeLine';
import { appTheme } from '@/theme/appTheme';

/** One line of code with its syntax colours and changed ranges. Render it inside `<AppText variant="code">`. */
export function CodeSpans({
    text,
    syntaxSpans = [],
    intraRanges = [],
    kind = 'ctx',
}: Partial<HunkLine> & { text: string }): ReactNode {
    return splitCodeLine(text, syntaxSpans, intraRanges).map(({ text: segmentText, syntaxKind, isChanged }, index) => {
        if (!syntaxKind && !isChanged) {
            return segmentText;
        }
        const color = syntaxKind ? appTheme.syntax[syntaxKind] : appTheme.colors.primaryText;
        return (
            <Text key={index} style={{ color, backgroundColor: isChanged ? appTheme.diff[kind].range : undefined }}>
                {segmentText}
            </Text>
        );
    });
}
