import type { CommitDetails } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { ListHeader } from '@/components/ListHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { commitStrings } from '@/strings/git';
import { FileChangeRow } from '../FileChangeRow';
import { formatCommitByline } from '../gitNames';
import { GitQueryContent } from '../GitQueryContent';
import { MoreFilesRow } from '../MoreFilesRow';
import { useFileListQuery } from '../useFileListQuery';

interface CommitReviewProps {
    repositoryPath: string;
    commitId: string;
    /** Shown above the message. */
    notice?: ReactNode;
}

function MessageCard({ commit }: { commit: CommitDetails }): ReactNode {
    return (
        <Card style={styles.message}>
            <AppText variant="title" selectable>
                {commit.subject}
            </AppText>
            {commit.body !== '' && (
                <AppText color="secondaryText" selectable>
                    {commit.body}
                </AppText>
            )}
            <View style={styles.byline}>
                <AppText variant="metadata" color="tertiaryText" style={styles.author}>
                    {formatCommitByline(commit)}
                </AppText>
                <AgeText timestamp={commit.committedAt} />
            </View>
        </Card>
    );
}

/** A commit's message and changed files. */
export function CommitReview({ repositoryPath, commitId, notice }: CommitReviewProps): ReactNode {
    const { query, paging } = useFileListQuery('git.commitDetails', { repositoryPath, commitId });

    function renderCommit(commit: CommitDetails): ReactNode {
        const { files, totalCount } = commit.changes;
        return (
            <CardList
                data={files}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === files.length - 1}>
                        <FileChangeRow rootPath={commit.rootPath} change={item} source={{ commitId }} />
                    </CardSegment>
                )}
                keyExtractor={({ relativePath }) => relativePath}
                ListHeaderComponent={
                    <ListHeader>
                        {notice}
                        <MessageCard commit={commit} />
                        {commit.unsharedFileCount > 0 && (
                            <Banner
                                tone="information"
                                message={commitStrings.formatUnsharedFiles(commit.unsharedFileCount)}
                            />
                        )}
                        <SectionCaption text={commitStrings.formatFiles(totalCount)} />
                    </ListHeader>
                }
                ListFooterComponent={
                    files.length < totalCount ? (
                        <MoreFilesRow fileCount={totalCount - files.length} paging={paging} />
                    ) : null
                }
            />
        );
    }

    return <GitQueryContent query={query}>{renderCommit}</GitQueryContent>;
}

const styles = StyleSheet.create((theme) => ({
    message: { gap: theme.spacing.sm, padding: theme.spacing.md },
    byline: { flexDirection: 'row', gap: theme.spacing.md },
    author: { flex: 1 },
}));
