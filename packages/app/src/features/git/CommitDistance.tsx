import type { BranchStatus } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/Badge';
import { gitStrings } from '@/strings/git';

function describeMissingUpstream({ name, commitId }: BranchStatus): string {
    if (name === null) {
        return gitStrings.notOnBranch;
    }
    return commitId === null ? gitStrings.noCommits : gitStrings.notPublished;
}

/** Badges for how far a branch is ahead of and behind its upstream, after any other badges in `children`. */
export function CommitDistance({ branch, children }: { branch: BranchStatus; children?: ReactNode }): ReactNode {
    const { upstream, ahead, behind } = branch;
    return (
        <View style={styles.badges}>
            {children}
            {upstream === null ? (
                <Badge label={describeMissingUpstream(branch)} tone="neutral" />
            ) : (
                <>
                    <Badge
                        icon="arrow-up"
                        label={gitStrings.formatAhead(ahead)}
                        tone={ahead > 0 ? 'success' : 'neutral'}
                    />
                    <Badge
                        icon="arrow-down"
                        label={gitStrings.formatBehind(behind)}
                        tone={behind > 0 ? 'information' : 'neutral'}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
}));
