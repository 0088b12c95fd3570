import type { CiProviderKind, Job } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { ciStrings } from '@/strings/ci';
import { CiStatusBadge } from '../CiStatusBadge';

/** Takes the place of a log that the provider does not serve yet, with the job's steps if it reports any. */
export function MissingLogState({ provider, job }: { provider: CiProviderKind; job?: Job }): ReactNode {
    const description =
        job?.status === 'running'
            ? ciStrings.formatLogAfterJob(ciStrings.providers[provider])
            : ciStrings.logPendingDescription;
    if (!job?.steps.length) {
        return <EmptyState icon="time-outline" title={ciStrings.logPendingTitle} description={description} />;
    }
    return (
        <ScrollContent>
            <Banner tone="information" icon="time-outline" message={description} />
            <ListGroup caption={ciStrings.steps}>
                {job.steps.map(({ name, status }, index) => (
                    <ListRow key={index} title={name} accessory={<CiStatusBadge status={status} />} />
                ))}
            </ListGroup>
        </ScrollContent>
    );
}
