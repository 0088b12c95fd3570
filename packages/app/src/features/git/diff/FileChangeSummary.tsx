import type { GitDiff } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { diffStrings, gitStrings } from '@/strings/git';
import { LineCounts } from '../LineCounts';
import { TONES_BY_STATUS } from '../statusTones';

function listNotes({ status, renamedFrom, modeChange, contentKind, rowCount }: GitDiff): string[] {
    return [
        status === 'conflicted' && (rowCount > 0 ? diffStrings.conflictNotice : diffStrings.conflictWithoutLinesNotice),
        renamedFrom !== undefined && diffStrings.formatRenamedFrom(renamedFrom),
        modeChange !== undefined && diffStrings.formatModeChange(modeChange.oldMode, modeChange.newMode),
        contentKind !== 'text' && rowCount > 0 && diffStrings.contentDescriptions[contentKind],
    ].filter((note) => note !== false);
}

/** The parts of a change that its lines do not show. */
export function FileChangeSummary({ diff }: { diff: GitDiff }): ReactNode {
    return (
        <View style={styles.summary}>
            <View style={styles.statusRow}>
                <Badge label={gitStrings.statuses[diff.status]} tone={TONES_BY_STATUS[diff.status]} />
                {diff.lineCounts && <LineCounts counts={diff.lineCounts} />}
            </View>
            {listNotes(diff).map((note) => (
                <AppText key={note} color="secondaryText">
                    {note}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    summary: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
    statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
