import { useNavigation } from '@react-navigation/native';
import { type ChangeArea, type FileReview, hasErrorCode, isChangeArea } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ButtonAction } from '@/components/Button';
import { ChoiceBar } from '@/components/ChoiceBar';
import { EmptyState } from '@/components/EmptyState';
import { diffStrings, gitStrings } from '@/strings/git';
import { GitQueryContent } from '../GitQueryContent';
import type { GitRoutes } from '../routes';
import { DiffContent } from './DiffContent';
import { useFileReview } from './useFileReview';

const AREA_CHOICES: { value: ChangeArea; label: string }[] = [
    { value: 'staged', label: gitStrings.areas.staged },
    { value: 'unstaged', label: gitStrings.areas.unstaged },
];

function NoDiffState({ review, openFileAction }: { review: FileReview; openFileAction: ButtonAction }): ReactNode {
    const navigation = useNavigation();
    const { repositoryPath, source, changedAreas } = review;
    if (!isChangeArea(source) || changedAreas.length === 0) {
        return (
            <EmptyState
                icon="checkmark-done-outline"
                title={gitStrings.emptyAreaTitles.all}
                description={diffStrings.unchangedDescription}
                action={openFileAction}
            />
        );
    }
    return (
        <EmptyState
            icon="checkmark-done-outline"
            title={gitStrings.emptyAreaTitles[source]}
            description={gitStrings.emptyAreaDescriptions[source]}
            action={{
                label: diffStrings.openRepository,
                onPress: () => navigation.navigate('Repository', { repositoryPath }, { pop: true }),
            }}
        />
    );
}

export function FileReviewPanel({ path, source: initialSource }: GitRoutes['Diff']): ReactNode {
    const navigation = useNavigation();
    const [requestedSource, setRequestedSource] = useState(initialSource);
    const { query, replaceReview } = useFileReview(path, requestedSource);
    const source = requestedSource ?? query.data?.source;
    const openFileAction: ButtonAction = {
        label: diffStrings.openFile,
        onPress: () => navigation.navigate('File', { path }),
    };

    if (hasErrorCode(query.error, 'git_not_repository')) {
        return (
            <EmptyState
                icon="document-outline"
                title={diffStrings.noRepositoryTitle}
                description={diffStrings.noRepositoryDescription}
                action={openFileAction}
            />
        );
    }
    return (
        <>
            {source && isChangeArea(source) && (
                <View style={styles.areaChoice}>
                    <ChoiceBar choices={AREA_CHOICES} selectedValue={source} onSelect={setRequestedSource} />
                </View>
            )}
            <GitQueryContent query={query}>
                {(review) =>
                    review.diff ? (
                        <DiffContent
                            key={JSON.stringify(review.source)}
                            path={path}
                            source={review.source}
                            diff={review.diff}
                            onLinesMoved={replaceReview}
                        />
                    ) : (
                        <NoDiffState review={review} openFileAction={openFileAction} />
                    )
                }
            </GitQueryContent>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    areaChoice: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs },
}));
