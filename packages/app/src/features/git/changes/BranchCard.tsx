import type { BranchStatus } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useOpenTerminal } from '@/features/terminal/useOpenTerminal';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { gitStrings, pushStrings } from '@/strings/git';
import { CommitDistance } from '../CommitDistance';
import { formatBranchName } from '../gitNames';

export function BranchCard({ repositoryPath, branch }: { repositoryPath: string; branch: BranchStatus }): ReactNode {
    const openTerminal = useOpenTerminal();
    const isOffline = useIsOffline();
    return (
        <Card>
            <ListRow
                icon="git-branch-outline"
                title={formatBranchName(branch)}
                subtitle={branch.upstream === null ? undefined : gitStrings.formatUpstream(branch.upstream)}
            />
            <View style={styles.details}>
                <CommitDistance branch={branch} />
                {branch.behind > 0 && (
                    <Button
                        variant="secondary"
                        icon="terminal-outline"
                        label={pushStrings.pullInTerminal}
                        isDisabled={isOffline}
                        onPress={() => openTerminal({ type: 'pull', repositoryPath })}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    details: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
}));
