import { useNavigation } from '@react-navigation/native';
import type { RepositorySummary } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DirectoryHeader } from '@/features/sessions/DirectoryHeader';
import { useDetailRoute } from '@/navigation/paneHooks';
import { gitStrings } from '@/strings/git';
import { CommitDistance } from './CommitDistance';
import { formatBranchName } from './gitNames';

export function RepositoryCard({ repository }: { repository: RepositorySummary }): ReactNode {
    const navigation = useNavigation();
    const { path, branch, changedFileCount } = repository;
    const isSelected = useDetailRoute('Repository')?.params.repositoryPath === path;
    return (
        <Pressable
            role="button"
            aria-selected={isSelected}
            onPress={() => navigation.navigate('Repository', { repositoryPath: path })}
            style={({ pressed }) => [styles.container, pressed && styles.pressed]}
        >
            <Card isHighlighted={isSelected}>
                <DirectoryHeader path={path} branch={branch && formatBranchName(branch)} />
                <View style={styles.state}>
                    {branch ? (
                        <CommitDistance branch={branch}>
                            {changedFileCount > 0 ? (
                                <Badge label={gitStrings.formatChangedFiles(changedFileCount)} tone="information" />
                            ) : (
                                <Badge label={gitStrings.clean} tone="neutral" />
                            )}
                        </CommitDistance>
                    ) : (
                        <AppText color="error">{gitStrings.unreadable}</AppText>
                    )}
                </View>
            </Card>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { marginBottom: theme.spacing.md },
    pressed: { opacity: theme.opacity.pressed },
    state: { padding: theme.spacing.md, borderTopWidth: 1, borderColor: theme.colors.border },
}));
