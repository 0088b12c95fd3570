import type { ReactNode } from 'react';
import { CardSegment } from '@/components/CardSegment';
import { SectionCaption } from '@/components/SectionCaption';
import { AgentTerminalList } from '@/features/terminal/AgentTerminalList';
import type { AgentRow } from './buildAgentRows';
import { DirectoryHeader } from './DirectoryHeader';
import { PinnedQuestion } from './PinnedQuestion';
import { SessionRow } from './SessionRow';

export function AgentListRow({ row, index }: { row: AgentRow; index: number }): ReactNode {
    switch (row.type) {
        case 'caption':
            return <SectionCaption text={row.text} />;
        case 'question':
            return <PinnedQuestion question={row.question} session={row.session} index={index} />;
        case 'terminals':
            return <AgentTerminalList />;
        case 'directory':
            return (
                <CardSegment isFirst isLast={false}>
                    <DirectoryHeader path={row.path} branch={row.branch} />
                </CardSegment>
            );
        case 'session':
            return (
                <CardSegment isFirst={false} isLast={row.isLast}>
                    <SessionRow session={row.session} />
                </CardSegment>
            );
    }
}
