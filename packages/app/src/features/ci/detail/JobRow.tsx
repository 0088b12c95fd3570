import type { Job, RerunScope } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/formatting/joinDetails';
import { ciStrings } from '@/strings/ci';
import { formatDuration } from '../ciFormatting';
import { CiStatusBadge } from '../CiStatusBadge';
import { ActionFooter } from './ActionFooter';

interface JobRowProps {
    job: Job;
    onOpenLog: () => void;
    onRerun: (scope: RerunScope) => void;
}

export function JobRow({ job, onOpenLog, onRerun }: JobRowProps): ReactNode {
    const { name, status, rawStatus, environment, durationMs, hasLog, rerun } = job;
    const duration = durationMs === null ? null : formatDuration(durationMs);
    return (
        <>
            <ListRow
                title={name}
                subtitle={joinDetails(status === 'unknown' ? rawStatus : null, environment, duration)}
                accessory={
                    <>
                        <CiStatusBadge status={status} />
                        {hasLog && <Icon name="chevron-forward" size={18} color="tertiaryText" />}
                    </>
                }
                onPress={hasLog ? onOpenLog : undefined}
            />
            {rerun && (
                <ActionFooter
                    variant="secondary"
                    icon="refresh-outline"
                    label={ciStrings.rerun}
                    unavailableReason={rerun.unavailableReason}
                    onPress={() => onRerun(rerun.scope)}
                />
            )}
        </>
    );
}
