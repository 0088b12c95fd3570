import { useNavigation } from '@react-navigation/native';
import type { GitPushResult } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { AgeText } from '@/components/AgeText';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { ListHeader } from '@/components/ListHeader';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { pushStrings } from '@/strings/git';
import { CommandOutcome } from '../CommandOutcome';
import { formatCommitByline, formatDestination } from '../gitNames';
import { DestinationChoices } from './DestinationChoices';
import type { PushController, ReadyPushPreview } from './usePush';

interface OutgoingCommitListProps {
    repositoryPath: string;
    preview: ReadyPushPreview;
    push: PushController;
}

function PushOutcome({ outcome, output }: GitPushResult): ReactNode {
    return (
        <CommandOutcome
            tone={outcome === 'pushed' ? 'success' : 'error'}
            title={pushStrings.outcomeTitles[outcome]}
            description={pushStrings.outcomeDescriptions[outcome]}
            output={output}
        />
    );
}

export function OutgoingCommitList({ repositoryPath, preview, push }: OutgoingCommitListProps): ReactNode {
    const navigation = useNavigation();
    const { newestCommits, commitCount, unsharedCommitCount, isNewBranch, destination } = preview;
    const olderCommitCount = commitCount - unsharedCommitCount - newestCommits.length;

    return (
        <CardList
            // The key returns the scroll position to the top, where the outcome appears.
            key={push.result?.outcome}
            data={newestCommits}
            renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === newestCommits.length - 1}>
                    <ListRow
                        icon="git-commit-outline"
                        title={item.subject}
                        subtitle={formatCommitByline(item)}
                        accessory={<AgeText timestamp={item.committedAt} />}
                        onPress={() => navigation.navigate('Commit', { repositoryPath, commitId: item.commitId })}
                    />
                </CardSegment>
            )}
            keyExtractor={({ commitId }) => commitId}
            ListHeaderComponent={
                <ListHeader>
                    {push.result && <PushOutcome {...push.result} />}
                    <DestinationChoices
                        preview={preview}
                        isDisabled={push.isPending}
                        onSelect={push.selectDestination}
                    />
                    {unsharedCommitCount > 0 && (
                        <Banner tone="information" message={pushStrings.formatUnsharedCommits(unsharedCommitCount)} />
                    )}
                    {commitCount > 0 && <SectionCaption text={pushStrings.formatOutgoing(commitCount)} />}
                    {commitCount === 0 && !isNewBranch && !push.result && (
                        <EmptyState
                            icon="checkmark-done-outline"
                            title={pushStrings.nothingToPush}
                            description={pushStrings.formatUpToDate(formatDestination(destination))}
                        />
                    )}
                </ListHeader>
            }
            ListFooterComponent={
                olderCommitCount > 0 ? <Footnote text={pushStrings.formatOlderCommits(olderCommitCount)} /> : null
            }
        />
    );
}
